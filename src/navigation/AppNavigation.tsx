import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from "@react-navigation/native";

import { ErrorBoundary } from "@components/app/ErrorBoundary";
import { OfflineBanner } from "@components/app/OfflineBanner";
import { SheetProvider } from "@components/sheets/SheetProvider";
import { BarSchemeProvider } from "@contexts/BarSchemeContext";
import { useServices } from "@contexts/ServicesContext";
import { useTheme } from "@contexts/ThemeContext";

import { linking } from "./linking";
import { NoticeToasts } from "./NoticeToasts";
import { RootNavigator } from "./RootNavigator";

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const services = useServices();
  const { scheme, colors } = useTheme();
  const { primary, background, card, text, border, danger } = colors;
  const theme = {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: { primary, background, card, text, border, notification: danger },
  };

  return (
    <NavigationContainer theme={theme} linking={linking} initialState={initialState}>
      <ErrorBoundary onError={services.reportError} onRecover={() => services.recoverFromCrash()}>
        <SheetProvider>
          <BarSchemeProvider>
            <OfflineBanner>
              <RootNavigator />
            </OfflineBanner>
          </BarSchemeProvider>
        </SheetProvider>
        <NoticeToasts />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
