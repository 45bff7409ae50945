import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export type IconProps = {
  name: IconName;
  size?: number;
  /** A theme colour, or a hex value such as a category's colour. */
  color?: ColorName | `#${string}`;
};

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = "text" }: IconProps) {
  const colors: Record<string, string> = useTheme().colors;
  return (
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />
  );
}
