import { subDays } from "date-fns";

import type { Schemas } from "@api/types";

import type { Routes } from "./core/handlers";
import { SAMPLE_USERS } from "./users";

export type CardRecord = Schemas["CardDetail"] & { userId: string };

const CARDS_CHANGED = { name: "accountChanged", topic: "cards", notice: null } as const;

/** The card belongs to the sample member. Its id is `card-<storeName>`. */
export function createCard(fields: Partial<CardRecord> = {}, unusedDays = 1): CardRecord {
  const storeName = fields.storeName ?? "Greenmart";
  const usedAt = subDays(new Date(), unusedDays).toISOString();
  return {
    id: `card-${storeName}`,
    userId: SAMPLE_USERS.member.id,
    storeName,
    number: "2900000044821",
    format: "EAN13",
    color: "#1C6B48",
    createdAt: usedAt,
    editedAt: usedAt,
    lastUsedAt: usedAt,
    ...fields,
  };
}

export function createCardRecords() {
  const cardFields: Partial<CardRecord>[] = [
    { storeName: "Greenmart" },
    { storeName: "Basket Lane", number: "7789000412550937", format: "CODE128", color: "#B8451F" },
    { storeName: "Cornerly", number: "2900000317710", color: "#275E9E" },
    { storeName: "Dom Market", number: "DM-5530-2264", format: "QR", color: "#5B4DA8" },
    { storeName: "Pill & Pot", number: "PP00415508", format: "CODE128", color: "#0F6F78" },
  ];
  const cards = cardFields.map((fields, index) => createCard(fields, index + 1));
  return { cards, maxCardCount: 200 };
}

export const cardRoutes = {
  "GET /cards": ({ records, requireUser }) => {
    const userId = requireUser().id;
    const items = records.cards.filter((card) => card.userId === userId);
    return { items, maxCount: records.maxCardCount };
  },

  "PUT /cards/{cardId}": ({ records, path, body, requireUser, emitEvent }) => {
    const storedCard = records.cards.find(({ id }) => id === path.cardId);
    const card = createCard(
      { ...storedCard, ...body, id: path.cardId, userId: requireUser().id },
      0,
    );
    records.cards = [...records.cards.filter((other) => other !== storedCard), card];
    emitEvent(CARDS_CHANGED);
    return card;
  },

  "DELETE /cards/{cardId}": ({ records, path, requireUser, emitEvent }) => {
    requireUser();
    records.cards = records.cards.filter(({ id }) => id !== path.cardId);
    emitEvent(CARDS_CHANGED);
  },

  "PUT /cards/{cardId}/last-use": ({ records, path, body, requireUser, emitEvent }) => {
    requireUser();
    const card = records.cards.find(({ id }) => id === path.cardId);
    if (card) card.lastUsedAt = body.usedAt;
    emitEvent(CARDS_CHANGED);
  },
} satisfies Routes;
