import { buildPdfFileName } from "./pdfFiles";

test("a file name has no path separator or reserved character", () => {
  expect(buildPdfFileName("Report", "../A&B <Nord>\n")).toBe("Report .. A&B Nord.pdf");
});

test("a long file name fits the 255 bytes of a file system", () => {
  expect(Buffer.byteLength(buildPdfFileName("𠀀".repeat(200)))).toBeLessThanOrEqual(255);
});
