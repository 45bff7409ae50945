import { StyleSheet, View } from "react-native";

import type { IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` inside a `ChipRow`, and `button` for an action. */
  role?: "button" | "radio";
  isSelected?: boolean;
  size?: "regular" | "small";
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  disabled?: boolean;
  "aria-label"?: string;
};

export function Chip(props: ChipProps) {
  const {
    label,
    role = "button",
    isSelected = false,
    size = "regular",
    icon,
    trailingIcon,
    dotColor,
  } = props;
  const { colors } = useTheme();
  const foreground = isSelected ? "onPrimary" : "text";

  return (
    <Touchable
      label={props["aria-label"] ?? label}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => props.onPress()}
      disabled={props.disabled}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          { backgroundColor: isSelected ? colors.primary : colors.fill },
        ]}
      >
        {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <InlineIcon name={icon} size={16} color={foreground} />}
        <AppText
          variant={size === "small" ? "caption" : "small"}
          weight="medium"
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <InlineIcon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
  },
  pill: { flexDirection: "row", alignItems: "center", gap: spacing.xs, borderRadius: radii.pill },
  regular: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  small: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
