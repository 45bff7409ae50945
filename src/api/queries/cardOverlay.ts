/** Applies queued writes to fetched cards, with the result that the server will reach. */
import { compareDesc, isAfter } from "date-fns";

import type { Schemas } from "@api/types";
import type { deleteCard, recordCardUse, saveCard } from "@api/writes/cards";
import type { PendingWrite } from "@hooks/usePendingWrites";

export type LoyaltyCard = Schemas["CardDetail"] & { isPending?: boolean };

export type CardWrite = PendingWrite<typeof saveCard | typeof deleteCard | typeof recordCardUse>;

function applyCardWrite(card: LoyaltyCard | undefined, write: CardWrite): LoyaltyCard | undefined {
  switch (write.type) {
    case "card.delete":
      return undefined;
    case "card.use": {
      const { usedAt } = write.payload;
      return card && isAfter(usedAt, card.lastUsedAt) ? { ...card, lastUsedAt: usedAt } : card;
    }
    case "card.save": {
      const { payload, isPending } = write;
      if (card && isAfter(card.editedAt, payload.editedAt)) return card;
      const savedAt = payload.editedAt;
      return { createdAt: savedAt, lastUsedAt: savedAt, ...card, ...payload, isPending };
    }
  }
}

/** Returns the cards as they will be once `writes` are sent, most recently used first. */
export function overlayCards(cards: LoyaltyCard[], writes: CardWrite[]): LoyaltyCard[] {
  const cardsById = new Map<string, LoyaltyCard | undefined>(cards.map((card) => [card.id, card]));
  for (const write of writes) {
    cardsById.set(write.payload.id, applyCardWrite(cardsById.get(write.payload.id), write));
  }
  return [...cardsById.values()]
    .filter((card) => card !== undefined)
    .sort((first, second) => compareDesc(first.lastUsedAt, second.lastUsedAt));
}

/**
 * Returns the current time, or the millisecond after `previousTime` if that is later. A write then
 * supersedes the version on screen even when another phone's clock is ahead of this one's.
 */
export function createTimestampAfter(previousTime: string | undefined): string {
  const earliestTime = previousTime === undefined ? 0 : Date.parse(previousTime) + 1;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
