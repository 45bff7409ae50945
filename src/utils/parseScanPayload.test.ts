import fc from "fast-check";

// Public fixtures, bug reports and constructed cases; the expected results are model-labelled.
import payloadCases from "../../test/data/scanPayloads.json";
import { normalizeGtin } from "./gtin";
import { parseScanPayload } from "./parseScanPayload";

type InputSymbology = Parameters<typeof parseScanPayload>[1];

const RECEIPT_FIELDS = "s=99.90&fn=9999078900001235&i=12345&fp=3456789012";

test.each(payloadCases)("$symbology: $note", ({ payload, symbology, expected }) => {
  expect(parseScanPayload(payload, symbology as InputSymbology)).toMatchObject(expected);
});

test.each([
  ["]d2010460043993125621JgXJ5.T", "data-matrix", "4600439931256"],
  ["]Q3010460043993125621JgXJ5.T", "qr-code", "4600439931256"],
  ["0123456789012812ABCDEACyAJPHJ", "data-matrix", "1234567890128"],
  ["4607036340658", "data-matrix", "4607036340658"],
  ["HTTPS://ID.GS1.ORG/01/04607036340658", "data-matrix", "4607036340658"],
  ["049000006346", "upc-e", "0049000006346"],
  ["04963406", "manual", "0049000006346"],
  ["978-0-596-00857-4", "manual", "9780596008574"],
  ["(01)04607036340658", "manual", "4607036340658"],
] as const)("reads %s as %s to GTIN %s", (payload, symbology, gtin) => {
  expect(parseScanPayload(payload, symbology)).toEqual({ kind: "product", gtin });
});

test.each([
  ["4607036340659", "ean-13", "invalidCheckDigit"],
  ["46070", "manual", "notGtin"],
  ["(01)04607036340659", "manual", "notGtin"],
  ["LOT 2210", "data-matrix", "noProductCode"],
  ["https://example.com/?next=/01/04607036340658", "qr-code", "notReceipt"],
  [`t=20240105T2460&${RECEIPT_FIELDS}`, "qr-code", "notReceipt"],
  [`t=20240105T1230&${RECEIPT_FIELDS}&n=7`, "qr-code", "notReceipt"],
] as const)("rejects %s as %s with the reason %s", (payload, symbology, reason) => {
  expect(parseScanPayload(payload, symbology)).toEqual({ kind: "rejected", reason });
});

test("keeps the seconds of a receipt's time, whatever the order of its fields", () => {
  expect(parseScanPayload(`${RECEIPT_FIELDS}&t=20240229T235907`, "qr-code")).toMatchObject({
    purchasedAt: "2024-02-29T23:59:07",
  });
});

test("returns a well-formed result for any string", () => {
  const anyText = fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode) });
  const mutatedPayload = fc
    .tuple(fc.constantFrom(...payloadCases), fc.nat(80), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(
      ([{ payload }, index, deleteCount, insertion]) =>
        payload.slice(0, index) + insertion + payload.slice(index + deleteCount),
    );
  const anySymbology = fc.constantFrom(...new Set(payloadCases.map(({ symbology }) => symbology)));

  fc.assert(
    fc.property(fc.oneof(anyText, mutatedPayload), anySymbology, (payload, symbology) => {
      const result = parseScanPayload(payload, symbology as InputSymbology);
      if (result.kind === "product") return normalizeGtin(result.gtin) === result.gtin;
      return result.kind === "rejected" || Number.isSafeInteger(result.totalMinor);
    }),
    { seed: 20240105, numRuns: 20_000 },
  );
});
