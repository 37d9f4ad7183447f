import { buildStrokePath, isSignatureDrawn } from "./signature";

const buildLine = (length) => [
  { x: 0, y: 0 },
  { x: length, y: 0 },
];

test("an accidental touch is not a signature", () => {
  expect(isSignatureDrawn([buildLine(5)])).toBe(false);
});

test("short strokes add up to a signature", () => {
  expect(isSignatureDrawn([buildLine(30), buildLine(30)])).toBe(true);
});

test("a stroke of one point draws a dot", () => {
  expect(buildStrokePath([{ x: 3, y: 4 }])).toBe("M3.0 4.0L3.0 4.0");
});
