import type { PushMessage, ScannedCode } from "@device/types";

import type { Fault } from "../api/core/faults";

const DEMO_GTIN = "4609990000012";

/** The dev server's receipt lookup stand-in chooses its answer by `fiscalDrive`. */
function createReceiptCode(fiscalDrive: string): ScannedCode {
  const date = new Date().toISOString().slice(0, 10).replaceAll("-", "");
  const payload = `t=${date}T1230&s=1234.50&fn=${fiscalDrive}&i=${date}&fp=3456789012&n=1`;
  return { payload, symbology: "qr-code" };
}

export const CODE_PRESETS: Record<string, ScannedCode> = {
  Product: { payload: DEMO_GTIN, symbology: "ean-13" },
  "Blacklisted product": { payload: "4609990000029", symbology: "ean-13" },
  "Marking code": { payload: "(01)04600000000013", symbology: "data-matrix" },
  "Unknown product": { payload: "4607001770016", symbology: "ean-13" },
  "Wrong check digit": { payload: "1234567890123", symbology: "ean-13" },
  Receipt: createReceiptCode("9999078900001235"),
  "Receipt, slow lookup": createReceiptCode("9999078900000001"),
  "Receipt, failing lookup": createReceiptCode("9999078900000004"),
  "Loyalty card": { payload: "7780 0412 9963", symbology: "code-128" },
  "Other QR": { payload: "https://example.com", symbology: "qr-code" },
};

export const FAULT_PRESETS: Record<string, Fault | undefined> = {
  None: undefined,
  Offline: { kind: "offline" },
  "Slow (3 s)": { kind: "slow", delayMs: 3000 },
  Timeout: { kind: "slow" },
  "Lost responses": { kind: "lostResponse" },
  "401 Unauthorized": { kind: "status", status: 401, message: "Sign in to continue." },
  "422 Refused": { kind: "status", status: 422, message: "The server refused this change." },
  "429 Too many requests": { kind: "status", status: 429, message: "Try again in a minute." },
  "500 Server error": { kind: "status", status: 500 },
  "503 Unavailable": { kind: "status", status: 503 },
};

export const PUSH_PRESETS: Record<string, PushMessage> = {
  "Review thanked": { text: "Someone thanked you for a review", path: `product/${DEMO_GTIN}` },
  "Receipt ready": { text: "Your receipt's items are ready", path: "receipts" },
};
