import type { Schemas } from "@api/types";
import type { ReceiptCode } from "@navigation/routes";

const OPERATION_LABELS: Record<number, string> = { 2: "Refund", 3: "Payout", 4: "Payout returned" };

export const REFUND_OP_TYPE = 2;

/** Returns the id that the server derives from the same code: `fn-i-fp` without leading zeros. */
export function getReceiptId({ fiscalDrive, docNumber, fiscalSign }: ReceiptCode): string {
  return [fiscalDrive, docNumber, fiscalSign]
    .map((digits) => digits.replace(/^0+(?=\d)/, ""))
    .join("-");
}

/** Returns `yyyy-MM` on the store's wall clock, whatever the phone's time zone. */
export function getReceiptMonth({ purchasedAt }: { purchasedAt: string }): string {
  return purchasedAt.slice(0, 7);
}

export function createParsedReceipt(
  code: ReceiptCode,
  storeName: string | null,
): Schemas["ReceiptSummary"] {
  const { purchasedAt, totalMinor, opType } = code;
  const id = getReceiptId(code);
  return { id, storeName, purchasedAt, totalMinor, opType, state: "parsed", itemCount: 0 };
}

export function getStoreLabel(storeName: string | null): string {
  return storeName ?? "Store not known yet";
}

/** Returns undefined for a purchase, which needs no label. */
export function getOperationLabel(opType: number): string | undefined {
  return OPERATION_LABELS[opType];
}

/** Returns the total as it affects the shopper: negative for a refund. */
export function getSignedTotal({ totalMinor, opType }: Schemas["ReceiptSummary"]): number {
  return opType === REFUND_OP_TYPE ? -totalMinor : totalMinor;
}

/** A category is listed only if it has spending, so a share of 0 was rounded down. */
export function formatShare(sharePercent: number): string {
  return sharePercent === 0 ? "<1%" : `${sharePercent}%`;
}
