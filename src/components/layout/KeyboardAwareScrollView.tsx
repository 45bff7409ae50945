import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from "react";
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

type MeasurableView = Pick<View, "measureLayout">;

const RevealViewContext = createContext<((view: MeasurableView | null) => void) | null>(null);

type KeyboardAwareScrollViewProps = PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>;

/** Scrolls its focused input into view once the keyboard has taken its room. */
export function KeyboardAwareScrollView({ contentStyle, children }: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightRef = useRef(0);
  const offsetRef = useRef(0);

  function revealView(view: MeasurableView | null) {
    if (!view || !contentRef.current) return;
    // The callback is not run for a view that is outside the content.
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + BOTTOM_MARGIN - heightRef.current);
      if (requiredOffset > offsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  function revealFocusedInput() {
    revealView(TextInput.State.currentlyFocusedInput());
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
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls the enclosing `KeyboardAwareScrollView` to `children` when they appear or move. */
export function ScrollIntoView({ children }: PropsWithChildren) {
  const revealView = use(RevealViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => revealView?.(viewRef.current)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
