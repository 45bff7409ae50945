import { useInfiniteQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { addFlag } from "@api/writes/flags";
import { deleteReview, saveReview, thankReview } from "@api/writes/reviews";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";
import { removeDuplicates } from "@utils/removeDuplicates";

import { useProfile } from "./account";
import {
  overlayOwnReview,
  overlayOwnReviews,
  overlayReactions,
  type ReviewAuthorship,
} from "./reviewOverlay";

const reviewKeys = {
  ofProduct: (gtin: string) => [...queryKeys.product(gtin), "reviews"] as const,
  own: queryKeys.account("reviews"),
};

function useAuthorship(): ReviewAuthorship {
  const { accountId } = useSession();
  const { profile } = useProfile();
  const author = { displayName: profile?.displayName ?? null, isExpert: !!profile?.isExpert };
  return { userId: accountId, author };
}

export type ProductReviews = ReturnType<typeof useProductReviews>;

/** `reviews` includes queued changes, and starts with the member's own review in any status. */
export function useProductReviews(gtin: string) {
  const api = useServerApi();
  const authorship = useAuthorship();
  const query = useInfiniteQuery({
    queryKey: reviewKeys.ofProduct(gtin),
    queryFn: ({ pageParam, signal }) =>
      api.get("/products/{gtin}/reviews", {
        params: { path: { gtin }, query: { page: pageParam } },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
  });
  const ownWrites = usePendingWrites([saveReview, deleteReview], query);
  const reactionWrites = usePendingWrites([thankReview, addFlag], query);

  const pages = query.data?.pages ?? [];
  const [summary] = pages;
  const ownReview = overlayOwnReview(summary?.ownReview ?? null, gtin, ownWrites, authorship);
  const otherReviews = removeDuplicates(pages.flatMap((page) => page.items))
    .filter(({ id }) => id !== summary?.ownReview?.id)
    .map((review) => overlayReactions(review, reactionWrites));
  const reviews = ownReview ? [ownReview, ...otherReviews] : otherReviews;
  return { query, summary, ownReview, reviews };
}

/** `items` includes queued changes. */
export function useOwnReviews({ isEnabled = true } = {}) {
  const api = useServerApi();
  const authorship = useAuthorship();
  const query = useInfiniteQuery({
    queryKey: reviewKeys.own,
    queryFn: ({ pageParam, signal }) =>
      api.get("/me/reviews", { params: { query: { page: pageParam } }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: isEnabled && authorship.userId !== null,
  });
  const writes = usePendingWrites([saveReview, deleteReview], query);
  return { query, items: overlayOwnReviews(query.data ?? [], writes, authorship) };
}
