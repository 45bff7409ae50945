import { useProduct } from "@api/queries/products";
import { useOwnReviews, useProductReviews } from "@api/queries/reviews";

/**
 * Finds the product and the member's existing review of it. Without a connection, either may be
 * cached only as part of My reviews.
 */
export function useEditedReview(gtin: string) {
  const productQuery = useProduct(gtin);
  const { query: reviewsQuery, summary, ownReview } = useProductReviews(gtin);
  const hasFailed = productQuery.isLoadingError || reviewsQuery.isLoadingError;
  const ownReviews = useOwnReviews({ isEnabled: hasFailed });
  const listedItem = ownReviews.items.find(({ product }) => product.id === gtin);

  const review = summary ? ownReview : (listedItem?.review ?? ownReview);
  return {
    productQuery,
    /** Null if the product is no longer in the catalogue. */
    product: productQuery.data === undefined ? listedItem?.product : productQuery.data,
    review,
    // A query without data is pending again during each retry, which must not hide the form.
    isLoading: !review && !reviewsQuery.isFetched && reviewsQuery.isPending,
    /** True if a review may exist on the server that could not be loaded. */
    isUnconfirmed: !summary && !review,
  };
}
