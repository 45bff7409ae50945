import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useCards } from "@api/queries/cards";
import { useStoreOffers } from "@api/queries/offers";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { StoreOffersSheet } from "@components/offers/StoreOffersSheet";
import { sizes } from "@constants/theme";
import { getStoreNameKey } from "@utils/storeNames";
import { formatCount } from "@utils/text";

/** Badges that open the member's card and the valid coupons of one store. */
export function StoreBenefits({ storeName }: { storeName: string }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const storeKey = getStoreNameKey(storeName);
  const card = useCards().cards.find((other) => getStoreNameKey(other.storeName) === storeKey);
  const offers = useStoreOffers(storeName);
  const couponCount = formatCount(offers.length, "coupon");

  return (
    <>
      {card && (
        <Touchable
          label={`You have a card for ${storeName}`}
          onPress={() => navigation.navigate("Card", { cardId: card.id })}
          style={styles.touchTarget}
        >
          <Badge label="You have a card" tone="warning" icon="credit-card-outline" />
        </Touchable>
      )}
      {offers.length > 0 && (
        <>
          <Touchable
            label={`${couponCount} for ${storeName}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.touchTarget}
          >
            <Badge label={couponCount} tone="accent" icon="ticket-percent-outline" />
          </Touchable>
          <StoreOffersSheet
            storeName={storeName}
            offers={offers}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: "center", minHeight: sizes.touchTarget, maxWidth: "100%" },
});
