import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { isNotFoundError } from "@api/errors";
import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { useRegion } from "@hooks/useRegion";
import { useServerApi } from "@hooks/useServerApi";

export type Product = Schemas["ProductDetail"];
export type ProductSummary = Schemas["ProductSummary"];

const productKeys = {
  // Has no region, so that a cached product stays readable offline after the region changes.
  detail: (gtin: string) => [...queryKeys.product(gtin), "detail"] as const,
  status: (gtin: string) => [...queryKeys.product(gtin), "status"] as const,
  alternatives: (gtin: string, regionId: string | undefined) =>
    [...queryKeys.product(gtin), "alternatives", regionId] as const,
};

export function isFromOtherRegion(product: Product, regionId: string | undefined): boolean {
  return regionId !== undefined && product.region !== regionId;
}

function removePrices(product: Product): Product {
  return {
    ...product,
    avgPrice: null,
    prices: { averageMinor: null, lowest: null, storeCount: 0, history: [] },
  };
}

/**
 * `data` is null when the server has no product with this GTIN. A product cached for another region
 * is returned without its prices, and is refetched.
 */
export function useProduct(gtin: string) {
  const api = useServerApi();
  const { regionId } = useRegion();
  const query = useQuery({
    queryKey: productKeys.detail(gtin),
    queryFn: ({ signal }) =>
      api
        .get("/products/{gtin}", {
          params: { path: { gtin }, query: { region: regionId } },
          signal,
        })
        .catch((error: unknown) => {
          if (isNotFoundError(error)) return null;
          throw error;
        }),
    select: (product) =>
      product && isFromOtherRegion(product, regionId) ? removePrices(product) : product,
  });

  const { data, refetch } = query;
  const outdatedRegionId = data && isFromOtherRegion(data, regionId) ? data.region : undefined;
  useEffect(() => {
    if (outdatedRegionId !== undefined) void refetch({ cancelRefetch: false });
  }, [outdatedRegionId, regionId, refetch]);

  return query;
}

/** What is known about a GTIN that the catalogue does not hold. */
export function useGtinStatus(gtin: string) {
  const api = useServerApi();
  return useQuery({
    queryKey: productKeys.status(gtin),
    queryFn: ({ signal }) =>
      api.get("/products/{gtin}/status", { params: { path: { gtin } }, signal }),
  });
}

export function useAlternatives(gtin: string) {
  const api = useServerApi();
  const { regionId } = useRegion();
  return useQuery({
    queryKey: productKeys.alternatives(gtin, regionId),
    queryFn: ({ signal }) =>
      api.get("/products/{gtin}/alternatives", {
        params: { path: { gtin }, query: { region: regionId } },
        signal,
      }),
    select: (response) => response.items,
  });
}
