import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useLayoutEffect, useState, type PropsWithChildren } from "react";

import { ColorSchemeOverride, useTheme } from "./ThemeContext";

const AreBarsDarkContext = createContext(false);
const SetAreBarsDarkContext = createContext<((areBarsDark: boolean) => void) | null>(null);

/** Lets a screen darken the bars around it: the tab bar and the Offline banner. */
export function BarSchemeProvider({ children }: PropsWithChildren) {
  const [areBarsDark, setAreBarsDark] = useState(false);
  return (
    <SetAreBarsDarkContext value={setAreBarsDark}>
      <AreBarsDarkContext value={areBarsDark}>{children}</AreBarsDarkContext>
    </SetAreBarsDarkContext>
  );
}

/** Renders a bar in the scheme that the focused screen asks for. */
export function BarScheme({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  const areBarsDark = use(AreBarsDarkContext);
  return (
    <ColorSchemeOverride scheme={areBarsDark ? "dark" : scheme}>{children}</ColorSchemeOverride>
  );
}

/** Gives the bars the dark palette while the calling component is mounted on the focused screen. */
export function useDarkBars() {
  const setAreBarsDark = use(SetAreBarsDarkContext);
  const isFocused = useIsFocused();
  if (!setAreBarsDark) throw new Error("useDarkBars requires a BarSchemeProvider ancestor.");

  useLayoutEffect(() => {
    if (!isFocused) return;
    setAreBarsDark(true);
    return () => setAreBarsDark(false);
  }, [isFocused, setAreBarsDark]);
}
