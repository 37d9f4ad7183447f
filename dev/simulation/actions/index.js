// An action is `{ run(context), weight, isAllowed(role) }`; context.js builds its argument.
import { FIELD_WORK_ACTIONS } from "./fieldWork";
import { addPart, MONEY_ACTIONS } from "./money";
import { addChecklist, addEquipment, addRound, addSite, OFFICE_ACTIONS } from "./office";
import { addPlan, SITE_RECORD_ACTIONS } from "./siteRecords";
import { SYNC_LOG_ACTIONS } from "./syncLog";

const ACTIONS = [
  ...OFFICE_ACTIONS,
  ...FIELD_WORK_ACTIONS,
  ...MONEY_ACTIONS,
  ...SITE_RECORD_ACTIONS,
  ...SYNC_LOG_ACTIONS,
];

/** Returns what the app offers to a user who believes that they have role. */
export function listActions(role) {
  return ACTIONS.filter(({ isAllowed }) => isAllowed(role));
}

/** Two sites with two units each, on one round that both technicians share. */
export async function createInitialRows(context) {
  await addChecklist(context);
  await addPart(context);
  for (const systemId of [await addSite(context), await addSite(context)]) {
    await addEquipment(context, systemId);
    await addEquipment(context, systemId);
  }
  await addPlan(context);
  await addRound(context, context.memberIds.slice(2, 4));
}
