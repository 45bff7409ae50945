import { act, screen, waitFor } from "@testing-library/react-native";

import { createCard } from "../../../dev/api/cards";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

async function openCard(options?: RenderOptions) {
  const app = await renderApp({ route: { name: "Wallet" }, account: "member", ...options });
  await pressButton(/^Greenmart/);
  await screen.findByRole("img", { name: /barcode$/ });
  return { ...app, isBrightnessMaximized: () => app.phone.getState().isBrightnessMaximized };
}

async function chooseOption(name: string) {
  await pressButton("Card options");
  await pressButton(name);
}

it("shows the number beneath the barcode", async () => {
  await openCard();

  expect(screen.getByText("2 900000 044821")).toBeOnTheScreen();
});

it("shows the whole number of a lengthwise barcode, with the coupons in reach", async () => {
  const number = "Aa1-Bb2-Cc3-Dd4-Ee5-Ff6-Gg7-Hh8-Ii9-Jj0Z";
  await openCard({
    prepare: ({ api }) => (api.records.cards = [createCard({ number, format: "CODE128" })]),
  });

  expect(screen.getByText(number)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "2 coupons for this store" })).toBeOnTheScreen();
});

describe("brightness", () => {
  it("is raised while the card shows, and restored on leaving", async () => {
    const app = await openCard();
    expect(app.isBrightnessMaximized()).toBe(true);

    await pressButton("Back");

    expect(app.isBrightnessMaximized()).toBe(false);
  });

  it("is restored in the background, and raised again on return", async () => {
    const app = await openCard();

    await app.setAppState("background");
    expect(app.isBrightnessMaximized()).toBe(false);

    await app.setAppState("active");
    expect(app.isBrightnessMaximized()).toBe(true);
  });

  it("is restored while another screen covers the card", async () => {
    const app = await openCard();

    await chooseOption("Edit card");

    expect(app.isBrightnessMaximized()).toBe(false);
  });

  it("is left to the user when the phone refuses", async () => {
    await openCard({
      prepare: ({ phone }) =>
        jest.spyOn(phone.device.brightness, "maximize").mockRejectedValue(new Error("Refused")),
    });

    expect(await screen.findByText(/Turn up the brightness/)).toBeOnTheScreen();
  });
});

it("lists only the store's own coupons, whatever the case of its name", async () => {
  await openCard({
    prepare: ({ api }) => (api.records.offers[0]!.storeName = "GREEN MART"),
  });

  await pressButton("2 coupons for this store");

  expect(await screen.findByText("FRESH15")).toBeOnTheScreen();
  expect(screen.queryByText("HELLO300")).toBeNull();
});

it("hides the coupon sheet while a coupon's link is open", async () => {
  await openCard();
  await pressButton("2 coupons for this store");

  await pressButton(/^Open: 15% off/);

  await waitFor(() => expect(screen.queryByText("Greenmart coupons")).toBeNull());
});

it("copies the number without its grouping", async () => {
  const app = await openCard();

  await chooseOption("Copy number");

  expect(app.phone.getState().clipboardText).toBe("2900000044821");
});

it("keeps the card when the deletion is cancelled", async () => {
  const app = await openCard();

  await chooseOption("Delete card");
  await pressButton("Cancel");

  expect(await screen.findByText("2 900000 044821")).toBeOnTheScreen();
  expect(app.api.getRequests("DELETE /cards/{cardId}")).toEqual([]);
});

it("deletes the card once confirmed", async () => {
  const app = await openCard();

  await chooseOption("Delete card");
  await pressButton("Delete");

  await screen.findByRole("button", { name: /^Cornerly/ });
  expect(screen.queryByRole("button", { name: /^Greenmart/ })).toBeNull();
  await waitFor(() => expect(app.api.records.cards).toHaveLength(4));
});

it("says so when another phone deletes the card", async () => {
  const app = await openCard();

  app.api.records.cards = [];
  await act(async () =>
    app.api.emitEvent({ name: "accountChanged", topic: "cards", notice: null }),
  );

  expect(await screen.findByText("This card is no longer in your wallet.")).toBeOnTheScreen();
  expect(app.isBrightnessMaximized()).toBe(false);
});
