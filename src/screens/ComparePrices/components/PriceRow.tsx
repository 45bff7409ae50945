import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { StorePrice } from "@api/queries/prices";
import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { spacing } from "@constants/theme";
import type { Coordinates } from "@device/types";
import { useMoney } from "@hooks/useMoney";
import { StoreBenefits } from "@screens/Wallet/components/StoreBenefits";

import { describePrice } from "../describePrice";
import { PRICE_TEXT_INSET, PriceLine } from "./PriceLine";

type PriceRowProps = {
  price: StorePrice;
  origin: Coordinates | null;
  badgeLabel?: string;
  onPress: (price: StorePrice) => void;
};

export function PriceRow({ price, origin, badgeLabel, onPress }: PriceRowProps) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { store, orderUrl } = price;
  const amount = formatMoney(price.amountMinor);
  const details = describePrice(price, origin);

  return (
    <View>
      <Touchable
        label={`${store.name}, ${amount}, ${details}`}
        accessibilityHint="Opens the options for this price"
        onPress={() => onPress(price)}
      >
        <PriceLine storeName={store.name} amount={amount} details={details} />
      </Touchable>
      <View style={styles.extras}>
        {badgeLabel !== undefined && <Badge label={badgeLabel} style={styles.badge} />}
        <StoreBenefits storeName={store.name} />
        {orderUrl !== null && (
          <Button
            variant="text"
            size="small"
            label="Order"
            aria-label={`Order from ${store.name}`}
            trailingIcon="open-in-new"
            onPress={() => navigation.navigate("Browser", { url: orderUrl })}
            style={styles.orderButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the line's bottom padding, so that it takes no height while it is empty.
  extras: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: spacing.md,
    marginTop: -spacing.md,
    paddingLeft: PRICE_TEXT_INSET,
    paddingRight: spacing.lg,
    pointerEvents: "box-none",
  },
  badge: { marginVertical: 11 },
  orderButton: { marginLeft: "auto" },
});
