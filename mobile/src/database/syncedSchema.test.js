import times from "lodash/times";

import { createTestStore, listOutboxEntries } from "../../../dev/testing/testStore";
import { finishReload } from "../sync/reload";
import { readValue, writeValue } from "./keyValues";
import { updateSyncedTables } from "./syncedSchema";

/** Makes the database look as if an earlier app version had left `sites` as tableSql. */
function simulateEarlierVersion(store, { alterSql, tableSql }) {
  return store.runTransaction(async (transaction) => {
    const schema = await readValue(transaction, "sync_state", "schema");
    await transaction.executeScript(alterSql);
    await writeValue(transaction, "sync_state", "schema", { ...schema, sites: tableSql });
    await writeValue(transaction, "sync_state", "cursor", "stored-cursor");
  });
}

test("a changed table is rebuilt with all rows, pending ones included", async () => {
  const sites = times(2500, (index) => ({ id: `site-${index}`, name: "Dépôt" }));
  const store = await createTestStore({ rows: { sites } });
  await store.enqueueInsert("sites", { id: "pending", name: "Depot" });
  const alterSql = "ALTER TABLE sites DROP COLUMN search_text";
  await simulateEarlierVersion(store, { alterSql, tableSql: "without search_text" });

  await store.runTransaction(updateSyncedTables);

  const matchCountSql = "SELECT count(*) FROM sites WHERE instr(search_text, 'depot')";
  expect(await store.queryValue(matchCountSql)).toBe(2501);
  expect(await listOutboxEntries(store)).toHaveLength(1);
});

test("a new table restarts the pull", async () => {
  const store = await createTestStore();
  await simulateEarlierVersion(store, { alterSql: "DROP TABLE sites" });

  await store.runTransaction(updateSyncedTables);

  expect(await readValue(store, "sync_state", "cursor")).toBeNull();
});

test("a row that the restarted pull does not bring back is removed", async () => {
  const store = await createTestStore({ rows: { equipment: [{ id: "deleted-meanwhile" }] } });
  await simulateEarlierVersion(store, { alterSql: "DROP TABLE sites" });
  await store.runTransaction(updateSyncedTables);

  await finishReload(store);

  expect(await store.getRow("equipment", "deleted-meanwhile")).toBeNull();
});
