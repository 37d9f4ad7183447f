import { createPdfAttachment } from "../documents/pdfFiles";
import { buildUpdatePatch } from "../sync/patches";

const TABLE_BY_DOCUMENT_TYPE = {
  report: "reports",
  invoice: "invoices",
  credit_note: "credit_notes",
  receipt: "collections",
};

/** The row that the server stores for the fields of a delivery that a device decides. */
export function buildQueuedDelivery(store, fields) {
  return {
    ...fields,
    is_priced: fields.document_type !== "report",
    send_state: "queued",
    error_code: null,
    attempt_count: 0,
    next_attempt_at: null,
    sent_at: null,
    dismissed_at: null,
    created_by: store.userId,
    created_at: store.clock.getTimestamp(),
  };
}

async function buildDismissalPatches(store, documentId) {
  const failedIds = await store.queryValues(
    `SELECT id FROM deliveries
     WHERE document_id = ? AND +send_state = 'failed' AND dismissed_at IS NULL`,
    [documentId],
  );
  const values = { dismissed_at: store.clock.getTimestamp() };
  return failedIds.map((id) => buildUpdatePatch("deliveries", id, values));
}

/**
 * Queues the mailing of a document, which settles its earlier failures.
 *
 * @param {object} input
 * @param {"report" | "invoice" | "credit_note" | "receipt"} input.documentType
 * @param {{ id: string, intervention_id: string }} input.document The row of the report, invoice,
 *   credit note or collection.
 * @param {import("../hooks/usePdfActions").PdfSource} input.pdfSource Sending a new PDF requires
 *   access to the intervention.
 * @param {string[]} input.recipients
 * @param {"en" | "ar"} input.language
 * @param {object} input.print The platform's adapter.
 */
export async function sendDocument(store, input) {
  const { documentType, document, pdfSource, recipients, language, print } = input;
  const { attachmentId, renderHtml, fileName } = pdfSource;
  const pdf = attachmentId
    ? null
    : await createPdfAttachment(store, { print, html: await renderHtml(store), fileName });
  const fields = { document_type: documentType, document_id: document.id, recipients, language };
  const owner = {
    owner_table: TABLE_BY_DOCUMENT_TYPE[documentType],
    owner_id: document.id,
    intervention_id: document.intervention_id,
    is_priced: true,
  };

  await store.enqueueInsert(
    "deliveries",
    { id: store.createId(), ...fields, ...(pdf ? { pdf } : { attachment_id: attachmentId }) },
    {
      localValues: buildQueuedDelivery(store, {
        ...fields,
        intervention_id: document.intervention_id,
        attachment_id: attachmentId ?? pdf.id,
      }),
      patches: await buildDismissalPatches(store, document.id),
      attachments: pdf ? [{ ...pdf, ...owner }] : [],
    },
  );
}

/** Removes a failed delivery from Needs attention without sending it again. For the office. */
export function dismissDelivery(store, deliveryId) {
  return store.enqueueUpdate("deliveries", deliveryId, {
    dismissed_at: store.clock.getTimestamp(),
  });
}
