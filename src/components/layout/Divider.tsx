import { View } from "react-native";

import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export function Divider({ isInset = false }: { isInset?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        marginHorizontal: isInset ? spacing.lg : 0,
        backgroundColor: colors.border,
      }}
    />
  );
}
