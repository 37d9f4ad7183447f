import { expect, insertRow, pushEntries } from "./index";
import { createRound } from "./rounds";

export const CHECKLIST_ITEMS = [
  { key: "seal", label: "Seal and safety pin intact", type: "bool", required: true },
  {
    key: "pressure",
    label: "Pressure",
    type: "number",
    required: true,
    unit: "bar",
    min: 12,
    max: 16,
  },
  { key: "sign", label: "Sign visible, access clear", type: "bool", required: true },
  { key: "remark", label: "Remarks", type: "text" },
  { key: "label", label: "Photo of the label", type: "photo", required: true },
];

// An APP1 segment whose only tag is Orientation = 6: rotate 90° clockwise to display.
const EXIF_ORIENTATION_6 = Buffer.from(
  "ffe10022457869660000" + "4d4d002a00000008" + "0001" + "011200030000000100060000" + "00000000",
  "hex",
);

/** Assigns today's round with one stop. Each of `units` holds fields of one equipment. */
export async function createStop(
  admin,
  technicians,
  { siteName = "Harbour Hotel", units = [{}] } = {},
) {
  const site = await insertRow(admin, "sites", { name: siteName, address: "14 Quay Street" });
  const system = await insertRow(admin, "systems", { site_id: site.id, name: "Extinguishers" });
  const template = await insertRow(admin, "checklist_templates", {
    name: "Extinguisher",
    items: CHECKLIST_ITEMS,
  });
  const entries = units.map((fields, index) => ({
    table: "equipment",
    payload: {
      system_id: system.id,
      type: "Powder 6 kg",
      qr_code: `EQ-00${42 + index}`,
      location: "Corridor",
      sort_index: index,
      interval_days: 180,
      checklist_template_id: template.id,
      ...fields,
    },
  }));
  await pushEntries(admin, entries);
  await createRound(admin, { sites: [site], technicians });
}

/** Starts or continues the next stop from Today. */
export async function openStop(page, t) {
  const labels = ["start", "continue"].map((key) => t(`rounds.stop.${key}`));
  await page
    .getByRole("button", { name: new RegExp(`^(${labels.join("|")})`) })
    .first()
    .click();
  await expect(page.getByRole("tab", { name: t("interventions.tabs.checklist") })).toBeVisible();
}

export function openUnit(page, code = "EQ-0042") {
  return page.getByRole("button", { name: code }).click();
}

export function getItemCard(page, itemKey) {
  const { label } = CHECKLIST_ITEMS.find(({ key }) => key === itemKey);
  return page.getByRole("group", { name: label, exact: true });
}

/** Returns a camera-like JPEG for chooseFile: landscape pixels that display as a portrait. */
export async function createRotatedPhoto(page, { width = 640, height = 480 } = {}) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d");
      context.fillStyle = "#cbd5e1";
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = "#dc2626";
      context.fillRect(size.width * 0.2, size.height * 0.3, size.width * 0.8, size.height * 0.4);
      context.fillStyle = "#ffffff";
      context.fillRect(
        size.width * 0.45,
        size.height * 0.36,
        size.width * 0.25,
        size.height * 0.28,
      );
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);
  return { name: "label.jpg", mimeType: "image/jpeg", buffer };
}
