import { useCards } from "@api/queries/cards";
import { useOffers, useSavedOffers } from "@api/queries/offers";
import { useReceipts } from "@api/queries/receipts";
import { useSpending, useSpendingMonths } from "@api/queries/spending";
import { useStores } from "@api/queries/stores";
import { useRegion } from "@hooks/useRegion";
import { useSession } from "@hooks/useSession";
import { useCurrentMonth } from "@hooks/useToday";

/** Keeps what a member needs in a store cached, even if its screen was never opened. */
export function OfflinePreloader() {
  const { isSignedIn } = useSession();
  const { regionId } = useRegion();
  const month = useCurrentMonth();

  useCards();
  useOffers();
  useSavedOffers();
  useReceipts(month);
  useSpending(month);
  useSpendingMonths();
  useStores(isSignedIn ? regionId : undefined);
  return null;
}
