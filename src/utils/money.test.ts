import fc from "fast-check";

import { formatAmount, formatAmountInput, formatMoney, parseAmountMinor } from "./money";

describe("parseAmountMinor", () => {
  it.each([
    ["89,90", 8990],
    ["89.9", 8990],
    ["89", 8900],
    ["89.", 8900],
    ["0.07", 7],
    ["1.15", 115],
    ["1 234,50", 123450],
    ["1\u00A0234,50", 123450],
    ["1,234.50", 123450],
    ["  12 ", 1200],
  ])("reads %j as %i", (text, expected) => {
    expect(parseAmountMinor(text)).toBe(expected);
  });

  it.each(["", "abc", "-5", "1e3", "1.234", "1,234", "12 34", "1.2.3", "9".repeat(14)])(
    "refuses %j",
    (text) => {
      expect(parseAmountMinor(text)).toBeNull();
    },
  );

  it("reads back every amount that the app formats", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10 ** 13 }), (amountMinor) => {
        expect(parseAmountMinor(formatAmount(amountMinor))).toBe(amountMinor);
        expect(parseAmountMinor(formatAmountInput(amountMinor))).toBe(amountMinor);
      }),
      { seed: 1 },
    );
  });
});

describe("formatMoney", () => {
  it.each([
    [123450, "RUB", "1,234.50\u00A0₽"],
    [5, "RUB", "0.05\u00A0₽"],
    [-123456789, "EUR", "−1,234,567.89\u00A0€"],
    [100, "CHF", "1.00\u00A0CHF"],
    [100, undefined, "1.00"],
  ])("formats %i in %s", (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected);
  });

  it("omits the fraction on request only when it is zero", () => {
    expect(formatMoney(150000, "RUB", { omitZeroFraction: true })).toBe("1,500\u00A0₽");
    expect(formatMoney(150050, "RUB", { omitZeroFraction: true })).toBe("1,500.50\u00A0₽");
  });
});
