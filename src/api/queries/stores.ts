import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { useApiClient } from "@hooks/useApiClient";

const storeKeys = {
  list: (regionId: string) => [...queryKeys.stores, regionId] as const,
};

export function useStores(regionId: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: storeKeys.list(regionId),
    queryFn: ({ signal }) =>
      api.get("/stores", { params: { query: { region: regionId } }, signal }),
    select: (response) => response.items,
  });
}
