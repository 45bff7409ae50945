import { Text, type TextProps, type TextStyle } from "react-native";

import { fontWeights, typography, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: TextStyle["textAlign"];
};

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
    />
  );
}
