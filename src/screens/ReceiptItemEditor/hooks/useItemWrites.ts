import { useState } from "react";

import type { Receipt, ReceiptItem } from "@api/queries/receiptOverlay";
import { addReceiptItem, deleteReceiptItem, updateReceiptItem } from "@api/writes/receipts";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { createRecordId } from "@utils/createRecordId";

import { getItemChanges, type ItemFormOutput } from "../itemForm";

/** Each function resolves with whether its writes were queued. */
export function useItemWrites(receipt: Receipt) {
  const { enqueue } = useWriteQueue();
  // Fixed, so that saving again after a storage failure cannot add the item twice.
  const [newItemId] = useState(createRecordId);

  async function addItem({ product, ...fields }: ItemFormOutput) {
    const category = fields.category ?? undefined;
    const item = { ...fields, id: newItemId, category };
    if (!(await enqueue(addReceiptItem, { receipt, item }))) return false;
    if (!product) return true;
    return enqueue(updateReceiptItem, {
      receipt,
      itemId: item.id,
      itemName: item.name,
      changes: { productId: product.id, category },
      productName: product.name,
    });
  }

  async function saveItem(item: ReceiptItem | undefined, values: ItemFormOutput) {
    if (!item) return addItem(values);
    const changes = getItemChanges(item, values);
    if (Object.keys(changes).length === 0) return true;
    return enqueue(updateReceiptItem, {
      receipt,
      itemId: item.id,
      itemName: values.name,
      changes,
      productName: values.product?.name,
    });
  }

  function deleteItem({ id, name }: ReceiptItem) {
    return enqueue(deleteReceiptItem, { receipt, itemId: id, itemName: name });
  }

  return { saveItem, deleteItem };
}
