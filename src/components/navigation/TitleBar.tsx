import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing, type ColorName } from "@constants/theme";

export const TITLE_BAR_HEIGHT = 52;
/** The title is one line between two buttons. */
const TITLE_MAX_FONT_SCALE = 1.3;

export type TitleBarProps = {
  title: string;
  backButton: "back" | "close" | "none";
  /** One `IconButton`. */
  action?: ReactNode;
  color?: ColorName;
};

export function TitleBar({ title, backButton, action, color }: TitleBarProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {backButton !== "none" && (
          <IconButton
            icon={backButton === "back" ? "chevron-left" : "close"}
            iconSize={backButton === "back" ? 30 : 24}
            label={backButton === "back" ? "Back" : "Close"}
            color={color}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <AppText
        variant="heading"
        role="heading"
        align="center"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TITLE_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: "row", minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
