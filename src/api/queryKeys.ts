export const ACCOUNT_TOPICS = ["profile", "reviews", "receipts", "cards", "savedOffers"] as const;

export type AccountTopic = (typeof ACCOUNT_TOPICS)[number];

/** The key prefixes that persistence, live updates and queued writes address. */
export const queryKeys = {
  account: (topic: AccountTopic) => ["account", topic] as const,
  config: ["config"] as const,
  moderation: ["moderation"] as const,
  offers: ["offers"] as const,
  product: (gtin: string) => ["products", gtin] as const,
  products: ["products"] as const,
  search: ["search"] as const,
  stores: ["stores"] as const,
};
