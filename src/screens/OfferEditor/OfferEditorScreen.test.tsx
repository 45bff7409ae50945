import { screen, userEvent } from "@testing-library/react-native";

import { fillField } from "../../../test/fillField";
import { findCard } from "../../../test/findCard";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

const SAVE_ROUTE = "PUT /moderation/offers/{offerId}";
const STORED_TITLE = "15% off fruit and vegetables";

async function openOffers() {
  const app = await renderApp({ route: { name: "Moderation" }, account: "moderator" });
  await userEvent.press(await screen.findByRole("tab", { name: "Offers" }));
  return app;
}

async function pressOfferButton(name: string) {
  const offerCard = await findCard(STORED_TITLE);
  await userEvent.press(offerCard.getByRole("button", { name }));
  return offerCard;
}

async function fillNewOffer() {
  await pressButton("New offer");
  await fillField("Store name", "Fairday");
  await userEvent.paste(screen.getByLabelText("Offer"), "Tea at half price");
}

it("lists a new offer right after it is saved", async () => {
  const app = await openOffers();
  await fillNewOffer();

  await pressButton("Save offer");

  expect(await screen.findByLabelText("Tea at half price")).toBeOnTheScreen();
  expect(app.api.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { storeName: "Fairday", code: null, url: null, active: true } },
  ]);
});

it("edits a stored offer", async () => {
  await openOffers();
  await pressOfferButton("Edit");

  await userEvent.paste(await screen.findByDisplayValue("FRESH15"), "FRESH20");
  await pressButton("Save offer");

  expect(await screen.findByText(/^Greenmart · FRESH20/)).toBeOnTheScreen();
});

it("deactivates an offer from the list", async () => {
  await openOffers();

  const offerCard = await pressOfferButton("Deactivate");

  expect(await offerCard.findByText("Inactive")).toBeOnTheScreen();
});

it("refuses a link that is not http or https", async () => {
  const app = await openOffers();
  await fillNewOffer();
  await userEvent.paste(screen.getByLabelText("Partner link (optional)"), "ftp://example.com");

  await pressButton("Save offer");

  expect(await screen.findByText(/starts with http/)).toBeOnTheScreen();
  expect(app.api.getRequests(SAVE_ROUTE)).toEqual([]);
});

it("keeps the form after a lost response, and makes one offer on the second try", async () => {
  const app = await openOffers();
  await fillNewOffer();
  app.faults.add({ kind: "lostResponse", route: SAVE_ROUTE, count: 1 });
  await pressButton("Save offer");
  await screen.findByText(/Check your connection/);

  await pressButton("Save offer");

  expect(await screen.findAllByLabelText("Tea at half price")).toHaveLength(1);
});
