import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import type { ProductCategory } from "@constants/categories";
import { useDebouncedValue } from "@hooks/useDebouncedValue";
import { useRegion } from "@hooks/useRegion";
import { useServerApi } from "@hooks/useServerApi";
import { removeDuplicates } from "@utils/removeDuplicates";

export const MAX_SEARCH_LENGTH = 200;

const DEBOUNCE_DELAY_MS = 150;

/**
 * Searches as `text` is typed. A superseded request is aborted, and the previous results stay until
 * the next ones arrive. `query.data` is the flat list of the loaded pages.
 */
export function useProductSearch(text: string, category?: ProductCategory) {
  const api = useServerApi();
  const { regionId } = useRegion();
  const typedText = text.trim();
  const debouncedText = useDebouncedValue(typedText, DEBOUNCE_DELAY_MS);
  // Clearing the field takes effect at once.
  const searchText = typedText === "" ? "" : debouncedText;
  const isActive = searchText !== "" || category !== undefined;

  const query = useInfiniteQuery({
    queryKey: [...queryKeys.search, searchText, category, regionId],
    queryFn: ({ pageParam, signal }) =>
      api.get("/search", {
        params: { query: { q: searchText, category, page: pageParam, region: regionId } },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => removeDuplicates(pages.flatMap((page) => page.items)),
    placeholderData: keepPreviousData,
    enabled: isActive,
  });

  return { query, searchText, isActive };
}
