import groupBy from "lodash/groupBy";

import { summarizeRegister } from "../../domain/registers";
import { getDocumentReference } from "../../domain/reports";
import { UNIT_STATE_TONES } from "../../domain/unitStates";
import { i18n } from "../../i18n";
import { OUTCOME_APPEARANCES } from "../../styles/outcomeAppearances";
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
import { registerStyles } from "./registerStyles";

function renderOverview({ register, formatDay, t }) {
  const summary = summarizeRegister(register);
  const renderCount = (state) =>
    html`<div class="${summary[state] > 0 ? UNIT_STATE_TONES[state] : "brand"}">
      <strong>${summary[state]}</strong>${t(`deadlines.states.${state}`)}
    </div>`;
  const facts = [
    { label: t("sites.site"), value: renderParty([register.site_name, register.site_address]) },
    { label: t("register.from"), value: formatDay(register.from_date) },
    { label: t("register.to"), value: formatDay(register.to_date) },
    { label: t("register.statusDate"), value: formatDay(register.issued_on) },
  ];
  return html`${renderFacts(facts)}
    <div class="counts">
      <div class="brand"><strong>${summary.unitCount}</strong>${t("register.units")}</div>
      <div class="brand"><strong>${summary.checkCount}</strong>${t("register.checks")}</div>
      ${["overdue", "defective", "not_reached"].map(renderCount)}
    </div>`;
}

function renderStates(unit, { formatDay, t }) {
  if (unit.is_moved) return renderBadge("brand", t("register.moved"));
  if (unit.retired_on) {
    return renderBadge("brand", t("register.retired", { date: formatDay(unit.retired_on) }));
  }
  return unit.states.map((state) =>
    renderBadge(UNIT_STATE_TONES[state], t(`deadlines.states.${state}`)),
  );
}

function renderSchedule(unit, { register, formatDay, t }) {
  const deadlines = [
    { label: t("register.nextCheck"), next_due: unit.next_due },
    ...unit.deadlines,
  ];
  const renderDeadline = ({ label, next_due: nextDue }) =>
    html`<span class="${nextDue < register.issued_on && "late"}"
      >${renderText(label)}: <strong>${formatDay(nextDue)}</strong></span
    >`;
  return html`<p class="schedule">
    ${deadlines.filter((deadline) => deadline.next_due).map(renderDeadline)}
  </p>`;
}

function renderChecks(unit, { reportById, formatDay, t }) {
  if (unit.checks.length === 0) return html`<p class="muted">${t("register.noChecks")}</p>`;
  const renderCheck = (check) => {
    const report = reportById.get(check.report_id);
    const fulfilledTexts = check.fulfilled_deadline_labels.map((label) =>
      t("register.fulfilled", { label }),
    );
    return html`<tr>
      <td>${formatDay(report.signed_on)}</td>
      <td class="outcome ${OUTCOME_APPEARANCES[check.outcome].tone}">
        ${t(`outcomes.${check.outcome}`)}
      </td>
      <td>${renderTextList(report.technician_names)}</td>
      <td>${renderTextList([check.note, ...fulfilledTexts])}</td>
      <td class="numeric muted">${getDocumentReference(report.id)}</td>
    </tr>`;
  };
  return html`<table class="checks">
    ${unit.checks.map(renderCheck)}
  </table>`;
}

function renderDefect(defect, { formatDay, t }) {
  const status = defect.dismissal_reason ? "dismissed" : "repaired";
  const details = [
    t(`defects.severities.${defect.severity}`),
    t("defects.raisedOn", { date: formatDay(defect.raised_on) }),
    defect.resolved_on && t(`register.defects.${status}`, { date: formatDay(defect.resolved_on) }),
    defect.dismissal_reason,
  ];
  return html`<p class="defect ${!defect.resolved_on && "error"}">
    <strong>${t(defect.resolved_on ? "register.defects.closed" : "register.defects.open")}:</strong>
    ${renderText(defect.description)} <span class="muted">(${renderTextList(details)})</span>
  </p>`;
}

function renderUnit(unit, context) {
  const serial = unit.serial && context.t("equipment.serial", { serial: unit.serial });
  return html`<article class="unit unbroken">
    <header>
      <div>
        <h3>${renderText(unit.type)}</h3>
        <p class="muted">${renderTextList([unit.code, serial, unit.location])}</p>
      </div>
      <div class="states">${renderStates(unit, context)}</div>
    </header>
    ${renderSchedule(unit, context)} ${renderChecks(unit, context)}
    ${unit.defects.map((defect) => renderDefect(defect, context))}
  </article>`;
}

function renderSystems(context) {
  const systems = Object.values(groupBy(context.register.units, "system_name"));
  return systems.map((units) =>
    renderSection(
      renderText(units[0].system_name),
      units.map((unit) => renderUnit(unit, context)),
    ),
  );
}

function renderReports({ register, formatDay, t }) {
  if (register.reports.length === 0) return null;
  const columns = ["date", "reference", "signer", "hash"].map((key) => ({
    label: t(`register.columns.${key}`),
  }));
  const rows = register.reports.map((report) => [
    formatDay(report.signed_on),
    getDocumentReference(report.id),
    renderTextList([
      report.signer_name,
      report.is_signed_by_technician && t("register.customerAbsent"),
    ]),
    html`<code>${report.pdf_sha256}</code>`,
  ]);
  return renderSection(
    t("register.reports"),
    html`${renderTable(columns, rows)}
      <p class="muted hint">${t("register.hashHint")}</p>`,
  );
}

/** @param {import("../../services/api-types").components["schemas"]["RegisterResponse"]} register */
export function renderRegisterHtml(register, { organisation, logoUri, language }) {
  const t = i18n.getFixedT(language);
  const { formatDate } = getFormatter(language);
  const context = {
    register,
    reportById: new Map(register.reports.map((report) => [report.id, report])),
    formatDay: (date) => formatDate(date, "medium"),
    t,
  };
  const title = t("register.documentTitle");
  const subtitle = renderText(register.site_name);
  const body = [
    renderLetterhead({ title, subtitle, issuer: organisation, logoUri }),
    renderOverview(context),
    renderSystems(context),
    renderReports(context),
  ];
  return renderPage({ language, title, body, styles: registerStyles });
}
