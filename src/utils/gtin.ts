const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/**
 * Returns the canonical 8-, 13- or 14-digit form of `code`, or null if it is not GTIN-shaped.
 * The check digit is not tested; see `hasValidCheckDigit`.
 */
export function normalizeGtin(code: string): string | null {
  if (!GTIN_PATTERN.test(code)) {
    return null;
  }
  return code.padStart(14, "0").replace(/^(000000|0)/, "");
}

/** Returns the GS1 modulo-10 check digit of `dataDigits`. */
export function calculateCheckDigit(dataDigits: string): number {
  const weightedSum = [...dataDigits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(code: string): boolean {
  return GTIN_PATTERN.test(code) && code.endsWith(String(calculateCheckDigit(code.slice(0, -1))));
}

/** Returns whether the canonical `gtin` is in a range that each store assigns for itself. */
export function isInStoreCode(gtin: string): boolean {
  return gtin.length < 14 && /^0?2/.test(gtin);
}

/** Returns the 12-digit UPC-A form of an 8-digit UPC-E `code`, or null if it is not UPC-E-shaped. */
export function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) {
    return null;
  }
  // The sixth data digit tells where the zeros were removed.
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}
