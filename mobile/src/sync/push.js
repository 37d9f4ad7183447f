import partition from "lodash/partition";

import { readValue, writeValue } from "../database/keyValues";
import { ApiError, createInvalidResponseError } from "../services/api";
import { pushEntries } from "../services/sync";
import { applyChanges } from "./changes";
import { deletePatches, IN_JSON_LIST, listPatchedRowKeys, queryEntries } from "./outbox";
import { assertSameEpoch, isCursorExpired, isRecovering } from "./reload";

const MAX_BATCH_SIZE = 200;
const OUTBOX_STATUS_BY_RESULT = { accepted: "settled", conflict: "conflict", rejected: "rejected" };
const ENTRY_TOO_LARGE = {
  code: "batch_too_large",
  message: "Status 413 for one entry",
  details: {},
};

function serializeEntry({ id, table, rowId, op, payload, createdAt }) {
  return { id, table, row_id: rowId, op, payload, created_at: createdAt };
}

function serializePositions(entries) {
  return JSON.stringify(entries.map(({ position }) => position));
}

/** Pairs entries with their results. A response that omits one is treated as not received. */
function buildOutcomes(entries, results = []) {
  const resultById = new Map(results.map((result) => [result.id, result]));
  return entries.map(({ id, position }) => {
    const result = resultById.get(id);
    const status = OUTBOX_STATUS_BY_RESULT[result?.status];
    if (!status) {
      throw createInvalidResponseError(200);
    }
    return { position, status, isApplied: result.is_applied, error: result.error };
  });
}

/** Ends the patches of the entries and stores the server's rows, in the caller's transaction. */
async function settleEntries(transaction, { outcomes, changes, settledAt }) {
  await transaction.write(
    "outbox",
    `UPDATE outbox SET status = outcome.value ->> 'status', error = outcome.value ->> 'error',
       is_applied = outcome.value ->> 'isApplied', attempt_count = attempt_count + 1, settled_at = ?
     FROM json_each(?) AS outcome WHERE position = outcome.value ->> 'position'`,
    [settledAt, JSON.stringify(outcomes)],
  );
  const rowKeys = await listPatchedRowKeys(transaction, serializePositions(outcomes));
  const acceptedOutcomes = outcomes.filter(({ status }) => status === "settled");
  await deletePatches(transaction, serializePositions(acceptedOutcomes));
  await applyChanges(transaction, changes, rowKeys);
}

/** After a restore, the server defers an entry that needs another device's resent work. */
function isDeferred({ error }) {
  return error?.code === "entry_deferred";
}

/**
 * `pushBatch` sends the oldest pending entries and reports whether there were any. A deferred entry
 * stays pending, and is skipped until `resumeDeferredEntries`.
 */
export function createPusher(store) {
  let batchSize = MAX_BATCH_SIZE;
  let deferredEntries = [];

  async function sendEntries(entries, signal) {
    const epoch = await readValue(store, "sync_state", "epoch");
    const response = await pushEntries(store.api, {
      entries: entries.map(serializeEntry),
      epoch,
      isRecovering: await isRecovering(store),
      signal,
    });
    const [deferredOutcomes, outcomes] = partition(
      buildOutcomes(entries, response.results),
      isDeferred,
    );
    assertSameEpoch(epoch, response.epoch);
    const clockOffsetMs = store.clock.synchronize(response.server_time);
    await store.runTransaction(async (transaction) => {
      const settledAt = store.clock.getTimestamp();
      await settleEntries(transaction, { outcomes, changes: response.changes, settledAt });
      await writeValue(transaction, "sync_state", "epoch", response.epoch);
      await writeValue(transaction, "sync_state", "clock_offset_ms", clockOffsetMs);
    });
    deferredEntries.push(...deferredOutcomes);
  }

  function markFailed(entries, { code, message, details }) {
    const outcomes = entries.map(({ position }) => ({
      position,
      status: "failed",
      isApplied: false,
      error: { code, message, details },
    }));
    return store.runTransaction((transaction) =>
      settleEntries(transaction, { outcomes, changes: [], settledAt: store.clock.getTimestamp() }),
    );
  }

  function countAttempt(entries) {
    return store.runTransaction((transaction) =>
      transaction.write(
        "outbox",
        `UPDATE outbox SET attempt_count = attempt_count + 1 WHERE position ${IN_JSON_LIST}`,
        [serializePositions(entries)],
      ),
    );
  }

  async function handleFailure(entries, error) {
    // A proxy refuses an oversized body with its own page, so its status is only in the details.
    const isTooLarge = error.status === 413 || error.details.status === 413;
    if (isTooLarge || error.details.is_timeout) {
      batchSize = Math.ceil(entries.length / 2);
    }
    if (isTooLarge && entries.length > 1) {
      return;
    }
    if (!isTooLarge && (error.isTransient || error.status === 401 || isCursorExpired(error))) {
      await countAttempt(entries);
      throw error;
    }
    await markFailed(entries, isTooLarge ? ENTRY_TOO_LARGE : error);
  }

  async function pushBatch(signal) {
    const entries = await queryEntries(
      store,
      `WHERE status = 'pending' AND position NOT ${IN_JSON_LIST} ORDER BY position LIMIT ?`,
      [serializePositions(deferredEntries), batchSize],
    );
    if (entries.length === 0) {
      batchSize = MAX_BATCH_SIZE;
      return false;
    }
    try {
      await sendEntries(entries, signal);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      await handleFailure(entries, error);
    }
    return true;
  }

  function resumeDeferredEntries() {
    deferredEntries = [];
  }

  return { pushBatch, resumeDeferredEntries };
}
