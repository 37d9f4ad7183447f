import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";

import { listRefusedGroups } from "../../../mobile/src/queries/syncLog";

async function wasRowStored({ server, orgId }, { table, rowId }) {
  const rows = await server.queryRows(
    `SELECT 1 FROM ${table} WHERE org_id = $1 AND id = $2
     UNION SELECT 1 FROM tombstones WHERE org_id = $1 AND row_id = $2`,
    [orgId, rowId],
  );
  return rows.length > 0;
}

async function isApplied(simulation, entry, serverRecord) {
  return (
    isEqual(JSON.parse(serverRecord.entry_json).payload, entry.payload) &&
    (entry.op !== "insert" || (await wasRowStored(simulation, entry)))
  );
}

/** Every saved entry was applied by the server, or is in the sync log with its content. */
export async function checkSavedEntries(simulation) {
  const { server, orgId, devices, ledger, reportViolation } = simulation;
  const sql = "SELECT id, entry_json, is_applied FROM entry_records WHERE org_id = $1";
  const serverRecordById = keyBy(await server.queryRows(sql, [orgId]), "id");
  const loggedGroups = await Promise.all(devices.map(({ store }) => listRefusedGroups(store)));
  const loggedEntryById = keyBy(loggedGroups.flat(2), "id");

  for (const { device, entry } of ledger.listRecords()) {
    const serverRecord = serverRecordById[entry.id];
    const loggedEntry = loggedEntryById[entry.id];
    const isAccountedFor = serverRecord?.is_applied
      ? (await isApplied(simulation, entry, serverRecord)) && loggedEntry?.isApplied !== false
      : isEqual(loggedEntry?.payload, entry.payload) && !loggedEntry.isApplied;
    if (!isAccountedFor) {
      reportViolation("saved_entries", { device: device.name, entry, serverRecord, loggedEntry });
    }
  }
}
