// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from "node:assert/strict";
import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";

const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json", "plugins"];
const BRAND_COLOR = "#1C6B48";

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

function assertIsLaunchLogo(filePath, scale) {
  const logoPath = path.join(PROJECT_DIRECTORY, `assets/launch-logo@${scale}.png`);
  assert(
    fs.readFileSync(filePath).equals(fs.readFileSync(logoPath)),
    `${filePath} is not ${logoPath}`,
  );
}

function checkAndroidLaunchScreen(sourceDirectory) {
  const resourceDirectory = path.join(sourceDirectory, "res");
  const colors = readText(resourceDirectory, "values/colors.xml");
  const styles = readText(resourceDirectory, "values/styles.xml");
  const getTheme = (name) => new RegExp(`<style name="${name}".*?</style>`, "s").exec(styles)[0];
  const launchTheme = getTheme("Theme.App.SplashScreen");

  assert.match(readText(sourceDirectory, "AndroidManifest.xml"), /@style\/Theme.App.SplashScreen/);
  assert.match(launchTheme, /windowBackground">@drawable\/launch_screen</);
  assert.match(launchTheme, /windowSplashScreenBackground"[^>]*>@color\/splashscreen_background</);
  assert.match(getTheme("AppTheme"), /windowBackground">@color\/activityBackground</);
  assert.match(colors, new RegExp(`"splashscreen_background">${BRAND_COLOR}<`));
  assert.match(colors, new RegExp(`"activityBackground">${BRAND_COLOR}<`));
  assert.match(readText(resourceDirectory, "drawable/launch_screen.xml"), /splashscreen_logo/);

  const logoPaths = fs
    .readdirSync(resourceDirectory, { recursive: true })
    .filter((filePath) => filePath.includes("splashscreen_logo"))
    .sort();
  assert.deepEqual(logoPaths.map(path.dirname), ["drawable-xhdpi", "drawable-xxhdpi"]);
  assertIsLaunchLogo(path.join(resourceDirectory, logoPaths[0]), "2x");
  assertIsLaunchLogo(path.join(resourceDirectory, logoPaths[1]), "3x");
}

function checkIosLaunchScreen(sourceDirectory) {
  const plist = readText(sourceDirectory, "Info.plist").replace(/\s/g, "");
  assert.doesNotMatch(plist, /UILaunchStoryboardName/);
  assert.match(
    plist,
    /UILaunchScreen<\/key><dict><key>UIColorName<\/key><string>LaunchBackground</,
  );
  assert.match(plist, /UIImageName<\/key><string>LaunchLogo</);
  assert.match(readText(sourceDirectory, "AppDelegate.swift"), /named: "LaunchBackground"/);

  const colorDirectory = path.join(sourceDirectory, "Images.xcassets/LaunchBackground.colorset");
  const { colors } = JSON.parse(readText(colorDirectory, "Contents.json"));
  const { red, green, blue } = colors[0].color.components;
  const colorBytes = Buffer.from([red, green, blue].map((value) => Math.round(value * 255)));
  assert.equal(`#${colorBytes.toString("hex").toUpperCase()}`, BRAND_COLOR);

  const imageDirectory = path.join(sourceDirectory, "Images.xcassets/LaunchLogo.imageset");
  const { images } = JSON.parse(readText(imageDirectory, "Contents.json"));
  assert.deepEqual(
    images.map(({ scale }) => scale),
    ["2x", "3x"],
  );
  for (const { filename, scale } of images) {
    assertIsLaunchLogo(path.join(imageDirectory, filename), scale);
  }
}

/** `<App>` starts in the light palette's primary colour, which must continue the launch screen. */
function checkStartupColor() {
  const theme = readText(PROJECT_DIRECTORY, "src/constants/theme.ts");
  assert.equal(/light\b.*?\bprimary: "(#\w+)"/s.exec(theme)[1], BRAND_COLOR);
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
  checkAndroidLaunchScreen(path.join(directory, "android/app/src/main"));
  checkIosLaunchScreen(path.join(directory, "ios/Tillfinch"));
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "tillfinch-native-"));
try {
  checkStartupColor();
  checkNativeProjects(path.join(temporaryDirectory, "prebuild"));
  checkBundles(path.join(temporaryDirectory, "export"));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
