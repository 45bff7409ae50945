import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createPrice } from "../../../dev/api/prices";
import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { SAMPLE_USERS } from "../../../dev/api/users";
import { chooseRadio } from "../../../test/chooseRadio";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

const PRICES_ROUTE = "GET /products/{gtin}/prices";
const gtin = SAMPLE_GTINS.yogurt;

function renderScreen(options: RenderOptions = {}) {
  return renderApp({ route: { name: "ComparePrices", params: { gtin } }, ...options });
}

function findPriceRow(storeName: string) {
  return screen.findByRole("button", { name: new RegExp(`^${storeName}, `) });
}

describe("the list", () => {
  test("shows each store's price, date and source, cheapest first", async () => {
    await renderScreen();

    const rows = await screen.findAllByRole("button", { name: /₽, / });

    expect(rows).toHaveLength(5);
    expect(rows[0]).toHaveAccessibleName(/^Greenmart, 74.90 ₽, Today · Store feed/);
    expect(rows[1]).toHaveAccessibleName("Basket Lane, 84.00 ₽, Yesterday · Shopper");
  });

  test("compares the cheapest price with the regional average", async () => {
    await renderScreen();

    expect(await screen.findByText("Cheapest · 17% below average")).toBeOnTheScreen();
    expect(screen.getByText("Average 89.90 ₽ in Moscow")).toBeOnTheScreen();
  });

  test("does not call a lone price the cheapest", async () => {
    await renderScreen({ prepare: ({ api }) => api.records.prices.splice(1) });

    await findPriceRow("Greenmart");

    expect(screen.queryByText(/Cheapest/)).toBeNull();
  });

  test("shows a date from a time zone ahead of the phone's as today", async () => {
    await renderScreen({
      prepare: ({ api: { records } }) => {
        records.prices = records.stores.map((store) => createPrice(gtin, store, 100, -1));
      },
    });

    expect(await findPriceRow("Fairday")).toHaveAccessibleName(/Today/);
  });

  test("shows the blacklist banner", async () => {
    await renderApp({ route: { name: "ComparePrices", params: { gtin: SAMPLE_GTINS.sausages } } });

    expect(await screen.findByText("On the watchdog blacklist")).toBeOnTheScreen();
  });

  test("follows a live update", async () => {
    const { api } = await renderScreen();
    await findPriceRow("Greenmart");

    api.records.prices.shift();
    await act(async () => api.emitEvent({ name: "catalogueChanged" }));

    await waitFor(() => expect(screen.queryByText("Greenmart")).toBeNull());
  });

  test("opens an order link in the in-app browser", async () => {
    await renderScreen();

    await pressButton("Order from Greenmart");

    expect(await screen.findByText(/https:\/\/greenmart.example.com\/yogurt/)).toBeOnTheScreen();
  });

  test("says that a region has no prices, without another region's average", async () => {
    await renderScreen();
    await findPriceRow("Greenmart");

    await pressButton("Change region");
    await chooseRadio("Yekaterinburg");

    expect(await screen.findByText("No prices in Yekaterinburg yet")).toBeOnTheScreen();
    expect(screen.queryByText(/Average/)).toBeNull();
  });

  test("offers a retry after a failure", async () => {
    const app = await renderScreen({
      prepare: ({ faults }) => faults.add({ kind: "status", status: 500, route: PRICES_ROUTE }),
    });
    await screen.findByText("Couldn't load this");

    app.faults.clear();
    await pressButton("Retry");

    expect(await findPriceRow("Greenmart")).toBeOnTheScreen();
  });

  test("is readable offline after a restart", async () => {
    const app = await renderScreen();
    await findPriceRow("Greenmart");

    await app.setOffline(true);
    await app.restart({ name: "ComparePrices", params: { gtin } });

    expect(await findPriceRow("Greenmart")).toBeOnTheScreen();
  });
});

describe("distances", () => {
  test("are shown once the user asks for them and allows location", async () => {
    const { phone } = await renderScreen();
    const prompt = await screen.findByRole("button", { name: /^Show distances/ });
    expect(phone.getState().locationPermission).toBe("undetermined");

    await userEvent.press(prompt);

    expect(await screen.findByText("Today · Store feed · 650 m")).toBeOnTheScreen();
  });

  test("are hidden when location is denied, and the prices stay", async () => {
    await renderScreen({ prepare: ({ phone }) => phone.setState({ permissionAnswer: "denied" }) });

    await pressButton(/^Show distances/);

    expect(await screen.findByText("Distances are hidden")).toBeOnTheScreen();
    expect(screen.getByText("Today · Store feed")).toBeOnTheScreen();
  });

  test("appear on return from Settings", async () => {
    const app = await renderScreen({
      prepare: ({ phone }) => phone.setState({ locationPermission: "denied" }),
    });
    await screen.findByText("Distances are hidden");

    await app.setAppState("background");
    app.phone.setState({ locationPermission: "granted" });
    await app.setAppState("active");

    expect(await screen.findByText(/650 m/)).toBeOnTheScreen();
  });

  test("explain a missing fix", async () => {
    await renderScreen({
      prepare: ({ phone }) => phone.setState({ locationPermission: "granted", coordinates: null }),
    });

    expect(await screen.findByText("Couldn't find your location")).toBeOnTheScreen();
  });

  test("send no location to the server", async () => {
    const { api } = await renderScreen({
      prepare: ({ phone }) => phone.setState({ locationPermission: "granted" }),
    });
    await screen.findByText(/650 m/);

    expect(api.getRequests(PRICES_ROUTE).at(-1)?.query).toEqual({ region: "moscow" });
  });
});

describe("a price's options", () => {
  test("let a member report it", async () => {
    const { api } = await renderScreen({ account: "member" });
    const priceId = api.records.prices[0]?.id;

    await userEvent.press(await findPriceRow("Greenmart"));
    await pressButton(/^Report this price/);
    await pressButton(/price is wrong/i);

    await waitFor(() =>
      expect(api.getRequests("POST /prices/{priceId}/flags")).toMatchObject([
        { path: { priceId } },
      ]),
    );
  });

  test("send a guest to sign in", async () => {
    await renderScreen();

    await userEvent.press(await findPriceRow("Greenmart"));
    await pressButton(/^Update this price/);

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });

  test("do not include reporting one's own price", async () => {
    await renderScreen({
      account: "member",
      prepare: ({ api }) =>
        api.records.prices.forEach((price) => (price.userId = SAMPLE_USERS.member.id)),
    });

    await userEvent.press(await findPriceRow("Basket Lane"));
    await screen.findByRole("button", { name: /^Update this price/ });

    expect(screen.queryByRole("button", { name: /^Report this price/ })).toBeNull();
  });

  test("open Add price with the store chosen", async () => {
    await renderScreen({ account: "member" });

    await userEvent.press(await findPriceRow("Fairday"));
    await pressButton(/^Update this price/);

    expect(
      await screen.findByRole("button", { name: "Store in Moscow, Fairday" }),
    ).toBeOnTheScreen();
  });
});
