import { hasValidCheckDigit } from "./gtin";

/** Decoders deliver FNC1 as GS (U+001D) or as its Data Matrix codeword, 232. */
const SEPARATOR_PATTERN = /[\u001d\u00e8]/;

/** The element strings that need no separator: two leading digits, and the length with the AI. */
const PREDEFINED_LENGTHS: [RegExp, number][] = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

/** Steps over fixed-length element strings; a variable-length one fills the rest of `segment`. */
function findGtinInSegment(segment: string): string | null {
  let offset = 0;
  for (;;) {
    const prefix = segment.slice(offset, offset + 2);
    const length = PREDEFINED_LENGTHS.find(([pattern]) => pattern.test(prefix))?.[1] ?? 0;
    const element = segment.slice(offset, offset + length);
    if (element.length < length || !/^\d+$/.test(element)) return null;
    if (prefix === "01") return element.slice(2);
    offset += length;
  }
}

/** Returns the value of application identifier 01, from the raw or the parenthesised form. */
export function findElementStringGtin(text: string): string | null {
  if (/^\(\d{2,4}\)/.test(text)) {
    return /\(01\) ?(\d{14})(?!\d)/.exec(text)?.[1] ?? null;
  }
  for (const segment of text.split(SEPARATOR_PATTERN).filter(Boolean)) {
    if (!/^\d\d/.test(segment)) return null;
    const gtin = findGtinInSegment(segment);
    if (gtin) return gtin;
  }
  return null;
}

/**
 * Returns the GTIN of a Russian tobacco pack code: 14 digits and 15 more characters.
 * It has no application identifier, so the check digit is what tells it from other text.
 */
export function findTobaccoPackGtin(text: string): string | null {
  const gtin = /^(\d{14})[!-~]{15}$/.exec(text)?.[1];
  return gtin && hasValidCheckDigit(gtin) ? gtin : null;
}

export function findDigitalLinkGtin(text: string): string | null {
  return /^https?:\/\/[^?#]*?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i.exec(text)?.[1] ?? null;
}
