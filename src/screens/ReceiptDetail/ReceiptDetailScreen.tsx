import { useState } from "react";

import type { Receipt } from "@api/queries/receiptOverlay";
import { useReceipt } from "@api/queries/receipts";
import { IconButton } from "@components/buttons/IconButton";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { useSession } from "@hooks/useSession";
import type { RootScreenProps } from "@navigation/routes";
import { ReceiptsSignedOut } from "@screens/Receipts/components/ReceiptsSignedOut";
import { useDeleteReceipt } from "@screens/Receipts/hooks/useDeleteReceipt";

import { ReceiptBody } from "./components/ReceiptBody";
import { ReceiptPlaceholder } from "./components/ReceiptPlaceholder";

const TITLE = "Receipt";

export function ReceiptDetailScreen({ navigation, route }: RootScreenProps<"ReceiptDetail">) {
  const { isSignedIn } = useSession();
  const { query, receipt: currentReceipt, isMissing } = useReceipt(route.params.receiptId);
  const deleteWithUndo = useDeleteReceipt();
  // Stays on screen while the screen closes.
  const [deletedReceipt, setDeletedReceipt] = useState<Receipt | null>(null);
  const receipt = deletedReceipt ?? currentReceipt;

  async function deleteAndClose(receiptToDelete: Receipt) {
    setDeletedReceipt(receiptToDelete);
    if (await deleteWithUndo(receiptToDelete)) navigation.goBack();
    else setDeletedReceipt(null);
  }

  if (!isSignedIn) return <ReceiptsSignedOut title={TITLE} />;
  if (!receipt) return <ReceiptPlaceholder title={TITLE} query={query} isMissing={isMissing} />;

  return (
    <ScreenFrame
      title={TITLE}
      action={
        <IconButton
          icon="trash-can-outline"
          label="Delete receipt"
          disabled={deletedReceipt !== null}
          onPress={() => void deleteAndClose(receipt)}
        />
      }
    >
      <ReceiptBody receipt={receipt} query={query} />
    </ScreenFrame>
  );
}
