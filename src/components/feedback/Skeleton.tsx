import { useEffect, type PropsWithChildren } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { CardGroup } from "@components/layout/CardGroup";
import { radii, spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

type SkeletonProps = PropsWithChildren<{ label: string; style?: StyleProp<ViewStyle> }>;

/** Pulses its blocks and announces them as `label`. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ label, style, children }: SkeletonProps) {
  const opacity = useSharedValue(PULSE_MIN_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function SkeletonBlock({ width, height = 14, radius = 7, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

type SkeletonRowsProps = { count: number; leading?: "circle" | "thumbnail" | "none" };

/** A grouped card of placeholder rows, to put inside a `Skeleton`. */
export function SkeletonRows({ count, leading = "circle" }: SkeletonRowsProps) {
  return (
    <CardGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          {leading === "circle" && <SkeletonBlock width={40} height={40} radius={radii.pill} />}
          {leading === "thumbnail" && (
            <SkeletonBlock width={64} height={64} radius={radii.control} />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? "80%" : "65%"} />
            <SkeletonBlock width="45%" height={12} />
          </View>
          <SkeletonBlock width={56} />
        </View>
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
