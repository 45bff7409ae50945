import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "com.tillfinch.app";
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? "1";
const SENTRY_DSN = process.env.SENTRY_DSN;
const BRAND_COLOR = "#1C6B48";

/** Android's default of 6 MB is too little for 500 products, the receipts and the write queue. */
const ASYNC_STORAGE_SIZE_MB = 100;

const config: ExpoConfig = {
  name: "Tillfinch",
  slug: "tillfinch",
  scheme: "tillfinch",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL, sentryDsn: SENTRY_DSN },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    // Android's theme follows the system without a setting.
    userInterfaceStyle: "automatic",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // The window shows between the launch screen and the first render.
    backgroundColor: BRAND_COLOR,
    // A restored backup would hold an account's cache and queue without its token.
    allowBackup: false,
    // VisionCamera has no config plugin.
    permissions: ["android.permission.CAMERA"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_SETTINGS",
    ],
  },
  plugins: [
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Tillfinch uses the camera to scan barcodes and receipt codes, and to photograph products and receipts.",
        photosPermission:
          "Tillfinch opens the photo you choose to read its barcode, or to attach it to a product or receipt.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tillfinch shows how far away each store is. Your location never leaves your phone.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "./plugins/withLaunchScreen",
      {
        backgroundColor: BRAND_COLOR,
        logoPaths: { "2x": "./assets/launch-logo@2x.png", "3x": "./assets/launch-logo@3x.png" },
      },
    ],
    // This plugin uploads source maps during a release build, which fails without a Sentry project.
    ...(SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    "AsyncStorage_db_size_in_MB",
    String(ASYNC_STORAGE_SIZE_MB),
  );
  return gradleConfig;
});
