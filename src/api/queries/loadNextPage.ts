import type { UseInfiniteQueryResult } from "@tanstack/react-query";

/** For a list's `onEndReached`. After a failure, only the footer's Retry button tries again. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
