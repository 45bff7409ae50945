import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Barcode } from "@components/cards/Barcode";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, spacing } from "@constants/theme";
import { ColorSchemeOverride } from "@contexts/ThemeContext";
import { encodeBarcode } from "@utils/barcodes";
import { findCardNumberError } from "@utils/cardNumbers";

import type { CardFormValues } from "../cardFormSchema";

const PANEL_HEIGHT = 92;
const BAR_HEIGHT = 64;
/** Keeps the panel at one height, with and without a barcode. */
const HINT_MAX_FONT_SCALE = 1.5;
/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.md);

export function CardPreview({ storeName, number, format, color }: CardFormValues) {
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.card, { backgroundColor: color }]}>
      <AppText variant="heading" color="white" numberOfLines={1} style={styles.storeName}>
        {storeName.trim() || "Your card"}
      </AppText>
      <View accessibilityIgnoresInvertColors style={styles.panel}>
        {findCardNumberError(number, format) === null ? (
          <Barcode
            symbol={encodeBarcode(number, format)}
            label="Barcode preview"
            maxLength={width - HORIZONTAL_INSET}
            maxThickness={format === "QR" ? PANEL_HEIGHT : BAR_HEIGHT}
          />
        ) : (
          <ColorSchemeOverride scheme="light">
            <Icon name={format === "QR" ? "qrcode" : "barcode"} size={32} color="muted" />
            <AppText
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={HINT_MAX_FONT_SCALE}
            >
              Your barcode will appear here
            </AppText>
          </ColorSchemeOverride>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  storeName: { paddingHorizontal: spacing.xs },
  panel: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: PANEL_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: fixedColors.white,
  },
});
