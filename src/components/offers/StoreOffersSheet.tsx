import { useIsFocused } from "@react-navigation/native";

import type { Offer } from "@api/queries/offers";
import { Sheet } from "@components/sheets/Sheet";

import { OfferCard } from "./OfferCard";

type StoreOffersSheetProps = {
  storeName: string;
  offers: Offer[];
  isOpen: boolean;
  onClose: () => void;
};

export function StoreOffersSheet({ storeName, offers, isOpen, onClose }: StoreOffersSheetProps) {
  // A sheet lies above every screen, so it must hide while a coupon's link or sign-in is open.
  const isFocused = useIsFocused();
  return (
    <Sheet isOpen={isOpen && isFocused} title={`${storeName} coupons`} onClose={onClose}>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Sheet>
  );
}
