import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_GTINS } from "../../../../dev/api/sampleProducts";
import { SAMPLE_USERS } from "../../../../dev/api/users";
import { enterCode, requestCode } from "../../../../test/accountSteps";
import { findCard } from "../../../../test/findCard";
import { pressButton } from "../../../../test/pressButton";
import { renderProduct } from "../../../../test/renderProduct";

it("marks an expert's review", async () => {
  await renderProduct(SAMPLE_GTINS.yogurt, { account: "member" });

  expect((await findCard("Review by Marina K.")).getByText("Expert")).toBeOnTheScreen();
  expect((await findCard("Review by Oleg")).queryByText("Expert")).toBeNull();
});

it("shows an anonymised review as a former member's, also to a guest", async () => {
  await renderProduct(SAMPLE_GTINS.yogurt, {
    prepare: ({ api }) => {
      api.records.reviews = api.records.reviews.filter(({ author }) => author === null);
    },
  });

  expect(await screen.findByText("Former member")).toBeOnTheScreen();
  expect(screen.queryByText("Your review")).toBeNull();
});

it("shows a thanks at once, as pending, and counts it once after it is sent", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt, { account: "member" });
  const card = await findCard("Review by Oleg");
  await app.setOffline(true);

  await pressButton(/^Thank Oleg/);
  expect(await card.findByText("Pending")).toBeOnTheScreen();
  expect(card.getByText("Thanked · 10")).toBeOnTheScreen();
  await app.setOffline(false);

  await waitFor(() => expect(card.queryByText("Pending")).toBeNull());
  expect(card.getByRole("button", { name: "Thanked Oleg, 10 so far" })).toBeDisabled();
});

it("asks a guest to sign in before thanking", async () => {
  await renderProduct(SAMPLE_GTINS.yogurt);

  await pressButton(/^Thank Oleg/);

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

it("keeps the list mounted, and so its scroll position, while a guest signs in to thank", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt);
  const guestCard = await screen.findByLabelText("Review by Oleg");
  await pressButton(/^Thank Oleg/);
  // The storage mock, unlike a phone's storage, would restore the product before the next render.
  await AsyncStorage.clear();
  app.faults.add({ kind: "slow", route: "GET /products/{gtin}" });

  await requestCode(SAMPLE_USERS.member.email);
  await enterCode();

  await screen.findByRole("button", { name: "Thanked Oleg, 10 so far" });
  expect(guestCard).toBeOnTheScreen();
});

it("reports a review with the chosen reason, once", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt, { account: "member" });

  await pressButton("Options for the review by Oleg");
  await pressButton("Report review");
  await pressButton("Offensive or abusive");

  expect(await screen.findByText("Reported")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Options for the review by Oleg" })).toBeNull();
  await waitFor(() =>
    expect(app.api.getRequests("POST /reviews/{reviewId}/flags")).toMatchObject([
      { path: { reviewId: "review-2" }, body: { reason: "offensive" } },
    ]),
  );
});

it("lets a moderator hide a review that nobody has reported", async () => {
  const app = await renderProduct(SAMPLE_GTINS.yogurt, { account: "moderator" });

  await pressButton("Options for the review by Oleg");
  await pressButton("Hide review");

  expect(await screen.findByText("Review hidden")).toBeOnTheScreen();
  expect(app.api.getRequests("POST /moderation/{id}/hide")).toMatchObject([
    { path: { id: "review-review-2" } },
  ]);
});

it("lists the member's own review once, without a Thank button", async () => {
  await renderProduct(SAMPLE_GTINS.milk, { account: "member" });

  const card = await findCard("Your review");

  expect(card.getByText("12 thanks")).toBeOnTheScreen();
  expect(screen.getAllByText(/froths well/)).toHaveLength(1);
  expect(screen.queryByRole("button", { name: /^Thank/ })).toBeNull();
});

it.each([
  [SAMPLE_GTINS.sausages, "Reported, waiting for a moderator"],
  [SAMPLE_GTINS.oatMilk, "Hidden by a moderator"],
])("shows the author the status of their review of %s", async (gtin, status) => {
  await renderProduct(gtin, { account: "member" });

  expect((await findCard("Your review")).getByText(status)).toBeOnTheScreen();
});

it("removes a review that was deleted offline", async () => {
  const app = await renderProduct(SAMPLE_GTINS.milk, { account: "member" });
  await findCard("Your review");
  await app.setOffline(true);

  await pressButton(/^Options for your review/);
  await pressButton("Delete review");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByText(/froths well/)).toBeNull());
});

it("expands a long review", async () => {
  await renderProduct(SAMPLE_GTINS.yogurt, { account: "member" });

  await pressButton("Read more");

  expect(screen.getByText(/^Беру каждую неделю/)).not.toHaveProp("numberOfLines");
});
