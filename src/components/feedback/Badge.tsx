import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing, tones, type Tone } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = "primary", icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    // The outer row keeps the pill at its text's width in a column, and leaves alignment to a parent row.
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
        {icon && <InlineIcon name={icon} size={14} color={foreground} />}
        <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

/** Marks a change that is still in the write queue. */
export function PendingBadge() {
  return <Badge label="Pending" tone="warning" icon="clock-outline" />;
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
