import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@constants/theme";
import { useDevice } from "@device/DeviceContext";

import { Toast, type ToastOptions } from "./Toast";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const LONG_MESSAGE_LENGTH = 50;

/** Clears the Offline banner and the title bar. */
const TOP_OFFSET = 84;

type ShowToast = (options: ToastOptions | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Sets the height of the focused screen's bottom bar above the safe area, which toasts clear. */
export const SetBottomBarHeightContext = createContext<((height: number) => void) | null>(null);

/** Shows one toast at a time, above the screens, the sheets and the keyboard. */
export function ToastProvider({ children }: PropsWithChildren) {
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  useEffect(() => {
    if (!toast) return;
    haptics.tick();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.message.length > LONG_MESSAGE_LENGTH;
    const timeoutId = setTimeout(
      () => setToast(null),
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, haptics]);

  const positionStyles = {
    top: { flex: 1, marginTop: insets.top + TOP_OFFSET },
    bottom: { marginBottom: insets.bottom + bottomBarHeight + spacing.md },
  };

  return (
    <ToastContext value={setToast}>
      <SetBottomBarHeightContext value={setBottomBarHeight}>{children}</SetBottomBarHeightContext>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        {toast && (
          <View style={[styles.container, positionStyles[toast.position ?? "bottom"]]}>
            <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

/** Returns a function with a stable identity that replaces the current toast. Null hides it. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor.");
  return showToast;
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  container: { marginHorizontal: spacing.lg, pointerEvents: "box-none" },
});
