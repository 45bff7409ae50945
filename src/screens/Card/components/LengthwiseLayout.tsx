import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@components/buttons/IconButton";
import { Barcode } from "@components/cards/Barcode";
import { AppText } from "@components/typography/AppText";
import { fixedColors, radii, sizes, spacing } from "@constants/theme";

import { CardNumber } from "./CardNumber";
import type { CardLayoutProps } from "./UprightLayout";

const SIDE_WIDTH = sizes.touchTarget + 2 * spacing.xs;
const CAPTION_WIDTH = 80;
const MAX_BAR_HEIGHT = 168;

/** Gives a long barcode the whole height of the screen, with the controls at its sides. */
export function LengthwiseLayout({ card, symbol, menuButton, coupons }: CardLayoutProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [length, setLength] = useState(height - insets.top - insets.bottom);
  const barHeight = Math.min(MAX_BAR_HEIGHT, width - 2 * SIDE_WIDTH - CAPTION_WIDTH - spacing.xl);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: card.color },
      ]}
    >
      {isFocused && insets.top > 0 && <StatusBar style="light" />}
      <View style={styles.side}>
        <IconButton
          icon="chevron-left"
          iconSize={30}
          label="Back"
          color="white"
          onPress={navigation.goBack}
        />
      </View>
      <View
        accessibilityIgnoresInvertColors
        onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.height)}
        style={styles.panel}
      >
        <View style={styles.captionColumn}>
          <View style={[styles.caption, { width: length }]}>
            <CardNumber card={card} />
            <AppText
              variant="small"
              role="heading"
              color="black"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.storeName}
            >
              {card.storeName}
            </AppText>
          </View>
        </View>
        <Barcode
          isLengthwise
          symbol={symbol}
          label={`${card.format} barcode`}
          maxLength={length}
          maxThickness={barHeight}
        />
      </View>
      <View style={styles.side}>
        {menuButton}
        {coupons && <IconButton icon="ticket-percent-outline" color="white" {...coupons} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  side: { width: SIDE_WIDTH, gap: spacing.sm, padding: spacing.xs },
  panel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: spacing.xs,
    paddingRight: spacing.xl,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.white,
  },
  captionColumn: { width: CAPTION_WIDTH, alignItems: "center" },
  caption: { alignItems: "center", transform: [{ rotate: "90deg" }] },
  storeName: { maxWidth: "90%" },
});
