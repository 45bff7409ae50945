import JsBarcode from "jsbarcode";
import { encode as encodeQr } from "uqr";

import type { CardFormat } from "@constants/cards";

/** The blank modules that each standard requires on either side of a symbol. */
const QUIET_ZONE_MODULES: Record<CardFormat, number> = { EAN13: 11, CODE128: 10, QR: 4 };

export type BarcodeSymbol = {
  /** Rows of modules, `1` dark and `0` light, with the quiet zone. A linear symbol has one row. */
  rows: string[];
  /** The number of modules in a row. */
  moduleCount: number;
};

function encodeRows(value: string, format: CardFormat): string[] {
  const quietZoneModules = QUIET_ZONE_MODULES[format];
  if (format === "QR") {
    const { data } = encodeQr(value, { ecc: "M", border: quietZoneModules });
    return data.map((row) => row.map(Number).join(""));
  }
  // Given a plain object, JsBarcode fills in its encodings and draws nothing.
  const output = { encodings: [] as { data: string }[] };
  JsBarcode(output, value, { format, flat: true });
  const quietZone = "0".repeat(quietZoneModules);
  return [quietZone + output.encodings.map(({ data }) => data).join("") + quietZone];
}

/** Throws if `format` cannot encode `value`. */
export function encodeBarcode(value: string, format: CardFormat): BarcodeSymbol {
  const rows = encodeRows(value, format);
  return { rows, moduleCount: rows[0]?.length ?? 0 };
}

/** Returns an SVG path of the dark modules, each one unit square. `isLengthwise` turns it by 90°. */
export function buildBarcodePath({ rows }: BarcodeSymbol, isLengthwise: boolean): string {
  return rows
    .flatMap((row, rowIndex) =>
      [...row.matchAll(/1+/g)].map(({ index, 0: { length } }) =>
        isLengthwise
          ? `M${rows.length - 1 - rowIndex} ${index}v${length}h1v-${length}z`
          : `M${index} ${rowIndex}h${length}v1h-${length}z`,
      ),
    )
    .join("");
}

/**
 * Returns the largest module size, in points, at which `symbol` fits `maxLength` with every module
 * a whole number of pixels, so that no bar is blurred. Below one pixel, it only fits the length.
 */
export function fitModuleSize(
  symbol: BarcodeSymbol,
  maxLength: number,
  pixelRatio: number,
): number {
  const pixelsPerModule = (maxLength * pixelRatio) / symbol.moduleCount;
  return (Math.floor(pixelsPerModule) || pixelsPerModule) / pixelRatio;
}
