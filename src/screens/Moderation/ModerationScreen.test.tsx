import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { findCard } from "../../../test/findCard";
import { pressButton } from "../../../test/pressButton";
import { renderApp, type RenderOptions } from "../../../test/renderApp";

const PRICE_CARD = /^Price · 10× the average/;
const REVIEW_CARD = /^Review · 3 reports/;

function renderModeration(options?: RenderOptions) {
  return renderApp({ route: { name: "Moderation" }, account: "moderator", ...options });
}

async function pressCardButton(label: RegExp, name: string) {
  await userEvent.press((await findCard(label)).getByRole("button", { name }));
}

it("shows a price beside its average", async () => {
  await renderModeration();

  const card = await findCard(PRICE_CARD);

  expect(await card.findByText(/^899\.00\s₽ at Basket Lane$/)).toBeOnTheScreen();
  expect(card.getByText(/^Average 89\.90\s₽/)).toBeOnTheScreen();
});

it("shows a review with its author and the reasons for its reports", async () => {
  await renderModeration();

  const card = await findCard(REVIEW_CARD);

  expect(card.getByText(/order from my shop/)).toBeOnTheScreen();
  expect(card.getByText(/^bestdeals · Whole milk/)).toBeOnTheScreen();
  expect(card.getByText("Spam or advertising (2) · False or misleading (1)")).toBeOnTheScreen();
});

it.each([
  ["Approve", "POST /moderation/{id}/approve"],
  ["Hide", "POST /moderation/{id}/hide"],
] as const)("%s sends the displayed revision and removes the card", async (name, route) => {
  const app = await renderModeration();

  await pressCardButton(PRICE_CARD, name);

  expect(await screen.findByRole("tab", { name: "Queue · 3" })).toBeOnTheScreen();
  expect(screen.queryByLabelText(PRICE_CARD)).toBeNull();
  expect(app.api.getRequests(route)).toMatchObject([
    { path: { id: "price-1" }, query: { revision: "1" } },
  ]);
});

it("undoes a decision from its toast", async () => {
  await renderModeration();
  await pressCardButton(REVIEW_CARD, "Hide");
  await screen.findByRole("tab", { name: "Queue · 3" });

  await pressButton("Undo");

  expect(await screen.findByLabelText(REVIEW_CARD)).toBeOnTheScreen();
});

it("undoes a decision from the log", async () => {
  await renderModeration();
  await pressCardButton(REVIEW_CARD, "Approve");
  await screen.findByText("Review approved");
  await userEvent.press(screen.getByRole("tab", { name: "Log" }));

  await pressCardButton(/^Approved · Whole milk/, "Undo");

  expect(await screen.findByText("Approved, then undone")).toBeOnTheScreen();
});

it("keeps the card and shows the reason when a decision is refused", async () => {
  const app = await renderModeration();
  const message = "This was edited or decided after you loaded it. Check it again.";
  app.faults.add({ kind: "status", status: 409, message, route: "POST /moderation/{id}/approve" });

  await pressCardButton(REVIEW_CARD, "Approve");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(REVIEW_CARD)).toBeOnTheScreen();
});

it("follows live changes to the queue", async () => {
  const app = await renderModeration();
  await findCard(REVIEW_CARD);

  app.api.records.moderationQueue = [];
  act(() => app.api.emitEvent({ name: "moderationChanged" }));

  expect(await screen.findByText("All clear")).toBeOnTheScreen();
});

it("loads the next page", async () => {
  const app = await renderModeration({
    prepare: ({ api: { records } }) => {
      records.moderationQueue = Array.from({ length: 6 }).flatMap((_, index) =>
        records.moderationQueue.map((item) => ({ ...item, id: `${item.id}-${index}` })),
      );
    },
  });

  await pressButton("Show more");

  await waitFor(() => expect(screen.queryByRole("button", { name: "Show more" })).toBeNull());
  expect(app.api.getRequests("GET /moderation/queue").at(-1)?.query).toEqual({ page: "2" });
});

it("shows a member nothing, and requests nothing", async () => {
  const app = await renderModeration({ account: "member" });

  expect(await screen.findByText("For moderators only")).toBeOnTheScreen();
  expect(app.api.getRequests("GET /moderation/queue")).toEqual([]);
});
