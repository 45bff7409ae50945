import type { Barcode } from "react-native-vision-camera-barcode-scanner";

import type { ScannedCode, Symbology } from "../types";

/** Drops barcodes of other formats, and binary ones, which have no `rawValue`. */
export function convertBarcodes(barcodes: Barcode[], symbologies: Symbology[]): ScannedCode[] {
  return barcodes.flatMap(({ format, rawValue }) => {
    const symbology = symbologies.find((candidate) => candidate === format);
    return symbology && rawValue ? [{ payload: rawValue, symbology }] : [];
  });
}
