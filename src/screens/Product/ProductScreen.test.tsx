import { act, fireEvent, screen, userEvent, within } from "@testing-library/react-native";

import type { Product } from "@api/queries/products";

import type { MemoryApi } from "../../../dev/api/createMemoryApi";
import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../test/chooseRadio";
import { pressButton } from "../../../test/pressButton";
import { renderProduct } from "../../../test/renderProduct";

const YOGURT_NAME = "Blueberry yogurt 2.5%, 290 g";

function updateYogurt(api: MemoryApi, fields: Partial<Product>) {
  api.records.products = api.records.products.map((product) =>
    product.id === SAMPLE_GTINS.yogurt ? { ...product, ...fields } : product,
  );
}

function renderYogurt(fields: Partial<Product> = {}) {
  return renderProduct(SAMPLE_GTINS.yogurt, { prepare: ({ api }) => updateYogurt(api, fields) });
}

async function chooseRegion(name: string) {
  await pressButton(/^Change region/);
  await chooseRadio(name);
}

describe("loading", () => {
  it("shows the verdict after one request, while the rest is still loading", async () => {
    const app = await renderProduct(SAMPLE_GTINS.yogurt, {
      prepare: ({ faults }) => {
        faults.add({ kind: "slow", route: "GET /products/{gtin}/alternatives" });
        faults.add({ kind: "slow", route: "GET /products/{gtin}/reviews" });
      },
    });

    expect(await screen.findByText(YOGURT_NAME)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "4.6, 128 reviews" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "4.8 / 5, Quality score" })).toBeOnTheScreen();
    expect(await screen.findByText("From 74.90 ₽ at Greenmart · 5 stores")).toBeOnTheScreen();
    expect(app.api.getRequests("GET /products/{gtin}")).toHaveLength(1);
  });

  it("shows a skeleton until the product arrives", async () => {
    const app = await renderProduct(SAMPLE_GTINS.yogurt, {
      prepare: ({ faults }) => faults.add({ kind: "slow", route: "GET /products/{gtin}" }),
    });
    expect(await screen.findByRole("progressbar", { name: "Loading product" })).toBeOnTheScreen();

    app.faults.clear();

    expect(await screen.findByText(YOGURT_NAME)).toBeOnTheScreen();
  });

  it("offers Retry after a server error, and never says Not found", async () => {
    const app = await renderProduct(SAMPLE_GTINS.yogurt, {
      prepare: ({ faults }) =>
        faults.add({ kind: "status", status: 500, route: "GET /products/{gtin}" }),
    });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    expect(screen.queryByText("Not found")).toBeNull();

    app.faults.clear();
    await userEvent.press(retryButton);

    expect(await screen.findByText(YOGURT_NAME)).toBeOnTheScreen();
  });

  it("follows a live update", async () => {
    const app = await renderYogurt();
    await screen.findByText(YOGURT_NAME);

    updateYogurt(app.api, { ratingAvg: 4.5, ratingCount: 129 });
    act(() => app.api.emitEvent({ name: "productChanged", gtin: SAMPLE_GTINS.yogurt }));

    expect(await screen.findByRole("button", { name: "4.5, 129 reviews" })).toBeOnTheScreen();
  });
});

