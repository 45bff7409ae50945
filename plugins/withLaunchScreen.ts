import fs from "node:fs";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidStyles,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
} from "expo/config-plugins";

type LaunchScreenOptions = {
  /** In the form `#RRGGBB`. */
  backgroundColor: string;
  /** The logo's PNG file at each scale, relative to the project root. */
  logoPaths: Record<"2x" | "3x", string>;
};

const ANDROID_THEME = { name: "Theme.App.SplashScreen", parent: "AppTheme" };
const ANDROID_COLOR_NAME = "splashscreen_background";
const ANDROID_DRAWABLE = `<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/${ANDROID_COLOR_NAME}"/>
  <item>
    <bitmap android:gravity="center" android:src="@drawable/splashscreen_logo"/>
  </item>
</layer-list>
`;

const IOS_COLOR_NAME = "LaunchBackground";
const IOS_IMAGE_NAME = "LaunchLogo";
const IOS_LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions:";
const IOS_ROOT_VIEW_COLOR = `window?.rootViewController?.view.backgroundColor = UIColor(named: "${IOS_COLOR_NAME}")`;

/** Writes an asset catalog's colour set or image set to `directory`. */
function writeAssetContents(directory: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: "expo", version: 1 } }, null, 2);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, "Contents.json"), json);
}

function parseColorComponents(hexColor: string) {
  const parseComponent = (index: number) => parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return { red: parseComponent(1), green: parseComponent(3), blue: parseComponent(5), alpha: 1 };
}

/** From Android 12 the system draws the launcher icon on the colour, and ignores the drawable. */
const withAndroidTheme: ConfigPlugin<LaunchScreenOptions> = (config, { backgroundColor }) => {
  config = withAndroidColors(config, (mod) => {
    const color = { name: ANDROID_COLOR_NAME, value: backgroundColor };
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, color);
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    for (const item of [
      { name: "android:windowBackground", value: "@drawable/launch_screen" },
      {
        name: "android:windowSplashScreenBackground",
        value: `@color/${ANDROID_COLOR_NAME}`,
        targetApi: "31",
      },
    ]) {
      const style = { add: true, parent: ANDROID_THEME, ...item };
      mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, style);
    }
    return mod;
  });
};

const withAndroidDrawables: ConfigPlugin<LaunchScreenOptions> = (config, { logoPaths }) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, "app/src/main/res");
      const getLogoPath = (density: string) =>
        path.join(resourceDirectory, `drawable-${density}/splashscreen_logo.png`);

      fs.copyFileSync(path.join(projectRoot, logoPaths["2x"]), getLogoPath("xhdpi"));
      fs.copyFileSync(path.join(projectRoot, logoPaths["3x"]), getLogoPath("xxhdpi"));
      // Without the template's placeholders, Android scales the nearest density.
      for (const density of ["mdpi", "hdpi", "xxxhdpi"]) {
        fs.rmSync(getLogoPath(density), { force: true });
      }
      fs.writeFileSync(
        path.join(resourceDirectory, "drawable/launch_screen.xml"),
        ANDROID_DRAWABLE,
      );
      return mod;
    },
  ]);

const withIosLaunchScreenKey: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UILaunchStoryboardName;
    mod.modResults.UILaunchScreen = { UIColorName: IOS_COLOR_NAME, UIImageName: IOS_IMAGE_NAME };
    return mod;
  });

const withIosAssets: ConfigPlugin<LaunchScreenOptions> = (config, { backgroundColor, logoPaths }) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
      const catalogDirectory = path.join(platformProjectRoot, projectName!, "Images.xcassets");

      const color = { "color-space": "srgb", components: parseColorComponents(backgroundColor) };
      writeAssetContents(path.join(catalogDirectory, `${IOS_COLOR_NAME}.colorset`), {
        colors: [{ idiom: "universal", color }],
      });

      const imageDirectory = path.join(catalogDirectory, `${IOS_IMAGE_NAME}.imageset`);
      writeAssetContents(imageDirectory, {
        images: Object.entries(logoPaths).map(([scale, logoPath]) => ({
          idiom: "universal",
          scale,
          filename: path.basename(logoPath),
        })),
      });
      for (const logoPath of Object.values(logoPaths)) {
        const outputPath = path.join(imageDirectory, path.basename(logoPath));
        fs.copyFileSync(path.join(projectRoot, logoPath), outputPath);
      }
      return mod;
    },
  ]);

/** The root view shows between the launch screen and the first render, and is white by default. */
const withIosRootViewColor: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(IOS_ROOT_VIEW_COLOR)) {
      const statements = `${IOS_ROOT_VIEW_COLOR}\n    ${IOS_LAUNCH_RETURN}`;
      mod.modResults.contents = contents.replace(IOS_LAUNCH_RETURN, statements);
    }
    return mod;
  });

/** Replaces the template's launch screens with a centred logo on a plain colour. */
const withLaunchScreen: ConfigPlugin<LaunchScreenOptions> = (config, options) => {
  config = withAndroidTheme(config, options);
  config = withAndroidDrawables(config, options);
  config = withIosLaunchScreenKey(config);
  config = withIosAssets(config, options);
  return withIosRootViewColor(config);
};

export default withLaunchScreen;
