import { useEffect, useEffectEvent } from "react";

import { useProduct } from "@api/queries/products";
import { useHistory, useHistoryActions } from "@hooks/useHistory";

/** Keeps a query active for each History entry that never loaded, so that a reconnect fetches it. */
export function OfflineScanResolver() {
  const entries = useHistory().data ?? [];
  return entries
    .filter(({ isResolved }) => !isResolved)
    .map(({ gtin, viewedAt }) => <EntryResolver key={`${gtin} ${viewedAt}`} gtin={gtin} />);
}

function EntryResolver({ gtin }: { gtin: string }) {
  const { markResolved } = useHistoryActions();
  const isLoaded = useProduct(gtin).data !== undefined;
  const handleLoad = useEffectEvent(() => markResolved(gtin));

  useEffect(() => {
    if (isLoaded) handleLoad();
  }, [isLoaded]);

  return null;
}
