import type { Symbology } from "@device/types";
import type { ReceiptCode } from "@navigation/routes";

import { findDigitalLinkGtin, findElementStringGtin, findTobaccoPackGtin } from "./gs1";
import { expandUpcE, hasValidCheckDigit, normalizeGtin } from "./gtin";
import { parseReceiptCode } from "./parseReceiptCode";

export type RejectionReason = "invalidCheckDigit" | "notGtin" | "noProductCode" | "notReceipt";

export type ScanResult =
  | { kind: "product"; gtin: string }
  | ({ kind: "receipt" } & ReceiptCode)
  | { kind: "rejected"; reason: RejectionReason };

/** The AIM symbology identifier that some decoders put first, such as `]d2`. */
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;

function rejectCode(reason: RejectionReason): ScanResult {
  return { kind: "rejected", reason };
}

function acceptGtin(code: string): ScanResult {
  const gtin = normalizeGtin(code);
  return gtin ? { kind: "product", gtin } : rejectCode("notGtin");
}

function validateGtin(code: string): ScanResult {
  const isMisread = normalizeGtin(code) !== null && !hasValidCheckDigit(code);
  return isMisread ? rejectCode("invalidCheckDigit") : acceptGtin(code);
}

/** Data Matrix has its own error correction, so its GTIN is accepted whatever its check digit. */
function parseDataMatrix(text: string): ScanResult {
  const candidates = [
    findDigitalLinkGtin(text),
    findElementStringGtin(text),
    findTobaccoPackGtin(text),
    hasValidCheckDigit(text) ? text : null,
  ].filter((candidate) => candidate !== null);
  const code = candidates.find(hasValidCheckDigit) ?? candidates[0];
  return code ? acceptGtin(code) : rejectCode("noProductCode");
}

function parseQrCode(text: string): ScanResult {
  const receiptCode = parseReceiptCode(text);
  if (receiptCode) return { kind: "receipt", ...receiptCode };

  const code = findDigitalLinkGtin(text) ?? findElementStringGtin(text);
  if (code) return validateGtin(code);
  return hasValidCheckDigit(text) ? acceptGtin(text) : rejectCode("notReceipt");
}

function parseTypedCode(text: string): ScanResult {
  const digits = text.replace(/[\s-]/g, "");
  if (/^\d{0,14}$/.test(digits)) {
    // Eight typed digits are an EAN-8 if they can be, and otherwise a UPC-E.
    return validateGtin(hasValidCheckDigit(digits) ? digits : (expandUpcE(digits) ?? digits));
  }
  // Anything else may be the pasted content of a two-dimensional code.
  const result = parseQrCode(text);
  return result.kind === "rejected" ? rejectCode("notGtin") : result;
}

/** Classifies a decoded or typed code. Never throws. */
export function parseScanPayload(payload: string, symbology: Symbology | "manual"): ScanResult {
  const text = payload.trim().replace(SYMBOLOGY_IDENTIFIER_PATTERN, "");
  switch (symbology) {
    case "data-matrix":
      return parseDataMatrix(text);
    case "qr-code":
      return parseQrCode(text);
    case "manual":
      return parseTypedCode(text);
    case "upc-e":
      return validateGtin(expandUpcE(text) ?? text);
    default:
      return validateGtin(text);
  }
}
