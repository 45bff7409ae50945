import { useWindowDimensions } from "react-native";

import { Icon, type IconProps } from "./Icon";

const MAX_SCALE = 1.5;

/** An `Icon` on a line of text, which grows with the system's text size. */
export function InlineIcon({ size = 24, ...iconProps }: IconProps) {
  const { fontScale } = useWindowDimensions();
  return <Icon {...iconProps} size={size * Math.min(Math.max(fontScale, 1), MAX_SCALE)} />;
}
