import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets. Their content sees only the contexts above this provider. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useHideScreensBehindSheet() {
  const setOpenSheetCount = use(OpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error("A Sheet requires a SheetProvider ancestor.");

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
