import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;
const NARROW_WIDTH = 360;

/** Tells a layout when to stack what is side by side, and when to tighten it. */
export function useLayoutSize() {
  const { width, fontScale } = useWindowDimensions();
  return { isLargeText: fontScale >= LARGE_FONT_SCALE, isNarrow: width < NARROW_WIDTH };
}
