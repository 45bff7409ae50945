import { useReviewsOfProduct } from "@api/queries/reviews";
import { loadNextPage } from "@components/queries/NextPageFooter";

export type ProductReviews = ReturnType<typeof useProductReviews>;

/** The data and the paging of the review list that ends the Product screen. */
export function useProductReviews(gtin: string) {
  const productReviews = useReviewsOfProduct(gtin);
  return { ...productReviews, loadMore: () => loadNextPage(productReviews.query) };
}
