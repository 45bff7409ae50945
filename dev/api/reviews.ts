import type { Schemas } from "@api/types";

import type { Routes } from "./core/handlers";
import { paginateItems, requireRecord } from "./core/responses";
import { SAMPLE_GTINS } from "./sampleProducts";
import { createReview, createSampleReviews, getAuthorship } from "./sampleReviews";
import type { User } from "./users";

type Review = Schemas["ReviewDetail"];

export function createReviewRecords() {
  const starCounts: Record<string, number[]> = {
    [SAMPLE_GTINS.yogurt]: [2, 3, 6, 24, 93],
    [SAMPLE_GTINS.sausages]: [15, 11, 7, 5, 3],
    [SAMPLE_GTINS.milk]: [3, 4, 12, 48, 245],
  };
  return { reviews: createSampleReviews(), starCounts };
}

function findOwnReview(reviews: Review[], gtin: string, user: User | undefined) {
  return reviews.find(({ productId, userId }) => productId === gtin && userId === user?.id);
}

function getReview(reviews: Review[], reviewId: string): Review {
  return requireRecord(reviews.find(({ id }) => id === reviewId));
}

export const reviewRoutes = {
  "GET /products/{gtin}/reviews": ({ records, path, query, user }) => {
    const product = records.products.find(({ id }) => id === path.gtin);
    const { ratingAvg, ratingCount } = requireRecord(product, "product_not_found");
    const reviews = records.reviews.filter(
      ({ productId, status }) => productId === path.gtin && status === "visible",
    );
    return {
      ...paginateItems(reviews, query.page),
      ratingAvg,
      ratingCount,
      starCounts: records.starCounts[path.gtin] ?? [0, 0, 0, 0, ratingCount],
      ownReview: findOwnReview(records.reviews, path.gtin, user) ?? null,
    };
  },

  "POST /reviews": ({ records, body, requireUser }) => {
    const user = requireUser();
    const ownReview = findOwnReview(records.reviews, body.productId, user);
    if (ownReview) return Object.assign(ownReview, body);
    const review = createReview({
      id: `review-${user.id}-${body.productId}`,
      createdAt: new Date().toISOString(),
      ...getAuthorship(user),
      ...body,
    });
    records.reviews.unshift(review);
    return review;
  },

  "GET /me/reviews": ({ records, query, requireUser }) => {
    const user = requireUser();
    const items = records.reviews
      .filter(({ userId }) => userId === user.id)
      .map((review) => ({
        review,
        product: requireRecord(records.products.find(({ id }) => id === review.productId)),
      }));
    return paginateItems(items, query.page);
  },

  "DELETE /me/reviews/{gtin}": ({ records, path, requireUser }) => {
    const ownReview = findOwnReview(records.reviews, path.gtin, requireUser());
    records.reviews = records.reviews.filter((review) => review !== ownReview);
  },

  "POST /reviews/{reviewId}/thanks": ({ records, path, requireUser }) => {
    requireUser();
    const review = getReview(records.reviews, path.reviewId);
    if (!review.isThanked) review.thanksCount += 1;
    review.isThanked = true;
  },

  "POST /reviews/{reviewId}/flags": ({ records, path, requireUser }) => {
    requireUser();
    getReview(records.reviews, path.reviewId).isReported = true;
  },

  "POST /prices/{priceId}/flags": ({ requireUser }) => {
    requireUser();
  },
} satisfies Routes;
