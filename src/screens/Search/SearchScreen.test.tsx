import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createProduct, SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../test/chooseRadio";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

function renderSearch(options?: RenderOptions) {
  return renderApp({ route: { name: "Search" }, ...options });
}

async function enterText(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Search products"), text);
}

async function renderTwoPages() {
  const products = Array.from({ length: 25 }, (_, index) =>
    createProduct({ id: String(10_000_000 + index), name: `Tea ${index}`, category: "drinks" }),
  );
  const app = await renderSearch({ prepare: ({ api }) => (api.records.products = products) });
  await enterText("tea");
  await screen.findByText("Tea 0");
  return app;
}

function scrollToEnd() {
  fireEvent(screen.getByText("Tea 0"), "endReached");
}

it("shows the brand, blacklist mark, rating and average price of a result", async () => {
  await renderSearch();

  await enterText("milk sausages");

  expect(
    await screen.findByRole("button", {
      name: "Milk sausages, 450 g, Dvorik, Blacklisted, rated 2.3 in 41 reviews, 249.00 ₽",
    }),
  ).toBeOnTheScreen();
});

it("lists an opened result as recent once the field is empty", async () => {
  await renderSearch();
  await enterText("kefir");
  await pressButton(/^Kefir/);
  await screen.findByText("Composition");
  await pressButton("Back");

  await pressButton("Clear search");

  expect(await screen.findByText("Recently viewed")).toBeOnTheScreen();
  expect(await screen.findByText("Kefir 1%, 900 ml")).toBeOnTheScreen();
});

it("browses a category without text", async () => {
  await renderSearch();

  await chooseRadio("Household");

  expect(await screen.findByText("Dish gel, lemon, 500 ml")).toBeOnTheScreen();
  expect(screen.queryByText("Kefir 1%, 900 ml")).toBeNull();
});

it("offers every category when the chosen one has no match", async () => {
  await renderSearch();
  await enterText("kefir");
  await userEvent.press(screen.getByRole("radio", { name: "Pets" }));

  await pressButton("Search all categories");

  expect(await screen.findByText("Kefir 1%, 900 ml")).toBeOnTheScreen();
});

it("opens Product for a barcode without a match, which shows its blacklist entry", async () => {
  await renderSearch();
  await enterText(SAMPLE_GTINS.unknownBlacklisted);

  await pressButton("Check this barcode");

  expect(await screen.findByText("On the watchdog blacklist")).toBeOnTheScreen();
});

it("aborts a request that newer text supersedes", async () => {
  const signals: AbortSignal[] = [];
  await renderSearch({
    prepare: ({ api }) => {
      const { fetch } = api;
      api.fetch = (request) => {
        if (!request.url.includes("q=oat")) return fetch(request);
        signals.push(request.signal);
        return new Promise(() => {});
      };
    },
  });
  await enterText("oat");
  await waitFor(() => expect(signals).toHaveLength(1));

  await enterText("kefir");

  expect(await screen.findByText("Kefir 1%, 900 ml")).toBeOnTheScreen();
  expect(signals[0]?.aborted).toBe(true);
});

it("requests the next page at the end of the list", async () => {
  const app = await renderTwoPages();

  scrollToEnd();

  await waitFor(() =>
    expect(app.api.getRequests("GET /search").at(-1)?.query).toMatchObject({ q: "tea", page: "2" }),
  );
});

it("keeps the results and offers Retry when the next page fails", async () => {
  const app = await renderTwoPages();
  app.faults.add({ kind: "status", status: 500, route: "GET /search" });

  scrollToEnd();

  expect(await screen.findByRole("button", { name: /load more. Retry$/ })).toBeOnTheScreen();
  expect(screen.getByText("Tea 0")).toBeOnTheScreen();
});

it("never reports a failure as no results, and searches again on reconnect", async () => {
  const app = await renderSearch();
  await app.setOffline(true);
  await enterText("kefir");
  await screen.findByRole("button", { name: "Open History" });
  expect(screen.queryByText("No products found")).toBeNull();

  await app.setOffline(false);

  expect(await screen.findByText("Kefir 1%, 900 ml")).toBeOnTheScreen();
});
