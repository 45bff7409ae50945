import type { ReceiptCode } from "@navigation/routes";

import { parseAmountMinor } from "./money";

const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)T(\d\d):?(\d\d)(?::?(\d\d))?$/i;
const FISCAL_NUMBER_PATTERN = /^\d{1,20}$/;

/** Returns the wall-clock time as `yyyy-MM-ddTHH:mm:ss`, or null if no such time exists. */
function parsePurchaseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, hour, minute, second = "00"] = match;
  const time = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  // UTC has no daylight-saving gap. An impossible date is invalid or rolls into the next month.
  const date = new Date(`${time}Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(time) ? time : null;
}

/** Parses a receipt's query string, bare or in a URL. Returns null if a field is missing or invalid. */
export function parseReceiptCode(text: string): ReceiptCode | null {
  const [query] = text.slice(text.indexOf("?") + 1).split("#");
  const parameters = new URLSearchParams(query?.toLowerCase());
  const getField = (name: string) => parameters.get(name)?.trim() ?? "";

  const purchasedAt = parsePurchaseTime(getField("t"));
  const totalMinor = parseAmountMinor(getField("s"));
  const numbers = {
    fiscalDrive: getField("fn"),
    docNumber: getField("i"),
    fiscalSign: getField("fp"),
  };
  const opType = getField("n") || "1";

  const hasFiscalNumbers = Object.values(numbers).every((value) =>
    FISCAL_NUMBER_PATTERN.test(value),
  );
  if (purchasedAt === null || totalMinor === null || !hasFiscalNumbers || !/^[1-4]$/.test(opType)) {
    return null;
  }
  return { purchasedAt, totalMinor, ...numbers, opType: Number(opType) };
}
