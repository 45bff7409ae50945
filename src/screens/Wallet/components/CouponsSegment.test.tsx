import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { createOffer } from "../../../../dev/api/offers";
import { SAMPLE_USERS } from "../../../../dev/api/users";
import { enterCode, requestCode } from "../../../../test/accountSteps";
import { chooseRadio } from "../../../../test/chooseRadio";
import { fakeDate } from "../../../../test/fakeDate";
import { pressButton } from "../../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../../test/renderApp";

const COUPONS = { name: "Wallet", params: { segment: "coupons" } } as const;

const openCoupons = (options?: RenderOptions) => renderApp({ route: COUPONS, ...options });

async function listStoreHeadings() {
  const headings = await screen.findAllByRole("heading", { name: /Greenmart|Cornerly/ });
  return headings.map(({ props }) => props.children);
}

afterEach(() => jest.useRealTimers());

it("groups a guest's coupons by store, alphabetically", async () => {
  await openCoupons();

  expect(await listStoreHeadings()).toEqual(["Cornerly", "Greenmart"]);
});

it("puts the store of the most recently used card first", async () => {
  await openCoupons({ account: "member" });

  await waitFor(async () => expect(await listStoreHeadings()).toEqual(["Greenmart", "Cornerly"]));
});

it("copies a code", async () => {
  const app = await openCoupons();

  await pressButton("Copy code FRESH15");

  expect(await screen.findByText("Code copied")).toBeOnTheScreen();
  expect(app.phone.getState().clipboardText).toBe("FRESH15");
});

it("opens the partner's link in the in-app browser", async () => {
  await openCoupons();

  await pressButton(/^Open: Free delivery/);

  expect(await screen.findByRole("heading", { name: "example.com" })).toBeOnTheScreen();
});

it("shows a cached offer on its last day, and not on the next", async () => {
  const app = await openCoupons({
    prepare: ({ api }) => (api.records.offers = [createOffer("Last chance", 0)]),
  });
  expect(await screen.findByText("Ends today")).toBeOnTheScreen();
  await app.setOffline(true);
  await app.setAppState("background");

  fakeDate(addDays(new Date(), 1));
  await app.setAppState("active");

  expect(screen.queryByText("Last chance")).toBeNull();
  expect(screen.getByText("No coupons right now")).toBeOnTheScreen();
});

it("filters by saved coupons, including one saved offline", async () => {
  const app = await openCoupons({ account: "member" });
  await screen.findByRole("radio", { name: "Saved · 1" });
  await app.setOffline(true);

  await pressButton(/^Save: 300/);
  await chooseRadio("Saved · 2");

  expect(screen.getByText("HELLO300")).toBeOnTheScreen();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
  expect(screen.queryByText(/^Free delivery/)).toBeNull();
});

it("unsaves a coupon", async () => {
  const app = await openCoupons({ account: "member" });

  await pressButton(/^Remove from saved: 15%/);

  expect(await screen.findByRole("button", { name: /^Save: 15%/ })).toBeOnTheScreen();
  await waitFor(() => expect(app.api.records.savedOffers).toEqual([]));
});

it("saves a guest's coupon after sign-in", async () => {
  await openCoupons();

  await pressButton(/^Save: 300/);
  await requestCode(SAMPLE_USERS.expert.email);
  await enterCode();

  expect(await screen.findByRole("button", { name: /^Remove from saved: 300/ })).toBeOnTheScreen();
});
