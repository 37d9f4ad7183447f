import { randomUUID } from "node:crypto";

import { buildBilling } from "../../mobile/src/domain/billing";
import { deriveInterventionId, deriveInvoiceId } from "../../mobile/src/domain/derivedIds";
import { buildPricedPart } from "../../mobile/src/domain/orders";
import { expect, insertRow, pushEntries } from "./index";
import { getButton } from "./locators";
import { createRound } from "./rounds";

export const GAUGE = { code: "PG-23", name: "Pressure gauge", unit_price_minor: 1500, stock: 38 };
const SITE = {
  name: "Harbour Hotel",
  address: "14 Quay Street",
  contact_email: "accounts@example.com",
  billing_name: "Harbour Hotels Ltd",
  billing_address: "1 Dock Road\nNorthgate",
  billing_tax_id: "IT 09876543210",
};

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Expects a KeyValueRow. */
export function expectKeyValue(page, label, value) {
  return expect(getVisibleText(page, label).locator("..")).toHaveText(label + value);
}

export async function openFromMore(page, t, labelKey) {
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await getButton(page, t(labelKey)).click();
}

/** Goes from Today to the Parts tab of the current stop. */
export async function openPartsTab(page, t) {
  await getButton(page, t("rounds.stop.continue")).click();
  await page.getByRole("tab", { name: t("interventions.tabs.parts") }).click();
}

export async function addPart(page, t, name = GAUGE.name) {
  await page.getByRole("searchbox", { name: t("parts.search") }).fill(name);
  await getButton(page, t("parts.addNamed", { name })).click();
}

/** Types the amount on the open Collect payment screen, and submits it. */
export async function submitPayment(page, t, amountText) {
  await page.getByRole("textbox", { name: t("collections.amount") }).fill(amountText);
  await getButton(page, t("collections.record")).click();
}

export function addPartLines(member, interventionId, parts, qty = 2) {
  const values = { intervention_id: interventionId, created_at: new Date() };
  const payloads = parts.map((part) => ({ ...buildPricedPart(part, qty), ...values }));
  return pushEntries(
    member,
    payloads.map((payload) => ({ table: "part_lines", payload })),
  );
}

/** Starts today's stop at a site without equipment, with two of each of `parts` and `minutes`. */
export async function startRepair(admin, technicians, { site, parts = [], minutes = 60 } = {}) {
  const [technician] = technicians;
  const siteRow = await insertRow(admin, "sites", { ...SITE, ...site });
  const { stops } = await createRound(admin, { sites: [siteRow], technicians });
  const interventionId = deriveInterventionId(stops[0].id, 0);
  const now = Date.now();
  const started_at = new Date(now - minutes * 60_000);
  const start = { site_id: siteRow.id, round_stop_id: stops[0].id, started_at };
  await insertRow(technician, "interventions", start, interventionId);
  const interval = { intervention_id: interventionId, started_at, stopped_at: new Date(now) };
  return {
    site: siteRow,
    interventionId,
    timeEntries: minutes ? [await insertRow(technician, "time_entries", interval)] : [],
    partLines: await addPartLines(technician, interventionId, parts),
  };
}

function buildFileMetadata(kind, mimeType) {
  const fields = { file_name: "file", size_bytes: 1, sha256: "0".repeat(64) };
  return { id: randomUUID(), kind, mime_type: mimeType, ...fields };
}

/** The entry that signs a result of `startRepair`. Its files are never uploaded. */
export function buildSigningEntry(organisation, { site, interventionId, partLines, timeEntries }) {
  const now = new Date().toISOString();
  const billing = buildBilling({ organisation, site, partLines, timeEntries, now });
  const payload = {
    intervention_id: interventionId,
    signer_name: "Robin Example",
    signed_at: now,
    content: {
      organisation,
      site,
      prepared_at: now,
      part_lines: partLines,
      time_entries: timeEntries,
      labour_minutes: billing.labour_minutes,
    },
    billing,
    signature: buildFileMetadata("photo", "image/svg+xml"),
    pdf: buildFileMetadata("document", "application/pdf"),
  };
  return { table: "reports", row_id: randomUUID(), payload };
}

/** Signs a result of `startRepair` as member, and resolves with the invoice's id. */
export async function signRepair(member, repair, organisation = member.session.organisation) {
  const [report] = await pushEntries(member, [buildSigningEntry(organisation, repair)]);
  return deriveInvoiceId(report.id);
}

export function buildCollectionEntry({ interventionId }, invoiceId, fields) {
  const values = { intervention_id: interventionId, method: "cash", collected_at: new Date() };
  return { table: "collections", payload: { invoice_id: invoiceId, ...values, ...fields } };
}

/** Pushes an entry that the server is expected to refuse or to answer with a conflict. */
export async function pushUnacceptedEntry(member, entry) {
  await expect(pushEntries(member, [entry])).rejects.toThrow(/status (rejected|conflict)/);
}
