import { skipToken, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { useServerApi } from "@hooks/useServerApi";

const storeKeys = {
  list: (regionId: string | undefined) => [...queryKeys.stores, regionId] as const,
};

/** Fetches nothing while `regionId` is undefined. */
export function useStores(regionId: string | undefined) {
  const api = useServerApi();
  return useQuery({
    queryKey: storeKeys.list(regionId),
    queryFn:
      regionId === undefined
        ? skipToken
        : ({ signal }) => api.get("/stores", { params: { query: { region: regionId } }, signal }),
    select: (response) => response.items,
  });
}
