import { useEffect } from "react";

import { useServices } from "@contexts/ServicesContext";

/** Refetches the product's queries whenever the server announces a change to it. */
export function useWatchProduct(gtin: string): void {
  const { liveUpdates } = useServices();
  useEffect(() => liveUpdates.watchProduct(gtin), [liveUpdates, gtin]);
}
