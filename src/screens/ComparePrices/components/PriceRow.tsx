import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { StorePrice } from "@api/queries/prices";
import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { Badge } from "@components/feedback/Badge";
import { spacing, typography } from "@constants/theme";
import type { Coordinates } from "@device/types";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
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
  const { isLargeText, isNarrow } = useLayoutSize();
  const today = useToday();
  const [titleHeight, setTitleHeight] = useState<number>(typography.heading.lineHeight);
  const { store, orderUrl } = price;
  const amount = formatMoney(price.amountMinor);
  const details = describePrice(price, origin, today);

  const orderButton = orderUrl !== null && (
    <Button
      variant="text"
      size="small"
      label="Order"
      aria-label={`Order from ${store.name}`}
      trailingIcon="open-in-new"
      onPress={() => navigation.navigate("Browser", { url: orderUrl })}
      style={!isLargeText && [styles.orderButtonUnderAmount, { top: titleHeight }]}
    />
  );

  return (
    <View>
      <Touchable
        label={[store.name, amount, details, badgeLabel].filter(Boolean).join(", ")}
        accessibilityHint="Opens the options for this price"
        onPress={() => onPress(price)}
      >
        <PriceLine
          storeName={store.name}
          amount={amount}
          details={details}
          detailsStyle={orderButton && !isLargeText && styles.detailsBesideOrderButton}
          badge={badgeLabel && <Badge label={badgeLabel} />}
          onTitleHeightChange={setTitleHeight}
        />
      </Touchable>
      {!isLargeText && orderButton}
      <View
        style={[
          styles.extras,
          !isLargeText && !isNarrow && styles.extrasBesideAvatar,
          isLargeText && styles.largeExtras,
        ]}
      >
        <StoreBenefits storeName={store.name} />
        {isLargeText && orderButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A button cannot be nested in the row's own, so it is laid over it.
  orderButtonUnderAmount: { position: "absolute", right: spacing.lg },
  detailsBesideOrderButton: { marginRight: 68 },
  // Overlaps the line's bottom padding, so that it takes no height while it is empty.
  extras: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: spacing.md,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  largeExtras: { minHeight: spacing.xs, marginTop: -spacing.xs },
  extrasBesideAvatar: { paddingLeft: PRICE_TEXT_INSET, paddingRight: spacing.sm },
});
