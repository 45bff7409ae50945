/** The largest amount that the server accepts. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;

const MINOR_UNITS_PER_MAJOR = 100;
const NO_BREAK_SPACE = "\u00A0";

const CURRENCY_SYMBOLS: Record<string, string> = {
  AMD: "֏",
  EUR: "€",
  GBP: "£",
  GEL: "₾",
  KZT: "₸",
  RUB: "₽",
  UAH: "₴",
  USD: "$",
};

// At most 13 whole digits, which keeps the result a safe integer.
const AMOUNT_PATTERNS = [
  /^(\d{1,13})(?:[.,](\d{0,2}))?$/, // 1234,5
  /^(\d{1,3}(?:\s\d{3}){1,3})(?:[.,](\d{0,2}))?$/, // 1 234,50
  /^(\d{1,3}(?:,\d{3}){1,3})\.(\d{0,2})$/, // 1,234.50
];

/** Parses a typed, non-negative amount into minor units. Returns null for any other `text`. */
export function parseAmountMinor(text: string): number | null {
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(text.trim());
    if (match) {
      const [, wholePart = "", fractionPart = ""] = match;
      return Number(wholePart.replace(/\D/g, "") + fractionPart.padEnd(2, "0"));
    }
  }
  return null;
}

/** Formats `amountMinor` as the initial text of an input: `1234.50`. */
export function formatAmountInput(amountMinor: number): string {
  const digits = String(Math.abs(amountMinor)).padStart(3, "0");
  return `${amountMinor < 0 ? "−" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats `amountMinor` without a currency: `1,234.50`. */
export function formatAmount(amountMinor: number): string {
  return formatAmountInput(amountMinor).replace(/\B(?=(\d{3})+\.)/g, ",");
}

/** Returns the symbol of the ISO 4217 code `currency`, or the code itself if it has none. */
export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

export type MoneyFormatOptions = { omitZeroFraction?: boolean };

/** Formats `amountMinor` as `1,234.50 ₽`. The symbol is left out while `currency` is unknown. */
export function formatMoney(
  amountMinor: number,
  currency: string | undefined,
  { omitZeroFraction = false }: MoneyFormatOptions = {},
): string {
  const fullAmount = formatAmount(amountMinor);
  const isFractionOmitted = omitZeroFraction && amountMinor % MINOR_UNITS_PER_MAJOR === 0;
  const amount = isFractionOmitted ? fullAmount.slice(0, -3) : fullAmount;
  return currency ? `${amount}${NO_BREAK_SPACE}${getCurrencySymbol(currency)}` : amount;
}
