import { View, type ViewProps } from "react-native";

import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
