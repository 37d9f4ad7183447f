import { buildBilling } from "../../domain/billing";
import { i18n } from "../../i18n";
import { buildReportContent } from "./reportContent";

/**
 * Freezes a visit as the report that is previewed, printed and signed. `content` and `billing`
 * come from the same rows, so the server finds them consistent.
 *
 * @param {object} visit The result of `getVisitForSigning`.
 * @param {{ reportId: string, now: string, language: "en" | "ar" }} options
 */
export function buildReportDraft(visit, { reportId, now, language }) {
  const { intervention, units } = visit;
  return {
    reportId,
    language,
    interventionId: intervention.id,
    content: buildReportContent(visit, { now, t: i18n.getFixedT(language) }),
    billing: intervention.is_billable ? buildBilling({ ...visit, now }) : null,
    itemsByVersionId: Object.fromEntries(
      units.map(({ inspection, items }) => [inspection.checklist_version_id, items]),
    ),
  };
}
