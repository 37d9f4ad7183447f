// Invariants of the server's rows and files. Each check is `(simulation)` and reports violations.
import { createHash } from "node:crypto";

import isEqual from "lodash/isEqual";

const DETAIL_TABLES = ["inspections", "checklist_answers", "time_entries", "part_lines"];

/**
 * Reads what closing freezes. A colleague whose start arrives later still joins `creator_ids`, and
 * a part line may still be ordered.
 */
export async function readClosedIntervention({ server, orgId }, interventionId) {
  const selectRows = (table, column) =>
    `SELECT to_jsonb(r) - '{seq,creator_ids,order_id}'::text[] AS row, id FROM ${table} AS r
     WHERE org_id = $1 AND ${column} = $2`;
  const selects = [
    selectRows("interventions", "id"),
    ...DETAIL_TABLES.map((table) => selectRows(table, "intervention_id")),
  ];
  const sql = `${selects.join(" UNION ALL ")} ORDER BY id`;
  return (await server.queryRows(sql, [orgId, interventionId])).map(({ row }) => row);
}

export async function checkClosedInterventions(simulation) {
  for (const [interventionId, expectedRows] of simulation.observer.snapshotByInterventionId) {
    const actualRows = await readClosedIntervention(simulation, interventionId);
    if (!isEqual(actualRows, expectedRows)) {
      simulation.reportViolation("closed_interventions", { expectedRows, actualRows });
    }
  }
}

export async function checkCollections({ server, orgId, reportViolation }) {
  const invoices = await server.queryRows(
    `SELECT i.id, i.total_minor, sum(c.amount_minor) AS collected_minor
     FROM invoices AS i JOIN collections AS c ON c.invoice_id = i.id AND c.org_id = i.org_id
     WHERE i.org_id = $1 AND c.reversed_at IS NULL
     GROUP BY i.id, i.total_minor HAVING sum(c.amount_minor) > i.total_minor`,
    [orgId],
  );
  invoices.forEach((invoice) => reportViolation("collections", invoice));
}

export async function checkDocumentNumbers({ server, orgId, reportViolation }) {
  for (const table of ["invoices", "credit_notes"]) {
    const documents = await server.queryRows(
      `SELECT number, row_number() OVER (PARTITION BY left(number, -4) ORDER BY number)::int AS rank
       FROM ${table} WHERE org_id = $1`,
      [orgId],
    );
    if (documents.some(({ number, rank }) => Number(number.slice(-4)) !== rank)) {
      reportViolation("document_numbers", { table, documents });
    }
  }
}

/** A file has arrived with the hash that its device computed, or is in that device's sync log. */
export async function checkFiles({ server, orgId, devices, reportViolation }) {
  const client = server.createClient(await server.createToken(devices[0].user.email));
  const attachments = await server.queryRows(
    "SELECT id, sha256, upload_state, created_by FROM attachments WHERE org_id = $1",
    [orgId],
  );
  for (const attachment of attachments) {
    if (attachment.upload_state === "uploaded") {
      const url = `/attachments/${attachment.id}`;
      const { data } = await client.get(url, { responseType: "arraybuffer" });
      const actualSha256 = createHash("sha256").update(data).digest("hex");
      if (actualSha256 !== attachment.sha256)
        reportViolation("files", { attachment, actualSha256 });
    } else {
      const { store } = devices.find(({ user }) => user.id === attachment.created_by);
      const sql = "SELECT status FROM uploads WHERE attachment_id = ?";
      const uploadStatus = await store.queryValue(sql, [attachment.id]);
      if (uploadStatus !== "failed" || !(await store.getAttachmentPath(attachment.id))) {
        reportViolation("files", { attachment, uploadStatus });
      }
    }
  }
}
