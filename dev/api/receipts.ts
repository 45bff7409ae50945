import type { Schemas } from "@api/types";
import { getReceiptId, getReceiptMonth } from "@utils/receipts";

import type { RouteContext, Routes } from "./core/handlers";
import { HttpError, paginateItems, requireRecord } from "./core/responses";
import {
  createFetchedFields,
  createItem,
  createReceipt,
  createSampleNotices,
  createSampleReceipts,
  createSampleSpending,
} from "./sampleReceipts";
import { SAMPLE_USERS } from "./users";

export type ReceiptRecord = Schemas["ReceiptDetail"] & { userId: string; isDeleted?: boolean };

type Context = Pick<RouteContext<"GET /receipts">, "records" | "requireUser">;
type ReceiptContext = Context & { path: { id: string } };

/** The sample records belong to the `member` account. */
export function createReceiptRecords() {
  const assignOwner = <Item>(item: Item) => ({ ...item, userId: SAMPLE_USERS.member.id });
  const receipts: ReceiptRecord[] = createSampleReceipts().map(assignOwner);
  return {
    receipts,
    spending: createSampleSpending().map(assignOwner),
    blacklistNotices: createSampleNotices().map(assignOwner),
    /** The fields that "Fetch items" gives a receipt. */
    receiptFetchResult: {
      state: "itemized",
      fetchFailure: null,
      hasFetchedItems: true,
      storeName: "Greenmart",
      ...createFetchedFields(),
    } as Partial<Schemas["ReceiptDetail"]>,
  };
}

function selectOwn<Item extends { userId: string }>(items: Item[], { requireUser }: Context) {
  const user = requireUser();
  return items.filter(({ userId }) => userId === user.id);
}

function listReceipts(context: Context): ReceiptRecord[] {
  return selectOwn(context.records.receipts, context).filter(({ isDeleted }) => !isDeleted);
}

function listMonthReceipts(context: Context, month: string): ReceiptRecord[] {
  return listReceipts(context).filter((receipt) => getReceiptMonth(receipt) === month);
}

function findReceipt(context: ReceiptContext): ReceiptRecord | undefined {
  return listReceipts(context).find(({ id }) => id === context.path.id);
}

function getReceipt(context: ReceiptContext): ReceiptRecord {
  return requireRecord(findReceipt(context), "receipt_not_found");
}

function getSpending(context: Context, month: string): Schemas["Spending"] {
  const sample = selectOwn(context.records.spending, context).find((item) => item.month === month);
  const zeroAmounts = { totalMinor: 0, refundMinor: 0, netMinor: 0 };
  return {
    ...(sample ?? { month, ...zeroAmounts, categories: [], comparison: null }),
    receiptCount: listMonthReceipts(context, month).length,
  };
}

function summarizeReceipt(receipt: ReceiptRecord): Schemas["ReceiptSummary"] {
  const { id, storeName, purchasedAt, totalMinor, opType, state, itemCount } = receipt;
  return { id, storeName, purchasedAt, totalMinor, opType, state, itemCount };
}

function setItems(receipt: ReceiptRecord, items: Schemas["ReceiptLine"][]): void {
  const state = items.length > 0 ? "itemized" : "parsed";
  Object.assign(receipt, { items, itemCount: items.length, state });
}

async function readAsDataUrl(file: Blob): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  return `data:${file.type};base64,${base64}`;
}

export const receiptRoutes = {
  "POST /receipts": (context) => {
    const fields = { ...context.body, opType: context.body.opType ?? 1 };
    const id = getReceiptId(fields);
    const existingReceipt = findReceipt({ ...context, path: { id } });
    if (existingReceipt) return summarizeReceipt(existingReceipt);
    const receipt = { ...createReceipt(id, fields), userId: context.requireUser().id };
    context.records.receipts.unshift(receipt);
    return summarizeReceipt(receipt);
  },
  "GET /receipts": (context) =>
    paginateItems(
      listMonthReceipts(context, context.query.month).map(summarizeReceipt),
      context.query.page,
    ),
  "GET /receipts/{id}": getReceipt,
  "PATCH /receipts/{id}": (context) => {
    getReceipt(context).storeName = context.body.storeName;
  },
  "DELETE /receipts/{id}": (context) => {
    const receipt = findReceipt(context);
    if (receipt) receipt.isDeleted = true;
  },
  "POST /receipts/{id}/restore": (context) => {
    const receipts = selectOwn(context.records.receipts, context);
    requireRecord(receipts.find(({ id }) => id === context.path.id)).isDeleted = false;
  },
  "GET /receipts/{id}/status": (context) => ({
    isSaved: findReceipt(context) !== undefined,
    storeName:
      listReceipts(context).find(({ fiscalDrive }) => context.path.id.startsWith(`${fiscalDrive}-`))
        ?.storeName ?? null,
  }),
  "POST /receipts/{id}/fetch-items": (context) =>
    summarizeReceipt(Object.assign(getReceipt(context), context.records.receiptFetchResult)),

  "POST /receipts/{id}/items": (context) => {
    const receipt = getReceipt(context);
    const { id, name, qty, sumMinor, category } = context.body;
    const item = createItem(name, category ?? "uncategorised", sumMinor, { id, qty });
    setItems(receipt, [...receipt.items.filter((other) => other.id !== id), item]);
  },
  "PATCH /receipts/{id}/items/{itemId}": (context) => {
    const item = requireRecord(
      getReceipt(context).items.find(({ id }) => id === context.path.itemId),
    );
    Object.assign(item, context.body);
    item.productName =
      context.records.products.find(({ id }) => id === item.productId)?.name ?? null;
  },
  "DELETE /receipts/{id}/items/{itemId}": (context) => {
    const receipt = findReceipt(context);
    if (receipt)
      setItems(
        receipt,
        receipt.items.filter(({ id }) => id !== context.path.itemId),
      );
  },

  "PUT /receipts/{id}/photo": async (context) => {
    getReceipt(context).photoUrl = await readAsDataUrl(context.form.get("photo") as Blob);
  },
  "GET /receipts/{id}/photo": () => {
    throw new HttpError(404, "photo_not_found", "In-memory photos are data URLs.");
  },
  "DELETE /receipts/{id}/photo": (context) => {
    const receipt = findReceipt(context);
    if (receipt) receipt.photoUrl = null;
  },

  "GET /spending": (context) => getSpending(context, context.query.month),
  "GET /spending/months": (context) => ({
    items: [...new Set(listReceipts(context).map(getReceiptMonth))].map((month) =>
      getSpending(context, month),
    ),
  }),
  "GET /spending/items": (context) => {
    const { month, category, page } = context.query;
    const items = listMonthReceipts(context, month).flatMap((receipt) =>
      receipt.items
        .filter((item) => item.category === category)
        .map((item) => ({
          receiptId: receipt.id,
          storeName: receipt.storeName,
          purchasedAt: receipt.purchasedAt,
          itemId: item.id,
          name: item.name,
          amountMinor: item.sumMinor,
        })),
    );
    return paginateItems(items, page);
  },

  "GET /blacklist-notices": (context) => ({
    items: selectOwn(context.records.blacklistNotices, context),
  }),
  "DELETE /blacklist-notices/{gtin}": ({ records, path, requireUser }) => {
    const user = requireUser();
    records.blacklistNotices = records.blacklistNotices.filter(
      ({ userId, productId }) => userId !== user.id || productId !== path.gtin,
    );
  },
} satisfies Routes;
