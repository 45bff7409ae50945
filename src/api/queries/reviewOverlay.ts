/** Applies queued writes to fetched reviews. Counts and ratings of products stay the server's. */
import type { Schemas } from "@api/types";
import type { addFlag } from "@api/writes/flags";
import type { deleteReview, ReviewedProduct, saveReview, thankReview } from "@api/writes/reviews";
import type { PendingWrite } from "@hooks/usePendingWrites";
import { removeDuplicates } from "@utils/removeDuplicates";

export type Review = Schemas["ReviewDetail"] & { isPending?: boolean; isReactionPending?: boolean };
export type OwnReview = { review: Review; product: ReviewedProduct };
export type ReviewAuthorship = Pick<Review, "userId" | "author">;

type OwnReviewWrite = PendingWrite<typeof saveReview | typeof deleteReview>;
type ReactionWrite = PendingWrite<typeof thankReview | typeof addFlag>;

function applyOwnReviewWrite(
  review: Review | null,
  write: OwnReviewWrite,
  authorship: ReviewAuthorship,
): Review | null {
  if (write.type === "review.delete") return null;
  const { product, ...content } = write.payload;
  const savedAt = new Date(write.createdAt).toISOString();
  return {
    id: `queued-${product.id}`,
    productId: product.id,
    thanksCount: 0,
    status: "visible",
    isThanked: false,
    isReported: false,
    createdAt: savedAt,
    updatedAt: savedAt,
    ...authorship,
    ...review,
    ...content,
    isPending: write.isPending,
  };
}

/** Returns the member's review of the product `gtin` as it will be once `writes` are sent. */
export function overlayOwnReview(
  review: Review | null,
  gtin: string,
  writes: OwnReviewWrite[],
  authorship: ReviewAuthorship,
): Review | null {
  return writes
    .filter(({ payload }) => payload.product.id === gtin)
    .reduce((current, write) => applyOwnReviewWrite(current, write, authorship), review);
}

/** Reviews that exist only in the queue come first, newest first. */
export function overlayOwnReviews(
  items: OwnReview[],
  writes: OwnReviewWrite[],
  authorship: ReviewAuthorship,
): OwnReview[] {
  const fetchedReviews = new Map(items.map(({ product, review }) => [product.id, review]));
  const queuedProducts = writes
    .map(({ payload }) => payload.product)
    .filter(({ id }) => !fetchedReviews.has(id))
    .reverse();
  const products = [...queuedProducts, ...items.map(({ product }) => product)];
  return removeDuplicates(products).flatMap((product) => {
    const fetchedReview = fetchedReviews.get(product.id) ?? null;
    const review = overlayOwnReview(fetchedReview, product.id, writes, authorship);
    return review ? [{ review, product }] : [];
  });
}

export function overlayReactions(review: Review, writes: ReactionWrite[]): Review {
  return writes.reduce((current, write) => {
    const isReactionPending = current.isReactionPending || write.isPending;
    if (write.type === "flag.add") {
      const isTarget = write.payload.kind === "review" && write.payload.id === current.id;
      return isTarget ? { ...current, isReported: true, isReactionPending } : current;
    }
    if (write.payload.reviewId !== current.id || current.isThanked) return current;
    return {
      ...current,
      isThanked: true,
      isReactionPending,
      thanksCount: current.thanksCount + 1,
    };
  }, review);
}
