import { useEffect, useEffectEvent } from "react";

import { createTimestampAfter, type LoyaltyCard } from "@api/queries/cardOverlay";
import { useCards } from "@api/queries/cards";
import { recordCardUse } from "@api/writes/cards";
import { useWriteQueue } from "@hooks/useWriteQueue";

/** Moves the card to the top of the wallet, once per visit, unless it is there already. */
export function useCardUseRecording({ id, storeName }: LoyaltyCard): void {
  const { enqueue } = useWriteQueue();
  const [firstCard] = useCards().cards;

  const recordUse = useEffectEvent((cardId: string) => {
    if (firstCard?.id === cardId) return;
    const usedAt = createTimestampAfter(firstCard?.lastUsedAt);
    void enqueue(recordCardUse, { id: cardId, storeName, usedAt });
  });

  useEffect(() => recordUse(id), [id]);
}
