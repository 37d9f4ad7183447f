import partition from "lodash/partition";

import { countOutcomes, getDocumentReference } from "../../domain/reports";
import { i18n } from "../../i18n";
import { getFormatter } from "../../utils/formatter";
import { html } from "../html";
import {
  renderBadge,
  renderFacts,
  renderLetterhead,
  renderPage,
  renderParty,
  renderSection,
  renderTable,
  renderText,
  renderTextList,
} from "../layout";
import { reportStyles } from "./reportStyles";
import { renderEquipmentDetails, renderPhotos, renderUnit } from "./unitHtml";

function renderOverview({ content, signature, formatLocalTime, t }) {
  const { site, started_at: startedAt } = content;
  const facts = [
    { label: t("reportDocument.site"), value: renderParty([site.name, site.address]) },
    { label: t("reportDocument.technicians"), value: renderTextList(content.technician_names) },
    {
      label: t("reportDocument.started"),
      value: startedAt && formatLocalTime(startedAt),
    },
    {
      label: t("reportDocument.signed"),
      value: signature && formatLocalTime(signature.signedAt),
    },
  ];
  return renderFacts(facts);
}

function renderSummary({ content, t }) {
  if (content.inspections.length === 0) return null;
  const counts = countOutcomes(content.inspections);
  const tiles = [
    ["brand", content.inspections.length, t("reportDocument.units")],
    ["success", counts.passed_count, t("outcomes.passed")],
    ["error", counts.failed_count, t("outcomes.failed")],
    ["warning", counts.unreached_count, t("reportDocument.notReached")],
  ];
  const renderTile = ([tone, count, label]) =>
    html`<div class="${count > 0 ? tone : "zero"}"><strong>${count}</strong>${label}</div>`;
  return html`<div class="tiles">${tiles.map(renderTile)}</div>`;
}

function renderNotes({ content, t }) {
  if (!content.notes.trim()) return null;
  return renderSection(t("reportDocument.notes"), renderText(content.notes));
}

function renderDefectState({ state }, t) {
  return state === "repaired"
    ? renderBadge("success", t("reportDocument.repaired"))
    : renderBadge("error", t("reportDocument.open"));
}

function renderDefects(context) {
  const { content, t } = context;
  if (content.defects.length === 0) return null;
  const columns = ["equipment", "finding", "status"].map((name) => ({
    label: t(`reportDocument.${name}`),
  }));
  const rows = content.defects.map((defect) => [
    html`<strong>${renderText(defect.equipment.type)}</strong>
      <p class="muted">${renderEquipmentDetails(defect.equipment, t)}</p>`,
    html`<p>${renderText(defect.description)}</p>
      ${renderPhotos(defect.photo_ids, context)}`,
    html`${renderDefectState(defect, t)}
      <p class="muted">${t(`defects.severities.${defect.severity}`)}</p>`,
  ]);
  return renderSection(t("reportDocument.defects"), renderTable(columns, rows));
}

function renderUnits(context) {
  const { content, t } = context;
  if (content.inspections.length === 0) return null;
  const units = content.inspections.map((row, index) => renderUnit(row, index, context));
  return renderSection(t("reportDocument.inspectedEquipment"), units);
}

function renderParts({ content, t }) {
  if (content.part_lines.length === 0) return null;
  const columns = [
    { label: t("reportDocument.part") },
    { label: t("reportDocument.code") },
    { label: t("reportDocument.quantity"), isNumeric: true },
  ];
  const rows = content.part_lines.map(({ name, code, qty }) => [
    renderText(name),
    renderText(code),
    qty,
  ]);
  return renderSection(t("reportDocument.parts"), renderTable(columns, rows));
}

