import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { defineWrite } from "@offline/defineWrite";
import { getStoreNameKey } from "@utils/storeNames";
import { joinDetails } from "@utils/text";

export const submitPrice = defineWrite({
  type: "price.submit",
  payloadSchema: z.object({
    id: z.string(),
    productId: z.string(),
    productName: z.string().optional(),
    region: z.string(),
    storeName: z.string(),
    amountMinor: z.number().int(),
    observedAt: z.string(),
  }),
  describe: ({ amountMinor, storeName, productName }, { formatMoney }) => ({
    icon: "tag-plus-outline",
    title: "Add price",
    detail: joinDetails(`${formatMoney(amountMinor)} at ${storeName}`, productName),
  }),
  getRecordKeys: ({ productId, region, storeName, observedAt }) => [
    `price:${productId}:${region}:${getStoreNameKey(storeName)}:${observedAt}`,
    // The product may itself be waiting in the queue.
    `product:${productId}`,
  ],
  getQueryKeys: ({ productId }) => [
    queryKeys.product(productId),
    queryKeys.stores,
    queryKeys.search,
  ],
  send: ({ id, productId, region, storeName, amountMinor, observedAt }, { api }) =>
    api.post("/prices", { body: { id, productId, region, storeName, amountMinor, observedAt } }),
  getNotice({ status, flagReason, store }) {
    if (status !== "flagged") return null;
    return flagReason === "outlier"
      ? `Your price at ${store.name} is far from the average, so a moderator will check it first.`
      : `A moderator will check your price at ${store.name} before others see it.`;
  },
});
