import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { Platform } from "react-native";

import type { Brightness } from "../types";

/** The level to go back to, or null while the brightness is the user's own. */
let previousLevel: number | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Without the ordering, a quick exit could restore before the level to restore had been read. */
function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
  const change = lastChange.then(applyChange);
  lastChange = Promise.allSettled([change]);
  return change;
}

async function maximizeBrightness() {
  previousLevel ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (previousLevel === null) return;
  // Android overrides only the app's window, and dropping the override brings back auto-brightness.
  await (Platform.OS === "android"
    ? restoreSystemBrightnessAsync()
    : setBrightnessAsync(previousLevel));
  previousLevel = null;
}

export const brightness: Brightness = {
  maximize: () => enqueueChange(maximizeBrightness),
  restore: () => enqueueChange(restoreBrightness),
};
