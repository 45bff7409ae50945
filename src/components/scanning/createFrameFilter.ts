import type { ScannedCode, Symbology } from "@device/types";

/** Error correction makes one read of these reliable. A blurred linear code can pass its check digit. */
const ERROR_CORRECTED_SYMBOLOGIES: Symbology[] = ["data-matrix", "qr-code"];

/** About a second. A decoder misses a code that is still in view for a few frames at a time. */
export const OUT_OF_VIEW_FRAME_COUNT = 30;

type Sighting = { lastFrameIndex: number; isReported: boolean };

const getCodeKey = ({ symbology, payload }: ScannedCode) => `${symbology}:${payload}`;

/**
 * Returns a function that takes each camera frame's codes and returns those to act on.
 * A linear code needs two frames that agree, and no code is returned twice while it stays in view.
 */
export function createFrameFilter() {
  const sightings = new Map<string, Sighting>();
  let frameIndex = 0;

  return function filterFrame(codes: ScannedCode[]): ScannedCode[] {
    frameIndex += 1;
    for (const [key, { lastFrameIndex }] of sightings) {
      if (frameIndex - lastFrameIndex > OUT_OF_VIEW_FRAME_COUNT) sightings.delete(key);
    }

    // The frame's other codes wait too, so that a pack's advertising QR does not precede its EAN.
    const isAwaitingAgreement = codes.some(
      (code) =>
        !ERROR_CORRECTED_SYMBOLOGIES.includes(code.symbology) && !sightings.has(getCodeKey(code)),
    );

    const newCodes: ScannedCode[] = [];
    for (const code of codes) {
      const wasReported = sightings.get(getCodeKey(code))?.isReported ?? false;
      const isNew = !wasReported && !isAwaitingAgreement;
      sightings.set(getCodeKey(code), {
        lastFrameIndex: frameIndex,
        isReported: wasReported || isNew,
      });
      if (isNew) newCodes.push(code);
    }
    return newCodes;
  };
}
