import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { storageKeys } from "@offline/storageKeys";

import { SAMPLE_GTINS } from "../dev/api/sampleProducts";
import { SAMPLE_USERS } from "../dev/api/users";
import { renameAccount, signInAs } from "../test/accountSteps";
import { pressButton } from "../test/pressButton";
import { renderApp } from "../test/renderApp";

jest.mock("@utils/getBackoffDelay", () => ({ getBackoffDelay: () => 50 }));

const route = { name: "Profile" } as const;

const findName = (name: string) => screen.findByRole("heading", { name });
const waitUntilSent = () => screen.findByRole("button", { name: "Pending changes" });

async function renderProfile() {
  const app = await renderApp({ route, account: "member" });
  await findName("Anna");
  return app;
}

describe("queued writes", () => {
  it("shows an offline change at once, marked as pending, also after a restart", async () => {
    const app = await renderProfile();
    await app.setOffline(true);
    await renameAccount("Anya");
    await findName("Anya");

    await app.restart(route);

    expect(await findName("Anya")).toBeOnTheScreen();
    expect(screen.getByText("Pending")).toBeOnTheScreen();
  });

  it("replays a write whose response was lost", async () => {
    const app = await renderProfile();
    app.faults.add({ kind: "lostResponse", route: "PATCH /me", count: 1 });

    await renameAccount("Anya");

    await waitFor(() => expect(app.api.getRequests("PATCH /me")).toHaveLength(2));
    expect(await waitUntilSent()).toBeOnTheScreen();
  });

  it("keeps an acknowledged change on screen when the refetch fails, also after a restart", async () => {
    const app = await renderProfile();
    app.faults.add({ kind: "offline", route: "GET /me" });
    await renameAccount("Anya");
    await findName("Anya");
    await waitUntilSent();

    await app.restart(route);

    expect(await findName("Anya")).toBeOnTheScreen();
    expect(screen.queryByText("Pending")).toBeNull();
  });

  it("lets a later change from another phone replace an acknowledged one", async () => {
    const app = await renderProfile();
    await renameAccount("Anya");
    await findName("Anya");
    await waitUntilSent();
    app.api.records.users[0]!.displayName = "Annushka";

    await app.setAppState("active");

    expect(await findName("Annushka")).toBeOnTheScreen();
  });

  it("shows an error, not success, when the write cannot be stored", async () => {
    const app = await renderProfile();
    await pressButton("Edit display name");
    await screen.findByLabelText("Display name");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

    await userEvent.paste(screen.getByLabelText("Display name"), "Anya");
    await pressButton("Save name");

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Anya");
    expect(app.api.getRequests("PATCH /me")).toEqual([]);
  });
});

describe("after a 401", () => {
  async function revokeSessionDuringWrite() {
    const app = await renderProfile();
    app.faults.add({ kind: "status", status: 401, route: "PATCH /me", count: 1 });
    await renameAccount("Anya");
    await screen.findByText("You've been signed out.");
    return app;
  }

  it("signs out", async () => {
    const app = await revokeSessionDuringWrite();

    expect(screen.queryByText(SAMPLE_USERS.member.email)).toBeNull();
    expect(await app.phone.device.keychain.getToken()).toBeNull();
  });

  it("resumes the queue at that account's next sign-in", async () => {
    const app = await revokeSessionDuringWrite();

    await signInAs(SAMPLE_USERS.member.email);

    await waitFor(() => expect(app.api.records.users[0]?.displayName).toBe("Anya"));
  });

  it("neither shows nor sends the queue for another account", async () => {
    const app = await revokeSessionDuringWrite();

    await signInAs(SAMPLE_USERS.expert.email);
    await findName("Marina K.");
    await pressButton("Pending changes");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
    expect(app.api.getRequests("PATCH /me")).toEqual([]);
  });
});

it("shows a second account nothing of the first, even while its own data cannot load", async () => {
  const app = await renderApp({ route: { name: "Wallet" }, account: "member" });
  const { storeName } = app.api.records.cards[0]!;
  await screen.findByText(storeName);
  await userEvent.press(screen.getByRole("tab", { name: "Profile" }));
  await pressButton("Sign out");
  app.faults.add({ kind: "offline", route: "GET /cards" });

  await signInAs(SAMPLE_USERS.expert.email);
  await findName("Marina K.");
  await userEvent.press(screen.getByRole("tab", { name: "Wallet" }));

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText(storeName)).toBeNull();
});

it("shows a second account none of the products that the first viewed", async () => {
  const productRoute = { name: "Product", params: { gtin: SAMPLE_GTINS.yogurt } } as const;
  await renderApp({ route: [route, productRoute], account: "member" });
  await screen.findByRole("button", { name: "Rate & review" });
  await waitFor(async () => expect(await AsyncStorage.getItem(storageKeys.history)).not.toBeNull());
  await pressButton("Back");
  await pressButton("Sign out");

  await signInAs(SAMPLE_USERS.expert.email);
  await findName("Marina K.");
  await pressButton("History");

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

it("shows the Offline banner while the server is down, and recovers unaided", async () => {
  const app = await renderProfile();
  app.faults.add({ kind: "status", status: 502 });
  await app.setAppState("active");
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  app.api.records.users[0]!.displayName = "Annushka";

  app.faults.clear();

  expect(await findName("Annushka")).toBeOnTheScreen();
  expect(screen.queryByText("Offline")).toBeNull();
});

describe("corrupt storage", () => {
  it.each([
    ["truncated", (value: string) => value.slice(0, value.length / 2)],
    ["binary noise", () => "\u0000\uFFFD\u0007"],
    ["null", () => "null"],
    ["JSON of another shape", () => '[{"version":1},7]'],
  ])("starts and works when every row is %s", async (_corruption, corruptValue) => {
    const app = await renderProfile();
    await app.setOffline(true);
    await renameAccount("Anya");
    await findName("Anya");
    for (const [key, value] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
      await AsyncStorage.setItem(key, corruptValue(value!));
    }

    await app.restart(route);
    await app.setOffline(false);

    expect(await findName("Anna")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pending changes, 1 not sent" })).toBeOnTheScreen();
  });

  it("starts as a guest when the keychain holds no valid token", async () => {
    await renderApp({ route, prepare: ({ phone }) => phone.device.keychain.setToken("garbage") });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});
