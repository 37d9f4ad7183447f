import { CodedError } from "../domain/errors";
import { PAGE_MARGINS } from "./pageStyles";

export const PDF_MIME_TYPE = "application/pdf";
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

/** Joins `nameParts` into a file name that every mail client and file system accepts. */
export function buildPdfFileName(...nameParts) {
  const words = nameParts.join(" ").split(/[\s\u0000-\u001f\\/:*?"<>|%#]+/);
  const characters = [...words.filter(Boolean).join(" ")];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join("").trim()}.pdf`;
}

/** Prints `html` with the platform's `print` adapter, and returns the URI of a temporary PDF. */
export async function createPdf(print, html, margins = PAGE_MARGINS) {
  try {
    return (await print.createPdf(html, { margins })).uri;
  } catch (error) {
    throw new CodedError("pdf_failed", `createPdf failed: ${error.message}`, {}, { cause: error });
  }
}

/** Prints `html` into the document directory, and returns the metadata that an entry embeds. */
export async function createPdfAttachment(store, { print, html, fileName }) {
  const sourceUri = await createPdf(print, html);
  return store.prepareAttachment({
    sourceUri,
    kind: "document",
    fileName,
    mimeType: PDF_MIME_TYPE,
  });
}
