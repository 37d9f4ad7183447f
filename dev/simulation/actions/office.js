// Sites, equipment, checklists, rounds and members.
import {
  createChecklistTemplate,
  updateChecklistTemplate,
} from "../../../mobile/src/actions/checklistTemplates";
import * as equipmentActions from "../../../mobile/src/actions/equipment";
import { changeMemberRole, updateProfile } from "../../../mobile/src/actions/members";
import * as roundActions from "../../../mobile/src/actions/rounds";
import { linkScanCode } from "../../../mobile/src/actions/scanCodes";
import * as siteActions from "../../../mobile/src/actions/sites";
import { canDoFieldWork, isAdmin, isOfficeRole, ROLES } from "../../../mobile/src/domain/roles";
import { buildRoundDraft, buildStopDraft } from "../../../mobile/src/domain/roundDrafts";
import { getToday } from "../../../mobile/src/queries/today";

const CHECKLIST_ITEMS = [
  { key: "seal", label: "Seal intact", type: "bool", required: true },
  { key: "pressure", label: "Pressure", type: "number", required: false, min: 10, max: 16 },
  { key: "photo", label: "Photo", type: "photo", required: false },
];
/** Few, so that devices often choose the same one. */
const SCAN_CODES = ["EQ-1", "eq-1", "EQ-2", "EQ-3"];
const IS_ACTIVE = "retired_on IS NULL";

export function addChecklist({ store }) {
  return createChecklistTemplate(store, { name: "Extinguisher", items: CHECKLIST_ITEMS });
}

async function editChecklist({ store, random, pickRow }) {
  const [firstItem, ...otherItems] = CHECKLIST_ITEMS;
  const items = [{ ...firstItem, label: random.createText("Seal") }, ...otherItems];
  const template = await pickRow("checklist_templates");
  await updateChecklistTemplate(store, { template, values: { items } });
}

export async function addSite({ store, random }) {
  const siteId = await siteActions.createSite(store, { name: random.createText("Site") });
  return siteActions.createSystem(store, { site_id: siteId, name: "Extinguishers" });
}

async function editSite({ store, random, pickRow }) {
  const values = { [random.pickItem(["name", "address"])]: random.createText("Site") };
  await siteActions.updateSite(store, { site: await pickRow("sites"), values });
}

async function toggleSiteRetirement({ store, pickRow }) {
  const site = await pickRow("sites");
  await siteActions.setSiteRetired(store, { site, isRetired: !site.retired_on });
}

async function deleteSystem({ store, pickRow }) {
  const system = await pickRow("systems", "id NOT IN (SELECT system_id FROM equipment)");
  await siteActions.deleteSystem(store, system);
}

async function buildEquipmentValues({ random, pickRow }, systemId) {
  return {
    system_id: systemId ?? (await pickRow("systems", IS_ACTIVE)).id,
    type: "Powder 6 kg",
    serial: random.createText("Serial"),
    interval_days: 180,
    checklist_template_id: (await pickRow("checklist_templates")).id,
  };
}

export async function addEquipment(context, systemId) {
  const { store, random } = context;
  const qrCode = !systemId && random.drawBoolean() ? random.pickItem(SCAN_CODES) : null;
  const values = { ...(await buildEquipmentValues(context, systemId)), qr_code: qrCode };
  await equipmentActions.createEquipment(store, { values });
}

async function replaceEquipment(context) {
  const { store, pickRow, pickEditableIntervention } = context;
  const { id: interventionId, site_id: siteId } = await pickEditableIntervention();
  const replacedEquipment = await pickRow("equipment", `site_id = ? AND ${IS_ACTIVE}`, [siteId]);
  const values = await buildEquipmentValues(context, replacedEquipment.system_id);
  await equipmentActions.createEquipment(store, { values, replacedEquipment, interventionId });
}

