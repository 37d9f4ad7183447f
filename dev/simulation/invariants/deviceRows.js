import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import union from "lodash/union";

import { SYNCED_TABLE_NAMES } from "../../../mobile/src/database/tables";
import { fetchIntervention } from "../../../mobile/src/services/interventions";
import { fetchRounds } from "../../../mobile/src/services/rounds";
import { pullChanges } from "../../../mobile/src/services/sync";
import { getPrefetchRange } from "../../../mobile/src/sync/prefetch";

/** Pull keeps these current for the user's own interventions; others refresh when opened. */
const DETAIL_TABLES = [
  "inspections",
  "checklist_answers",
  "time_entries",
  "part_lines",
  "attachments",
  "report_contents",
];
/** Immutable, and loaded on demand. */
const IGNORED_TABLES = ["floor_plan_revisions"];

function indexRows(changes) {
  const rows = changes
    .filter(({ table, payload }) => payload && !IGNORED_TABLES.includes(table))
    .map(({ table, payload }) => ({ table, payload }));
  return keyBy(rows, ({ table, payload }) => `${table}/${payload.id}`);
}

async function readDeviceRows(store) {
  const selects = SYNCED_TABLE_NAMES.map(
    (table) => `SELECT '${table}' AS "table", data AS payload_data FROM ${table}`,
  );
  return indexRows(await store.queryRows(selects.join(" UNION ALL ")));
}

async function pullAllChanges(client) {
  const changes = [];
  let page = { has_more: true };
  while (page.has_more) {
    page = await pullChanges(client, { cursor: page.cursor });
    changes.push(...page.changes);
  }
  return changes;
}

function getDetailOwnerId(row) {
  return DETAIL_TABLES.includes(row.table) ? row.payload.intervention_id : null;
}

function listDetailOwnerIds(rowByKey) {
  return union(Object.values(rowByKey).map(getDetailOwnerId)).filter(Boolean);
}

/** Opens the interventions whose details the device holds beyond the pull, as a user would. */
async function openOtherInterventions({ client, store, pulledChanges, transformChanges }) {
  const syncedIds = listDetailOwnerIds(indexRows(pulledChanges));
  const changes = [];
  for (const interventionId of listDetailOwnerIds(await readDeviceRows(store))) {
    if (!syncedIds.includes(interventionId)) {
      changes.push(...(await fetchIntervention(client, interventionId)).changes);
    }
  }
  await store.applyChanges(transformChanges(changes));
  return changes;
}

/** Every device's rows equal those of a fresh first sync by the same user. */
export async function checkDeviceRows({ server, devices, reportViolation, transformChanges }) {
  for (const { name, store, sessionState } of devices) {
    const client = server.createClient(sessionState.getState().token);
    const pulledChanges = await pullAllChanges(client);
    const prefetch = await fetchRounds(client, await getPrefetchRange(store));
    const options = { client, store, pulledChanges, transformChanges };
    const openedChanges = await openOtherInterventions(options);

    const expectedRows = indexRows([...openedChanges, ...pulledChanges, ...prefetch.changes]);
    const actualRows = await readDeviceRows(store);
    for (const key of union(Object.keys(expectedRows), Object.keys(actualRows))) {
      const [expected, actual] = [expectedRows[key]?.payload, actualRows[key]?.payload];
      if (!isEqual(actual, expected)) {
        reportViolation("device_rows", { device: name, key, expected, actual });
      }
    }
  }
}
