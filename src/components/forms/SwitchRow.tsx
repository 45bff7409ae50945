import { StyleSheet, Switch } from "react-native";

import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

type SwitchRowProps = { label: string; value: boolean; onValueChange: (value: boolean) => void };

/** A card with a label and a switch. The label toggles the switch too. */
export function SwitchRow({ label, value, onValueChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.row}>
      <AppText
        aria-hidden
        onPress={() => onValueChange(!value)}
        suppressHighlighting
        style={styles.label}
      >
        {label}
      </AppText>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.muted, true: colors.primary }}
        thumbColor={colors.white}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 0 },
  label: { flex: 1, paddingVertical: spacing.lg },
});
