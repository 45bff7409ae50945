import { screen } from "@testing-library/react-native";

import { renameAccount } from "../../../test/accountSteps";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

jest.mock("@utils/getBackoffDelay", () => ({ getBackoffDelay: () => 10 }));

const renderProfile = () => renderApp({ route: { name: "Profile" }, account: "member" });

async function openFailedWrite() {
  const app = await renderProfile();
  app.faults.add({ kind: "status", status: 500, route: "PATCH /me", count: 5 });
  await renameAccount("Anya");
  await pressButton("1 change not sent");
  return app;
}

it("opens from the Offline banner, and empties on reconnection", async () => {
  const app = await renderProfile();
  await screen.findByRole("heading", { name: "Anna" });
  await app.setOffline(true);
  await renameAccount("Anya");

  await pressButton("Offline · 1 change waiting");
  expect(await screen.findByText("Change display name")).toBeOnTheScreen();
  await app.setOffline(false);

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("retries a failed change", async () => {
  const app = await openFailedWrite();

  await pressButton("Retry Change display name, Anya");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  expect(app.api.records.users[0]?.displayName).toBe("Anya");
});

it("discards a failed change after asking", async () => {
  const app = await openFailedWrite();

  await pressButton("Discard Change display name, Anya");
  await pressButton("Discard");
  await pressButton("Done");

  expect(await screen.findByRole("heading", { name: "Anna" })).toBeOnTheScreen();
  expect(app.api.getRequests("PATCH /me")).toEqual([]);
});

it("lists a rejected change with the server's message until it is dismissed", async () => {
  const app = await renderProfile();
  app.faults.add({
    kind: "status",
    status: 422,
    route: "PATCH /me",
    message: "Pick another name.",
  });
  await renameAccount("Anya");
  await screen.findByText("Pick another name.");

  await app.restart({ name: "PendingChanges" });
  expect(await screen.findByText("Pick another name.")).toBeOnTheScreen();
  await pressButton("Dismiss Change display name, Anya");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});
