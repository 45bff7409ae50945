import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_USERS } from "../../../dev/api/users";
import { renameAccount } from "../../../test/accountSteps";
import { chooseRadio } from "../../../test/chooseRadio";
import { fillField } from "../../../test/fillField";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp } from "../../../test/renderApp";

const route = { name: "Profile" } as const;

async function listMemberStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(SAMPLE_USERS.member.id));
}

async function renderWithUnsentWrite() {
  const app = await renderApp({ route, account: "member" });
  app.faults.add({ kind: "offline", route: "PATCH /me" });
  await renameAccount("Anya");
  await screen.findByRole("button", { name: "Pending changes, 1 waiting" });
  return app;
}

it("shows a member's progress to expert", async () => {
  await renderApp({ route, account: "member" });

  expect(await screen.findByText("3 / 10")).toBeOnTheScreen();
  expect(screen.getByText("12 / 50")).toBeOnTheScreen();
  expect(screen.queryByText("Expert")).toBeNull();
});

it("shows an expert's badge and thanks", async () => {
  await renderApp({ route, account: "expert" });

  expect(await screen.findByText("Expert")).toBeOnTheScreen();
  expect(screen.getByText("214")).toBeOnTheScreen();
});

it("shows a moderator how many items wait", async () => {
  await renderApp({ route, account: "moderator" });

  expect(
    await screen.findByRole("button", { name: /^Moderation, \d+ waiting$/ }),
  ).toBeOnTheScreen();
});

it("hides Moderation from a member", async () => {
  await renderApp({ route, account: "member" });
  await screen.findByRole("heading", { name: "Anna" });

  expect(screen.queryByRole("button", { name: /Moderation/ })).toBeNull();
});

it("offers Retry when the profile cannot be loaded", async () => {
  await renderApp({
    route,
    account: "member",
    prepare: ({ faults }) =>
      faults.add({ kind: "status", status: 500, route: "GET /me", count: 1 }),
  });

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
});

describe("home region", () => {
  async function chooseOtherRegion(app: RenderedApp) {
    const region = app.api.records.regions[1]!;
    await pressButton("Home region, Moscow");
    await chooseRadio(region.name);
    await screen.findByRole("button", { name: `Home region, ${region.name}` });
    return region;
  }

  it("is kept on the phone for a guest", async () => {
    const app = await renderApp({ route });
    const region = await chooseOtherRegion(app);

    await app.restart(route);

    expect(
      await screen.findByRole("button", { name: `Home region, ${region.name}` }),
    ).toBeOnTheScreen();
  });

  it("is saved on a member's account", async () => {
    const app = await renderApp({ route, account: "member" });

    const region = await chooseOtherRegion(app);

    await waitFor(() => expect(app.api.records.users[0]?.region).toBe(region.id));
  });
});

it("remembers the appearance", async () => {
  const app = await renderApp({ route });
  await pressButton("Appearance, System");
  await chooseRadio("Dark");

  await app.restart(route);

  expect(await screen.findByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
});

describe("closing the display name sheet after typing", () => {
  async function typeNameAndClose() {
    await renderApp({ route, account: "member" });
    await pressButton("Edit display name");
    await fillField("Display name", "Anya");
    fireEvent(screen.getByLabelText("Your name"), "accessibilityEscape");
  }

  it("keeps the text on Keep editing", async () => {
    await typeNameAndClose();

    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Display name")).toHaveDisplayValue("Anya");
  });

  it("drops the text on Discard", async () => {
    await typeNameAndClose();

    await pressButton("Discard");

    await pressButton("Edit display name");
    expect(await screen.findByLabelText("Display name")).toHaveDisplayValue("Anna");
  });
});

describe("signing out", () => {
  it("removes the token and everything stored for the account", async () => {
    const app = await renderApp({ route, account: "member" });
    await renameAccount("Anya");
    await waitFor(() => expect(app.api.records.users[0]?.displayName).toBe("Anya"));

    await pressButton("Sign out");

    expect(await screen.findByText("Signed out")).toBeOnTheScreen();
    expect(await app.phone.device.keychain.getToken()).toBeNull();
    expect(await listMemberStorageKeys()).toEqual([]);
  });

  it("asks first while a change is unsent", async () => {
    const app = await renderWithUnsentWrite();

    await pressButton("Sign out");

    expect(await screen.findByText("Sign out with 1 change not sent?")).toBeOnTheScreen();
    expect(await app.phone.device.keychain.getToken()).not.toBeNull();
  });
});

describe("deleting the account", () => {
  async function confirmDeletion() {
    await pressButton("Delete account");
    await screen.findByText("Delete your account?");
    await pressButton("Delete");
  }

  it("clears its cache and its queue", async () => {
    const app = await renderWithUnsentWrite();

    await confirmDeletion();

    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
    expect(app.api.getRequests("DELETE /me")).toHaveLength(1);
    expect(await listMemberStorageKeys()).toEqual([]);
  });

  it("clears its queue on a retry after the first response was lost", async () => {
    const app = await renderWithUnsentWrite();
    app.faults.add({ kind: "lostResponse", route: "DELETE /me", count: 1 });
    await confirmDeletion();
    await screen.findByText(/Can't reach Tillfinch/);

    await confirmDeletion();

    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
    await waitFor(async () => expect(await listMemberStorageKeys()).toEqual([]));
  });

  it("clears its queue when it was deleted on another phone", async () => {
    const app = await renderWithUnsentWrite();
    app.api.records.users = [];

    await app.setAppState("active");

    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
    await waitFor(async () => expect(await listMemberStorageKeys()).toEqual([]));
  });

  it("changes nothing if the server cannot be reached", async () => {
    const app = await renderWithUnsentWrite();
    app.faults.add({ kind: "offline", route: "DELETE /me" });

    await confirmDeletion();

    expect(await screen.findByText(/Can't reach Tillfinch/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pending changes, 1 waiting" })).toBeOnTheScreen();
  });
});
