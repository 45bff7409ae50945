import { View } from "react-native";

import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

import { Touchable } from "./Touchable";

/** Three labels share one line on the smallest phone. */
const LABEL_MAX_FONT_SCALE = 1.3;

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="small"
                weight="semibold"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                color={isSelected ? "onPrimary" : "muted"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.fill },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
