import { act, screen } from "@testing-library/react-native";

import { createProduct, SAMPLE_GTINS } from "../../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../../test/chooseRadio";
import { fillField } from "../../../../test/fillField";
import { pressButton } from "../../../../test/pressButton";
import { renderProduct } from "../../../../test/renderProduct";

it("shows the code and offers to add the product", async () => {
  await renderProduct(SAMPLE_GTINS.unknown);

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_GTINS.unknown)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add product" })).toBeOnTheScreen();
});

it.each([
  ["an in-store code", "2900000148215", /store's own label/],
  ["a wrong check digit", "4607001770016", /wrong check digit/],
])("does not offer to add %s", async (_description, gtin, reason) => {
  await renderProduct(gtin);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add product" })).toBeNull();
});

it("tells a second submitter that the product awaits review", async () => {
  await renderProduct(SAMPLE_GTINS.unknown, {
    prepare: ({ api }) => {
      api.records.gtinStatuses[SAMPLE_GTINS.unknown] = { blacklist: [], awaitingReview: true };
    },
  });

  expect(await screen.findByText(/it awaits review/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add product" })).toBeNull();
});

it("shows the banner for a blacklisted code that the catalogue lacks", async () => {
  await renderProduct(SAMPLE_GTINS.unknownBlacklisted);

  expect(await screen.findByText("On the watchdog blacklist")).toBeOnTheScreen();
});

it("says so when the blacklist could not be checked", async () => {
  await renderProduct(SAMPLE_GTINS.unknownBlacklisted, {
    prepare: ({ faults }) =>
      faults.add({ kind: "status", status: 500, route: "GET /products/{gtin}/status" }),
  });

  expect(await screen.findByText("Couldn't check the blacklist")).toBeOnTheScreen();
});

it("becomes the product when it is added to the catalogue", async () => {
  const app = await renderProduct(SAMPLE_GTINS.unknown);
  await screen.findByText("Not found");

  app.api.records.products.push(
    createProduct({ id: SAMPLE_GTINS.unknown, name: "Rye bread", category: "bakery" }),
  );
  act(() => app.api.emitEvent({ name: "productChanged", gtin: SAMPLE_GTINS.unknown }));

  expect(await screen.findByText("Rye bread")).toBeOnTheScreen();
});

it("does not repeat a cached Not found when the server cannot confirm it", async () => {
  const app = await renderProduct(SAMPLE_GTINS.unknown);
  await screen.findByText("Not found");

  await app.setOffline(true);
  await app.restart({ name: "Product", params: { gtin: SAMPLE_GTINS.unknown } });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText("Not found")).toBeNull();
});

it("shows a submission that is still in the write queue", async () => {
  const app = await renderProduct(SAMPLE_GTINS.unknown, { account: "member" });
  await pressButton("Add product");
  await app.setOffline(true);

  await fillField("Name", "Rye bread");
  await pressButton(/^Category/);
  await chooseRadio("Bakery");
  await pressButton("Send for review");

  expect(await screen.findByText("Waiting to be sent")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Rye bread" })).toBeOnTheScreen();
});
