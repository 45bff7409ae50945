import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { fixedColors } from "@constants/theme";

const STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.12, opacity: 0.55 },
  { offset: 0.26, opacity: 0.1 },
  { offset: 0.56, opacity: 0.1 },
  { offset: 0.74, opacity: 0.55 },
  { offset: 1, opacity: 0.7 },
];

/** Darkens the top and the bottom of the camera's picture, under the white title and controls. */
export function EdgeScrim() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={fixedColors.black}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
