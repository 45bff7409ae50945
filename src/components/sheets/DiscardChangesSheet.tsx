import { ConfirmSheet } from "./ConfirmSheet";

type DiscardChangesSheetProps = { onDiscard: () => void; onClose: () => void };

/** Open while mounted. */
export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
