import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns false while the app is in the background or, on iOS, under a system overlay. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active");
}
