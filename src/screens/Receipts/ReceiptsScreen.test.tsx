import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { formatIsoDate } from "@utils/dates";

import { fakeDate } from "../../../test/fakeDate";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const route = { name: "Receipts" } as const;
const CORNERLY_ROW = { name: /^Cornerly/ };

async function openReceipts() {
  const app = await renderApp({ account: "member", route });
  await screen.findByText("2,286.90 ₽");
  await screen.findByText("4 receipts");
  return app;
}

test("asks a guest to sign in", async () => {
  await renderApp({ route });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("invites a member without receipts to scan one", async () => {
  await renderApp({ account: "expert", route });

  expect(await screen.findByText("No receipts yet")).toBeOnTheScreen();
});

test("shows a category's amount and share", async () => {
  await openReceipts();

  expect(screen.getByRole("button", { name: "Meat & fish, 1,190.35 ₽, 52%" })).toBeOnTheScreen();
});

test("compares the month with the previous one", async () => {
  await openReceipts();

  expect(screen.getByText(/^8% less than by/)).toBeOnTheScreen();
});

test("shows the month's refunds and its net total", async () => {
  await openReceipts();

  expect(screen.getByText("Refunds −349.00 ₽")).toBeOnTheScreen();
  expect(screen.getByText("Net 1,937.90 ₽")).toBeOnTheScreen();
});

test("sends the phone's date for the comparison", async () => {
  const app = await openReceipts();

  expect(app.api.getRequests("GET /spending")[0]?.query.today).toBe(formatIsoDate(new Date()));
});

test("shows the month offline although its tab was never opened", async () => {
  const app = await renderApp({ account: "member", route: { name: "Profile" } });
  await screen.findByRole("tab", { name: "Receipts, 1 alert" });
  await app.setOffline(true);

  fireEvent.press(screen.getByRole("tab", { name: /^Receipts/ }));

  expect(await screen.findByRole("button", CORNERLY_ROW)).toBeOnTheScreen();
});

describe("when the app resumes on a later date", () => {
  afterEach(() => jest.useRealTimers());

  async function resumeAppOn(date: Date) {
    fakeDate(new Date(2027, 0, 30, 20));
    const app = await openReceipts();
    jest.setSystemTime(date);
    await app.setAppState("active");
  }

  test("no longer dates yesterday's receipt today", async () => {
    await resumeAppOn(new Date(2027, 0, 31, 8));

    expect(await screen.findByText(/^Yesterday, 12:30/)).toBeOnTheScreen();
  });

  test("moves on to the new month", async () => {
    await resumeAppOn(new Date(2027, 1, 1, 8));

    expect(await screen.findByText("February 2027")).toBeOnTheScreen();
  });
});

test("steps back to the earliest month and no further", async () => {
  await openReceipts();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();

  await pressButton("Previous month");

  expect(await screen.findByText("Fairday")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("a share opens the items of its category", async () => {
  await openReceipts();

  await pressButton(/^Dairy & eggs/);

  expect(await screen.findByText("Lugovo yogurt blueberry")).toBeOnTheScreen();
  expect(screen.queryByText("Bananas")).toBeNull();
});

test("a screen reader deletes a receipt without a swipe", async () => {
  const app = await openReceipts();

  fireEvent(screen.getByRole("button", CORNERLY_ROW), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

  expect(await screen.findByText("3 receipts")).toBeOnTheScreen();
  await waitFor(() => expect(app.api.getRequests("DELETE /receipts/{id}")).toHaveLength(1));
});

test("Undo brings back a receipt that was deleted offline", async () => {
  const app = await openReceipts();
  await app.setOffline(true);
  await pressButton("Delete receipt, Cornerly");
  await screen.findByText("3 receipts");

  await pressButton("Undo");
  await app.setOffline(false);

  await waitFor(() => expect(app.api.getRequests("POST /receipts/{id}/restore")).toHaveLength(1));
  expect(await screen.findByRole("button", CORNERLY_ROW)).toBeOnTheScreen();
});

test("says that the figures lag behind a queued change", async () => {
  const app = await openReceipts();
  await app.setOffline(true);

  await pressButton("Delete receipt, Cornerly");

  expect(await screen.findByText("Pending changes not counted yet")).toBeOnTheScreen();
});

test("the month is readable offline after a restart", async () => {
  const app = await openReceipts();
  await app.setOffline(true);

  await app.restart(route);

  expect(await screen.findByText("2,286.90 ₽")).toBeOnTheScreen();
  expect(await screen.findByRole("button", CORNERLY_ROW)).toBeOnTheScreen();
});

test("a receipt that was only listed shows its total offline", async () => {
  const app = await openReceipts();
  await app.setOffline(true);

  await pressButton(CORNERLY_ROW.name);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Cornerly, edit store" })).toBeOnTheScreen();
});

test("one Retry reloads the month after a server error", async () => {
  const app = await renderApp({
    account: "member",
    route,
    prepare: ({ faults }) => faults.add({ kind: "status", status: 500 }),
  });
  await waitFor(() => expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1));
  app.faults.clear();

  await pressButton("Retry");

  expect(await screen.findByText("4 receipts")).toBeOnTheScreen();
  expect(await screen.findByText(/^2,286\.90/)).toBeOnTheScreen();
});

test("a blacklist notice opens its receipt", async () => {
  await openReceipts();

  await pressButton(/^You bought a blacklisted product/);

  expect(await screen.findByText("Blacklisted: Milk sausages, 450 g")).toBeOnTheScreen();
});

test("a dismissed blacklist notice is gone on the server too", async () => {
  const app = await openReceipts();

  await pressButton(/^Dismiss notice/);

  await waitFor(() => expect(app.api.records.blacklistNotices).toEqual([]));
  expect(screen.queryByText("You bought a blacklisted product")).toBeNull();
});
