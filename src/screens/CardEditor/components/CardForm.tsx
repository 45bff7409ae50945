import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { createTimestampAfter, type LoyaltyCard } from "@api/queries/cardOverlay";
import { useCards } from "@api/queries/cards";
import { saveCard } from "@api/writes/cards";
import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { DeleteCardSheet } from "@components/cards/DeleteCardSheet";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { CARD_COLORS } from "@constants/cards";
import { useDevice } from "@device/DeviceContext";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import { useWriteQueue } from "@hooks/useWriteQueue";
import type { ScannedCard } from "@navigation/routes";
import { createRecordId } from "@utils/createRecordId";

import { cardFormSchema, type CardFormValues } from "../cardFormSchema";
import { CardFields } from "./CardFields";

type CardFormProps = {
  /** Undefined for a new card. */
  card?: LoyaltyCard;
  scannedCard?: ScannedCard;
  onSaved: (cardId: string) => void;
  onDeleted: () => void;
};

function findUnusedColor(cards: LoyaltyCard[]): string {
  const unusedColor = CARD_COLORS.find(({ hex }) => cards.every(({ color }) => color !== hex));
  return (unusedColor ?? CARD_COLORS[0]).hex;
}

export function CardForm({ card, scannedCard, onSaved, onDeleted }: CardFormProps) {
  const { cards } = useCards();
  const { enqueue } = useWriteQueue();
  const { haptics } = useDevice();
  const [cardId] = useState(() => card?.id ?? createRecordId());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<CardFormValues>({
    resolver: zodResolver(cardFormSchema),
    mode: "onTouched",
    defaultValues: {
      storeName: card?.storeName ?? "",
      number: card?.number ?? "",
      format: card?.format ?? "EAN13",
      color: card?.color ?? findUnusedColor(cards),
    },
  });
  const { formState, handleSubmit, setValue } = form;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  useEffect(() => {
    if (!scannedCard) return;
    setValue("format", scannedCard.format, { shouldDirty: true });
    setValue("number", scannedCard.number, {
      shouldDirty: true,
      shouldTouch: true,
      shouldValidate: true,
    });
  }, [scannedCard, setValue]);

  async function submitCard(values: CardFormValues) {
    const editedAt = createTimestampAfter(card?.editedAt);
    if (!(await enqueue(saveCard, { ...values, id: cardId, editedAt }))) return;
    // No toast: it would cover the end of a lengthwise barcode on the next screen.
    haptics.tick();
    allowLeaving();
    onSaved(cardId);
  }

  function leaveDeletedCard() {
    allowLeaving();
    onDeleted();
  }

  return (
    <ScreenFrame
      title={card ? "Edit card" : "New card"}
      isScrollable
      action={
        card && (
          <IconButton
            icon="trash-can-outline"
            label="Delete card"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      bottomBar={
        <Button
          label="Save card"
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(submitCard)}
        />
      }
    >
      <CardFields form={form} />
      {card && (
        <DeleteCardSheet
          card={card}
          isOpen={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={leaveDeletedCard}
        />
      )}
      {discardSheet}
    </ScreenFrame>
  );
}
