import type { Symbology } from "@device/types";

export const SCAN_SYMBOLOGIES: Symbology[] = [
  "ean-13",
  "ean-8",
  "upc-a",
  "upc-e",
  "data-matrix",
  "qr-code",
];
