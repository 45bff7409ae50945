import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { z } from "zod";

import { connectSocket } from "@api/socket";
import { createNativeDevice } from "@device/native/createNativeDevice";

import { App } from "./src/App";

const settingsSchema = z.object({
  apiUrl: z.url({ protocol: /^https?$/, error: "Set API_URL to the server's address and rebuild" }),
  sentryDsn: z.string().optional(),
});

const { apiUrl, sentryDsn } = settingsSchema.parse(Constants.expoConfig?.extra);
const device = createNativeDevice({ sentryDsn });

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { device, apiUrl, fetch, createSocket: connectSocket }),
  ),
);
