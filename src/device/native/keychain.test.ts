import { setGenericPassword } from "react-native-keychain";

import { keychain } from "./keychain";

// The library stores one entry per service, and resolves with `false` where it has none.
jest.mock("react-native-keychain", () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }: { service: string }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }: { service: string }) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
  };
});

test("returns the stored token", async () => {
  await keychain.setToken("header.claims.signature");

  expect(await keychain.getToken()).toBe("header.claims.signature");
});

test("returns null after the token is cleared", async () => {
  await keychain.setToken("header.claims.signature");
  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

test("rejects when the library reports that it stored nothing", async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setToken("header.claims.signature")).rejects.toThrow("did not store");
});
