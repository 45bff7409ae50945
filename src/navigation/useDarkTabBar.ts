import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useLayoutEffect } from "react";

export const DarkTabBarContext = createContext<((isDark: boolean) => void) | null>(null);

/** Gives the tab bar the dark palette while the calling component is mounted on the focused tab. */
export function useDarkTabBar() {
  const setIsDark = use(DarkTabBarContext);
  const isFocused = useIsFocused();
  if (!setIsDark) throw new Error("useDarkTabBar requires a TabNavigator ancestor.");

  useLayoutEffect(() => {
    if (!isFocused) return;
    setIsDark(true);
    return () => setIsDark(false);
  }, [isFocused, setIsDark]);
}
