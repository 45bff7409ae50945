import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { submitPrice } from "@api/writes/prices";
import { usePendingWrites, type PendingWrite } from "@hooks/usePendingWrites";
import { useRegion } from "@hooks/useRegion";
import { useServerApi } from "@hooks/useServerApi";

export type StorePrice = Schemas["StorePrice"];
export type PriceWrite = PendingWrite<typeof submitPrice>;

const SHOPPING_TRIP_DURATION_MS = 30 * 60 * 1000;

const priceKeys = {
  comparison: (gtin: string, regionId: string | undefined) =>
    [...queryKeys.product(gtin), "prices", regionId] as const,
};

/** `priceWrites` are the member's prices for this product and region that `query` lacks so far. */
export function usePriceComparison(gtin: string) {
  const api = useServerApi();
  const { regionId } = useRegion();
  const query = useQuery({
    queryKey: priceKeys.comparison(gtin, regionId),
    queryFn: ({ signal }) =>
      api.get("/products/{gtin}/prices", {
        params: { path: { gtin }, query: { region: regionId } },
        signal,
      }),
  });

  const writes = usePendingWrites([submitPrice], query).filter(
    ({ payload }) => payload.productId === gtin && payload.region === regionId,
  );
  const latestWrites = new Map(
    writes.map((write) => [submitPrice.getRecordKeys(write.payload).join(), write]),
  );
  const priceWrites = [...latestWrites.values()].filter(
    ({ payload }) => !query.data?.items.some(({ id }) => id === payload.id),
  );

  return { query, priceWrites };
}

/** Returns the store of the member's latest price in `regionId`, if it is from this shopping trip. */
export function useRecentStoreName(regionId: string): string | undefined {
  const [tripStartedAt] = useState(() => Date.now() - SHOPPING_TRIP_DURATION_MS);
  return usePendingWrites([submitPrice], { dataUpdatedAt: tripStartedAt })
    .filter(({ createdAt, payload }) => createdAt >= tripStartedAt && payload.region === regionId)
    .at(-1)?.payload.storeName;
}
