import { randomUUID } from "node:crypto";

const ACCEPTED = { status: "accepted", is_applied: true, error: null };

/** The rows of one organisation in memory, with a change feed. It has no business rules. */
export function createFakeDatabase(onChanges) {
  let state = {
    seq: 0,
    changeByRowKey: new Map(),
    resultByEntryId: new Map(),
    fileById: new Map(),
  };
  let epoch = randomUUID();
  const scriptedResults = [];

  const getChange = (table, rowId) => state.changeByRowKey.get(`${table}:${rowId}`);
  const getRow = (table, rowId) => getChange(table, rowId)?.payload ?? null;

  /** A null payload deletes the row. */
  function writeRow(table, rowId, payload) {
    state.seq += 1;
    const change = { table, row_id: rowId, seq: state.seq, payload };
    state.changeByRowKey.set(`${table}:${rowId}`, change);
    onChanges([change]);
  }

  function listChanges(afterSeq = 0) {
    const changes = [...state.changeByRowKey.values()].filter(({ seq }) => seq > afterSeq);
    return changes.sort((first, second) => first.seq - second.seq);
  }

  function buildRejection(code, details) {
    return { status: "rejected", is_applied: false, error: { code, message: code, details } };
  }

  function decideResult({ table, row_id, op }) {
    if (!["insert", "update", "delete"].includes(op)) {
      return buildRejection("invalid_request", {});
    }
    if (op !== "insert" && getRow(table, row_id) === null) {
      return buildRejection("not_found", { table, row_id });
    }
    return { ...ACCEPTED, ...scriptedResults.shift() };
  }

  /** Returns the entry's result. A repeated id returns the first result and writes nothing. */
  function applyEntry(entry) {
    const { id, table, row_id, op, payload } = entry;
    if (!state.resultByEntryId.has(id)) {
      const result = { id, ...decideResult(entry) };
      state.resultByEntryId.set(id, result);
      if (result.is_applied) {
        const row = { ...getRow(table, row_id), ...payload, id: row_id };
        writeRow(table, row_id, op === "delete" ? null : row);
      }
    }
    return state.resultByEntryId.get(id);
  }

  return {
    getEpoch: () => epoch,
    getHead: () => state.seq,
    getChange,
    getRow,
    writeRow,
    listChanges,
    applyEntry,
    listRows: (table) =>
      listChanges().flatMap((change) => (change.table === table && change.payload) || []),
    listResults: () => [...state.resultByEntryId.values()],
    getFile: (attachmentId) => state.fileById.get(attachmentId),
    setFile: (attachmentId, file) => state.fileById.set(attachmentId, file),
    /** Overrides fields of the results of the next new entries, in order. */
    scriptResults: (...results) => scriptedResults.push(...results),
    scriptRejection: (code, details = {}) => scriptedResults.push(buildRejection(code, details)),
    createBackup: () => structuredClone(state),
    restoreBackup(backup) {
      state = backup;
      epoch = randomUUID();
    },
  };
}
