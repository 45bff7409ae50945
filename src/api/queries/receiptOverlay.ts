/** Applies queued writes to the server's receipts. Each step is idempotent. */
import type { Schemas } from "@api/types";
import {
  addReceiptItem,
  attachReceiptPhoto,
  createReceipt,
  deleteReceipt,
  deleteReceiptItem,
  fetchReceiptItems,
  removeReceiptPhoto,
  renameReceiptStore,
  restoreReceipt,
  updateReceiptItem,
} from "@api/writes/receipts";
import type { PendingWrite } from "@hooks/usePendingWrites";

export const RECEIPT_WRITES = [
  createReceipt,
  renameReceiptStore,
  fetchReceiptItems,
  deleteReceipt,
  restoreReceipt,
  addReceiptItem,
  updateReceiptItem,
  deleteReceiptItem,
  attachReceiptPhoto,
  removeReceiptPhoto,
];

export type ReceiptWrite = PendingWrite<(typeof RECEIPT_WRITES)[number]>;

export type ListedReceipt = Schemas["ReceiptSummary"] & { isPending?: boolean };

export type ReceiptItem = Omit<Schemas["ReceiptLine"], "priceMinor"> & {
  /** Absent until the server has derived it from a queued quantity or sum. */
  priceMinor?: number;
  isPending?: boolean;
};

/** A receipt that is known only from a list or from the queue lacks the detail fields. */
export type Receipt = ListedReceipt &
  Partial<Omit<Schemas["ReceiptDetail"], keyof ListedReceipt | "items">> & {
    items?: ReceiptItem[];
    queuedPhotoFileName?: string;
  };

/** Returns undefined if the receipt does not exist once its `writes` are applied. */
export function applyReceiptWrites(
  serverReceipt: Receipt | undefined,
  writes: ReceiptWrite[],
): Receipt | undefined {
  let receipt = serverReceipt;
  let isDeleted = false;
  for (const write of writes) {
    if (write.type === "receipt.delete") {
      isDeleted = true;
    } else if (write.type === "receipt.restore") {
      receipt ??= write.payload.receipt;
      isDeleted = false;
    } else if (write.type === "receipt.create") {
      if (!receipt || isDeleted) receipt = { ...write.payload.receipt, items: [] };
      isDeleted = false;
    } else if (receipt) {
      receipt = { ...receipt, ...getChanges(receipt, write) };
    }
  }
  if (!receipt || isDeleted) return undefined;
  return { ...receipt, isPending: writes.some((write) => write.isPending) };
}

/** Returns `receipts` and those that `writes` add, latest first. */
export function applyWritesToList(
  receipts: ListedReceipt[],
  writes: ReceiptWrite[],
): ListedReceipt[] {
  const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  const ids = new Set([...receiptsById.keys(), ...writes.map(({ payload }) => payload.receipt.id)]);
  return [...ids]
    .flatMap((id) => applyReceiptWrites(receiptsById.get(id), selectWrites(writes, id)) ?? [])
    .sort((first, second) => second.purchasedAt.localeCompare(first.purchasedAt));
}

export function selectWrites(writes: ReceiptWrite[], receiptId: string): ReceiptWrite[] {
  return writes.filter(({ payload }) => payload.receipt.id === receiptId);
}

function getChanges(receipt: Receipt, write: ReceiptWrite): Partial<Receipt> {
  const { isPending } = write;
  switch (write.type) {
    case "receipt.renameStore":
      return { storeName: write.payload.storeName };
    case "receipt.fetchItems":
      return receipt.hasFetchedItems || write.status === "failed" ? {} : { state: "fetching" };
    case "receipt.addItem": {
      const { item } = write.payload;
      const state = receipt.state === "fetching" ? "fetching" : "itemized";
      return {
        state,
        ...editItems(receipt, (items) =>
          items.some(({ id }) => id === item.id) ? items : [...items, createItem(item, isPending)],
        ),
      };
    }
    case "receipt.updateItem":
      return editItems(receipt, (items) =>
        items.map((item) => (item.id === write.payload.itemId ? updateItem(item, write) : item)),
      );
    case "receipt.deleteItem":
      return editItems(receipt, (items) => items.filter(({ id }) => id !== write.payload.itemId));
    case "receipt.attachPhoto":
      return { queuedPhotoFileName: isPending ? write.payload.photoFileName : undefined };
    case "receipt.removePhoto":
      return { photoUrl: null, queuedPhotoFileName: undefined };
    default:
      return {};
  }
}

function editItems(
  receipt: Receipt,
  edit: (items: ReceiptItem[]) => ReceiptItem[],
): Partial<Receipt> {
  if (!receipt.items && receipt.itemCount > 0) return {};
  const items = edit(receipt.items ?? []);
  return { items, itemCount: items.length };
}

function createItem(fields: Schemas["ReceiptItemCreation"], isPending: boolean): ReceiptItem {
  return {
    ...fields,
    category: fields.category ?? "uncategorised",
    productId: null,
    productName: null,
    blacklistReason: null,
    isPending,
  };
}

function updateItem(
  item: ReceiptItem,
  { payload, isPending }: PendingWrite<typeof updateReceiptItem>,
): ReceiptItem {
  const { changes, productName = null } = payload;
  const hasNewPrice = changes.qty !== undefined || changes.sumMinor !== undefined;
  return {
    ...item,
    ...changes,
    ...(hasNewPrice && { priceMinor: undefined }),
    ...(changes.productId !== undefined && { productName, blacklistReason: null }),
    isPending,
  };
}
