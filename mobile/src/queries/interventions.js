import { useStoreQuery } from "./storeQuery";

/** Returns `{ intervention, site, round }`, or null. `round` is null outside a round. */
export function getInterventionContext(store, interventionId) {
  return store.queryRow(
    `SELECT i.data AS intervention_data, s.data AS site_data, r.data AS round_data
     FROM interventions AS i LEFT JOIN sites AS s ON s.id = i.site_id
     LEFT JOIN round_stops AS rs ON rs.id = i.round_stop_id
     LEFT JOIN rounds AS r ON r.id = rs.round_id WHERE i.id = ?`,
    [interventionId ?? null],
  );
}

export function useInterventionContext(interventionId) {
  return useStoreQuery({
    key: ["interventionContext", interventionId],
    tables: ["interventions", "sites", "round_stops", "rounds"],
    read: (store) => getInterventionContext(store, interventionId),
  });
}

/** Returns the report that closed the intervention, or null. `content` is null until it is loaded. */
export function getClosingReport(store, interventionId) {
  return store.queryRow(
    `SELECT r.data, c.data -> 'content' AS content_data FROM reports AS r
     LEFT JOIN report_contents AS c ON c.id = r.id
     WHERE r.intervention_id = ? AND NOT coalesce(r.is_additional, 0)`,
    [interventionId ?? null],
  );
}

export function useClosingReport(interventionId) {
  const { data } = useStoreQuery({
    key: ["closingReport", interventionId],
    tables: ["reports", "report_contents"],
    read: (store) => getClosingReport(store, interventionId),
  });
  return data ?? null;
}

export function useFollowUps(interventionId) {
  return useStoreQuery({
    key: ["followUps", interventionId],
    tables: ["interventions"],
    read: (store) =>
      store.queryRows(
        "SELECT data FROM interventions WHERE follow_up_of_id = ? ORDER BY created_at",
        [interventionId],
      ),
  });
}

/** The defects that signing the intervention resolves, each with its `equipment`. */
export function useRepairedDefects(interventionId) {
  return useStoreQuery({
    key: ["repairedDefects", interventionId],
    tables: ["defects", "equipment"],
    read: (store) =>
      store.queryRows(
        `SELECT d.data, e.data AS equipment_data FROM defects AS d
         JOIN equipment AS e ON e.id = d.equipment_id
         WHERE d.resolved_intervention_id = ? ORDER BY d.raised_at`,
        [interventionId],
      ),
  });
}

/** Returns the user's latest text and the server's, or null while no save of notes is in conflict. */
export async function getNotesConflict(store, interventionId) {
  const entries = await store.listRowEntries("interventions", interventionId);
  const notesEntries = entries.filter(
    ({ table, op, payload }) => table === "interventions" && op === "update" && "notes" in payload,
  );
  const conflicts = notesEntries.filter(({ status }) => status === "conflict");
  if (conflicts.length === 0) return null;

  const confirmedRow = await store.getConfirmedRow("interventions", interventionId);
  return {
    entryIds: conflicts.map(({ id }) => id),
    ownText: notesEntries.at(-1).payload.notes,
    serverText: confirmedRow?.notes ?? "",
    serverVersion: confirmedRow?.version ?? null,
  };
}

export function useNotesConflict(interventionId) {
  const { data } = useStoreQuery({
    key: ["notesConflict", interventionId],
    tables: ["outbox", "interventions"],
    read: (store) => getNotesConflict(store, interventionId),
  });
  return data ?? null;
}
