// Sees every response as the server sent it, including those that the network then loses.
import isEqual from "lodash/isEqual";

import { readClosedIntervention } from "./invariants/serverRows";

/** Each role reads all that the roles before it read. */
const PRICE_READING_ROLES = ["technician", "dispatcher", "admin"];
/** Errors that no entry made by the app's own actions should meet. */
const UNEXPECTED_ERROR_CODES = ["internal_error", "invalid_request", "constraint_violation"];

function canReceiveChanges(receiverRole, senderRole) {
  const senderRank = PRICE_READING_ROLES.indexOf(senderRole);
  return senderRank < 0
    ? receiverRole === senderRole
    : PRICE_READING_ROLES.indexOf(receiverRole) >= senderRank;
}

/** @param {import("./runSeed").Simulation} simulation */
export function createServerObserver(simulation) {
  const { server, devices, reportViolation } = simulation;
  const resultByEntryId = new Map();
  const snapshotByInterventionId = new Map();

  function checkResult(entry, result) {
    if (!resultByEntryId.has(entry.id))
      simulation.resultCodes.push(result.error?.code ?? "accepted");
    const firstResult = resultByEntryId.get(entry.id) ?? result;
    resultByEntryId.set(entry.id, firstResult);
    if (!isEqual(result, firstResult)) {
      reportViolation("exactly_once", { entry, firstResult, result });
    }
    if (UNEXPECTED_ERROR_CODES.includes(result.error?.code)) {
      reportViolation("valid_entries", { entry, result });
    }
  }

  /** The server closes a socket when its user's role changes, which ends the events in transit. */
  function updateRoles(changes) {
    for (const device of devices) {
      const role = changes.find(({ row_id }) => row_id === device.user.id)?.payload.role;
      if (role && role !== device.role) Object.assign(device, { role, queuedEvents: [] });
    }
  }

  async function snapshotClosedInterventions(changes) {
    for (const { table, row_id: id, payload } of changes) {
      if (table === "interventions" && payload?.closed_at && !snapshotByInterventionId.has(id)) {
        snapshotByInterventionId.set(id, await readClosedIntervention(simulation, id));
      }
    }
  }

  /** A commit's changes are also its socket event. */
  function queueEvents(sender, changes) {
    devices
      .filter(({ role }) => canReceiveChanges(role, sender.role))
      .forEach((device) => device.queuedEvents.push(changes));
  }

  async function readSeq() {
    const sql = "SELECT seq::int FROM sync_counters WHERE org_id = $1";
    return (await server.queryRows(sql, [simulation.orgId]))[0].seq;
  }

  async function observePush(device, config, send) {
    const { entries } = JSON.parse(config.data);
    const isRepeat = entries.every(({ id }) => resultByEntryId.has(id));
    const previousSeq = isRepeat ? await readSeq() : Infinity;
    const response = await send(config);
    const { results, changes } = JSON.parse(response.data);

    entries.forEach((entry, index) => checkResult(entry, results[index]));
    // The worker updates deliveries at any time.
    const newChange = changes.find(({ table, seq }) => seq > previousSeq && table !== "deliveries");
    if (newChange) reportViolation("exactly_once", { entries, newChange });
    updateRoles(changes);
    await snapshotClosedInterventions(changes);
    queueEvents(device, changes);
    return response;
  }

  async function observeRequest(device, config, send) {
    try {
      return await (config.url === "/sync/push" ? observePush(device, config, send) : send(config));
    } catch (error) {
      // 401 follows an expired token, and 409 a change of role.
      if (![401, 409].includes(error.response?.status) && !config.signal?.aborted) {
        const { url } = config;
        reportViolation("valid_requests", { url, error: error.response?.data ?? error.message });
      }
      throw error;
    }
  }

  return { observeRequest, snapshotByInterventionId };
}
