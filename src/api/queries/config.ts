import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { useServerApi } from "@hooks/useServerApi";

const STALE_TIME_MS = 60 * 60 * 1000;

/** The deployment's currency and regions. */
export function useConfig() {
  const api = useServerApi();
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: ({ signal }) => api.get("/config", { signal }),
    staleTime: STALE_TIME_MS,
  });
}
