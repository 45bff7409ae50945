import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable, type TouchableProps } from "@components/buttons/Touchable";
import { PendingBadge } from "@components/feedback/Badge";
import { cardGroupStyles } from "@components/layout/CardGroup";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { useLayoutSize } from "@hooks/useLayoutSize";

type AmountRowProps = Omit<TouchableProps, "label" | "children" | "style"> & {
  title: string;
  subtitle: string;
  amount: string;
  /** Left out where the texts need the room. */
  leading?: ReactNode;
  isTitleBold?: boolean;
  isPending?: boolean;
};

export function AmountRow({
  title,
  subtitle,
  amount,
  leading,
  isTitleBold,
  isPending,
  ...touchableProps
}: AmountRowProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  return (
    <Touchable
      {...touchableProps}
      label={[title, subtitle, amount, isPending && "Pending"].filter(Boolean).join(", ")}
      style={[cardGroupStyles.row, isLargeText && styles.stackedRow]}
    >
      {!isLargeText && !isNarrow && leading}
      <View style={!isLargeText && styles.texts}>
        <NameText weight={isTitleBold ? "semibold" : "regular"} numberOfLines={3}>
          {title}
        </NameText>
        <AppText variant="small" color="muted" numberOfLines={3}>
          {subtitle}
        </AppText>
      </View>
      <View style={[styles.figures, isLargeText && styles.stackedFigures]}>
        <AppText weight="semibold">{amount}</AppText>
        {isPending && <PendingBadge />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedRow: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  texts: { flex: 1 },
  figures: { alignItems: "flex-end" },
  stackedFigures: { alignItems: "flex-start" },
});
