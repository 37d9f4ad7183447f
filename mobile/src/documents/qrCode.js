import { encode } from "uqr";

// Any mask gives a valid code. Choosing the best of the eight makes encoding many times slower.
const ENCODING_OPTIONS = { ecc: "M", boostEcc: true, border: 2, maskPattern: 2 };

/** Returns a QR code as the data of an SVG path, in a square of `size` units. */
export function buildQrPath(text) {
  const { data: rows, size } = encode(text, ENCODING_OPTIONS);
  const rectangles = rows.flatMap((row, y) => {
    const darkRuns = [...row.map(Number).join("").matchAll(/1+/g)];
    return darkRuns.map(({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`);
  });
  return { path: rectangles.join(""), size };
}
