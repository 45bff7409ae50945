import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { categories, type Category } from "@constants/categories";
import { defineWrite, type DescriptionContext } from "@offline/defineWrite";
import { formatLongDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

const receiptSchema = z.object({
  id: z.string(),
  storeName: z.string().nullable(),
  purchasedAt: z.string(),
  totalMinor: z.number(),
  opType: z.number(),
  state: z.enum(["parsed", "fetching", "itemized", "fetchFailed"]),
  itemCount: z.number(),
});

/** Every payload holds its receipt as it was listed, to show it while the write is queued. */
const basePayloadSchema = z.object({ receipt: receiptSchema });
type BasePayload = z.infer<typeof basePayloadSchema>;

const itemFieldsSchema = z.object({
  name: z.string(),
  qty: z.number(),
  sumMinor: z.number(),
  category: z.enum(Object.keys(categories) as Category[]).optional(),
});
const itemPayloadSchema = basePayloadSchema.extend({ itemId: z.string(), itemName: z.string() });

const getQueryKeys = () => [queryKeys.account("receipts")];
// Generic, so that `defineWrite` infers the payload from its schema alone.
const getRecordKeys = <Payload extends BasePayload>({ receipt }: Payload) => [
  `receipt:${receipt.id}`,
];
const getReceiptParams = ({ receipt }: BasePayload) => ({ path: { id: receipt.id } });
const getItemParams = ({ receipt, itemId }: z.infer<typeof itemPayloadSchema>) => ({
  path: { id: receipt.id, itemId },
});

function describeReceiptWrite(
  title: string,
  { receipt }: BasePayload,
  { formatMoney }: DescriptionContext,
  itemName?: string,
) {
  const detail = joinDetails(
    itemName,
    receipt.storeName,
    formatMoney(receipt.totalMinor),
    formatLongDate(receipt.purchasedAt),
  );
  return { icon: "receipt-text-outline", title, detail } as const;
}

export const createReceipt = defineWrite({
  type: "receipt.create",
  payloadSchema: basePayloadSchema.extend({
    fiscalDrive: z.string(),
    docNumber: z.string(),
    fiscalSign: z.string(),
  }),
  describe: (payload, context) => describeReceiptWrite("Save receipt", payload, context),
  getRecordKeys,
  getQueryKeys,
  send: ({ receipt, ...fiscalNumbers }, { api }) => {
    const { purchasedAt, totalMinor, opType, storeName } = receipt;
    return api.post("/receipts", {
      body: { ...fiscalNumbers, purchasedAt, totalMinor, opType, storeName },
    });
  },
});

export const renameReceiptStore = defineWrite({
  type: "receipt.renameStore",
  payloadSchema: basePayloadSchema.extend({ storeName: z.string() }),
  describe: (payload, context) =>
    describeReceiptWrite(`Name the store ${payload.storeName}`, payload, context),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.patch("/receipts/{id}", {
      params: getReceiptParams(payload),
      body: { storeName: payload.storeName },
    }),
});

export const fetchReceiptItems = defineWrite({
  type: "receipt.fetchItems",
  payloadSchema: basePayloadSchema,
  describe: (payload, context) => describeReceiptWrite("Fetch items", payload, context),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.post("/receipts/{id}/fetch-items", { params: getReceiptParams(payload) }),
});

export const deleteReceipt = defineWrite({
  type: "receipt.delete",
  payloadSchema: basePayloadSchema,
  describe: (payload, context) => describeReceiptWrite("Delete receipt", payload, context),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) => api.delete("/receipts/{id}", { params: getReceiptParams(payload) }),
});

export const restoreReceipt = defineWrite({
  type: "receipt.restore",
  payloadSchema: basePayloadSchema,
  describe: (payload, context) => describeReceiptWrite("Restore receipt", payload, context),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.post("/receipts/{id}/restore", { params: getReceiptParams(payload) }),
});

export const addReceiptItem = defineWrite({
  type: "receipt.addItem",
  payloadSchema: basePayloadSchema.extend({ item: itemFieldsSchema.extend({ id: z.string() }) }),
  describe: (payload, context) =>
    describeReceiptWrite("Add item", payload, context, payload.item.name),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.post("/receipts/{id}/items", { params: getReceiptParams(payload), body: payload.item }),
});

export const updateReceiptItem = defineWrite({
  type: "receipt.updateItem",
  payloadSchema: itemPayloadSchema.extend({
    changes: itemFieldsSchema.extend({ productId: z.string().nullable() }).partial(),
    productName: z.string().optional(),
  }),
  describe: (payload, context) =>
    describeReceiptWrite("Edit item", payload, context, payload.itemName),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.patch("/receipts/{id}/items/{itemId}", {
      params: getItemParams(payload),
      body: payload.changes,
    }),
});

export const deleteReceiptItem = defineWrite({
  type: "receipt.deleteItem",
  payloadSchema: itemPayloadSchema,
  describe: (payload, context) =>
    describeReceiptWrite("Delete item", payload, context, payload.itemName),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.delete("/receipts/{id}/items/{itemId}", { params: getItemParams(payload) }),
});

export const attachReceiptPhoto = defineWrite({
  type: "receipt.attachPhoto",
  payloadSchema: basePayloadSchema.extend({ photoFileName: z.string() }),
  describe: (payload, context) => describeReceiptWrite("Attach receipt photo", payload, context),
  getRecordKeys,
  getQueryKeys,
  getFileNames: ({ photoFileName }) => [photoFileName],
  send: async (payload, { api, fileStorage }) => {
    const form = new FormData();
    form.append("photo", await fileStorage.readFile(payload.photoFileName), "receipt.jpg");
    return api.upload("put", "/receipts/{id}/photo", { params: getReceiptParams(payload), form });
  },
});

export const removeReceiptPhoto = defineWrite({
  type: "receipt.removePhoto",
  payloadSchema: basePayloadSchema,
  describe: (payload, context) => describeReceiptWrite("Remove receipt photo", payload, context),
  getRecordKeys,
  getQueryKeys,
  send: (payload, { api }) =>
    api.delete("/receipts/{id}/photo", { params: getReceiptParams(payload) }),
});

export const dismissBlacklistNotice = defineWrite({
  type: "blacklistNotice.dismiss",
  payloadSchema: z.object({ gtin: z.string(), itemName: z.string() }),
  describe: ({ itemName }) => ({
    icon: "alert-octagon-outline",
    title: "Dismiss blacklist notice",
    detail: itemName,
  }),
  getRecordKeys: ({ gtin }) => [`blacklistNotice:${gtin}`],
  getQueryKeys,
  send: ({ gtin }, { api }) =>
    api.delete("/blacklist-notices/{gtin}", { params: { path: { gtin } } }),
});
