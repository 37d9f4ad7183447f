import { createHash, randomUUID } from "node:crypto";

import { deriveInspectionId, deriveInterventionId } from "../../mobile/src/domain/derivedIds";
import { expect, insertRow, pushEntries } from "./index";
import { getButton } from "./locators";
import { createRound, getDate } from "./rounds";

const ITEMS = [
  { key: "seal", label: "Seal and safety pin intact", type: "bool", required: true },
  { key: "pressure", label: "Pressure", type: "number", unit: "bar", min: 12, max: 16 },
  { key: "label", label: "Photo of the label", type: "photo" },
];
// At 40.00 an hour and 22 % tax, this invoices 85.40.
const LABOUR_MINUTES = 105;
const SIGNATURE_POINTS = [
  [0.14, 0.68],
  [0.24, 0.2],
  [0.28, 0.42],
  [0.2, 0.56],
  [0.36, 0.66],
  [0.44, 0.4],
  [0.48, 0.62],
  [0.56, 0.3],
  [0.58, 0.64],
  [0.68, 0.5],
  [0.88, 0.44],
];

function buildPhotoMetadata(content) {
  return {
    id: randomUUID(),
    kind: "photo",
    file_name: "label.jpg",
    mime_type: "image/jpeg",
    size_bytes: content.length,
    sha256: createHash("sha256").update(content).digest("hex"),
  };
}

async function uploadPhoto(member, { id, sha256 }, content) {
  const form = new FormData();
  form.set("id", id);
  form.set("sha256", sha256);
  form.set("file", new Blob([content]));
  await member.api.post("/attachments", form);
}

/** Gives the organisation an address, a tax id and the JPEG logoContent as its logo. */
export async function setLetterhead(admin, logoContent) {
  const logo = buildPhotoMetadata(logoContent);
  const payload = { logo, address: "5 Foundry Lane\nNorthgate", tax_id: "IT 01234567890" };
  const row_id = admin.session.organisation.id;
  await pushEntries(admin, [{ table: "organisations", op: "update", row_id, payload }]);
  await uploadPhoto(admin, logo, logoContent);
}

/** Returns a JPEG of one colour with text on it. */
export async function createJpeg(browser, { text, hue, width, height }) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`<body style="display: grid; place-items: center; height: 100vh; margin: 0;
    background: hsl(${hue} 55% 45%); color: white; font: bold 50vh sans-serif">${text}</body>`);
  const content = await page.screenshot({ type: "jpeg" });
  await page.close();
  return content;
}

function buildInspectionUpdate(outcome, photo) {
  if (outcome === "not_accessible") return { outcome, note: "Room locked" };
  const pressure = outcome === "failed" ? { value: 11.2, note: "Valve leaks" } : { value: 14.1 };
  const answers = [
    { item_key: "seal", value: true },
    { item_key: "pressure", ...pressure },
    ...(photo ? [{ item_key: "label", value: [photo.id], photo }] : []),
  ];
  const answered_at = new Date().toISOString();
  return { answers: answers.map((answer) => ({ id: randomUUID(), answered_at, ...answer })) };
}

async function createSiteEquipment(admin, site, unitCount) {
  const template = await insertRow(admin, "checklist_templates", { name: "Powder", items: ITEMS });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Extinguishers" });
  const entries = Array.from({ length: unitCount }, (_, index) => ({
    table: "equipment",
    payload: {
      system_id: system.id,
      checklist_template_id: template.id,
      type: "Powder 6 kg",
      serial: `22-${88100 + index}`,
      location: `Floor ${Math.floor(index / 8) + 1}`,
      sort_index: index,
      interval_days: 180,
      last_done: getDate(-175),
    },
  }));
  return pushEntries(admin, entries);
}

/**
 * Creates today's round with one stop whose checklists the technician has completed.
 * @param {object} options
 * @param {("passed" | "failed" | "not_accessible")[]} [options.outcomes] one per unit
 * @param {Buffer[]} [options.photos] JPEGs for the first units
 * @param {object} [options.site] fields of the site
 */
export async function createCompletedVisit({ admin, technician }, options = {}) {
  const { outcomes = ["passed"], photos = [] } = options;
  const siteFields = { name: "Harbour Hotel", address: "14 Quay Street", ...options.site };
  const site = await insertRow(admin, "sites", siteFields);
  const equipment = await createSiteEquipment(admin, site, outcomes.length);
  const { stops } = await createRound(admin, { sites: [site], technicians: [technician] });
  const interventionId = deriveInterventionId(stops[0].id, 0);
  const photoRows = photos.map(buildPhotoMetadata);
  const now = Date.now();
  const started_at = new Date(now - LABOUR_MINUTES * 60_000).toISOString();
  const equipment_ids = equipment.map(({ id }) => id);

  await pushEntries(technician, [
    {
      table: "interventions",
      row_id: interventionId,
      payload: { site_id: site.id, round_stop_id: stops[0].id, started_at, equipment_ids },
    },
    ...equipment_ids.map((equipmentId, index) => ({
      table: "inspections",
      op: "update",
      row_id: deriveInspectionId(interventionId, equipmentId),
      payload: buildInspectionUpdate(outcomes[index], photoRows[index]),
    })),
    {
      table: "time_entries",
      payload: { intervention_id: interventionId, started_at, stopped_at: new Date(now) },
    },
  ]);
  await Promise.all(photoRows.map((row, index) => uploadPhoto(technician, row, photos[index])));
  return { site, equipment, interventionId };
}

/** Goes from Today to the Signature screen of the current stop. */
export async function openSignature(page, t) {
  await getButton(page, t("rounds.stop.continue")).click();
  await getButton(page, t("interventions.signAndClose")).click();
  await expect(page.getByLabel(t("signature.padLabel"))).toBeVisible();
}

export async function drawSignature(page, t) {
  const pad = page.getByLabel(t("signature.padLabel"));
  await pad.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const box = await pad.boundingBox();
  const [start, ...rest] = SIGNATURE_POINTS.map(([x, y]) => [
    box.x + x * box.width,
    box.y + y * box.height,
  ]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point);
  await page.mouse.up();
}

/** Signs on the open Signature screen, and waits for the closing. */
export async function signAndClose(page, t, signerName = "Robin Example") {
  await page.getByRole("textbox", { name: t("signature.signerName") }).fill(signerName);
  await drawSignature(page, t);
  await getButton(page, t("signature.confirm")).click();
  await expect(page.getByText(t("signature.closedTitle"))).toBeVisible({ timeout: 45_000 });
}
