import { screen } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../../dev/api/sampleProducts";
import { pressButton } from "../../../../test/pressButton";
import { renderApp } from "../../../../test/renderApp";

const route = { name: "ComparePrices", params: { gtin: SAMPLE_GTINS.yogurt } } as const;

it("opens the member's card for a store", async () => {
  await renderApp({ route, account: "member" });

  await pressButton("You have a card for Basket Lane");

  expect(await screen.findByText("7789000412550937")).toBeOnTheScreen();
});

it("opens a store's coupons for a guest", async () => {
  await renderApp({ route });

  await pressButton("1 coupon for Cornerly");

  expect(await screen.findByText("HELLO300")).toBeOnTheScreen();
});

it("marks no store for an expired or inactive offer", async () => {
  await renderApp({ route });
  await screen.findByRole("button", { name: "2 coupons for Greenmart" });

  expect(screen.queryByRole("button", { name: /for (Dom Market|Fairday)$/ })).toBeNull();
});
