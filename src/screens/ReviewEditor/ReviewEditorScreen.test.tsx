import { screen, userEvent, waitFor, within } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../dev/api/sampleProducts";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

async function openEditor(gtin: string, options?: RenderOptions) {
  const route = { name: "Product", params: { gtin } } as const;
  const app = await renderApp({ route, account: "member", ...options });
  await pressButton(/^(Rate & review|Edit review)$/);
  await screen.findByRole("button", { name: "Save review" });
  return app;
}

const getTextField = () => screen.getByPlaceholderText(/^What did you like/);

function chooseStars(stars: number) {
  return userEvent.press(screen.getByRole("radio", { name: `${stars} stars` }));
}

it("saves the stars, the trimmed text and the purchase", async () => {
  const app = await openEditor(SAMPLE_GTINS.bare);

  await chooseStars(4);
  await userEvent.paste(getTextField(), " Cuts grease. ");
  await userEvent.press(screen.getByText("I bought this product", { includeHiddenElements: true }));
  await pressButton("Save review");

  await waitFor(() =>
    expect(app.api.getRequests("POST /reviews").map(({ body }) => body)).toEqual([
      { productId: SAMPLE_GTINS.bare, stars: 4, text: "Cuts grease.", purchased: true },
    ]),
  );
});

it("returns to Product, where a review saved offline is pending", async () => {
  const app = await openEditor(SAMPLE_GTINS.bare);
  await app.setOffline(true);

  await chooseStars(2);
  await pressButton("Save review");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  const card = within(screen.getByLabelText("Your review"));
  expect(card.getByLabelText("2 out of 5 stars")).toBeOnTheScreen();
});

it("asks for stars", async () => {
  await openEditor(SAMPLE_GTINS.bare);

  await pressButton("Save review");

  expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
});

it("refuses 2001 characters and keeps them", async () => {
  await openEditor(SAMPLE_GTINS.bare);
  await chooseStars(4);
  await userEvent.paste(getTextField(), "я".repeat(2001));

  await pressButton("Save review");

  expect(await screen.findByText("Shorten your review to 2000 characters.")).toBeOnTheScreen();
  expect(getTextField()).toHaveDisplayValue("я".repeat(2001));
});

it("counts an emoji as one character", async () => {
  await openEditor(SAMPLE_GTINS.bare);
  await chooseStars(4);
  await userEvent.paste(getTextField(), "😀".repeat(2000));

  await pressButton("Save review");

  expect(await screen.findByText("Review saved")).toBeOnTheScreen();
});

it("starts from the member's review", async () => {
  await openEditor(SAMPLE_GTINS.oatMilk);

  expect(getTextField()).toHaveDisplayValue(/my cousin's shop/);
  expect(screen.getByRole("radio", { name: "2 stars" })).toBeChecked();
});

it("says that editing does not unhide a hidden review", async () => {
  await openEditor(SAMPLE_GTINS.oatMilk);

  expect(screen.getByText(/even if you edit it/)).toBeOnTheScreen();
});

it("deletes the review after a confirmation", async () => {
  const app = await openEditor(SAMPLE_GTINS.milk);

  await pressButton("Delete review");
  await pressButton("Delete");

  expect(await screen.findByRole("button", { name: "Rate & review" })).toBeOnTheScreen();
  await waitFor(() => expect(app.api.getRequests("DELETE /me/reviews/{gtin}")).toHaveLength(1));
});

it("asks before discarding typed text", async () => {
  await openEditor(SAMPLE_GTINS.bare);
  await userEvent.paste(getTextField(), "Half a thought");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("keeps typed text when the earlier review arrives late", async () => {
  const app = await openEditor(SAMPLE_GTINS.milk, {
    prepare: ({ faults }) =>
      faults.add({ kind: "status", status: 500, route: "GET /products/{gtin}/reviews" }),
  });
  await app.setOffline(true);
  await userEvent.paste(getTextField(), "New thoughts");

  await app.setOffline(false);

  await waitFor(() => expect(screen.getByRole("radio", { name: "5 stars" })).toBeChecked());
  expect(getTextField()).toHaveDisplayValue("New thoughts");
});

it("closes without a question when nothing was changed", async () => {
  await openEditor(SAMPLE_GTINS.milk);

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Edit review" })).toBeOnTheScreen();
});

it("warns when it cannot check for an earlier review", async () => {
  await openEditor(SAMPLE_GTINS.bare, {
    prepare: ({ faults }) =>
      faults.add({ kind: "status", status: 500, route: "GET /products/{gtin}/reviews" }),
  });

  expect(await screen.findByText("Reviewed this before?")).toBeOnTheScreen();
});

it("keeps the draft when the session ends", async () => {
  const app = await openEditor(SAMPLE_GTINS.milk);
  await userEvent.paste(getTextField(), "A long draft");

  app.faults.add({ kind: "status", status: 401, count: 1 });
  await app.setAppState("background");
  await app.setAppState("active");

  await screen.findByText("You've been signed out.");
  await waitFor(() => expect(getTextField()).toHaveDisplayValue("A long draft"));
});
