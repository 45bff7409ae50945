import { buildBarcodePath, encodeBarcode, fitModuleSize } from "./barcodes";

describe("encodeBarcode", () => {
  it.each([
    ["EAN13", "2900000148215", /^0{11}101[01]{89}1010{11}$/],
    ["CODE128", "7", /^0{10}1[01]{44}10{10}$/],
  ] as const)("puts the quiet zone on both sides of %s", (format, value, expectedPattern) => {
    expect(encodeBarcode(value, format).rows).toEqual([expect.stringMatching(expectedPattern)]);
  });

  it("surrounds a QR code with four blank modules", () => {
    const { rows, moduleCount } = encodeBarcode("1", "QR");

    expect(moduleCount).toBe(29);
    expect(rows.findIndex((row) => row.includes("1"))).toBe(4);
    expect(rows[4]).toMatch(/^00001.*10000$/);
  });
});

describe("buildBarcodePath", () => {
  const symbol = { rows: ["01101"], moduleCount: 5 };

  it("draws adjacent dark modules as one bar", () => {
    expect(buildBarcodePath(symbol, false)).toBe("M1 0h2v1h-2zM4 0h1v1h-1z");
  });

  it("runs from top to bottom when lengthwise", () => {
    expect(buildBarcodePath(symbol, true)).toBe("M0 1v2h1v-2zM0 4v1h1v-1z");
  });
});

describe("fitModuleSize", () => {
  const symbol = { rows: ["1".repeat(100)], moduleCount: 100 };

  it.each([
    [288, 1, 2],
    [288, 2, 5],
    [288, 2.625, 7],
    [358, 3, 10],
  ])("fits %d points at %dx with modules of %d pixels", (length, pixelRatio, expectedPixels) => {
    expect(fitModuleSize(symbol, length, pixelRatio) * pixelRatio).toBeCloseTo(expectedPixels);
  });

  it("still fits when a module is smaller than a pixel", () => {
    expect(fitModuleSize(symbol, 50, 1)).toBe(0.5);
  });
});
