import type { Schemas } from "@api/types";

import type { Routes } from "./core/handlers";
import { paginateItems, requireRecord } from "./core/responses";
import {
  createBlacklistEntry,
  createProduct,
  createSampleProducts,
  SAMPLE_GTINS,
} from "./sampleProducts";

type Product = Schemas["ProductDetail"];
type AlternativeRecord = {
  gtin: string;
  alternativeGtin: string;
  reason: Schemas["AlternativeReason"];
};

export function createProductRecords() {
  const regions = [
    { id: "moscow", name: "Moscow" },
    { id: "saint-petersburg", name: "Saint Petersburg" },
    { id: "yekaterinburg", name: "Yekaterinburg" },
  ];
  const alternatives: AlternativeRecord[] = [
    {
      gtin: SAMPLE_GTINS.sausages,
      alternativeGtin: SAMPLE_GTINS.turkeySausages,
      reason: "noRiskyAdditives",
    },
    {
      gtin: SAMPLE_GTINS.sausages,
      alternativeGtin: SAMPLE_GTINS.chickenSausages,
      reason: "saferAdditives",
    },
  ];
  const gtinStatuses: Record<string, Schemas["GtinStatus"]> = {
    [SAMPLE_GTINS.unknownBlacklisted]: {
      blacklist: [createBlacklistEntry("Sold as butter, but made of vegetable fat.")],
      awaitingReview: false,
    },
  };
  return { regions, products: createSampleProducts(), alternatives, gtinStatuses };
}

function getProduct(products: Product[], gtin: string): Product {
  return requireRecord(
    products.find(({ id }) => id === gtin),
    "product_not_found",
  );
}

/** A record holds the prices of its own region only. */
function selectRegion(product: Product, region: string | undefined): Product {
  if (region === undefined || region === product.region) return product;
  const { avgPrice, prices } = createProduct({
    id: product.id,
    name: product.name,
    category: product.category,
  });
  return { ...product, region, avgPrice, prices };
}

export const productRoutes = {
  "GET /config": ({ records }) => ({ currency: "RUB", regions: records.regions }),

  "GET /products/{gtin}": ({ records, path, query }) =>
    selectRegion(getProduct(records.products, path.gtin), query.region),

  "GET /products/{gtin}/status": ({ records, path }) =>
    records.gtinStatuses[path.gtin] ?? { blacklist: [], awaitingReview: false },

  "GET /products/{gtin}/alternatives": ({ records, path, query }) => ({
    items: records.alternatives
      .filter(({ gtin }) => gtin === path.gtin)
      .map(({ alternativeGtin, reason }) => ({
        product: selectRegion(getProduct(records.products, alternativeGtin), query.region),
        reason,
      })),
  }),

  "GET /search": ({ records, query }) => {
    const text = query.q?.toLowerCase() ?? "";
    const matches = records.products
      .filter(({ category }) => !query.category || category === query.category)
      .filter(({ id, name, brand }) => `${id} ${name} ${brand}`.toLowerCase().includes(text))
      .map((product) => selectRegion(product, query.region));
    return paginateItems(matches, query.page);
  },
} satisfies Routes;
