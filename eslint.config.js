const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const MANUAL_MEMOIZATION = {
  name: "react",
  importNames: ["memo", "useCallback", "useMemo"],
  message: "React Compiler memoizes components and hooks.",
};
const TOOLING_IMPORTS = {
  regex: "^(\\.\\.?/)+(dev|e2e|test)/",
  message: "The app must build with dev/, e2e/ and test/ deleted.",
};
const SCREEN_IMPORTS = {
  group: ["@screens/*"],
  message: "Screens import shared code, never the reverse.",
};
const NATIVE_IMPORTS = {
  group: [
    "@device/native/*",
    "@react-native-community/datetimepicker",
    "expo-brightness",
    "expo-clipboard",
    "expo-file-system",
    "expo-haptics",
    "expo-image-picker",
    "expo-location",
    "react-native-keychain",
    "react-native-nitro-*",
    "react-native-vision-camera*",
    "react-native-webview",
  ],
  message: "Reach the phone through useDevice().",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { paths: [MANUAL_MEMOIZATION], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "android",
    "ios",
    "playwright-report",
    "server",
    "src/api/schema.d.ts",
    "test-results",
  ]),
  expoConfig,
  {
    // TypeScript checks imports; these rules would parse every dependency again.
    files: ["**/*.{ts,tsx}"],
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's hook.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["src/**"],
    rules: {
      "import/no-default-export": "error",
      "no-restricted-globals": ["error", "document", "localStorage", "navigator", "window"],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "The app is written for the phone; browser stand-ins belong in dev/.",
        },
      ],
    },
  },
  restrictImports(["src/**"], [TOOLING_IMPORTS, SCREEN_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(["src/navigation/**", "src/screens/**"], [TOOLING_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(["index.ts", "src/device/native/**"], [TOOLING_IMPORTS, SCREEN_IMPORTS]),
]);
