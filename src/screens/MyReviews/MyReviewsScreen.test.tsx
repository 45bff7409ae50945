import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { chooseRadio } from "../../../test/chooseRadio";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const route = { name: "MyReviews" } as const;

it("lists the member's reviews with their moderation status", async () => {
  await renderApp({ route, account: "member" });

  expect(await screen.findAllByLabelText(/^Your review of/)).toHaveLength(3);
  expect(screen.getByText("Hidden by a moderator")).toBeOnTheScreen();
});

it("opens the reviewed product", async () => {
  await renderApp({ route, account: "member" });

  await pressButton("Open Whole milk 3.2%, 1 l");

  expect(await screen.findByRole("button", { name: "Add price" })).toBeOnTheScreen();
});

it("edits a review offline although its product was never opened", async () => {
  const app = await renderApp({ route, account: "member" });
  await pressButton(/^Options for your review of Whole milk/);
  await app.setOffline(true);

  await pressButton("Edit review");
  await userEvent.paste(await screen.findByDisplayValue(/froths well/), "Changed my mind.");
  await pressButton("Save review");

  expect(await screen.findByText("Changed my mind.")).toBeOnTheScreen();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
});

it("removes a deleted review at once", async () => {
  const app = await renderApp({ route, account: "member" });
  await pressButton(/^Options for your review of Whole milk/);
  await app.setOffline(true);

  await pressButton("Delete review");
  await pressButton("Delete");

  await waitFor(() => expect(screen.getAllByLabelText(/^Your review of/)).toHaveLength(2));
});

it("shows a queued review even when the list cannot be loaded", async () => {
  const app = await renderApp({
    route: [route, { name: "ReviewEditor", params: { gtin: SAMPLE_GTINS.bare } }],
    account: "member",
    prepare: ({ faults }) => faults.add({ kind: "status", status: 500, route: "GET /me/reviews" }),
  });
  await chooseRadio("3 stars");
  await app.setOffline(true);

  await pressButton("Save review");

  expect(await screen.findByLabelText(/^Your review of Dish gel/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("points a member without reviews to the scanner", async () => {
  await renderApp({ route, account: "moderator" });

  expect(await screen.findByRole("button", { name: "Scan a product" })).toBeOnTheScreen();
});

it("asks a guest to sign in, and requests nothing", async () => {
  const app = await renderApp({ route });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(app.api.getRequests("GET /me/reviews")).toEqual([]);
});
