// Runs the commands of docs/backup.md. Devices work after the backup, and resend in the worst order.
import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { addPhoto, recordValue } from "../../mobile/src/actions/answers";
import { recordCollection } from "../../mobile/src/actions/collections";
import { startStop } from "../../mobile/src/actions/interventions";
import { createSite } from "../../mobile/src/actions/sites";
import { addTime } from "../../mobile/src/actions/timeEntries";
import { fetchIntervention } from "../../mobile/src/services/interventions";
import { createNodeDevice } from "../node/createNodeDevice";
import { ROOT_DIRECTORY, VIRTUALENV_BIN_DIRECTORY } from "../stack/paths";
import { createInitialRows } from "./actions";
import { createActionContext } from "./actions/context";
import { signVisit } from "./actions/fieldWork";
import { createRandom } from "./random";
import { startSimulationServer } from "./server";

const SETUP_TIMEOUT_MS = 400_000;
const COMPARED_TABLES = [
  ...["sites", "equipment", "rounds", "round_stops", "interventions", "inspections"],
  ...["checklist_answers", "time_entries", "attachments", "reports", "invoices", "collections"],
];
const PHOTO_SOURCE = { text: "Pixels", kind: "photo", fileName: "a.jpg", mimeType: "image/jpeg" };
// `poetry -C backend install` writes scripts that run only from the backend directory.
const FLASK_FUNCTION = 'flask() { python -m flask "$@"; }';

let server, backupDirectory, devices, rowsBeforeRestore;

async function runDocumentedCommands(heading) {
  const manual = await readFile(path.join(ROOT_DIRECTORY, "docs/backup.md"), "utf8");
  const [, script] = manual.split(`## ${heading}\n`)[1].match(/```sh\n([^`]+)```/);
  const searchPath = `${VIRTUALENV_BIN_DIRECTORY}${path.delimiter}${process.env.PATH}`;
  await promisify(execFile)("sh", ["-ec", `${FLASK_FUNCTION}\n${script}`], {
    cwd: backupDirectory,
    env: { ...process.env, ...server.environment, PATH: searchPath },
  });
}

/** Leaves out what the server sets on receipt. */
async function readServerRows() {
  const selects = COMPARED_TABLES.map(
    (table) => `SELECT id, to_jsonb(r) - '{seq,created_at}'::text[] AS row FROM ${table} AS r`,
  );
  const records = await server.queryRows(`${selects.join(" UNION ALL ")} ORDER BY id`);
  return records.map(({ row }) => row);
}

async function syncInOrder(...orderedDevices) {
  for (const device of orderedDevices) await device.sync();
}

/** The office plans a round; a technician starts it, the office adds a photo, a second one signs. */
async function workAfterBackup({ office, colleague, signer }) {
  const simulation = { random: createRandom(1), devices: Object.values(devices) };
  await createInitialRows(await createActionContext(simulation, office));
  await syncInOrder(office, colleague);

  const stop = await colleague.store.queryRow("SELECT data FROM round_stops");
  const round = await colleague.store.getRow("rounds", stop.round_id);
  const interventionId = await startStop(colleague.store, { stop, round });
  const inspectionId = await colleague.store.queryValue("SELECT id FROM inspections");
  await recordValue(colleague.store, { inspectionId, itemKey: "pressure", value: 12 });
  await addTime(colleague.store, { interventionId, minutes: 60 });
  await syncInOrder(colleague);
  await office.store.applyChanges(
    (await fetchIntervention(office.store.api, interventionId)).changes,
  );
  await addPhoto(office.store, { inspectionId, itemKey: "photo", source: PHOTO_SOURCE });
  await syncInOrder(office, signer);

  await signVisit(await createActionContext(simulation, signer));
  const invoiceId = await signer.store.queryValue("SELECT id FROM invoices");
  await recordCollection(signer.store, { invoiceId, amountMinor: 1000, method: "cash" });
  await syncInOrder(signer);
}

async function loseServerData() {
  await server.queryRows("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  await rm(server.environment.MEDIA_ROOT, { recursive: true });
  await mkdir(server.environment.MEDIA_ROOT);
}

beforeAll(async () => {
  server = await startSimulationServer();
  backupDirectory = await mkdtemp(path.join(tmpdir(), "roundbook-backup-"));
  const sessions = await server.createSessions(["dispatcher", "technician", "technician"]);
  const [office, dispatcher, colleague, signer] = await Promise.all(
    sessions.map((session) => createNodeDevice({ apiUrl: server.apiUrl, session })),
  );
  devices = { office, dispatcher, colleague, signer };
  await syncInOrder(office, dispatcher, colleague, signer);
  await runDocumentedCommands("Back up");

  await workAfterBackup(devices);
  const token = await server.createToken(sessions[1].user.email);
  await dispatcher.sessionController.startSession({ ...sessions[1], token });
  await createSite(dispatcher.store, { name: "Saved but not sent" });
  rowsBeforeRestore = await readServerRows();

  await loseServerData();
  await runDocumentedCommands("Restore");
  await server.restartApi();
  // The signing first lacks its intervention, and then the office's photo.
  await syncInOrder(signer, colleague, office, colleague, signer, office, signer);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(Object.values(devices ?? {}).map((device) => device.dispose()));
  await server?.stop();
  await rm(backupDirectory, { recursive: true, force: true });
});

test("the rows since the backup return from the devices", async () => {
  expect(await readServerRows()).toEqual(rowsBeforeRestore);
});

test("the files since the backup return from the devices", async () => {
  const photoId = await devices.office.store.queryValue(
    "SELECT id FROM attachments WHERE owner_table = 'inspections'",
  );

  expect(atob(await devices.signer.store.readAttachmentBase64(photoId))).toBe(PHOTO_SOURCE.text);
});

test("no device needs its user's attention", () => {
  const { office, colleague, signer } = devices;
  const settledStatus = { pendingCount: 0, attentionCount: 0 };

  expect([office, colleague, signer].map((device) => device.getStatus())).toMatchObject(
    Array(3).fill(settledStatus),
  );
});

test("a device that signed in after the backup asks for sign-in and keeps its work", async () => {
  const { dispatcher } = devices;

  await dispatcher.syncEngine.syncNow();

  expect(dispatcher.sessionState.getState().isTokenExpired).toBe(true);
  expect(dispatcher.getStatus().pendingCount).toBe(1);
});
