import type { ListedReceipt } from "@api/queries/receiptOverlay";
import { deleteReceipt, restoreReceipt } from "@api/writes/receipts";
import { useToast } from "@components/feedback/ToastProvider";
import { useWriteQueue } from "@hooks/useWriteQueue";

/** Returns a function that queues the deletion, offers Undo and resolves with whether it was queued. */
export function useDeleteReceipt() {
  const { enqueue } = useWriteQueue();
  const showToast = useToast();

  return async (receipt: ListedReceipt): Promise<boolean> => {
    const isQueued = await enqueue(deleteReceipt, { receipt });
    if (isQueued) {
      showToast({
        message: "Receipt deleted",
        action: { label: "Undo", onPress: () => void enqueue(restoreReceipt, { receipt }) },
      });
    }
    return isQueued;
  };
}
