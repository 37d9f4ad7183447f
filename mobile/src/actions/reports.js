import { createPdfAttachment } from "../documents/pdfFiles";
import { buildReportFileName } from "../documents/report/reportFileName";
import { renderReport } from "../documents/report/reportHtml";
import { CodedError } from "../domain/errors";
import { isUnfinished } from "../domain/interventions";
import { countOutcomes } from "../domain/reports";
import { buildSignatureSvg } from "../domain/signature";
import { i18n } from "../i18n";
import { buildInsertPatch } from "../sync/patches";
import { buildClosingPatches } from "./closingPatches";
import { buildQueuedDelivery } from "./deliveries";

const SVG_MIME_TYPE = "image/svg+xml";

async function getUnfinishedIntervention(store, interventionId) {
  const intervention = await store.getRow("interventions", interventionId);
  if (!isUnfinished(intervention)) {
    const { status } = intervention;
    const message = `Intervention ${interventionId} has status ${status} and cannot be signed`;
    throw new CodedError("intervention_closed", message, { status });
  }
  return intervention;
}

/** Stores the signature and the signed PDF, and returns their attachment metadata. */
async function createReportFiles(store, input, signedAt) {
  const { draft, imageUriById, signerName, absenceReason, print } = input;
  const svg = buildSignatureSvg(input.strokes);
  const imageUri = `data:${SVG_MIME_TYPE},${encodeURIComponent(svg)}`;
  const html = renderReport({
    ...draft,
    imageUriById,
    signature: { signerName, signedAt, absenceReason, imageUri },
  });
  const fileName = buildReportFileName({
    reportId: draft.reportId,
    siteName: draft.content.site.name,
    t: i18n.getFixedT(draft.language),
  });
  return {
    pdf: await createPdfAttachment(store, { print, html, fileName }),
    signature: await store.prepareAttachment({
      text: svg,
      kind: "document",
      fileName: "signature.svg",
      mimeType: SVG_MIME_TYPE,
    }),
  };
}

function buildDeliveryPatch(store, report, delivery) {
  const row = buildQueuedDelivery(store, {
    ...delivery,
    intervention_id: report.intervention_id,
    document_type: "report",
    document_id: report.id,
    attachment_id: report.pdf_attachment_id,
  });
  return buildInsertPatch("deliveries", row);
}

/**
 * Signs `draft` as one outbox entry, whatever changed since it was built.
 *
 * @param {object} input
 * @param {object} input.draft The result of `buildReportDraft`.
 * @param {Map<string, string>} input.imageUriById The result of `loadInlineImages`.
 * @param {string} input.signerName
 * @param {{ x: number, y: number }[][]} input.strokes
 * @param {string} [input.absenceReason] Set if the technician signs in the customer's absence.
 * @param {string[]} [input.recipients]
 * @param {object} input.print The platform's adapter.
 */
export async function signReport(store, input) {
  const { draft, signerName, absenceReason = null, recipients = [] } = input;
  const { reportId, interventionId, content, billing, language } = draft;
  const intervention = await getUnfinishedIntervention(store, interventionId);
  const signedAt = store.clock.getTimestamp();
  const { pdf, signature } = await createReportFiles(store, input, signedAt);
  const delivery = recipients.length > 0 ? { id: store.createId(), recipients, language } : null;
  const sentFields = {
    intervention_id: interventionId,
    signer_name: signerName,
    signed_at: signedAt,
    absence_reason: absenceReason,
  };
  const report = {
    id: reportId,
    ...sentFields,
    site_id: intervention.site_id,
    signed_by: store.userId,
    signature_attachment_id: signature.id,
    pdf_attachment_id: pdf.id,
    pdf_sha256: pdf.sha256,
    is_additional: false,
    ...countOutcomes(content.inspections),
  };
  const reportContent = { id: reportId, intervention_id: interventionId, content, billing };
  const owner = { owner_table: "reports", owner_id: reportId, intervention_id: interventionId };

  await store.enqueue({
    table: "reports",
    rowId: reportId,
    op: "insert",
    payload: { ...sentFields, content, billing, signature, pdf, delivery },
    patches: [
      buildInsertPatch("reports", report),
      buildInsertPatch("report_contents", reportContent),
      ...(delivery ? [buildDeliveryPatch(store, report, delivery)] : []),
      ...(await buildClosingPatches(store, { report, content, billing })),
    ],
    attachments: [pdf, signature].map((file) => ({ ...file, ...owner })),
  });
}