function renderTime({ content, language, formatLocalTime, t }) {
  if (content.labour_minutes === 0) return null;
  const columns = ["technician", "from", "until"].map((name) => ({
    label: t(`reportDocument.${name}`),
  }));
  const rows = content.time_entries.map((timeEntry) => [
    renderText(timeEntry.user_name),
    formatLocalTime(timeEntry.started_at),
    formatLocalTime(timeEntry.stopped_at ?? content.prepared_at),
  ]);
  const duration = getFormatter(language).formatDuration(content.labour_minutes);
  return renderSection(t("reportDocument.time", { duration }), renderTable(columns, rows));
}

function renderAttachments(context) {
  const { content, t } = context;
  if (content.attachments.length === 0) return null;
  const [photos, otherFiles] = partition(content.attachments, { kind: "photo" });
  const photoIds = photos.map((photo) => photo.id);
  const fileNames = renderTextList(otherFiles.map((file) => file.file_name));
  return renderSection(t("reportDocument.attachments"), [
    renderPhotos(photoIds, context),
    otherFiles.length > 0 && html`<p>${t("reportDocument.filesOnRecord")} ${fileNames}</p>`,
  ]);
}

function renderStatement({ reportId, signature, t }) {
  const reference = getDocumentReference(reportId);
  if (!signature?.absenceReason)
    return html`<p>${t("reportDocument.statement", { reference })}</p>`;
  return html`<p>${renderBadge("warning", t("reportDocument.customerNotAvailable"))}</p>
    <p>${t("reportDocument.absenceStatement", { reference })}</p>
    <p class="muted">${renderText(signature.absenceReason)}</p>`;
}

function renderSignature(context) {
  const { signature, formatLocalTime, t } = context;
  const caption = signature
    ? renderParty([signature.signerName, formatLocalTime(signature.signedAt)])
    : html`<p class="muted">${t("reportDocument.notSigned")}</p>`;
  const body = html`<div class="signature">
    <div>${renderStatement(context)}</div>
    <div>
      <div class="signature-line">
        ${signature && html`<img src="${signature.imageUri}" alt="" />`}
      </div>
      ${caption}
    </div>
  </div>`;
  return html`<div class="signature-block unbroken">
    ${renderSection(t("reportDocument.signature"), body)}
  </div>`;
}

const SECTION_RENDERERS = [
  renderOverview,
  renderSummary,
  renderNotes,
  renderDefects,
  renderUnits,
  renderParts,
  renderTime,
  renderAttachments,
  renderSignature,
];

/**
 * Returns the HTML of a maintenance report. The preview is the same page without `signature`.
 *
 * @param {object} report
 * @param {string} report.reportId
 * @param {object} report.content The result of `buildReportContent`.
 * @param {Record<string, object[]>} report.itemsByVersionId Checklist items by version id.
 * @param {Map<string, string>} report.imageUriById `data:` URIs of the available photos and logo.
 * @param {{ signerName: string, signedAt: string, absenceReason: ?string, imageUri: string }} [report.signature]
 * @param {"en" | "ar"} report.language
 */
export function renderReport(report) {
  const { reportId, content, imageUriById, signature, language } = report;
  const t = i18n.getFixedT(language);
  const { formatDate, formatDateTime } = getFormatter(language);
  const timeZone = content.organisation.time_zone;
  const formatLocalTime = (timestamp) => formatDateTime(timestamp, timeZone);
  const title = t("reportDocument.title");
  const reference = getDocumentReference(reportId);
  const letterhead = renderLetterhead({
    title,
    subtitle: renderTextList([
      formatDate(signature?.signedAt ?? content.prepared_at, "long", timeZone),
      t("reportDocument.reference", { reference }),
    ]),
    issuer: content.organisation,
    logoUri: imageUriById.get(content.organisation.logo_attachment_id),
  });
  const sections = SECTION_RENDERERS.map((render) => render({ ...report, formatLocalTime, t }));
  return renderPage({
    language,
    title: `${title} ${reference} – ${content.site.name}`,
    body: [letterhead, sections],
    styles: reportStyles,
  });
}
