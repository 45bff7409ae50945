import type { ServerApi } from "@api/client";

export const REGION = "moscow";
export const RECEIPT_MONTH = "2025-03";

/** Everything that the scenario's writes change, keyed by record id. */
export type ServerState = {
  displayName: string | null;
  cards: Record<string, string>;
  reviews: Record<string, { stars: number; text: string }>;
  thanksCounts: Record<string, number>;
  prices: Record<string, number>;
  products: Record<string, { name: string; hasPhoto: boolean }>;
  receipts: Record<string, { storeName: string | null; items: { id: string; name: string }[] }>;
};

async function fetchAllPages<Item>(
  fetchPage: (page: number) => Promise<{ items: Item[]; nextPage: number | null }>,
  page = 1,
): Promise<Item[]> {
  const { items, nextPage } = await fetchPage(page);
  return nextPage === null ? items : [...items, ...(await fetchAllPages(fetchPage, nextPage))];
}

export function fetchReviews(api: ServerApi, gtin: string) {
  return fetchAllPages((page) =>
    api.get("/products/{gtin}/reviews", { params: { path: { gtin }, query: { page } } }),
  );
}

/** Reads the member's records back. `gtins` are the products that the writes were about. */
export async function fetchServerState(
  api: ServerApi,
  gtins: { existing: string[]; added: string[] },
) {
  const { displayName } = await api.get("/me");
  const state: ServerState = {
    displayName,
    cards: {},
    reviews: {},
    thanksCounts: {},
    prices: {},
    products: {},
    receipts: {},
  };

  for (const { id, number } of (await api.get("/cards")).items) state.cards[id] = number;

  const ownReviews = await fetchAllPages((page) =>
    api.get("/me/reviews", { params: { query: { page } } }),
  );
  for (const { review } of ownReviews) {
    state.reviews[review.productId] = { stars: review.stars, text: review.text };
  }

  for (const gtin of gtins.existing) {
    for (const { id, isThanked, thanksCount } of await fetchReviews(api, gtin)) {
      if (isThanked) state.thanksCounts[id] = thanksCount;
    }
    const prices = await api.get("/products/{gtin}/prices", {
      params: { path: { gtin }, query: { region: REGION } },
    });
    for (const { id, isOwn, amountMinor } of prices.items) {
      if (isOwn) state.prices[id] = amountMinor;
    }
  }

  for (const gtin of gtins.added) {
    const { name, imageUrl } = await api.get("/products/{gtin}", { params: { path: { gtin } } });
    state.products[gtin] = { name, hasPhoto: imageUrl !== null };
  }

  const receipts = await fetchAllPages((page) =>
    api.get("/receipts", { params: { query: { page, month: RECEIPT_MONTH } } }),
  );
  for (const { id } of receipts) {
    const { storeName, items } = await api.get("/receipts/{id}", { params: { path: { id } } });
    state.receipts[id] = { storeName, items: items.map(({ id, name }) => ({ id, name })) };
  }
  return state;
}