async function editEquipment({ store, random, pickRow }) {
  const equipment = await pickRow("equipment", IS_ACTIVE);
  const values = random.pickItem([
    { location: random.createText("Floor") },
    { interval_days: random.drawInteger(30, 365) },
    { system_id: (await pickRow("systems", IS_ACTIVE)).id },
  ]);
  await equipmentActions.updateEquipment(store, { equipment, values });
}

async function deleteEquipment({ store, pickRow }) {
  await equipmentActions.deleteEquipment(store, await pickRow("equipment"));
}

async function linkCode({ store, random, pickRow }) {
  const { id: equipmentId } = await pickRow("equipment", IS_ACTIVE);
  const field = random.pickItem(["qr_code", "barcode"]);
  await linkScanCode(store, { equipmentId, field, code: random.pickItem(SCAN_CODES) });
}

async function pickTechnicianIds({ store, random, memberIds }) {
  const members = await store.getRows("users", memberIds);
  const technicianIds = members.filter(({ role }) => role === "technician").map(({ id }) => id);
  return random.pickItems(technicianIds, random.drawInteger(1, 2));
}

export async function addRound(context, technicianIds) {
  const { store, random, listRows, pickCandidate } = context;
  const sites = random.pickItems(await listRows("sites", IS_ACTIVE), 2);
  pickCandidate(sites);
  await roundActions.createRound(store, {
    date: await getToday(store),
    name: null,
    technician_ids: technicianIds ?? (await pickTechnicianIds(context)),
    stops: sites.map((site) => buildStopDraft(store.createId(), site.id)),
  });
}

async function editRound({ store, listRows, pickRow }, getChanges) {
  const round = await pickRow("rounds");
  const stops = await listRows("round_stops", "round_id = ?", [round.id]);
  const baseDraft = buildRoundDraft({ ...round, stops });
  const draft = { ...baseDraft, ...(await getChanges(baseDraft)) };
  await roundActions.updateRound(store, { roundId: round.id, baseDraft, draft });
}

function reassignRound(context) {
  return editRound(context, async () => ({ technician_ids: await pickTechnicianIds(context) }));
}

function replaceStop(context) {
  return editRound(context, async ({ stops }) => {
    const site = await context.pickRow("sites", IS_ACTIVE);
    return { stops: [buildStopDraft(context.store.createId(), site.id), ...stops.slice(1)] };
  });
}

async function deleteRound({ store, pickRow }) {
  await roundActions.deleteRound(store, (await pickRow("rounds", "status = 'planned'")).id);
}

/** The first member stays an admin, so that some device can always read every file. */
async function changeRole({ store, random, memberIds }) {
  const member = { id: random.pickItem(memberIds.slice(1)) };
  await changeMemberRole(store, member, random.pickItem(ROLES));
}

function renameSelf({ store, random }) {
  return updateProfile(store, { name: random.createText("Member") });
}

export const OFFICE_ACTIONS = [
  { run: addSite, weight: 2, isAllowed: isOfficeRole },
  { run: editSite, weight: 4, isAllowed: isOfficeRole },
  { run: toggleSiteRetirement, weight: 1, isAllowed: isOfficeRole },
  { run: deleteSystem, weight: 1, isAllowed: isOfficeRole },
  { run: editChecklist, weight: 2, isAllowed: isOfficeRole },
  { run: editEquipment, weight: 3, isAllowed: isOfficeRole },
  { run: deleteEquipment, weight: 1, isAllowed: isOfficeRole },
  { run: addRound, weight: 3, isAllowed: isOfficeRole },
  { run: reassignRound, weight: 6, isAllowed: isOfficeRole },
  { run: replaceStop, weight: 2, isAllowed: isOfficeRole },
  { run: deleteRound, weight: 1, isAllowed: isOfficeRole },
  { run: changeRole, weight: 8, isAllowed: isAdmin },
  { run: addEquipment, weight: 2, isAllowed: canDoFieldWork },
  { run: replaceEquipment, weight: 1, isAllowed: canDoFieldWork },
  { run: linkCode, weight: 3, isAllowed: canDoFieldWork },
  { run: renameSelf, weight: 1, isAllowed: () => true },
];
