import { getItemState, isUnreachedOutcome } from "../../domain/checklists";
import { OUTCOME_APPEARANCES } from "../../styles/outcomeAppearances";
import { getFormatter } from "../../utils/formatter";
import { html } from "../html";
import { renderBadge, renderText, renderTextList } from "../layout";
import { formatAnswer, formatRange } from "./answerText";

/** A photo that is not on this device is named instead, so that the report can be made offline. */
export function renderPhotos(photoIds, { imageUriById, t }) {
  const uris = photoIds.map((photoId) => imageUriById.get(photoId)).filter(Boolean);
  const absentCount = photoIds.length - uris.length;
  return [
    uris.map((uri) => html`<img class="photo" src="${uri}" alt="" />`),
    absentCount > 0 &&
      html`<span class="absent-photo">${t("reportDocument.absentPhotos", { absentCount })}</span>`,
  ];
}

export function renderEquipmentDetails({ code, serial, location }, t) {
  return renderTextList([code, serial && t("reportDocument.serial", { serial }), location]);
}

function renderAnswerRow(item, answer, context) {
  const { t } = context;
  const state = getItemState(item, answer);
  const range = item.type === "number" && formatRange(item, t);
  const value =
    item.type === "photo" && state === "passed"
      ? renderPhotos(answer.value, context)
      : renderText(formatAnswer(item, answer, t));
  return html`<tr>
    <td>${renderText(item.label)} ${range && html`<span class="muted">(${range})</span>`}</td>
    <td class="${state === "unanswered" && "muted"}">
      ${state === "failed" ? html`<span class="failing">× ${value}</span>` : value}
      ${answer?.note && html`<p class="muted">${renderText(answer.note)}</p>`}
    </td>
  </tr>`;
}

function renderAnswers(inspection, context) {
  if (isUnreachedOutcome(inspection.outcome)) return null;
  const items = context.itemsByVersionId[inspection.checklist_version_id] ?? [];
  const answerByKey = new Map(inspection.answers.map((answer) => [answer.item_key, answer]));
  return html`<table>
    ${items.map((item) => renderAnswerRow(item, answerByKey.get(item.key), context))}
  </table>`;
}

function renderFulfilledDeadlines(deadlines, t) {
  if (deadlines.length === 0) return null;
  return html`<p>
    <strong>${t("reportDocument.alsoCarriedOut")}</strong>
    ${renderTextList(deadlines.map((deadline) => deadline.label))}
  </p>`;
}

function formatNextDue(nextDue, { language, t }) {
  if (nextDue === null) return t("reportDocument.outOfService");
  return t("reportDocument.nextDue", {
    date: getFormatter(language).formatDate(nextDue, "medium"),
  });
}

/** Renders one signed inspection as a card that stays on one page if it fits. */
export function renderUnit(inspection, index, context) {
  const { t } = context;
  const { equipment, outcome, note } = inspection;
  return html`<article class="unit unbroken">
    <header>
      <div>
        <h3>${index + 1}. ${renderText(equipment.type)}</h3>
        <p class="muted">
          ${renderEquipmentDetails(equipment, t)}
          ${inspection.is_scanned && html`· ${t("reportDocument.scanned")}`}
        </p>
      </div>
      <div class="numeric">
        ${renderBadge(OUTCOME_APPEARANCES[outcome].tone, t(`outcomes.${outcome}`))}
        <p class="muted">${formatNextDue(inspection.next_due, context)}</p>
      </div>
    </header>
    ${note && html`<p>${renderText(note)}</p>`}
    ${renderFulfilledDeadlines(inspection.fulfilled_deadlines, t)}
    ${renderAnswers(inspection, context)}
  </article>`;
}
