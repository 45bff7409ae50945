import { screen, userEvent } from "@testing-library/react-native";

import { createCard } from "../../../../dev/api/cards";
import { SAMPLE_USERS } from "../../../../dev/api/users";
import { enterCode, requestCode } from "../../../../test/accountSteps";
import { fillField } from "../../../../test/fillField";
import { pressButton } from "../../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../../test/renderApp";

function openWallet(options?: RenderOptions) {
  return renderApp({ route: { name: "Wallet" }, account: "member", ...options });
}

function openLargeWallet() {
  const cards = Array.from({ length: 9 }, (_, index) =>
    createCard({ storeName: `Store ${index}` }),
  );
  cards.push(createCard({ storeName: "Пятёрка", number: "A-777", format: "QR" }));
  return openWallet({ prepare: ({ api }) => (api.records.cards = cards) });
}

const findTiles = () => screen.findAllByRole("button", { name: /ending in/ });

it("moves a shown card to the top, offline and across a restart", async () => {
  const app = await openWallet();
  await findTiles();
  await app.setOffline(true);

  await pressButton(/^Cornerly/);
  await app.restart({ name: "Wallet" });

  const [firstTile, secondTile] = await findTiles();
  expect(firstTile).toHaveAccessibleName("Cornerly, ending in 7710");
  expect(secondTile).toHaveAccessibleName("Greenmart, ending in 4821");
});

it("does not count a shown card as a waiting change", async () => {
  const app = await openWallet();
  await findTiles();
  await app.setOffline(true);

  await pressButton(/^Cornerly/);
  await pressButton("Back");

  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

it("opens a card from a cold start offline in two taps, before Wallet was ever opened", async () => {
  const app = await renderApp({ account: "member" });
  await screen.findByRole("tab", { name: "Wallet" });
  await app.setOffline(true);
  await app.restart();

  await userEvent.press(await screen.findByRole("tab", { name: "Wallet" }));
  await pressButton(/^Greenmart/);

  expect(await screen.findByRole("img", { name: "EAN13 barcode" })).toBeOnTheScreen();
});

it("has no filter for a few cards", async () => {
  await openWallet();
  await findTiles();

  expect(screen.queryByLabelText("Filter cards")).toBeNull();
});

it.each(["ПЯТЕР", "777"])("filters many cards by %j", async (filterText) => {
  await openLargeWallet();

  await fillField("Filter cards", filterText);

  const tiles = await findTiles();
  expect(tiles).toHaveLength(1);
  expect(tiles[0]).toHaveAccessibleName(/^Пятёрка/);
});

it("clears a filter that matches nothing", async () => {
  await openLargeWallet();
  await fillField("Filter cards", "bakery");

  await pressButton("Show all cards");

  expect(await findTiles()).toHaveLength(10);
});

it("states the limit instead of opening the editor of a full wallet", async () => {
  await openWallet({ prepare: ({ api }) => (api.records.maxCardCount = 5) });
  await findTiles();

  await pressButton("Add card");

  expect(await screen.findByText(/holds up to 5 cards/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Card number")).toBeNull();
});

it("loads on Retry after a server error", async () => {
  const app = await openWallet({
    prepare: ({ faults }) => faults.add({ kind: "status", status: 500, route: "GET /cards" }),
  });
  await screen.findByText("Couldn't load this");
  app.faults.clear();

  await pressButton("Retry");

  expect(await findTiles()).toHaveLength(5);
});

it("takes a guest through sign-in to the editor", async () => {
  await openWallet({ account: undefined });

  await pressButton("New card");
  await requestCode(SAMPLE_USERS.member.email);
  await enterCode();

  expect(await screen.findByLabelText("Card number")).toBeOnTheScreen();
});
