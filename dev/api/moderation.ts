import type { Schemas } from "@api/types";

import type { RouteContext, Routes } from "./core/handlers";
import { HttpError, paginateItems, requireRecord } from "./core/responses";
import { drawPackshot } from "./packshots";
import { createProduct, createSampleProducts, SAMPLE_GTINS } from "./sampleProducts";

type Item = Schemas["ModerationItem"];

function createModerationItem(fields: Pick<Item, "id" | "kind" | "product"> & Partial<Item>): Item {
  return {
    revision: "1",
    imageUrl: fields.product.thumbnailUrl,
    authorName: "Oleg",
    reports: [],
    review: null,
    price: null,
    ...fields,
  };
}

export function createModerationRecords() {
  const products = createSampleProducts();
  const getProduct = (gtin: string) => requireRecord(products.find(({ id }) => id === gtin));
  const moderationQueue: Item[] = [
    createModerationItem({
      id: "price-1",
      kind: "price",
      product: getProduct(SAMPLE_GTINS.yogurt),
      price: {
        amountMinor: 89900,
        averageMinor: 8990,
        storeName: "Basket Lane",
        observedAt: new Date().toISOString().slice(0, 10),
        source: "user",
        flagReason: "outlier",
      },
    }),
    createModerationItem({
      id: "review-1",
      kind: "review",
      product: getProduct(SAMPLE_GTINS.milk),
      authorName: "bestdeals",
      reports: [
        { reason: "spam", count: 2 },
        { reason: "misleading", count: 1 },
      ],
      review: { stars: 1, text: "Skip this and order from my shop instead, link in my name." },
    }),
    createModerationItem({
      id: "product-4600000000107",
      kind: "product",
      product: createProduct({
        id: "4600000000107",
        name: "Ryazhenka 4%, 900 ml",
        brand: "Zarya",
        category: "dairy_eggs",
        thumbnailUrl: drawPackshot("bottle", "Zarya", "#B0792A"),
      }),
    }),
    createModerationItem({
      id: "price-2",
      kind: "price",
      product: getProduct(SAMPLE_GTINS.longName),
      reports: [{ reason: "notSoldHere", count: 3 }],
      price: {
        amountMinor: 119900,
        averageMinor: 123450,
        storeName: "Гастроном на Большой Академической",
        observedAt: new Date().toISOString().slice(0, 10),
        source: "feed",
        flagReason: null,
      },
    }),
  ];
  const moderationLog: Schemas["ModerationLogEntry"][] = [];
  return { moderationQueue, moderationLog };
}

function recordDecision(
  { records, path, requireUser }: RouteContext<"POST /moderation/{id}/hide">,
  decision: Schemas["Decision"],
) {
  const actionId = `action-${records.moderationLog.length + 1}`;
  records.moderationLog.unshift({
    id: actionId,
    decision,
    moderatorName: requireUser().displayName,
    createdAt: new Date().toISOString(),
    undoneAt: null,
    canUndo: true,
    item: records.moderationQueue.find(({ id }) => id === path.id) ?? null,
  });
  records.moderationQueue = records.moderationQueue.filter(({ id }) => id !== path.id);
  return { actionId };
}

export const moderationRoutes = {
  "GET /moderation/queue": ({ records, query }) =>
    paginateItems(records.moderationQueue, query.page),

  "GET /moderation/queue/count": ({ records }) => ({ count: records.moderationQueue.length }),

  "POST /moderation/{id}/approve": (context) => recordDecision(context, "approve"),

  "POST /moderation/{id}/hide": (context) => recordDecision(context, "hide"),

  "GET /moderation/actions": ({ records, query }) =>
    paginateItems(records.moderationLog, query.page),

  "POST /moderation/actions/{actionId}/undo": ({ records, path }) => {
    const entry = requireRecord(records.moderationLog.find(({ id }) => id === path.actionId));
    if (entry.item && entry.canUndo) records.moderationQueue.unshift(entry.item);
    entry.undoneAt = new Date().toISOString();
    entry.canUndo = false;
  },

  "POST /products": ({ records, form, requireUser }) => {
    const product = createProduct({
      id: String(form.get("gtin")),
      name: String(form.get("name")),
      brand: String(form.get("brand")),
      category: form.get("category") as Schemas["Category"],
      status: "pending",
      source: "user",
    });
    const authorName = requireUser().displayName;
    records.products.push(product);
    records.moderationQueue.push(
      createModerationItem({ id: `product-${product.id}`, kind: "product", product, authorName }),
    );
    return product;
  },

  // Sample images are data URLs, so no record refers to this route.
  "GET /uploads/{fileName}": () => new HttpError(404, "not_found", "Not found.").toResponse(),
} satisfies Routes;
