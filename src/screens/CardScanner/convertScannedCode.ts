import type { ScannedCode } from "@device/types";
import type { ScannedCard } from "@navigation/routes";

/** `isSameSymbol` is false where the wallet shows the value in another symbology than the card. */
export function convertScannedCode({ payload, symbology }: ScannedCode): {
  scannedCard: ScannedCard;
  isSameSymbol: boolean;
} {
  switch (symbology) {
    // A UPC-A has the same bars as the EAN-13 of its digits with a leading zero.
    case "ean-13":
    case "upc-a":
      return {
        scannedCard: { format: "EAN13", number: payload.padStart(13, "0") },
        isSameSymbol: true,
      };
    case "qr-code":
    case "data-matrix":
      return {
        scannedCard: { format: "QR", number: payload },
        isSameSymbol: symbology === "qr-code",
      };
    default:
      return {
        scannedCard: { format: "CODE128", number: payload },
        isSameSymbol: symbology === "code-128",
      };
  }
}
