import type { ReactNode, Ref } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
} from "react-native";

type ForwardRefComponent = { render: (props: TextProps, ref: Ref<unknown>) => ReactNode };

let systemFontScale = 1;

function useScaledProps(props: TextProps): TextProps {
  const { fontScale } = useWindowDimensions();
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  if (scale === 1) {
    return props;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Emulates the phone's text size setting, which React Native Web lacks: it always reports a
 * `fontScale` of 1 and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function installFontScaling() {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: systemFontScale });
  // Listeners run in order, so this one sets `fontScale` before any component reads the new size.
  Dimensions.addEventListener("change", () => Dimensions.get("window"));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(useScaledProps(props), ref);
    };
  }
}

export function setFontScale(fontScale: number) {
  systemFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
}
