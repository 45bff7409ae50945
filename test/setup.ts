import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { setNetworkConnected } from "./fakes/netInfo";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakes/netInfo"));

// These libraries' components update from their own timers, at moments that no test can wrap.
const TIMER_DRIVEN_COMPONENTS = ["BottomTabView", "VirtualizedList"];
const logError = console.error;
console.error = (message, ...details) => {
  const isActWarning = String(message).includes("not wrapped in act");
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(details[0])) logError(message, ...details);
};

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setNetworkConnected(true);
  await AsyncStorage.clear();
});
