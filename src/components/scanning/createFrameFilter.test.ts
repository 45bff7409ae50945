import type { ScannedCode } from "@device/types";

import { createFrameFilter, OUT_OF_VIEW_FRAME_COUNT } from "./createFrameFilter";

const EAN: ScannedCode = { payload: "4607036340658", symbology: "ean-13" };
const MISREAD_EAN: ScannedCode = { payload: "4604075031981", symbology: "ean-13" };
const QR_CODE: ScannedCode = { payload: "https://example.com", symbology: "qr-code" };

const filterFrames = (frames: ScannedCode[][]) => frames.map(createFrameFilter());
const createEmptyFrames = (length: number) => Array.from({ length }, () => []);

test("returns a linear code on its second frame", () => {
  expect(filterFrames([[EAN], [EAN]])).toEqual([[], [EAN]]);
});

test("returns an error-corrected code on its first frame", () => {
  expect(filterFrames([[QR_CODE]])).toEqual([[QR_CODE]]);
});

test("ignores a misread between two frames that agree", () => {
  expect(filterFrames([[EAN], [MISREAD_EAN], [EAN]]).flat()).toEqual([EAN]);
});

test("does not take one frame with two copies of a code for two frames", () => {
  expect(filterFrames([[EAN, EAN]])).toEqual([[]]);
});

test("returns the codes of one pack together", () => {
  const frame = [QR_CODE, EAN];
  expect(filterFrames([frame, frame])).toEqual([[], frame]);
});

test("returns a code once when the decoder loses it briefly", () => {
  const gap = createEmptyFrames(OUT_OF_VIEW_FRAME_COUNT - 1);
  expect(filterFrames([[QR_CODE], ...gap, [QR_CODE]]).flat()).toEqual([QR_CODE]);
});

test("returns a code again after it has left the view", () => {
  const gap = createEmptyFrames(OUT_OF_VIEW_FRAME_COUNT);
  expect(filterFrames([[QR_CODE], ...gap, [QR_CODE]]).flat()).toEqual([QR_CODE, QR_CODE]);
});
