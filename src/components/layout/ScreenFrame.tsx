import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { use, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SetBottomBarHeightContext } from "@components/feedback/ToastProvider";
import { TitleBar, type TitleBarProps } from "@components/navigation/TitleBar";
import { spacing } from "@constants/theme";
import { createThemedStyles, useTheme } from "@contexts/ThemeContext";

import { KeyboardAwareScrollView } from "./KeyboardAwareScrollView";

const TAB_BAR_HEIGHT = 57;

type ScreenShellProps = PropsWithChildren<{
  title: string;
  /** Defaults to `none` on a tab and to `back` elsewhere. */
  backButton?: TitleBarProps["backButton"];
  /** One `IconButton` for the title bar. */
  action?: ReactNode;
  /** A dark colour (or `transparent`, over a camera) to draw under a white title. */
  backgroundColor?: string;
}>;

type ScreenBodyProps = PropsWithChildren<{
  /** The main action, kept above the keyboard and the home bar. */
  bottomBar?: ReactNode;
  /** Wraps `children` in a padded scroll view. Leave it off when the child is a list. */
  isScrollable?: boolean;
}>;

function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** On a tab, the tab bar already covers the inset. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

/** While the screen is focused, keeps toasts above the tab bar and a bar of `bottomBarHeight`. */
function useToastClearance(bottomBarHeight: number) {
  const setBottomBarHeight = use(SetBottomBarHeightContext);
  const isFocused = useIsFocused();
  const height = bottomBarHeight + (useIsTabScreen() ? TAB_BAR_HEIGHT : 0);
  useEffect(() => {
    if (isFocused) setBottomBarHeight?.(height);
  }, [isFocused, height, setBottomBarHeight]);
}

export function ScreenFrame(props: ScreenShellProps & ScreenBodyProps) {
  const { bottomBar, isScrollable, children, ...shellProps } = props;
  return (
    <ScreenShell {...shellProps}>
      <ScreenBody bottomBar={bottomBar} isScrollable={isScrollable}>
        {children}
      </ScreenBody>
    </ScreenShell>
  );
}

/**
 * The title bar and keyboard avoidance. A screen that swaps its `ScreenBody` while the keyboard is
 * open must keep one shell, since a new one learns of the keyboard only from its next event.
 */
export function ScreenShell(props: ScreenShellProps) {
  const { title, backButton, action, backgroundColor, children } = props;
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const hasDarkBackground = scheme === "dark" || backgroundColor !== undefined;

  // KeyboardAvoidingView assumes that it starts at the top of the window; the Offline banner moves it.
  const frameRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  function measureTopOffset() {
    frameRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View
      ref={frameRef}
      onLayout={measureTopOffset}
      style={[styles.fill, { backgroundColor: backgroundColor ?? colors.background }]}
    >
      {isFocused && insets.top > 0 && <StatusBar style={hasDarkBackground ? "light" : "dark"} />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset - bottomInset}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <TitleBar
          title={title}
          backButton={backButton ?? (isTabScreen ? "none" : "back")}
          action={action}
          color={backgroundColor === undefined ? "text" : "white"}
        />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenBody({ bottomBar, isScrollable, children }: ScreenBodyProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [measuredBarHeight, setMeasuredBarHeight] = useState(0);
  useToastClearance(bottomBar ? measuredBarHeight : 0);

  return (
    <>
      <View style={[styles.fill, !bottomBar && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView contentStyle={[screenStyles.content, styles.sections]}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {bottomBar ? (
        <View
          onLayout={({ nativeEvent }) =>
            setMeasuredBarHeight(nativeEvent.layout.height - bottomInset)
          }
          style={[styles.bottomBar, { paddingBottom: bottomInset + spacing.md }]}
        >
          {bottomBar}
        </View>
      ) : null}
    </>
  );
}

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's list. */
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  sections: { gap: spacing.md },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
