import mitt from "mitt";

import { openDatabase } from "../database/database";
import { readValue, writeValue } from "../database/keyValues";
import { createAttachmentFiles } from "./attachmentFiles";
import { applyChanges } from "./changes";
import { createClock } from "./clock";
import { dismissEntries, getEntries, insertEntry, listRowEntries, retryEntries } from "./outbox";
import { buildDeletePatch, buildInsertPatch, buildUpdatePatch } from "./patches";
import { translateStorageErrors } from "./storageErrors";
import { getConfirmedRow } from "./visibleRows";

/**
 * Opens one user's data: reads, writes through the outbox, drafts and attachment files.
 * `events` emits "commit" with the changed tables, "enqueue" when there is work to send, and
 * "reload" after the confirmed rows were replaced.
 * @param {object} options
 * @param {import("expo-sqlite").SQLiteDatabase} options.connection
 * @param {object} options.files the platform's file adapter
 * @param {import("axios").AxiosInstance} options.api
 * @param {string} options.userId
 * @param {() => string} options.createId returns a random UUID
 * @param {() => number} [options.getSystemTime]
 */
export async function openStore({
  connection,
  files,
  api,
  userId,
  createId,
  getSystemTime = Date.now,
}) {
  const events = mitt();
  const database = await openDatabase(connection, (tables) => events.emit("commit", tables));
  const { reader } = database;
  const clockOffsetMs = await readValue(reader, "sync_state", "clock_offset_ms");
  const clock = createClock(getSystemTime, clockOffsetMs ?? 0);

  function save(callback) {
    return translateStorageErrors(() => database.runTransaction(callback));
  }

  function buildAttachmentPatch(attachment, createdAt) {
    return buildInsertPatch("attachments", {
      intervention_id: null,
      is_priced: false,
      upload_state: "local",
      created_by: userId,
      created_at: createdAt,
      ...attachment,
    });
  }

  function buildEntry({ table, rowId, op, payload = {}, patches = [], attachments = [] }) {
    const createdAt = clock.getTimestamp();
    return {
      id: createId(),
      table,
      rowId,
      op,
      payload,
      createdAt,
      attachments,
      patches: [...patches, ...attachments.map((file) => buildAttachmentPatch(file, createdAt))],
    };
  }

  /**
   * Saves one user action as one outbox entry, and resolves with its id after the commit.
   * @param {object} action
   * @param {string} action.table
   * @param {string} action.rowId
   * @param {"insert" | "update" | "delete"} action.op
   * @param {object} [action.payload] what the server receives
   * @param {object[]} [action.patches] what the device shows until the entry settles
   * @param {object[]} [action.attachments] prepared metadata with `owner_table` and `owner_id`
   * @param {string[]} [action.dismissedEntryIds] failed entries or conflicts that this replaces
   * @param {string} [action.draftKey] a draft that this action saves, deleted with the commit
   */
  async function enqueue(action) {
    const { dismissedEntryIds, draftKey } = action;
    const entry = buildEntry(action);
    await save(async (transaction) => {
      await insertEntry(transaction, entry);
      if (dismissedEntryIds) {
        await dismissEntries(transaction, dismissedEntryIds);
      }
      if (draftKey) {
        await writeValue(transaction, "drafts", draftKey, null);
      }
    });
    events.emit("enqueue");
    return entry.id;
  }

  /** Sends row without its id. localValues are shown with it but not sent. */
  function enqueueInsert(table, row, { localValues, patches = [], ...options } = {}) {
    const { id: rowId, ...payload } = row;
    const rowPatch = buildInsertPatch(table, { ...row, ...localValues });
    return enqueue({
      ...options,
      table,
      rowId,
      op: "insert",
      payload,
      patches: [rowPatch, ...patches],
    });
  }

  /** Sends only values, so pass only the changed fields. localValues are shown but not sent. */
  function enqueueUpdate(table, rowId, values, { localValues, patches = [], ...options } = {}) {
    const rowPatch = buildUpdatePatch(table, rowId, { ...values, ...localValues });
    return enqueue({
      ...options,
      table,
      rowId,
      op: "update",
      payload: values,
      patches: [rowPatch, ...patches],
    });
  }

  /** Saves an entry for each `{ rowId, values }` in one commit, so that queries run again once. */
  async function enqueueUpdates(table, updates) {
    const entries = updates.map(({ rowId, values }) => {
      const patches = [buildUpdatePatch(table, rowId, values)];
      return buildEntry({ table, rowId, op: "update", payload: values, patches });
    });
    await save(async (transaction) => {
      for (const entry of entries) {
        await insertEntry(transaction, entry);
      }
    });
    events.emit("enqueue");
  }

  function enqueueDelete(table, rowId, { patches = [], ...options } = {}) {
    const rowPatch = buildDeletePatch(table, rowId);
    return enqueue({ ...options, table, rowId, op: "delete", patches: [rowPatch, ...patches] });
  }

  /** Stores a file that is an action of its own. */
  function enqueueAttachment({ intervention_id = null, is_priced = false, ...attachment }) {
    const { id: rowId, ...payload } = attachment;
    const attachments = [{ ...attachment, intervention_id, is_priced }];
    return enqueue({ table: "attachments", rowId, op: "insert", payload, attachments });
  }

  return {
    userId,
    api,
    files,
    clock,
    events,
    createId,
    ...reader,
    ...createAttachmentFiles({ database, files, api, clock, createId, userId }),
    getConfirmedRow: (table, rowId) => getConfirmedRow(reader, table, rowId),
    getOrganisation: () => reader.queryRow("SELECT data FROM organisations LIMIT 1"),
    getCurrentUser: () => reader.getRow("users", userId),
    enqueue,
    enqueueInsert,
    enqueueUpdate,
    enqueueUpdates,
    enqueueDelete,
    enqueueAttachment,
    getEntries: (entryIds) => getEntries(reader, entryIds),
    listRowEntries: (table, rowId) => listRowEntries(reader, table, rowId),
    dismissEntries: (entryIds) => save((transaction) => dismissEntries(transaction, entryIds)),
    async retryEntries(entryIds) {
      await save((transaction) => retryEntries(transaction, entryIds, createId));
      events.emit("enqueue");
    },
    getDraft: (key) => readValue(reader, "drafts", key),
    setDraft: (key, value) => save((transaction) => writeValue(transaction, "drafts", key, value)),
    applyChanges: (changes) => save((transaction) => applyChanges(transaction, changes)),
    runTransaction: database.runTransaction,
    close: database.close,
  };
}

/** @typedef {Awaited<ReturnType<typeof openStore>>} Store */
