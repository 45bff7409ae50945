import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { setNetworkConnected } from "./fakes/netInfo";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakes/netInfo"));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setNetworkConnected(true);
  await AsyncStorage.clear();
});
