import { useState, type PropsWithChildren } from "react";

import { DiscardChangesSheet } from "./DiscardChangesSheet";
import { Sheet } from "./Sheet";

type FormSheetProps = PropsWithChildren<{ title: string; isDirty: boolean; onClose: () => void }>;

/**
 * Asks before it closes while `isDirty`. Open while mounted. The caller holds the form's state,
 * because `children` are unmounted during the question.
 */
export function FormSheet({ title, isDirty, onClose, children }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
    </Sheet>
  );
}
