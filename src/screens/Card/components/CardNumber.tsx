import { StyleSheet } from "react-native";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatCardNumber } from "@utils/cardNumbers";

const MAX_LARGE_TYPE_LENGTH = 16;
/** The number is large already, and must leave room for the barcode. */
const MAX_FONT_SCALE = 1.3;

/** The whole number, for a cashier to type when the scanner fails. */
export function CardNumber({ card }: { card: LoyaltyCard }) {
  const text = formatCardNumber(card.number, card.format);
  const isShort = text.length <= MAX_LARGE_TYPE_LENGTH;
  return (
    <AppText
      selectable
      variant={isShort ? "title" : "body"}
      weight="bold"
      color="black"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.number, isShort && styles.shortNumber]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { maxWidth: "100%", paddingHorizontal: spacing.md },
  shortNumber: { letterSpacing: 1.5 },
});
