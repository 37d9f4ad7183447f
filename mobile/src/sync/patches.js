// A patch is the optimistic effect of an outbox entry on one row. Its values are absolute.

/** Shows row unless a row with its id exists, as the server does for a repeated derived id. */
export function buildInsertPatch(table, row) {
  return { table, rowId: row.id, op: "insert", values: row };
}

/** Sets values on the row; has no effect while the row is absent. */
export function buildUpdatePatch(table, rowId, values) {
  return { table, rowId, op: "update", values };
}

export function buildDeletePatch(table, rowId) {
  return { table, rowId, op: "delete", values: null };
}

/** Returns row after patch. Null stands for an absent row. */
export function applyPatch(row, { op, values }) {
  switch (op) {
    case "insert":
      return row ?? values;
    case "update":
      return row && { ...row, ...values };
    case "delete":
      return null;
    default:
      throw new Error(`Unknown patch op "${op}"`);
  }
}
