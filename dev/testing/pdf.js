import { execFileSync } from "node:child_process";

/** Returns the text of a PDF, using Poppler's pdftotext. */
export function extractPdfText(pdfBuffer) {
  return execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdfBuffer, encoding: "utf8" });
}
