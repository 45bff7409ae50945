import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { deleteCard } from "@api/writes/cards";
import { useToast } from "@components/feedback/ToastProvider";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { useWriteQueue } from "@hooks/useWriteQueue";

type DeleteCardSheetProps = {
  card: LoyaltyCard;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
};

export function DeleteCardSheet({ card, isOpen, onClose, onDeleted }: DeleteCardSheetProps) {
  const { enqueue } = useWriteQueue();
  const showToast = useToast();

  async function confirmDeletion() {
    if (!(await enqueue(deleteCard, { id: card.id, storeName: card.storeName }))) return;
    showToast({ message: "Card deleted" });
    onDeleted();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title="Delete this card?"
      message={`Your ${card.storeName} card will be removed from all your phones. This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
