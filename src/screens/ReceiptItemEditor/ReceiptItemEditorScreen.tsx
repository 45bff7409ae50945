import { useState } from "react";

import { useReceipt } from "@api/queries/receipts";
import { useSession } from "@hooks/useSession";
import type { RootScreenProps } from "@navigation/routes";
import { ReceiptPlaceholder } from "@screens/ReceiptDetail/components/ReceiptPlaceholder";
import { ReceiptsSignedOut } from "@screens/Receipts/components/ReceiptsSignedOut";

import { ItemForm } from "./components/ItemForm";

export function ReceiptItemEditorScreen({ route }: RootScreenProps<"ReceiptItemEditor">) {
  const { receiptId, itemId } = route.params;
  const title = itemId === undefined ? "Add item" : "Edit item";
  const { isSignedIn } = useSession();
  const { query, receipt, isMissing } = useReceipt(receiptId);
  // The form compares against the item as it was opened, so it sends only the user's own changes.
  const currentItem = receipt?.items?.find(({ id }) => id === itemId);
  const [item, setItem] = useState(currentItem);
  if (!item && currentItem) setItem(currentItem);

  if (!isSignedIn) return <ReceiptsSignedOut title={title} />;
  if (!receipt || (itemId !== undefined && !item)) {
    const isDeleted = isMissing || receipt?.items !== undefined;
    return <ReceiptPlaceholder title={title} query={query} isMissing={isDeleted} />;
  }
  return <ItemForm title={title} receipt={receipt} item={item} />;
}
