import { buildNearMatchKey, normalizeScanCode, SCAN_CODE_FIELDS } from "../domain/scanCodes";
import { foldSearchText } from "../domain/searchText";

function deriveSearchText(...fields) {
  return (row) => foldSearchText(fields.map((field) => row[field] ?? "").join(" "));
}

function deriveCodeColumns(prefix, buildKey, { isRetired = false } = {}) {
  return Object.fromEntries(
    SCAN_CODE_FIELDS.map((field) => [
      `${prefix}_${field}`,
      (row) => (row[field] && Boolean(row.retired_on) === isRetired ? buildKey(row[field]) : null),
    ]),
  );
}

const CODE_COLUMNS = {
  ...deriveCodeColumns("normalized", normalizeScanCode),
  ...deriveCodeColumns("near", buildNearMatchKey),
  ...deriveCodeColumns("retired", normalizeScanCode, { isRetired: true }),
};

/**
 * The synced tables. Each has the columns `id`, `seq` and `data` (the visible row as JSON), and:
 * - fields: virtual columns that read the field of the same name from `data`
 * - derived: stored columns, computed from the row on every write
 * - indexes: comma-separated column lists. Trailing columns let a filter skip the row's JSON.
 * - sparseIndexes: columns indexed only where they are not null
 */
export const SYNCED_TABLES = {
  organisations: { fields: ["name", "logo_attachment_id"] },
  users: { fields: ["name", "email", "role", "active"] },
  invitations: { fields: ["name", "email", "role", "status", "created_at"] },
  sites: {
    fields: ["name", "address", "lat", "lng", "retired_on"],
    derived: { search_text: deriveSearchText("name", "address", "contact_name") },
    indexes: ["name, id, retired_on"],
  },
  systems: {
    fields: ["site_id", "name", "kind", "lat", "lng", "retired_on"],
    derived: { search_text: deriveSearchText("name", "kind") },
    indexes: ["site_id"],
  },
  equipment: {
    fields: [
      "system_id",
      "site_id",
      "type",
      "serial",
      "location",
      "sort_index",
      "plan_id",
      "last_done",
      "next_due",
      "last_outcome",
      "checklist_template_id",
      "retired_on",
    ],
    derived: {
      search_text: deriveSearchText("type", "serial", "location", ...SCAN_CODE_FIELDS),
      ...CODE_COLUMNS,
    },
    indexes: [
      "system_id",
      "site_id, next_due, retired_on",
      "next_due, id, retired_on",
      "type, next_due, retired_on",
      "last_outcome",
    ],
    sparseIndexes: ["plan_id", "checklist_template_id", ...Object.keys(CODE_COLUMNS)],
  },
  equipment_deadlines: {
    fields: ["equipment_id", "label", "next_due"],
    indexes: ["equipment_id, next_due", "next_due, equipment_id"],
  },
  defects: {
    fields: [
      "equipment_id",
      "site_id",
      "severity",
      "raised_at",
      "raised_intervention_id",
      "resolved_intervention_id",
      "resolved_at",
    ],
    derived: { search_text: deriveSearchText("description") },
    indexes: [
      "equipment_id, resolved_at",
      "site_id, resolved_at",
      "resolved_at, equipment_id",
      "resolved_at, severity, raised_at, id",
    ],
    sparseIndexes: ["raised_intervention_id", "resolved_intervention_id"],
  },
  checklist_templates: { fields: ["name", "current_version_id", "retired_on"] },
  checklist_versions: { fields: ["template_id", "version"], indexes: ["template_id"] },
  floor_plans: { fields: ["site_id", "name", "image_attachment_id"], indexes: ["site_id"] },
  floor_plan_revisions: {
    fields: ["plan_id", "revision", "created_at"],
    indexes: ["plan_id, revision"],
  },
  parts: {
    fields: ["code", "name", "stock", "retired_on"],
    derived: {
      search_text: deriveSearchText("code", "name"),
      normalized_code: (row) => (row.retired_on ? null : normalizeScanCode(row.code)),
    },
    indexes: ["name, id", "code"],
    sparseIndexes: ["normalized_code"],
  },
  rounds: {
    fields: ["date", "name", "status", "technician_ids"],
    indexes: ["date, id, status, technician_ids"],
  },
  round_stops: {
    fields: ["round_id", "site_id", "position", "intervention_id", "skip_reason"],
    indexes: ["round_id, position", "site_id"],
    sparseIndexes: ["intervention_id"],
  },
  interventions: {
    fields: [
      "site_id",
      "round_stop_id",
      "follow_up_of_id",
      "status",
      "started_at",
      "closed_at",
      "created_by",
      "creator_ids",
      "created_at",
    ],
    indexes: ["site_id, created_at", "status, created_at, creator_ids"],
    sparseIndexes: ["round_stop_id", "follow_up_of_id"],
  },
  inspections: {
    fields: ["intervention_id", "equipment_id", "checklist_version_id", "outcome", "signed_at"],
    indexes: ["intervention_id", "equipment_id"],
  },
  checklist_answers: {
    fields: ["intervention_id", "inspection_id", "item_key", "author_id", "answered_at"],
    indexes: ["intervention_id", "inspection_id"],
  },
  time_entries: {
    fields: ["intervention_id", "user_id", "started_at", "stopped_at"],
    indexes: ["intervention_id", "user_id, stopped_at"],
  },
  part_lines: {
    fields: ["intervention_id", "part_id", "order_id", "created_at"],
    indexes: ["intervention_id", "part_id"],
    sparseIndexes: ["order_id"],
  },
  part_orders: {
    fields: ["intervention_id", "site_id", "status", "created_by", "created_at"],
    indexes: ["intervention_id", "created_at, id", "status, created_at"],
  },
  attachments: {
    fields: ["owner_table", "owner_id", "intervention_id", "kind", "upload_state", "created_at"],
    indexes: ["owner_id", "intervention_id"],
  },
  reports: {
    fields: ["intervention_id", "site_id", "signer_name", "signed_at", "is_additional"],
    derived: { search_text: deriveSearchText("signer_name", "id") },
    indexes: ["intervention_id", "site_id, signed_at", "signed_at, id"],
  },
  report_contents: { fields: ["intervention_id"], indexes: ["intervention_id"] },
  deliveries: {
    fields: [
      "intervention_id",
      "document_type",
      "document_id",
      "send_state",
      "dismissed_at",
      "created_at",
    ],
    indexes: ["intervention_id", "document_id", "send_state, dismissed_at"],
  },
  invoices: {
    fields: [
      "report_id",
      "intervention_id",
      "site_id",
      "number",
      "issue_date",
      "status",
      "created_at",
    ],
    derived: {
      search_text: (row) => foldSearchText([row.number, row.customer?.name, row.id].join(" ")),
    },
    indexes: ["intervention_id", "site_id, created_at", "created_at, id", "status, created_at"],
  },
  credit_notes: {
    fields: ["invoice_id", "intervention_id", "number", "issue_date", "created_at"],
    indexes: ["invoice_id", "intervention_id"],
  },
  collections: {
    fields: [
      "invoice_id",
      "intervention_id",
      "amount_minor",
      "method",
      "collected_at",
      "collected_by",
      "reversed_at",
    ],
    indexes: ["invoice_id", "intervention_id", "collected_at, id"],
  },
  attention_items: {
    fields: ["kind", "user_id", "intervention_id", "created_at", "settled_at"],
    indexes: ["settled_at, created_at", "intervention_id"],
  },
};

export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLES);

export function isSyncedTable(table) {
  return Object.hasOwn(SYNCED_TABLES, table);
}
