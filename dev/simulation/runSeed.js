import pick from "lodash/pick";
import waitFor from "p-wait-for";

import { CodedError } from "../../mobile/src/domain/errors";
import { createInitialRows, listActions } from "./actions";
import { createActionContext, NoCandidateError } from "./actions/context";
import { FAULTS } from "./faults";
import { checkDeviceRows } from "./invariants/deviceRows";
import { checkSavedEntries } from "./invariants/savedEntries";
import {
  checkClosedInterventions,
  checkCollections,
  checkDocumentNumbers,
  checkFiles,
} from "./invariants/serverRows";
import { createLedger, listAttentionEntryIds } from "./ledger";
import { createRandom } from "./random";
import { createServerObserver } from "./serverObserver";
import { createSimulatedDevice } from "./simulatedDevice";

/** The first device is the admin's. */
const MEMBER_ROLES = ["dispatcher", "technician", "technician", "safety_manager"];
const DEVICE_WEIGHT_BY_ROLE = { admin: 2, dispatcher: 2, technician: 4, safety_manager: 1 };
const STEP_COUNT = 150;
const MAX_ACTION_ATTEMPT_COUNT = 8;
const RECOVERY_PROBABILITY = 0.3;
/** Enough for an upload to use all its attempts. */
const MAX_SETTLING_SYNC_COUNT = 8;
const MAIL_TIMEOUT_MS = 120_000;
const CHECKS = [
  checkSavedEntries,
  checkDeviceRows,
  checkClosedInterventions,
  checkCollections,
  checkDocumentNumbers,
  checkFiles,
];

function createSimulation(server, seed) {
  const simulation = {
    server,
    random: createRandom(seed),
    ledger: createLedger(),
    devices: [],
    steps: [],
    resultCodes: [],
    violations: [],
    hasFaults: false,
    recordStep: (device, name, note = "") =>
      simulation.steps.push({ device: device.name, name, note }),
    reportViolation: (invariant, details) => simulation.violations.push({ invariant, details }),
    sendRequest: (...request) => simulation.observer.observeRequest(...request),
    transformChanges: (changes) => changes,
  };
  simulation.observer = createServerObserver(simulation);
  return simulation;
}

/** @typedef {ReturnType<typeof createSimulation>} Simulation */

/** Returns false if the device shows nothing to apply action to. */
async function tryAction(simulation, device, action) {
  const decidableIds = action.isDecision ? await listAttentionEntryIds(device.store) : [];
  try {
    await action.run(await createActionContext(simulation, device));
    simulation.recordStep(device, action.run.name);
  } catch (error) {
    if (error instanceof NoCandidateError) return false;
    const isRefusal = error instanceof CodedError && error.code !== "save_failed";
    if (!isRefusal && !device.isKilled()) throw error;
    simulation.recordStep(device, "unsavedAction", `${action.run.name}: ${error.message}`);
  }
  await device.relaunchIfKilled();
  await simulation.ledger.releaseEntries(device, decidableIds);
  await simulation.ledger.recordNewEntries(device);
  return true;
}

async function runUserAction(simulation, device) {
  const actions = listActions((await device.store.getCurrentUser()).role);
  for (let attemptIndex = 0; attemptIndex < MAX_ACTION_ATTEMPT_COUNT; attemptIndex += 1) {
    if (await tryAction(simulation, device, simulation.random.pickWeighted(actions))) return;
  }
}

async function runSync(simulation, device) {
  if (simulation.random.drawBoolean(RECOVERY_PROBABILITY)) {
    device.isOffline = false;
    if (device.isTokenExpired()) await device.signIn();
  }
  simulation.recordStep(device, device.isOffline ? "syncOffline" : "sync");
  await device.advanceSync();
}

async function runFault(simulation, device) {
  const { run } = simulation.random.pickWeighted(FAULTS);
  simulation.recordStep(device, run.name);
  try {
    await run(simulation, device);
  } catch (error) {
    if (!device.isKilled()) throw error;
  }
}

const STEP_KINDS = [
  { run: runUserAction, weight: 58 },
  { run: runSync, weight: 24 },
  { run: runFault, weight: 18 },
];

async function runRandomStep(simulation) {
  const { random, devices } = simulation;
  const { device } = random.pickWeighted(
    devices.map((item) => ({ device: item, weight: DEVICE_WEIGHT_BY_ROLE[item.role] })),
  );
  await random.pickWeighted(STEP_KINDS).run(simulation, device);
  await device.relaunchIfKilled();
}

/** Syncs until the device's badge shows neither pending work nor a problem. */
async function drainDevice(device) {
  for (let syncCount = 0; syncCount < MAX_SETTLING_SYNC_COUNT; syncCount += 1) {
    if (device.isTokenExpired()) await device.signIn();
    await device.advanceSync();
    const { pendingCount, isPullComplete, lastError } = device.getStatus();
    if (pendingCount === 0 && isPullComplete && !lastError && !device.isTokenExpired()) return;
  }
  const { pendingCount, lastError } = device.getStatus();
  throw new Error(`${device.name} ends with pendingCount ${pendingCount}`, { cause: lastError });
}

function waitForMail({ server, orgId }) {
  const sql = `SELECT 1 FROM deliveries AS d
    JOIN attachments AS a ON a.id = d.attachment_id AND a.org_id = d.org_id
    WHERE d.org_id = $1 AND send_state NOT IN ('sent', 'failed') AND upload_state = 'uploaded'`;
  const isSent = async () => (await server.queryRows(sql, [orgId])).length === 0;
  return waitFor(isSent, { interval: 50, timeout: MAIL_TIMEOUT_MS });
}

/** Ends the faults, lets every device send and fetch, and then delivers the events still queued. */
async function settleDevices(simulation) {
  const { devices, transformChanges } = simulation;
  simulation.hasFaults = false;
  for (const device of devices) {
    Object.assign(device, { isOffline: false, writeCountUntilKill: Infinity });
    await drainDevice(device);
  }
  await waitForMail(simulation);
  for (const device of devices) {
    await drainDevice(device);
    await device.store.applyChanges(transformChanges(device.queuedEvents.reverse().flat()));
  }
}

async function setUpOrganisation(simulation) {
  const sessions = await simulation.server.createSessions(MEMBER_ROLES);
  simulation.orgId = sessions[0].organisation.id;
  for (const [index, session] of sessions.entries()) {
    const name = `device${index + 1}`;
    simulation.devices.push(await createSimulatedDevice({ simulation, name, session }));
  }
  await tryAction(simulation, simulation.devices[0], { run: createInitialRows });
  for (const device of simulation.devices) await drainDevice(device);
}

/**
 * Runs one seed in a new organisation.
 * @param {(simulation: Simulation) => void} [mutation] one of MUTATIONS
 * @returns {Promise<{steps: object[], resultCodes: string[], violations: object[]}>}
 */
export async function runSeed(server, seed, mutation) {
  const simulation = createSimulation(server, seed);
  mutation?.(simulation);
  try {
    await setUpOrganisation(simulation);
    simulation.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await runRandomStep(simulation);
    await settleDevices(simulation);
    for (const check of CHECKS) await check(simulation);
  } catch (error) {
    simulation.reportViolation("no_exception", { error });
  } finally {
    await Promise.all(simulation.devices.map((device) => device.interruptSync(device.dispose)));
  }
  return pick(simulation, ["steps", "resultCodes", "violations"]);
}
