import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { productCategories } from "@constants/categories";
import { defineWrite } from "@offline/defineWrite";

const reviewedProductSchema = z.object({
  id: z.string(),
  name: z.string(),
  brand: z.string(),
  category: z.enum([...productCategories, "uncategorised"]),
  thumbnailUrl: z.string().nullable(),
});

export type ReviewedProduct = z.infer<typeof reviewedProductSchema>;

// A member has one review per product, so the GTIN identifies it before the server has seen it.
function getOwnReviewRecordKeys(gtin: string) {
  return [`review:${gtin}`];
}

function getOwnReviewQueryKeys(gtin: string) {
  return [
    queryKeys.product(gtin),
    queryKeys.account("reviews"),
    queryKeys.account("profile"),
    queryKeys.search,
  ];
}

export const saveReview = defineWrite({
  type: "review.save",
  payloadSchema: z.object({
    product: reviewedProductSchema,
    stars: z.number(),
    text: z.string(),
    purchased: z.boolean(),
  }),
  describe: ({ product }) => ({ icon: "star-outline", title: "Save review", detail: product.name }),
  getRecordKeys: ({ product }) => getOwnReviewRecordKeys(product.id),
  getQueryKeys: ({ product }) => getOwnReviewQueryKeys(product.id),
  send: ({ product, ...content }, { api }) =>
    api.post("/reviews", { body: { productId: product.id, ...content } }),
});

export const deleteReview = defineWrite({
  type: "review.delete",
  payloadSchema: z.object({ product: reviewedProductSchema }),
  describe: ({ product }) => ({
    icon: "trash-can-outline",
    title: "Delete review",
    detail: product.name,
  }),
  getRecordKeys: ({ product }) => getOwnReviewRecordKeys(product.id),
  getQueryKeys: ({ product }) => getOwnReviewQueryKeys(product.id),
  send: ({ product }, { api }) =>
    api.delete("/me/reviews/{gtin}", { params: { path: { gtin: product.id } } }),
});

export const thankReview = defineWrite({
  type: "review.thank",
  payloadSchema: z.object({ reviewId: z.string(), gtin: z.string(), authorName: z.string() }),
  describe: ({ authorName }) => ({
    icon: "hand-heart-outline",
    title: "Thank a reviewer",
    detail: authorName,
  }),
  getRecordKeys: ({ reviewId }) => [`thanks:${reviewId}`],
  getQueryKeys: ({ gtin }) => [queryKeys.product(gtin)],
  send: ({ reviewId }, { api }) =>
    api.post("/reviews/{reviewId}/thanks", { params: { path: { reviewId } } }),
});
