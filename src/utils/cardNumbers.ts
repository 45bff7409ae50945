import type { CardFormat } from "@constants/cards";

import { hasValidCheckDigit } from "./gtin";

const MAX_NUMBER_LENGTH = 40;
const EAN13_LENGTH = 13;
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

function findEan13Error(number: string): string | null {
  if (!/^\d+$/.test(number)) return "EAN13 takes only digits, without spaces.";
  if (number.length !== EAN13_LENGTH) {
    return `EAN13 needs exactly ${EAN13_LENGTH} digits. This one has ${number.length}. For another length, choose CODE128.`;
  }
  return hasValidCheckDigit(number)
    ? null
    : "The check digit doesn't match. Compare the number with your card.";
}

/** Returns why `format` cannot encode `number`, in the user's words, or null if it can. */
export function findCardNumberError(number: string, format: CardFormat): string | null {
  const characterCount = Array.from(number).length;
  if (number.trim() === "") return "Enter the card's number.";
  if (characterCount > MAX_NUMBER_LENGTH) {
    return `A card number can be up to ${MAX_NUMBER_LENGTH} characters long. This one has ${characterCount}.`;
  }
  if (format === "EAN13") return findEan13Error(number);
  if (format === "CODE128" && !PRINTABLE_ASCII_PATTERN.test(number)) {
    return "CODE128 takes only Latin letters, digits and basic symbols. Choose QR.";
  }
  // A NUL or a lone surrogate, which only a scanned binary code holds, cannot be stored as text.
  return /[\0\uD800-\uDFFF]/u.test(number) ? "This code holds data that can't be saved." : null;
}

/** Groups an EAN13 as it is printed: `2 900000 148215`. Other numbers stay as entered. */
export function formatCardNumber(number: string, format: CardFormat): string {
  return format === "EAN13" ? number.replace(/^(\d)(\d{6})/, "$1 $2 ") : number;
}

export function getLastCharacters(number: string): string {
  return Array.from(number.trim()).slice(-4).join("");
}
