import { addDaysToDate, DUE_SOON_DAY_COUNT } from "./dates";
import { isOfficeRole } from "./roles";
import { getEarliestDue } from "./unitStates";

/**
 * Selects the equipment that a stop covers, in the order of `siteEquipment`.
 *
 * A picked unit that was replaced since is covered through its replacement.
 *
 * @param {object} options
 * @param {{ equipment_ids?: string[] | null }} options.stop
 * @param {string} options.roundDate
 * @param {object[]} options.siteEquipment Every equipment row of the site, retired ones included,
 *   each with `further_due`.
 * @returns {{ basis: "picked" | "due" | "all", equipment: object[] }}
 */
export function getStopCoverage({ stop, roundDate, siteEquipment }) {
  const activeEquipment = siteEquipment.filter((equipment) => !equipment.retired_on);

  const pickedIds = addReplacementIds(stop.equipment_ids ?? [], siteEquipment);
  const pickedEquipment = activeEquipment.filter((equipment) => pickedIds.has(equipment.id));
  if (pickedEquipment.length > 0) return { basis: "picked", equipment: pickedEquipment };

  const lastDueDate = getLastCoveredDueDate(roundDate);
  const dueEquipment = activeEquipment.filter(
    (equipment) => getEarliestDue(equipment) <= lastDueDate,
  );
  if (dueEquipment.length > 0) return { basis: "due", equipment: dueEquipment };

  return { basis: "all", equipment: activeEquipment };
}

/** Returns the latest due date that a stop on `roundDate` covers as due. */
export function getLastCoveredDueDate(roundDate) {
  return addDaysToDate(roundDate, DUE_SOON_DAY_COUNT);
}

function addReplacementIds(equipmentIds, siteEquipment) {
  const replacementIdById = new Map(siteEquipment.map((row) => [row.id, row.replaced_by_id]));
  const ids = new Set(equipmentIds);
  // A Set iterator also visits values added during the loop, which follows chains of replacements.
  for (const id of ids) {
    const replacementId = replacementIdById.get(id);
    if (replacementId) ids.add(replacementId);
  }
  return ids;
}

/**
 * Started work outranks a skip, so work done offline on a skipped stop still counts.
 *
 * @param {{ skip_reason?: string | null }} stop
 * @param {string | null | undefined} interventionStatus Status of the stop's intervention, if any.
 * @returns {"planned" | "skipped" | "in_progress" | "awaiting_signature" | "closed"}
 */
export function getStopState(stop, interventionStatus) {
  if (["in_progress", "awaiting_signature", "closed"].includes(interventionStatus)) {
    return interventionStatus;
  }
  return stop.skip_reason ? "skipped" : "planned";
}

export function isStopFinished(stopState) {
  return stopState === "closed" || stopState === "skipped";
}

export function isStopStarted(stopState) {
  return stopState !== "planned" && stopState !== "skipped";
}

/** @returns {"planned" | "in_progress" | "done"} */
export function getRoundStatus(stopStates) {
  if (stopStates.every((state) => state === "planned")) return "planned";
  return stopStates.every(isStopFinished) ? "done" : "in_progress";
}

/** Returns the stop being worked on, else the first planned one. Each stop has a `state`. */
export function findNextStop(stops) {
  const remainingStops = stops.filter((stop) => !isStopFinished(stop.state));
  return remainingStops.find((stop) => isStopStarted(stop.state)) ?? remainingStops[0];
}

/** Whether `user` may start and skip the stops of `round`. */
export function canWorkOnRound(user, round) {
  if (user.role === "technician") return round.technician_ids.includes(user.id);
  return isOfficeRole(user.role);
}
