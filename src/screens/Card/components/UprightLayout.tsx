import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { Touchable } from "@components/buttons/Touchable";
import { Barcode } from "@components/cards/Barcode";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, sizes, spacing } from "@constants/theme";
import type { BarcodeSymbol } from "@utils/barcodes";

import { CardNumber } from "./CardNumber";

/** Leaves the room to the barcode when the text is large. */
const HINT_MAX_FONT_SCALE = 1.3;

const BAR_HEIGHT = 168;
const MAX_QR_SIZE = 280;

export type CardLayoutProps = {
  card: LoyaltyCard;
  symbol: BarcodeSymbol;
  menuButton: ReactNode;
  /** Null when the store has no valid coupon. */
  coupons: { label: string; onPress: () => void } | null;
};

export function getUprightPanelWidth(windowWidth: number): number {
  return windowWidth - 2 * spacing.lg;
}

export function UprightLayout(props: CardLayoutProps & { isBrightnessRaised: boolean }) {
  const { card, symbol, menuButton, coupons, isBrightnessRaised } = props;
  const { width } = useWindowDimensions();
  const isQr = card.format === "QR";

  return (
    <ScreenFrame title={card.storeName} backgroundColor={card.color} action={menuButton}>
      <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
        <View style={styles.topSpace} />
        <View accessibilityIgnoresInvertColors style={[styles.panel, !isQr && styles.linearPanel]}>
          <Barcode
            symbol={symbol}
            label={`${card.format} barcode`}
            maxLength={getUprightPanelWidth(width)}
            maxThickness={isQr ? MAX_QR_SIZE : BAR_HEIGHT}
          />
          <CardNumber card={card} />
        </View>
        <View style={styles.brightnessNote}>
          <Icon name="brightness-7" size={18} color="white" />
          <AppText
            maxFontSizeMultiplier={HINT_MAX_FONT_SCALE}
            variant="small"
            weight="medium"
            color="white"
            style={styles.shrinkingText}
          >
            {isBrightnessRaised
              ? "Brightness raised for the scanner"
              : "Turn up the brightness if it doesn't scan"}
          </AppText>
        </View>
        <View style={styles.bottomSpace}>
          {coupons && (
            <Touchable {...coupons} style={styles.couponsButton}>
              <Icon name="ticket-percent-outline" color="white" />
              <AppText weight="semibold" color="white" style={styles.couponsLabel}>
                {coupons.label}
              </AppText>
              <Icon name="chevron-up" color="white" />
            </Touchable>
          )}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  topSpace: { flexGrow: 1 },
  panel: {
    alignItems: "center",
    paddingTop: spacing.lg,
    paddingBottom: 28,
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.white,
  },
  linearPanel: { gap: 20, paddingTop: 40 },
  brightnessNote: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  shrinkingText: { flexShrink: 1 },
  // The minimum keeps the barcode still when the coupons load after it.
  bottomSpace: { flexGrow: 1.4, justifyContent: "flex-end", minHeight: 56 },
  couponsButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: "rgba(0, 0, 0, 0.22)",
  },
  couponsLabel: { flex: 1 },
});
