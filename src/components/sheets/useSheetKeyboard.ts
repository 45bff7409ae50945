import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { BlurEvent, FocusEvent } from "react-native";

/**
 * Returns the handlers that keep an enclosing sheet above the keyboard, as the library documents for
 * custom inputs. Returns null outside a sheet.
 */
export function useSheetKeyboard() {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  if (!keyboardState) return null;

  return {
    trackFocus({ nativeEvent }: FocusEvent) {
      keyboardState.set({ ...keyboardState.get(), target: nativeEvent.target });
    },
    trackBlur({ nativeEvent }: BlurEvent) {
      if (keyboardState.get().target !== nativeEvent.target) return;
      keyboardState.set({ ...keyboardState.get(), target: undefined });
    },
  };
}
