import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { storageKeys } from "@offline/storageKeys";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderedApp } from "../../../test/renderApp";

async function viewProduct(app: RenderedApp, gtin: string, expectedText: string) {
  await app.restart({ name: "Product", params: { gtin } });
  await screen.findByText(expectedText);
}

it("lists each viewed product once, newest first", async () => {
  const app = await renderApp();
  await viewProduct(app, SAMPLE_GTINS.milk, "Whole milk 3.2%, 1 l");
  await viewProduct(app, SAMPLE_GTINS.oatMilk, "Oat milk, barista, 1 l");
  await viewProduct(app, SAMPLE_GTINS.milk, "Whole milk 3.2%, 1 l");

  await app.restart({ name: "History" });

  await screen.findByText("Whole milk 3.2%, 1 l");
  await screen.findByText("Oat milk, barista, 1 l");
  const titles = screen.getAllByText(/milk/);
  expect(titles).toHaveLength(2);
  expect(titles[0]).toHaveTextContent("Whole milk 3.2%, 1 l");
});

it.each([
  ["product", SAMPLE_GTINS.sausages, /^Milk sausages, 450 g, Dvorik, Blacklisted/],
  ["unknown code", SAMPLE_GTINS.unknownBlacklisted, /Not found, Blacklisted$/],
])("marks a blacklisted %s", async (_description, gtin, name) => {
  const app = await renderApp();
  await viewProduct(app, gtin, "On the watchdog blacklist");

  await app.restart({ name: "History" });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("keeps an uncached offline scan and resolves it on reconnect", async () => {
  const app = await renderApp();
  await app.setOffline(true);
  await viewProduct(app, SAMPLE_GTINS.milk, "Retry");
  await app.restart({ name: "History" });
  expect(await screen.findByText("Loads when you're back online")).toBeOnTheScreen();

  await app.setOffline(false);

  expect(await screen.findByText("Whole milk 3.2%, 1 l")).toBeOnTheScreen();
});

it("fetches offline scans on reconnect while History is closed", async () => {
  const app = await renderApp();
  await app.setOffline(true);
  await viewProduct(app, SAMPLE_GTINS.milk, "Retry");
  await app.restart({ name: "Profile" });

  await app.setOffline(false);

  await waitFor(() =>
    expect(app.api.getRequests("GET /products/{gtin}")).toContainEqual(
      expect.objectContaining({ path: { gtin: SAMPLE_GTINS.milk } }),
    ),
  );
});

it("clears after a confirmation, and stays empty after a restart", async () => {
  const app = await renderApp();
  await viewProduct(app, SAMPLE_GTINS.milk, "Whole milk 3.2%, 1 l");
  await app.restart({ name: "History" });

  await pressButton("Clear history");
  await pressButton("Clear");
  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
  await app.restart({ name: "History" });

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

it("starts empty when the stored list is corrupt", async () => {
  await renderApp({
    route: { name: "History" },
    prepare: () => AsyncStorage.setItem(storageKeys.history, "[{"),
  });

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});
