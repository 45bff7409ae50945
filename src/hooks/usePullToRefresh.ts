import { useState } from "react";

/** Returns a list's pull-to-refresh props. The spinner does not show for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