describe("blacklist and quality", () => {
  it("opens the finding with its agency and source from the banner", async () => {
    await renderProduct(SAMPLE_GTINS.sausages);

    await pressButton(/^On the watchdog blacklist, Contains soy protein/);

    expect(await screen.findByText("Fair Basket Watch")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Read the source at Fair Basket Watch" }),
    ).toBeOnTheScreen();
  });

  it("keeps the banner on a cached product after a restart offline", async () => {
    const app = await renderProduct(SAMPLE_GTINS.sausages);
    await screen.findByText("Better alternatives");

    await app.setOffline(true);
    await app.restart({ name: "Product", params: { gtin: SAMPLE_GTINS.sausages } });

    expect(await screen.findByText("On the watchdog blacklist")).toBeOnTheScreen();
  });

  it.each([
    [0, "0.0 / 5, Quality score"],
    [null, "Not rated, Quality score"],
  ])("labels a quality score of %s", async (qualityScore, name) => {
    await renderYogurt({ qualityScore });

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("opens the agency's finding from the quality score", async () => {
    await renderYogurt();

    await pressButton("4.8 / 5, Quality score");

    expect(await screen.findByText("National Quality Lab")).toBeOnTheScreen();
    expect(screen.getByText(/^Fat and protein match the label/)).toBeOnTheScreen();
  });

  it("opens an alternative on top of the product", async () => {
    await renderProduct(SAMPLE_GTINS.sausages);

    await pressButton(/^Turkey sausages, Ferma, No risky additives, 239.00/);
    expect(await screen.findByText("No additives found")).toBeOnTheScreen();
    await pressButton("Back");

    expect(await screen.findByText("Milk sausages, 450 g")).toBeOnTheScreen();
  });
});

describe("additives", () => {
  it("explains an additive in a sheet", async () => {
    await renderYogurt();

    await pressButton("E407 Carrageenan, Low risk");

    expect(await screen.findByText(/^A seaweed extract/)).toBeOnTheScreen();
  });

  it("closes its sheet when a notification opens another screen", async () => {
    const app = await renderYogurt();
    await pressButton("E407 Carrageenan, Low risk");
    await screen.findByText(/^A seaweed extract/);

    act(() => app.phone.sendPushMessage({ text: "See your history", path: "history" }));
    await pressButton("View");

    expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
    expect(screen.queryByText(/^A seaweed extract/)).toBeNull();
  });

  it("lists a code that the table lacks as not rated", async () => {
    await renderProduct(SAMPLE_GTINS.longName);

    expect(await screen.findByRole("button", { name: "E9999, Not rated" })).toBeOnTheScreen();
  });

  it("highlights each mention in the composition", async () => {
    await renderYogurt();

    const composition = await screen.findByText(/^Whole milk, blueberry filling/);

    expect(within(composition).getByText("carrageenan")).toHaveStyle({ fontWeight: "600" });
  });

  it("never shows an unknown composition as free of additives", async () => {
    await renderProduct(SAMPLE_GTINS.bare);

    expect(await screen.findByText("Composition unknown")).toBeOnTheScreen();
    expect(screen.queryByText("No additives found")).toBeNull();
  });
});

describe("prices", () => {
  const history = [
    { date: "2020-01-01", amountMinor: 8000 },
    { date: "2020-01-11", amountMinor: 7000 },
    { date: "2020-01-21", amountMinor: 10000 },
  ];
  const prices = { averageMinor: 8333, lowest: null, storeCount: 0, history };

  it("describes the chart in words", async () => {
    await renderYogurt({ prices });

    expect(
      await screen.findByLabelText(
        "Price chart. From 80.00 ₽ on 1 Jan to 100.00 ₽ on 21 Jan. Lowest 70.00 ₽, highest 100.00 ₽.",
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText("Up 25% since 1 Jan")).toBeOnTheScreen();
  });

  it("reads out the day under a touch", async () => {
    await renderYogurt({ prices });
    const chart = await screen.findByLabelText(/^Price chart/);

    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });
    fireEvent(chart, "responderMove", { nativeEvent: { locationX: 140 } });

    expect(await screen.findByText("70.00 ₽ on 11 Jan")).toBeOnTheScreen();
  });

  it("lists every point as text", async () => {
    await renderYogurt({ prices });

    await pressButton("Show as a list");

    expect(await screen.findAllByText(/^\d+ January 2020$/)).toHaveLength(3);
  });

  it("shows a single price without a chart", async () => {
    await renderYogurt({ prices: { ...prices, history: history.slice(0, 1) } });

    expect(await screen.findByText(/^Seen only on 1 January 2020/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Price chart/)).toBeNull();
  });

  it("says so when the chosen region has no prices", async () => {
    await renderYogurt();

    await chooseRegion("Yekaterinburg");

    expect(await screen.findByText("No prices in Yekaterinburg")).toBeOnTheScreen();
    expect(screen.queryByText(/89\.90/)).toBeNull();
  });

  it("keeps the product but hides the previous region's prices while offline", async () => {
    const app = await renderYogurt();
    await screen.findByText("90-day average · Moscow");
    await app.setOffline(true);

    await chooseRegion("Yekaterinburg");

    expect(await screen.findByText("Stores in Yekaterinburg")).toBeOnTheScreen();
    expect(screen.getByText(YOGURT_NAME)).toBeOnTheScreen();
    expect(screen.queryByText(/89\.90/)).toBeNull();
  });
});

it("opens Compare prices offline for a product that was viewed online", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt);
  await screen.findByText("Most thanked");
  await app.setOffline(true);

  await pressButton(/^Compare prices/);

  expect(await screen.findByText(/^Cheapest/)).toBeOnTheScreen();
});

describe("title bar", () => {
  it("shows the name once the header has scrolled away", async () => {
    await renderYogurt();
    const scoreTile = await screen.findByRole("button", { name: "4.6, 128 reviews" });

    fireEvent(scoreTile, "layout", { nativeEvent: { layout: { y: 140 } } });
    fireEvent.scroll(scoreTile, {
      nativeEvent: {
        contentOffset: { y: 300 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });

    expect(screen.getAllByRole("heading", { name: YOGURT_NAME })).toHaveLength(2);
  });

  it("shares a deep link", async () => {
    const app = await renderYogurt();

    await pressButton("Share");

    expect(app.phone.getState().sharedText).toContain(`tillfinch://product/${SAMPLE_GTINS.yogurt}`);
  });
});

it("offers no actions on a product that awaits review", async () => {
  await renderYogurt({ status: "pending" });

  expect(await screen.findByText("Awaiting review")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Rate & review" })).toBeNull();
});
