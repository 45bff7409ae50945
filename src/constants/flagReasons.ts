import type { Schemas } from "@api/types";

export type FlagReason = Schemas["FlagReason"];

export const flagReasonLabels = {
  spam: "Spam or advertising",
  offensive: "Offensive or abusive",
  misleading: "False or misleading",
  wrongProduct: "About another product",
  wrongPrice: "The price is wrong",
  notSoldHere: "Not sold in this store",
  other: "Something else",
} satisfies Record<FlagReason, string>;

export const flagReasons = Object.keys(flagReasonLabels) as FlagReason[];
