import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { useApiClient } from "@hooks/useApiClient";

const STALE_TIME_MS = 60 * 60 * 1000;

/** The deployment's currency and regions. */
export function useConfig() {
  const api = useApiClient();
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: ({ signal }) => api.get("/config", { signal }),
    staleTime: STALE_TIME_MS,
  });
}
