import { deleteReview, type ReviewedProduct } from "@api/writes/reviews";
import { useToast } from "@components/feedback/ToastProvider";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { useWriteQueue } from "@hooks/useWriteQueue";

type DeleteReviewSheetProps = {
  product: ReviewedProduct;
  onDeleted?: () => void;
  onClose: () => void;
};

/** Confirms, then queues the deletion of the member's review of `product`. Open while mounted. */
export function DeleteReviewSheet({ product, onDeleted, onClose }: DeleteReviewSheetProps) {
  const { enqueue } = useWriteQueue();
  const showToast = useToast();

  async function handleConfirm() {
    if (await enqueue(deleteReview, { product })) {
      showToast({ message: "Review deleted" });
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title="Delete your review?"
      message="Your rating, your text and the thanks for it will be removed."
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
