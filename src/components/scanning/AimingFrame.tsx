import { StyleSheet, View } from "react-native";

import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, spacing } from "@constants/theme";

const LINE_WIDTH = 4;
const MAX_FONT_SCALE = 1.6;

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** Four corners that shrink to the height available, and a hint below them. */
export function AimingFrame({ hint }: { hint: string }) {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
      <AppText
        variant="small"
        weight="medium"
        color="white"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.hint}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  frame: { width: "82%", maxWidth: 340, height: 220, flexShrink: 1 },
  corner: {
    position: "absolute",
    width: 46,
    height: 46,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: radii.card,
    borderColor: fixedColors.white,
  },
  // The pill keeps the hint readable over a bright shelf.
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: "rgba(0, 0, 0, 0.55)",
  },
});
