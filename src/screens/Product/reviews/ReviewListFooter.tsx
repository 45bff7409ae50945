import { NextPageFooter } from "@components/queries/NextPageFooter";

import type { ProductReviews } from "./useProductReviews";

export function ReviewListFooter({ productReviews }: { productReviews: ProductReviews }) {
  return <NextPageFooter query={productReviews.query} />;
}
