import { Images } from "react-native-nitro-image";
import { createBarcodeScanner } from "react-native-vision-camera-barcode-scanner";

import type { PhotoDecoder } from "../types";
import { convertBarcodes } from "./barcodes";

export const photoDecoder: PhotoDecoder = {
  async decodePhoto(uri, symbologies) {
    const image = await Images.loadFromFileAsync(uri);
    const scanner = createBarcodeScanner({ barcodeFormats: symbologies });
    try {
      return convertBarcodes(await scanner.scanCodesInImageAsync(image), symbologies);
    } finally {
      scanner.dispose();
      image.dispose();
    }
  },
};
