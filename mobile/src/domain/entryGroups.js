/** Returns the id of the closed intervention that refused entry, or null. */
export function getClosedInterventionId({ error }) {
  return error?.code === "intervention_closed" ? error.details.intervention_id : null;
}

/**
 * Groups the entries that one decision settles: an entry that was refused for a missing row joins
 * the entry that would have created the row, and the entries of a closed intervention join up.
 * @param {object[]} entries oldest first, each with the `insertedRowIds` of its patches
 * @returns {object[][]} each group starts with the entry whose error is the cause
 */
export function groupRefusedEntries(entries) {
  const groups = [];
  const groupByMissingRowId = new Map();
  const groupByClosedInterventionId = new Map();

  function findGroup(entry) {
    return entry.error?.code === "not_found"
      ? groupByMissingRowId.get(entry.error.details.row_id)
      : groupByClosedInterventionId.get(getClosedInterventionId(entry));
  }

  for (const entry of entries) {
    const group = findGroup(entry) ?? [];
    if (group.length === 0) {
      groups.push(group);
    }
    group.push(entry);
    if (getClosedInterventionId(entry)) {
      groupByClosedInterventionId.set(getClosedInterventionId(entry), group);
    }
    if (!entry.isApplied) {
      entry.insertedRowIds.forEach((rowId) => groupByMissingRowId.set(rowId, group));
    }
  }
  return groups;
}
