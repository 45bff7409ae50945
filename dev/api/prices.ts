import { subDays } from "date-fns";

import type { Schemas } from "@api/types";
import { formatIsoDate } from "@utils/dates";

import type { Routes } from "./core/handlers";
import { requireRecord } from "./core/responses";
import { SAMPLE_GTINS } from "./sampleProducts";

type StoreRecord = Schemas["StoreDetail"] & { region: string };

export type PriceRecord = Omit<Schemas["StorePrice"], "isOwn" | "store"> & {
  gtin: string;
  store: StoreRecord;
  userId: string | null;
  status: Schemas["PriceStatus"];
};

function createStore(name: string, lat: number | null = null, lng: number | null = null) {
  return { id: `store-${name}`, region: "moscow", name, lat, lng };
}

const GREENMART = createStore("Greenmart", 55.7601, 37.6102);
const BASKET_LANE = createStore("Basket Lane", 55.7468, 37.628);
const CORNERLY = createStore("Cornerly", 55.758, 37.62);
const DOM_MARKET = createStore("Dom Market", 55.738, 37.596);
const FAIRDAY = createStore("Fairday", 55.786, 37.655);
const LONG_NAME_STORE = createStore("Универсам «Большое Лукошкино подворье» на Новочерёмушкинской");

export function createPrice(
  gtin: string,
  store: StoreRecord,
  amountMinor: number,
  ageDays: number,
  fields: Partial<PriceRecord> = {},
): PriceRecord {
  return {
    id: `price-${gtin}-${store.id}`,
    gtin,
    store,
    amountMinor,
    observedAt: formatIsoDate(subDays(new Date(), ageDays)),
    source: "feed",
    orderUrl: null,
    userId: null,
    status: "visible",
    ...fields,
  };
}

export function createPriceRecords() {
  const { yogurt, sausages, milk, longName } = SAMPLE_GTINS;
  const stores: StoreRecord[] = [
    BASKET_LANE,
    CORNERLY,
    DOM_MARKET,
    FAIRDAY,
    GREENMART,
    LONG_NAME_STORE,
  ];
  const prices = [
    createPrice(yogurt, GREENMART, 7490, 0, { orderUrl: "https://greenmart.example.com/yogurt" }),
    createPrice(yogurt, BASKET_LANE, 8400, 1, { source: "user" }),
    createPrice(yogurt, CORNERLY, 8990, 2, { orderUrl: "https://cornerly.example.com/yogurt" }),
    createPrice(yogurt, DOM_MARKET, 9650, 5, { source: "user" }),
    createPrice(yogurt, FAIRDAY, 10420, 13),
    createPrice(sausages, GREENMART, 22900, 0),
    createPrice(sausages, DOM_MARKET, 24900, 3, { source: "user" }),
    createPrice(sausages, FAIRDAY, 26900, 0),
    createPrice(milk, GREENMART, 8900, 0),
    createPrice(milk, CORNERLY, 9990, 0),
    createPrice(longName, LONG_NAME_STORE, 123450, 4, { orderUrl: "https://example.com/milk" }),
  ];
  // Stands in for the server's outlier rule: it is the verdict on every submitted price.
  const priceFlagReason = null as Schemas["PriceFlagReason"] | null;
  return { stores, prices, priceFlagReason };
}

export const priceRoutes = {
  "GET /stores": ({ records, query }) => ({
    items: records.stores.filter(({ region }) => region === query.region),
  }),

  "GET /products/{gtin}/prices": ({ records, path, query, user }) => {
    const product = requireRecord(
      records.products.find(({ id }) => id === path.gtin),
      "product_not_found",
    );
    const region = query.region ?? user?.region;
    const prices = records.prices
      .filter(({ gtin, store }) => gtin === path.gtin && store.region === region)
      .map((price) => ({ ...price, isOwn: price.userId === user?.id }));
    return {
      averageMinor: product.region === region ? product.avgPrice : null,
      items: prices
        .filter(({ status }) => status === "visible")
        .sort((first, second) => first.amountMinor - second.amountMinor),
      ownFlaggedCount: prices.filter(({ isOwn, status }) => isOwn && status === "flagged").length,
    };
  },

  "POST /prices": ({ records, body, requireUser, emitEvent }) => {
    const { id, productId: gtin, region, storeName, amountMinor, observedAt } = body;
    const userId = requireUser().id;
    let store = records.stores.find((other) => other.region === region && other.name === storeName);
    if (!store) {
      store = { ...createStore(storeName), region };
      records.stores.push(store);
    }
    const flagReason = records.priceFlagReason;
    const status = flagReason ? "flagged" : "visible";
    const price = createPrice(gtin, store, amountMinor, 0, {
      id,
      observedAt,
      source: "user",
      userId,
      status,
    });
    // The records hold one price per product, store and status.
    records.prices = records.prices
      .filter(
        (other) => other.gtin !== gtin || other.store.id !== store.id || other.status !== status,
      )
      .concat(price);
    emitEvent({ name: "productChanged", gtin });
    return { ...price, currency: "RUB", flagReason };
  },
} satisfies Routes;
