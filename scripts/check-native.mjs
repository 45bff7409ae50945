// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";

const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json"];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  // The development client adds this key, and its build phase removes it from a release.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function runExpo(directory, ...expoArguments) {
  execFileSync(path.join(PROJECT_DIRECTORY, "node_modules/.bin/expo"), expoArguments, {
    cwd: directory,
    env: { ...process.env, API_URL: "https://api.example.com", CI: "1", EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

const readText = (...segments) => fs.readFileSync(path.join(...segments), "utf8");
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function checkBundles(outputDirectory) {
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = os.platform() !== "linux" || os.arch() === "x64";
  const options = ["--source-maps", `--output-dir=${outputDirectory}`];
  runExpo(PROJECT_DIRECTORY, "export", ...options, ...(hasCompiler ? [] : ["--no-bytecode"]));

  const { fileMetadata } = JSON.parse(readText(outputDirectory, "metadata.json"));
  for (const platform of ["android", "ios"]) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    assert(sources.includes("/src/App.tsx"), `The ${platform} source map lacks /src/App.tsx`);
    const toolingSources = sources.filter((source) =>
      /^\/(dev|e2e|test|node_modules\/react-native-web)\//.test(source),
    );
    assert.deepEqual(toolingSources, [], `The ${platform} bundle holds development code`);

    const bundle = fs.readFileSync(bundlePath);
    const assetByteCount = fileMetadata[platform].assets
      .map((asset) => fs.statSync(path.join(outputDirectory, asset.path)).size)
      .reduce((sum, size) => sum + size, 0);
    console.log(
      `${platform}: ${formatMegabytes(bundle.length)} of ${hasCompiler ? "bytecode" : "JavaScript"}` +
        ` (${formatMegabytes(gzipSync(bundle).length)} gzipped), ${formatMegabytes(assetByteCount)} of assets`,
    );
  }
}

function listLibraryManifests() {
  const { dependencies } = JSON.parse(readText(PROJECT_DIRECTORY, "package.json"));
  return Object.keys(dependencies)
    .map((name) =>
      path.join(PROJECT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Merges the app's permissions with its direct dependencies', as Gradle will. */
function checkAndroidProject(androidDirectory) {
  const appManifest = path.join(androidDirectory, "app/src/main/AndroidManifest.xml");
  const tags = [appManifest, ...listLibraryManifests()].flatMap(
    (manifestPath) => readText(manifestPath).match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (tag) => /android:name="[^"]*\.(\w+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  const names = [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name));

  assert.deepEqual(names.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(readText(appManifest), /android:scheme="tillfinch"/);
  assert.match(readText(androidDirectory, "gradle.properties"), /^AsyncStorage_db_size_in_MB=/m);
  assert.match(readText(androidDirectory, "app/src/main/res/values/styles.xml"), /DayNight/);
  console.log(`Android permissions: ${names.join(", ")}`);
}

function checkIosProject(iosDirectory) {
  const plist = readText(iosDirectory, "Tillfinch/Info.plist");
  const keys = plist.match(/NS\w+UsageDescription/g).sort();

  assert.deepEqual(keys, EXPECTED_IOS_USAGE_KEYS);
  assert.match(plist, /<string>tillfinch<\/string>/);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  console.log(`iOS usage descriptions: ${keys.join(", ")}`);
}

/** Prebuild rewrites package.json and adds android/ and ios/, so it runs on a copy. */
function checkNativeProjects(directory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
  );
  runExpo(directory, "prebuild", "--no-install");
  checkAndroidProject(path.join(directory, "android"));
  checkIosProject(path.join(directory, "ios"));
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "tillfinch-native-"));
try {
  checkNativeProjects(path.join(temporaryDirectory, "prebuild"));
  checkBundles(path.join(temporaryDirectory, "export"));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
