import { openNodeConnection } from "../../../dev/node/sqlite";
import { openDatabase } from "./database";
import { migrateDatabase, MIGRATIONS } from "./migrations";

async function openDatabaseWithPendingEntry() {
  const { reader, runTransaction } = await openDatabase(openNodeConnection(), () => {});
  await runTransaction((transaction) =>
    transaction.executeScript(
      `INSERT INTO outbox (id, table_name, row_id, op, payload, created_at)
       VALUES ('entry', 'sites', 'site', 'insert', '{}', '2027-01-11T09:00:00.000Z')`,
    ),
  );
  return { ...reader, runTransaction };
}

test("an upgrade runs only the new migration and keeps the outbox", async () => {
  const database = await openDatabaseWithPendingEntry();
  const addColumn = (transaction) =>
    transaction.executeScript("ALTER TABLE outbox ADD COLUMN priority DEFAULT 1");

  await migrateDatabase(database, [...MIGRATIONS, addColumn]);

  expect(await database.queryRows("SELECT id, priority FROM outbox")).toEqual([
    { id: "entry", priority: 1 },
  ]);
});

test("a failing migration leaves the version and the outbox unchanged", async () => {
  const database = await openDatabaseWithPendingEntry();
  const failHalfway = (transaction) => transaction.executeScript("DELETE FROM outbox; NOT SQL");

  await expect(migrateDatabase(database, [...MIGRATIONS, failHalfway])).rejects.toThrow("syntax");

  expect(await database.queryValue("PRAGMA user_version")).toBe(MIGRATIONS.length);
  expect(await database.queryValues("SELECT id FROM outbox")).toEqual(["entry"]);
});
