import { setStringAsync } from "expo-clipboard";
import { selectionAsync } from "expo-haptics";
import { Linking, Share } from "react-native";

import type { Device } from "../types";
import { brightness } from "./brightness";
import { browser } from "./browser";
import { camera } from "./camera";
import { createCrashReporter } from "./createCrashReporter";
import { datePicker } from "./datePicker";
import { fileStorage } from "./fileStorage";
import { keychain } from "./keychain";
import { location } from "./location";
import { photoDecoder } from "./photoDecoder";
import { photoPicker } from "./photoPicker";

export function createNativeDevice({ sentryDsn }: { sentryDsn: string | undefined }): Device {
  return {
    brightness,
    browser,
    camera,
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    crashReporter: createCrashReporter(sentryDsn),
    datePicker,
    fileStorage,
    haptics: { tick: () => void selectionAsync().catch(console.warn) },
    keychain,
    location,
    photoDecoder,
    photoPicker,
    // Tillfinch takes no push vendor. An open app gets the same notices over its socket.
    pushGateway: { register: async () => {}, onMessage: () => () => {} },
    sharing: { shareText: async (message) => void (await Share.share({ message })) },
    systemSettings: { open: () => Linking.openSettings() },
  };
}
