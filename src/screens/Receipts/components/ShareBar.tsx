import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "@contexts/ThemeContext";

const HEIGHT = 8;
/** Keeps the bar of a share under 1% visible, and round. */
const MIN_PERCENT = 2.5;

export function ShareBar({ percent, color }: { percent: number; color: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.fill} />
        <Rect
          width={`${Math.max(percent, MIN_PERCENT)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={color}
        />
      </Svg>
    </View>
  );
}
