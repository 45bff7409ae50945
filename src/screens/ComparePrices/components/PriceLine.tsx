import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { spacing, type Tone } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";

const AVATAR_SIZE = 40;

/** The offset of the text from the card's edge while the avatar is shown. */
export const PRICE_TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

type PriceLineProps = {
  storeName: string;
  amount: string;
  details: string;
  detailsStyle?: StyleProp<TextStyle>;
  badge?: ReactNode;
  tone?: Tone;
};

/** The avatar is left out where space is short, and large text puts the amount on its own line. */
export function PriceLine({
  storeName,
  amount,
  details,
  detailsStyle,
  badge,
  tone,
}: PriceLineProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  return (
    <View style={styles.line}>
      {!isLargeText && !isNarrow && <Avatar name={storeName} tone={tone} size={AVATAR_SIZE} />}
      <View style={styles.fill}>
        <View style={!isLargeText && styles.titleRow}>
          <NameText weight="semibold" numberOfLines={4} style={!isLargeText && styles.fill}>
            {storeName}
          </NameText>
          <AppText variant="heading">{amount}</AppText>
        </View>
        <AppText variant="small" color="muted" style={detailsStyle}>
          {details}
        </AppText>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1, minWidth: 0 },
  titleRow: { flexDirection: "row", gap: spacing.sm },
  badge: { marginTop: 10 },
});
