import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { z } from "zod";

import { palettes, type ColorScheme, type Colors } from "@constants/theme";
import { storageKeys } from "@offline/storageKeys";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");

export type Appearance = z.infer<typeof appearanceSchema>;

type AppearanceSetting = {
  appearance: Appearance;
  /** Applies `appearance` at once. Rejects if it cannot be stored for the next launch. */
  setAppearance: (appearance: Appearance) => Promise<void>;
};

const ColorSchemeContext = createContext<ColorScheme>("light");
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders nothing until the stored appearance is read, so that the wrong palette never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [appearance, setCurrentAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKeys.appearance).then(
      (storedValue) => setCurrentAppearance(appearanceSchema.parse(storedValue)),
      () => setCurrentAppearance("system"),
    );
  }, []);

  async function setAppearance(nextAppearance: Appearance) {
    setCurrentAppearance(nextAppearance);
    await AsyncStorage.setItem(storageKeys.appearance, nextAppearance);
  }

  if (appearance === null) return null;

  return (
    <AppearanceContext value={{ appearance, setAppearance }}>
      <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}

/** Renders `children` in `scheme`, whatever the appearance setting is. */
export function ColorSchemeOverride({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>) {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error("useAppearance requires an AppearanceProvider ancestor.");
  return setting;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
