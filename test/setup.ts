import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";

import { setNetworkConnected } from "./fakes/netInfo";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakes/netInfo"));

configure({ asyncUtilTimeout: 10_000 });

let consoleError: jest.SpyInstance;

beforeEach(async () => {
  consoleError = jest.spyOn(console, "error");
  setNetworkConnected(true);
  await AsyncStorage.clear();
});

// Testing Library's own hook, which a test file's import registers after this one, first yields to
// the event loop. The timers of an app that is still mounted would then update it outside `act`.
afterEach(cleanupAsync);

// A test that expects an error to be logged spies on `console.error` and restores it before it ends.
afterEach(() => expect(consoleError).not.toHaveBeenCalled());
