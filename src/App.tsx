import type { InitialState } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { Fetch } from "@api/client";
import type { SocketFactory } from "@api/socket";
import { ToastProvider } from "@components/feedback/ToastProvider";
import { palettes } from "@constants/theme";
import { ServicesProvider } from "@contexts/ServicesProvider";
import { AppearanceProvider } from "@contexts/ThemeContext";
import { DeviceContext } from "@device/DeviceContext";
import type { Device } from "@device/types";
import { AppNavigation } from "@navigation/AppNavigation";

/** Every prop is read once, on mount. The entry point mounts the `SafeAreaProvider`. */
export type AppProps = {
  device: Device;
  apiUrl: string;
  fetch: Fetch;
  createSocket: SocketFactory;
  initialNavigationState?: InitialState;
};

export function App({ initialNavigationState, ...dependencies }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <DeviceContext value={dependencies.device}>
        <AppearanceProvider>
          <ServicesProvider {...dependencies}>
            <ToastProvider>
              <AppNavigation initialState={initialNavigationState} />
            </ToastProvider>
          </ServicesProvider>
        </AppearanceProvider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour, which shows while the stored appearance and session are read.
  root: { flex: 1, backgroundColor: palettes.light.primary },
});
