import { expandUpcE, hasValidCheckDigit, isInStoreCode, normalizeGtin } from "./gtin";

test.each([
  ["46494139", "46494139"],
  ["0000046494139", "46494139"],
  ["050000463916", "0050000463916"],
  ["04607036340658", "4607036340658"],
  ["14610030142378", "14610030142378"],
  ["4607036340", null],
  ["46070363406５8", null],
])("normalizeGtin(%s) returns %s", (code, expected) => {
  expect(normalizeGtin(code)).toBe(expected);
});

test.each([
  ["1234567890128", true],
  ["46494139", true],
  ["1234567890123", false],
  ["0", false],
])("hasValidCheckDigit(%s) returns %s", (code, expected) => {
  expect(hasValidCheckDigit(code)).toBe(expected);
});

test.each([
  ["2406024003177", true],
  ["0212345678909", true],
  ["4607036340658", false],
  ["24607036340652", false],
])("isInStoreCode(%s) returns %s", (gtin, expected) => {
  expect(isInStoreCode(gtin)).toBe(expected);
});

test.each([
  ["04963406", "049000006346"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["01234565", "012345000065"],
  ["46494139", null],
])("expandUpcE(%s) returns %s", (code, expected) => {
  expect(expandUpcE(code)).toBe(expected);
});
