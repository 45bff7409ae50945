import type { PushMessage, ScannedCode } from "@device/types";

import type { Fault } from "../api/core/faults";

export type PresetGtins = { yogurt: string; sausages: string; unknown: string };

export const DEMO_GTINS: PresetGtins = {
  yogurt: "4609990000012",
  sausages: "4609990000029",
  unknown: "4607001770015",
};

/** The dev server's receipt lookup stand-in chooses its answer by `fiscalDrive`. */
function createReceiptCode(fiscalDrive: string): ScannedCode {
  const date = new Date().toISOString().slice(0, 10).replaceAll("-", "");
  const payload = `t=${date}T1230&s=1234.50&fn=${fiscalDrive}&i=${date}&fp=3456789012&n=1`;
  return { payload, symbology: "qr-code" };
}

export function getCodePresets(gtins: PresetGtins): Record<string, ScannedCode> {
  return {
    Product: { payload: gtins.yogurt, symbology: "ean-13" },
    "Blacklisted product": { payload: gtins.sausages, symbology: "ean-13" },
    "Marking code": { payload: "(01)04600000000013", symbology: "data-matrix" },
    "Unknown product": { payload: gtins.unknown, symbology: "ean-13" },
    "Wrong check digit": { payload: "1234567890123", symbology: "ean-13" },
    Receipt: createReceiptCode("9999078900001235"),
    "Receipt, slow lookup": createReceiptCode("9999078900000001"),
    "Receipt, failing lookup": createReceiptCode("9999078900000004"),
    "Loyalty card": { payload: "7780 0412 9963", symbology: "code-128" },
    "Other QR": { payload: "https://example.com", symbology: "qr-code" },
  };
}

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

export function getPushPresets(gtins: PresetGtins): Record<string, PushMessage> {
  return {
    "Review thanked": { text: "Someone thanked you for a review", path: `product/${gtins.yogurt}` },
    "Receipt ready": { text: "Your receipt's items are ready", path: "receipts" },
  };
}
