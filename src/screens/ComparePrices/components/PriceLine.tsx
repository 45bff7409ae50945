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
  /** Reports the height of the name and the amount, which the details follow. */
  onTitleHeightChange?: (height: number) => void;
};

/** The avatar is left out where space is short. Large text or a long name moves the amount down. */
export function PriceLine({
  storeName,
  amount,
  details,
  detailsStyle,
  badge,
  tone,
  onTitleHeightChange,
}: PriceLineProps) {
  const { isLargeText, isNarrow } = useLayoutSize();
  return (
    <View style={styles.line}>
      {!isLargeText && !isNarrow && <Avatar name={storeName} tone={tone} size={AVATAR_SIZE} />}
      <View style={styles.fill}>
        <View
          style={!isLargeText && styles.titleRow}
          onLayout={({ nativeEvent }) => onTitleHeightChange?.(nativeEvent.layout.height)}
        >
          <NameText weight="semibold" numberOfLines={4} style={styles.name}>
            {storeName}
          </NameText>
          <AppText variant="heading" style={!isLargeText && styles.amount}>
            {amount}
          </AppText>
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
  titleRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  name: { maxWidth: "100%" },
  amount: { marginLeft: "auto" },
  badge: { marginTop: 10 },
});
