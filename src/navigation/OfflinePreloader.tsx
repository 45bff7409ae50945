import { useCards } from "@api/queries/cards";
import { useOffers, useSavedOffers } from "@api/queries/offers";
import { useStores } from "@api/queries/stores";
import { useRegion } from "@hooks/useRegion";
import { useSession } from "@hooks/useSession";

/** Keeps the wallet and Add price's stores cached, even if their screens were never opened. */
export function OfflinePreloader() {
  const { isSignedIn } = useSession();
  const { regionId } = useRegion();
  useCards();
  useOffers();
  useSavedOffers();
  useStores(isSignedIn ? regionId : undefined);
  return null;
}
