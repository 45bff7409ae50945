import { createAccountRecords } from "./account";
import { createCardRecords } from "./cards";
import { createModerationRecords } from "./moderation";
import { createOfferRecords } from "./offers";
import { createPriceRecords } from "./prices";
import { createProductRecords } from "./products";
import { createReceiptRecords } from "./receipts";
import { createReviewRecords } from "./reviews";
import { createUserRecords } from "./users";

export type Records = ReturnType<typeof createRecords>;

/** Returns a fresh, mutable copy of every resource's sample records. */
export function createRecords() {
  return {
    ...createAccountRecords(),
    ...createCardRecords(),
    ...createModerationRecords(),
    ...createOfferRecords(),
    ...createPriceRecords(),
    ...createProductRecords(),
    ...createReceiptRecords(),
    ...createReviewRecords(),
    ...createUserRecords(),
  };
}
