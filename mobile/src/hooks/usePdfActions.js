import { usePlatform } from "../context/PlatformContext";
import { createPdf, PDF_MIME_TYPE } from "../documents/pdfFiles";
import { useAction } from "./useAction";

/**
 * A stored PDF (`attachmentId`), or one that is printed when it is needed (`renderHtml`).
 *
 * @typedef {object} PdfSource
 * @property {string} fileName See `buildPdfFileName`.
 * @property {string} [attachmentId]
 * @property {(store: object) => string | Promise<string>} [renderHtml]
 * @property {object} [margins] Replaces `PAGE_MARGINS`, for HTML with its own `@page` rule.
 */

/**
 * Returns the actions `open` and `share`, each a `useAction` result that shows its errors.
 *
 * @param {PdfSource} pdfSource
 */
export function usePdfActions({ fileName, attachmentId, renderHtml, margins }) {
  const { documents, print, share } = usePlatform();

  async function getFile(store) {
    const uri = attachmentId
      ? await store.fetchAttachmentUri(attachmentId)
      : await createPdf(print, await renderHtml(store), margins);
    return { uri, mimeType: PDF_MIME_TYPE, fileName };
  }

  return {
    open: useAction(async (store) => documents.openFile(await getFile(store))),
    share: useAction(async (store) => share.shareFile(await getFile(store))),
  };
}
