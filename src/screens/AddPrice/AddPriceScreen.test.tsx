import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addDays, format, setDate, subMonths } from "date-fns";

import { formatIsoDate } from "@utils/dates";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../test/chooseRadio";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp, type RenderOptions } from "../../../test/renderApp";

const gtin = SAMPLE_GTINS.yogurt;
const COMPARISON_ROUTE = { name: "ComparePrices", params: { gtin } } as const;

async function renderScreen(options: RenderOptions = {}) {
  const app = await renderApp({
    account: "member",
    route: [COMPARISON_ROUTE, { name: "AddPrice", params: { gtin } }],
    ...options,
  });
  await screen.findByLabelText("Price");
  return app;
}

async function searchStores(text: string) {
  await pressButton(/^Store in Moscow/);
  fireEvent.changeText(await screen.findByLabelText("Search or type a store"), text);
}

async function fillForm(amount: string, storeText = "fair", optionName = "Fairday") {
  fireEvent.changeText(screen.getByLabelText("Price"), amount);
  await searchStores(storeText);
  await chooseRadio(optionName);
}

async function savePrice({ api }: RenderedApp) {
  await pressButton("Save price");
  await waitFor(() => expect(api.getRequests("POST /prices")).toHaveLength(1));
  return api.getRequests("POST /prices")[0]?.body;
}

test("saves a price typed with a decimal comma, dated today", async () => {
  const app = await renderScreen();

  await fillForm("89,90");

  expect(await savePrice(app)).toMatchObject({
    productId: gtin,
    region: "moscow",
    storeName: "Fairday",
    amountMinor: 8990,
    observedAt: formatIsoDate(new Date()),
  });
});

test("returns to the list, which shows the new price", async () => {
  const app = await renderScreen();
  await fillForm("70");

  await savePrice(app);

  expect(
    await screen.findByRole("button", { name: /^Fairday, 70.00 ₽, Today · You/ }),
  ).toBeOnTheScreen();
});

test("starts the next price with the store of the previous one", async () => {
  const app = await renderScreen();
  await fillForm("70");
  await savePrice(app);

  await pressButton("Add price");

  expect(await screen.findByRole("button", { name: "Store in Moscow, Fairday" })).toBeOnTheScreen();
});

test.each([
  ["", "Enter the price."],
  ["0", "The price must be more than zero."],
  ["89.999", "Enter a price like 89.90."],
  ["9999999999", "That price is too high."],
])("refuses the price %j", async (amount, expectedError) => {
  await renderScreen();
  fireEvent.changeText(screen.getByLabelText("Price"), amount);

  await pressButton("Save price");

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test("requires a store", async () => {
  await renderScreen();

  await pressButton("Save price");

  expect(await screen.findByText("Choose or type the store.")).toBeOnTheScreen();
});

test("accepts a store that is not listed", async () => {
  const app = await renderScreen();

  await fillForm("80", " Corner  kiosk ", "Add “Corner kiosk”");

  expect(await savePrice(app)).toMatchObject({ storeName: "Corner kiosk" });
});

test("does not offer to add a listed store typed in another case and spacing", async () => {
  await renderScreen();

  await searchStores("basketLANE");

  await screen.findByRole("radio", { name: "Basket Lane" });
  expect(screen.getAllByRole("radio")).toHaveLength(1);
});

test("accepts a typed store when the list fails to load", async () => {
  const app = await renderScreen({
    prepare: ({ faults }) => faults.add({ kind: "status", status: 500, route: "GET /stores" }),
  });

  await fillForm("80", "Fairday", "Add “Fairday”");

  expect(await savePrice(app)).toMatchObject({ storeName: "Fairday" });
});

test("saves an earlier date", async () => {
  const earlierDate = setDate(subMonths(new Date(), 1), 15);
  const app = await renderScreen();
  await fillForm("80");

  await pressButton(/^Date, Today/);
  await pressButton("Previous month");
  await pressButton(format(earlierDate, "d MMMM yyyy"));

  expect(await savePrice(app)).toMatchObject({ observedAt: formatIsoDate(earlierDate) });
});

test("does not offer tomorrow", async () => {
  await renderScreen();

  await pressButton(/^Date, Today/);

  const name = format(addDays(new Date(), 1), "d MMMM yyyy");
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("tells the author that an outlier awaits a moderator", async () => {
  const app = await renderScreen({
    prepare: ({ api }) => (api.records.priceFlagReason = "outlier"),
  });
  await fillForm("900");

  await savePrice(app);

  expect(await screen.findByText(/far from the average/)).toBeOnTheScreen();
  expect(await screen.findByText("Your price is being checked")).toBeOnTheScreen();
  expect(screen.queryByText("900.00 ₽")).toBeNull();
});

test("shows an offline price as pending after a restart, and sends it on reconnect", async () => {
  const app = await renderScreen();
  await fillForm("70");
  await app.setOffline(true);
  await pressButton("Save price");
  await screen.findByText("Pending");

  await app.restart(COMPARISON_ROUTE);
  await screen.findByText("Pending");
  await app.setOffline(false);

  expect(await screen.findByRole("button", { name: /^Fairday, 70.00/ })).toBeOnTheScreen();
  expect(screen.queryByText("Pending")).toBeNull();
});

test("shows only the later of two pending prices for a store and day", async () => {
  const app = await renderScreen();
  await fillForm("70");
  await app.setOffline(true);
  await pressButton("Save price");

  await pressButton("Add price");
  await screen.findByLabelText("Price");
  await fillForm("71");
  await pressButton("Save price");

  expect(await screen.findByText("71.00 ₽")).toBeOnTheScreen();
  expect(screen.queryByText("70.00 ₽")).toBeNull();
});

test("asks before discarding a typed price", async () => {
  await renderScreen();
  fireEvent.changeText(screen.getByLabelText("Price"), "70");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("lists an offline price in Pending changes with its currency", async () => {
  const app = await renderScreen();
  await fillForm("89,90");
  await app.setOffline(true);
  await pressButton("Save price");

  await pressButton("Offline · 1 change waiting");

  expect(await screen.findByText(/^89\.90\s₽ at Fairday/)).toBeOnTheScreen();
});
