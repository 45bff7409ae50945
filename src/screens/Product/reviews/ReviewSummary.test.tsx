import { screen, userEvent } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../../dev/api/sampleProducts";
import { pressButton } from "../../../../test/pressButton";
import { renderProduct } from "../../../../test/renderProduct";

it("shows the number of reviews for each star", async () => {
  await renderProduct(SAMPLE_GTINS.yogurt);

  expect(await screen.findByLabelText("5 stars: 93 reviews")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 star: 2 reviews")).toBeOnTheScreen();
});

it("invites the first review", async () => {
  await renderProduct(SAMPLE_GTINS.bare, { account: "member" });

  await pressButton("Write the first review");

  expect(await screen.findByRole("button", { name: "Save review" })).toBeOnTheScreen();
});

it("offers Retry, not an empty list, when the reviews fail to load", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt, {
    prepare: ({ faults }) =>
      faults.add({ kind: "status", status: 500, route: "GET /products/{gtin}/reviews" }),
  });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  expect(screen.queryByText("Write the first review")).toBeNull();
  app.faults.clear();

  await userEvent.press(retryButton);

  expect(await screen.findByText("Marina K.")).toBeOnTheScreen();
});
