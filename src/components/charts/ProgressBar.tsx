import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  label,
  value,
  max,
  color = "primary",
  height = 8,
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const clampedValue = Math.min(value, max);
  const percentage = max > 0 ? (clampedValue / max) * 100 : 0;
  const barStyle = { height, borderRadius: radii.pill };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={[barStyle, { backgroundColor: colors.fill }, style]}
    >
      <View style={[barStyle, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
