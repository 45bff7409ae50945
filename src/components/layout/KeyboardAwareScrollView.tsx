import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";

/** Room for the error or hint under a field. */
const BOTTOM_MARGIN = 48;

type KeyboardAwareScrollViewProps = PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>;

/** Scrolls its focused input into view once the keyboard has taken its room. */
export function KeyboardAwareScrollView({ contentStyle, children }: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightRef = useRef(0);
  const offsetRef = useRef(0);

  function revealFocusedInput() {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    // The callback is not run for an input that is outside the content.
    input.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + BOTTOM_MARGIN - heightRef.current);
      if (requiredOffset > offsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  // The layout that makes room precedes `keyboardDidShow` on iOS, and follows it on Android.
  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    heightRef.current = nativeEvent.layout.height;
    if (Keyboard.isVisible()) revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
