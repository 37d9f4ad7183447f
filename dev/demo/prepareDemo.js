import { createCleanupStack } from "../stack/cleanupStack";
import { runQuery } from "../stack/postgres";
import { signIn } from "../testing/accounts";
import { openDevice, syncDevice } from "./devices";
import { loadDemoData } from "./index";
import { loadRound } from "./loadRound";
import { DEMO_LOGINS } from "./logins";
import { TODAYS_ROUND } from "./schedule";

const getEmail = (key) => DEMO_LOGINS.find((login) => login.key === key).email;

/** Resolves with the demo technician if that user is active and has no round today. */
async function findIdleTechnician(databaseUrl) {
  const { rows } = await runQuery(
    databaseUrl,
    `SELECT users.id FROM users JOIN organisations ON organisations.id = users.org_id
     WHERE email = $1 AND active AND role = 'technician' AND NOT EXISTS (
       SELECT 1 FROM rounds WHERE users.id = ANY (technician_ids)
         AND date = (now() AT TIME ZONE organisations.time_zone)::date)`,
    [getEmail("technician")],
  );
  return rows[0];
}

async function loadTodaysRound(stack, technician) {
  const cleanup = createCleanupStack();
  try {
    const office = await openDevice(stack, await signIn(stack, getEmail("admin")), cleanup);
    // The first stop is the one that the first load closes.
    const round = { ...TODAYS_ROUND, stops: TODAYS_ROUND.stops.slice(1) };
    await loadRound(office.store, { technician }, round);
    await syncDevice(office);
  } finally {
    await cleanup.runAll();
  }
}

/** Loads the demo into an empty database. On a later day, adds that day's round. */
export async function prepareDemo(stack) {
  const databaseUrl = stack.environment.DATABASE_URL;
  const { rowCount } = await runQuery(databaseUrl, "SELECT 1 FROM organisations LIMIT 1");
  if (rowCount === 0) {
    console.log("Loading the demo organisation…");
    await loadDemoData(stack);
    return;
  }
  const technician = await findIdleTechnician(databaseUrl);
  if (technician) await loadTodaysRound(stack, technician);
}
