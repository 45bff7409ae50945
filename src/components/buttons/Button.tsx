import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { opacities, radii, sizes, spacing, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useLayoutSize } from "@hooks/useLayoutSize";

import { Touchable } from "./Touchable";

const variants = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "primary", background: "primaryTint" },
  neutral: { foreground: "text", background: "fill" },
  danger: { foreground: "danger", background: "dangerTint" },
  text: { foreground: "primary", background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: "regular" | "small";
  /** Left out when the text is large. */
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name, where the visible text alone is ambiguous. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const {
    label,
    variant = "primary",
    size = "regular",
    icon,
    trailingIcon,
    isLoading,
    disabled,
  } = props;
  const { colors } = useTheme();
  const { isLargeText } = useLayoutSize();
  const { foreground, background } = variants[variant];
  const iconSize = size === "small" ? 16 : 20;

  return (
    <Touchable
      label={props["aria-label"] ?? label}
      onPress={() => props.onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.withoutBackground,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {isLoading ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[foreground]} />
        </View>
      ) : (
        icon && !isLargeText && <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <AppText
        variant={size === "small" ? "small" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <InlineIcon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, gap: spacing.sm },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs },
  withoutBackground: { paddingHorizontal: 0 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
