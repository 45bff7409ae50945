import fc from "fast-check";

import { CARD_FORMATS } from "@constants/cards";

import { encodeBarcode } from "./barcodes";
import { findCardNumberError, formatCardNumber } from "./cardNumbers";

describe("findCardNumberError", () => {
  it.each([
    ["EAN13", "0000000000017"],
    ["CODE128", "d0340000000093"],
    ["CODE128", "6332040030541927282"],
    ["CODE128", "A".repeat(40)],
    ["QR", "Карта № 15"],
    ["QR", "🛒".repeat(40)],
  ] as const)("accepts the %s %s", (format, number) => {
    expect(findCardNumberError(number, format)).toBeNull();
  });

  it.each([
    ["EAN13", "1234567890123", "check digit"],
    ["EAN13", "6332040030541927282", "exactly 13 digits. This one has 19."],
    ["EAN13", "036000291452", "exactly 13 digits. This one has 12."],
    ["EAN13", "2 900000 148215", "only digits"],
    ["CODE128", "A".repeat(41), "up to 40 characters long. This one has 41."],
    ["CODE128", "Карта", "only Latin letters"],
    ["CODE128", "12a\t", "only Latin letters"],
    ["QR", " ", "Enter the card's number."],
    ["QR", "a\0", "can't be saved"],
    ["QR", "a\uD800", "can't be saved"],
  ] as const)("refuses the %s %j", (format, number, expectedReason) => {
    expect(findCardNumberError(number, format)).toContain(expectedReason);
  });

  it("accepts only what can be encoded", () => {
    const numbers = fc.oneof(fc.string({ maxLength: 40 }), fc.string({ unit: "binary" }));
    fc.assert(
      fc.property(numbers, fc.constantFrom(...CARD_FORMATS), (number, format) => {
        fc.pre(findCardNumberError(number, format) === null);
        expect(encodeBarcode(number, format).moduleCount).toBeGreaterThan(0);
      }),
      { seed: 1 },
    );
  });
});

describe("formatCardNumber", () => {
  it("groups an EAN13 as it is printed", () => {
    expect(formatCardNumber("2900000148215", "EAN13")).toBe("2 900000 148215");
  });

  it("leaves other formats as entered", () => {
    expect(formatCardNumber("2900000148215", "CODE128")).toBe("2900000148215");
  });
});
