import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { CARD_FORMATS } from "@constants/cards";
import { defineWrite } from "@offline/defineWrite";

const cardReferenceSchema = z.object({ id: z.string(), storeName: z.string() });

const getCardRecordKeys = ({ id }: { id: string }) => [`card:${id}`];
const getCardQueryKeys = () => [queryKeys.account("cards")];

export const saveCard = defineWrite({
  type: "card.save",
  payloadSchema: cardReferenceSchema.extend({
    number: z.string(),
    format: z.enum(CARD_FORMATS),
    color: z.string(),
    editedAt: z.iso.datetime(),
  }),
  describe: ({ storeName }) => ({
    icon: "credit-card-outline",
    title: "Save card",
    detail: storeName,
  }),
  getRecordKeys: getCardRecordKeys,
  getQueryKeys: getCardQueryKeys,
  send: ({ id, ...body }, { api }) =>
    api.put("/cards/{cardId}", { params: { path: { cardId: id } }, body }),
});

export const deleteCard = defineWrite({
  type: "card.delete",
  payloadSchema: cardReferenceSchema,
  describe: ({ storeName }) => ({
    icon: "trash-can-outline",
    title: "Delete card",
    detail: storeName,
  }),
  getRecordKeys: getCardRecordKeys,
  getQueryKeys: getCardQueryKeys,
  send: ({ id }, { api }) => api.delete("/cards/{cardId}", { params: { path: { cardId: id } } }),
});

export const recordCardUse = defineWrite({
  type: "card.use",
  payloadSchema: cardReferenceSchema.extend({ usedAt: z.iso.datetime() }),
  describe: ({ storeName }) => ({
    icon: "sort-clock-descending-outline",
    title: "Move card to the top",
    detail: storeName,
  }),
  isSilent: true,
  getRecordKeys: getCardRecordKeys,
  getQueryKeys: getCardQueryKeys,
  send: ({ id, usedAt }, { api }) =>
    api.put("/cards/{cardId}/last-use", { params: { path: { cardId: id } }, body: { usedAt } }),
});
