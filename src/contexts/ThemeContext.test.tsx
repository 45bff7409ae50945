import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { storageKeys } from "@offline/storageKeys";

import { AppearanceProvider, useAppearance, useTheme } from "./ThemeContext";

async function renderTheme() {
  const view = renderHook(() => ({ ...useTheme(), ...useAppearance() }), {
    wrapper: AppearanceProvider,
  });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}

it("keeps the override after a restart", async () => {
  const firstLaunch = await renderTheme();
  await act(() => firstLaunch.result.current.setAppearance("dark"));
  firstLaunch.unmount();

  const { result } = await renderTheme();

  expect(result.current).toMatchObject({ appearance: "dark", scheme: "dark" });
});

it("follows the system when the stored value is corrupt", async () => {
  await AsyncStorage.setItem(storageKeys.appearance, "{");

  const { result } = await renderTheme();

  expect(result.current).toMatchObject({ appearance: "system", scheme: "light" });
});
