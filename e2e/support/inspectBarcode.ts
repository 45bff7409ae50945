import { execFileSync } from "node:child_process";
import path from "node:path";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");

type Inspection = { barcodes: { format: string; text: string }[]; isBlackAndWhite: boolean };

/** Decodes a PNG with zxing-cpp, which shares no code with the app's encoders. */
export function inspectBarcode(image: Buffer): Inspection {
  const options = { cwd: SERVER_DIRECTORY, input: image, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(".venv/bin/python", ["-m", "dev.inspect_barcode"], options));
}
