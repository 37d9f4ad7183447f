import { createHash, randomUUID } from "node:crypto";

import { expect, insertRow, pullRows } from "./index";
import { createStop } from "./interventions";

const PLAN_SIZE = { width: 900, height: 1100 };
const PLAN_SVG = `<body style="margin: 0"><svg width="900" height="1100" display="block">
  <path fill="none" stroke="#3b3552" stroke-width="10" d="M50 50H850V1050H50Z M480 50V380
    M50 380H280 M380 380H580 M680 380H850 M50 680H360V800 M360 900V1050 M560 1050V680H640
    M740 680H850"/>
  <g font-family="sans-serif" font-size="30" fill="#675a7e" text-anchor="middle">
    <text x="265" y="220">Plant room</text><text x="665" y="220">Archive</text>
    <text x="450" y="540">Corridor</text><text x="200" y="880">Store</text>
    <text x="705" y="880">Stair B</text>
  </g></svg></body>`;

/** Returns a PNG of a basement, for chooseFile. */
export async function createPlanImage(browser) {
  const page = await browser.newPage({ viewport: PLAN_SIZE, colorScheme: "light" });
  await page.setContent(PLAN_SVG);
  const buffer = await page.screenshot();
  await page.close();
  return { name: "basement.png", mimeType: "image/png", buffer };
}

/** Creates the plan "Basement", at revision 1, of a site on today's round of `technicians`. */
export async function seedPlan({ browser, admin, technicians, stopOptions }) {
  await createStop(admin, technicians, stopOptions);
  const equipment = await pullRows(admin, "equipment");
  const units = equipment.sort((first, second) => first.sort_index - second.sort_index);
  const { name, mimeType, buffer } = await createPlanImage(browser);
  const image = {
    id: randomUUID(),
    kind: "photo",
    file_name: name,
    mime_type: mimeType,
    size_bytes: buffer.length,
    sha256: createHash("sha256").update(buffer).digest("hex"),
    ...PLAN_SIZE,
  };
  const site_id = units[0].site_id;
  const plan = await insertRow(admin, "floor_plans", { site_id, name: "Basement", image });
  const form = new FormData();
  form.set("id", image.id);
  form.set("sha256", image.sha256);
  form.set("file", new Blob([buffer]), name);
  await admin.api.post("/attachments", form);
  return { plan, units };
}

export function saveRevision(member, plan, edits) {
  const payload = { plan_id: plan.id, base_revision: plan.revision, ...edits };
  return insertRow(member, "floor_plan_revisions", payload);
}

/** Resolves with the newest page of revisions, oldest first. */
export async function fetchRevisions(member, plan) {
  const { data } = await member.api.get(`/floor-plans/${plan.id}/revisions`);
  return data.changes
    .map((change) => change.payload)
    .sort((first, second) => first.revision - second.revision);
}

export function getCanvas(page) {
  return page.getByRole("img", { name: /Basement$/ });
}

export async function openSitePlans(page, t) {
  await page.getByRole("tab", { name: t("navigation.sites") }).click();
  await page.getByRole("button", { name: /Harbour Hotel/ }).click();
  await page.getByRole("tab", { name: t("sites.tabs.plans") }).click();
}

export async function openPlan(page, t) {
  await openSitePlans(page, t);
  await page.getByRole("button", { name: /Basement/ }).click();
  await expect(getCanvas(page).locator("img")).toBeVisible();
}

/** Converts plan coordinates, from 0 to 1, to the page's. */
async function toPagePoints(page, points) {
  const box = await getCanvas(page).locator("img").boundingBox();
  return points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
}

export async function tapPlan(page, point) {
  const [position] = await toPagePoints(page, [point]);
  await page.mouse.click(...position);
}

export async function dragOnPlan(page, points) {
  const [start, ...rest] = await toPagePoints(page, points);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const position of rest) await page.mouse.move(...position, { steps: 4 });
  await page.mouse.up();
}
