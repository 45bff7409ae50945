import { useCards } from "@api/queries/cards";
import { useOffers, useSavedOffers } from "@api/queries/offers";

/** Keeps the wallet's queries active, so that it works offline even if its tab was never opened. */
export function WalletSync() {
  useCards();
  useOffers();
  useSavedOffers();
  return null;
}
