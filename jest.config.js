const { compilerOptions } = require("./tsconfig.json");

const SCRIPT_PATTERN = "\\.[jt]sx?$";
const APP_SOURCE_PATTERN = `^${__dirname}/src/(?!.*\\.test\\.).*\\.tsx?$`;

const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    `<rootDir>/${directory.replace("*", "$1")}`,
  ]),
);

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      // The app's source goes through React Compiler here, as it does in a build.
      [APP_SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    moduleNameMapper: {
      ...pathAliases,
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
};
