import pick from "lodash/pick";
import truncate from "lodash/truncate";
import uniq from "lodash/uniq";

import {
  MAX_NOTE_LENGTH,
  getCurrentAnswers,
  getItemState,
  isUnreachedOutcome,
} from "../../domain/checklists";
import { getEquipmentChanges, RAISED_DEFECT_SEVERITY } from "../../domain/closingEffects";
import { deriveDefectId } from "../../domain/derivedIds";
import { sumLabourMinutes } from "../../domain/labour";
import { listScanCodes } from "../../domain/scanCodes";
import { formatAnswer } from "./answerText";

const ANSWER_FIELDS = ["id", "item_key", "value", "note", "is_not_applicable"];
const ORGANISATION_FIELDS = ["name", "address", "tax_id", "logo_attachment_id", "time_zone"];

function buildEquipmentLabel(equipment) {
  return {
    ...pick(equipment, ["type", "serial", "location"]),
    code: listScanCodes(equipment)[0]?.code ?? null,
  };
}

/** Describes a failed unit by its failed items, for the defect that signing raises. */
function describeFailure({ inspection, items }, currentAnswers, t) {
  const itemLines = items
    .map((item) => ({ item, answer: currentAnswers.get(item.key) }))
    .filter(({ item, answer }) => getItemState(item, answer) === "failed")
    .map(({ item, answer }) =>
      [`${item.label}: ${formatAnswer(item, answer, t)}`, answer.note].filter(Boolean).join(" – "),
    );
  const description = [...itemLines, inspection.note].filter(Boolean).join("\n");
  return truncate(description || t("reportDocument.failedInspection"), { length: MAX_NOTE_LENGTH });
}

/** Returns the due date that `unit` has once it is signed, or null if it is out of service. */
function getNextDue({ equipment, outcome }, { now, timeZone }) {
  if (equipment.retired_on) return null;
  const changes = getEquipmentChanges(equipment, { outcome, signedAt: now, timeZone });
  return changes.next_due ?? equipment.next_due;
}

function buildSignedInspection(unit, { deadlines, now, timeZone, t }) {
  const { inspection, equipment, items, outcome } = unit;
  const currentAnswers = getCurrentAnswers(unit.answers);
  const isReached = !isUnreachedOutcome(outcome);
  const answers = items.map((item) => currentAnswers.get(item.key)).filter(Boolean);
  const fulfilledDeadlines = deadlines.filter(({ id }) =>
    inspection.fulfilled_deadline_ids.includes(id),
  );
  return {
    ...pick(inspection, ["id", "equipment_id", "checklist_version_id", "note", "is_scanned"]),
    equipment: buildEquipmentLabel(equipment),
    outcome,
    next_due: getNextDue(unit, { now, timeZone }),
    failure_description: outcome === "failed" ? describeFailure(unit, currentAnswers, t) : null,
    answers: isReached ? answers.map((answer) => pick(answer, ANSWER_FIELDS)) : [],
    fulfilled_deadlines: isReached
      ? fulfilledDeadlines.map((deadline) => pick(deadline, ["id", "label"]))
      : [],
  };
}

function buildSignedDefect(defect, interventionId) {
  return {
    ...pick(defect, ["id", "equipment_id", "severity", "description", "photo_ids"]),
    equipment: buildEquipmentLabel(defect.equipment),
    state: defect.resolved_intervention_id === interventionId ? "repaired" : "open",
  };
}

/** Signing raises a defect for each failed unit in service that has no open one from this visit. */
function listNewDefects(signedInspections, defects, interventionId) {
  const coveredEquipmentIds = new Set(
    defects
      .filter((defect) => defect.raised_intervention_id === interventionId)
      .filter((defect) => defect.resolved_intervention_id !== interventionId)
      .map((defect) => defect.equipment_id),
  );
  return signedInspections
    .filter(({ outcome, next_due }) => outcome === "failed" && next_due !== null)
    .filter((inspection) => !coveredEquipmentIds.has(inspection.equipment_id))
    .map((inspection) => ({
      ...pick(inspection, ["equipment_id", "equipment"]),
      id: deriveDefectId(inspection.id),
      severity: RAISED_DEFECT_SEVERITY,
      description: inspection.failure_description,
      photo_ids: [],
      state: "new",
    }));
}

function listTechnicianNames({ intervention, units, timeEntries, userNameById }) {
  const userIds = uniq([
    ...intervention.creator_ids,
    ...timeEntries.map((timeEntry) => timeEntry.user_id),
    ...units.flatMap((unit) => unit.answers.map((answer) => answer.author_id)),
  ]);
  return userIds.map((userId) => userNameById[userId]).filter(Boolean);
}

/**
 * Builds the content that the signer sees and signs. It holds no price.
 *
 * @param {object} visit The result of `getVisitForSigning`.
 * @param {{ now: string, t: Function }} options Running clocks count until `now`.
 */
export function buildReportContent(visit, { now, t }) {
  const { intervention, organisation, site, deadlines, defects, timeEntries } = visit;
  const inspections = visit.units.map((unit) =>
    buildSignedInspection(unit, { deadlines, now, timeZone: organisation.time_zone, t }),
  );
  return {
    organisation: pick(organisation, ORGANISATION_FIELDS),
    site: pick(site, ["name", "address"]),
    technician_names: listTechnicianNames(visit),
    started_at: intervention.started_at,
    prepared_at: now,
    notes: intervention.notes,
    inspections,
    defects: [
      ...listNewDefects(inspections, defects, intervention.id),
      ...defects.map((defect) => buildSignedDefect(defect, intervention.id)),
    ],
    part_lines: visit.partLines.map((line) => pick(line, ["id", "code", "name", "qty"])),
    time_entries: timeEntries.map((timeEntry) => ({
      ...pick(timeEntry, ["id", "started_at", "stopped_at"]),
      user_name: visit.userNameById[timeEntry.user_id] ?? null,
    })),
    labour_minutes: sumLabourMinutes(timeEntries, now),
    attachments: visit.attachments.map((row) => pick(row, ["id", "kind", "file_name"])),
  };
}
