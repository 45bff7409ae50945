import { StyleSheet, View } from "react-native";

import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { spacing, type Tone } from "@constants/theme";

const AVATAR_SIZE = 40;

/** The offset of the text from the card's edge, for content that lines up beneath it. */
export const PRICE_TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

type PriceLineProps = { storeName: string; amount: string; details: string; tone?: Tone };

export function PriceLine({ storeName, amount, details, tone }: PriceLineProps) {
  return (
    <View style={styles.line}>
      <Avatar name={storeName} tone={tone} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText weight="semibold" style={styles.storeName}>
            {storeName}
          </AppText>
          <AppText variant="heading">{amount}</AppText>
        </View>
        <AppText variant="small" color="muted">
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  storeName: { flexShrink: 1 },
});
