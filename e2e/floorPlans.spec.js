import { expect, goOffline, goOnline, pullRows, test, waitForUpToDate } from "./support";
import { pickFile, pressExactButton } from "./support/attachments";
import {
  createPlanImage,
  dragOnPlan,
  fetchRevisions,
  getCanvas,
  openPlan,
  openSitePlans,
  saveRevision,
  seedPlan,
  tapPlan,
} from "./support/floorPlans";
import { createRotatedPhoto } from "./support/interventions";
import { createTranslator } from "./support/translations";

const SAVE = "Save as new revision";
const LINE = [
  [0.2, 0.2],
  [0.6, 0.3],
];

const buildNearMarker = (unit, x, y) => ({
  equipment_id: unit.id,
  x: expect.closeTo(x, 1),
  y: expect.closeTo(y, 1),
});

async function drawLine(page, points = LINE) {
  await pressExactButton(page, "Draw");
  await dragOnPlan(page, points);
}

let plan;
let units;

test.beforeEach(async ({ browser, admin, technician, secondTechnician }) => {
  const technicians = [technician, secondTechnician];
  const stopOptions = { units: [{}, { type: "Foam 9 l" }] };
  ({ plan, units } = await seedPlan({ browser, admin, technicians, stopOptions }));
  await saveRevision(admin, plan, {
    placed_markers: [{ equipment_id: units[0].id, x: 0.5, y: 0.5 }],
  });
});

test("acceptance check 10: two saves of revision 3 give revisions 4 and 5, and a warning", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  await saveRevision(admin, plan, {});
  const page = await openDevice(technician);
  const secondPage = await openDevice(secondTechnician);
  await openPlan(page, t);
  await openPlan(secondPage, t);
  await expect(secondPage.getByText("Revision 3 · Harbour Hotel")).toBeVisible();
  await drawLine(secondPage);
  await pressExactButton(page, "Markers");
  await tapPlan(page, [0.25, 0.75]);
  await page.getByRole("radio", { name: /Foam 9 l/ }).click();

  await pressExactButton(page, SAVE);
  await expect(secondPage.getByText(`${technician.name} saved revision 4.`)).toBeVisible();
  await pressExactButton(secondPage, SAVE);

  await expect(secondPage.getByText(/Revision 5 has the changes of you both/)).toBeVisible();
  const [fourth, fifth] = (await fetchRevisions(admin, plan)).slice(3);
  expect(fourth).toMatchObject({ revision: 4, created_by: technician.id, strokes: [] });
  expect(fifth).toMatchObject({ revision: 5, created_by: secondTechnician.id });
  expect(fifth.markers).toContainEqual(buildNearMarker(units[1], 0.25, 0.75));
  expect(fifth.strokes).toHaveLength(1);
});

test("a round's plan is edited offline, twice and without a conflict", async ({
  technician,
  openDevice,
  t,
}) => {
  const page = await openDevice(technician, { shouldWaitForSync: false });
  await page.waitForResponse(`**/api/attachments/${plan.image_attachment_id}`);
  await waitForUpToDate(page);
  await goOffline(page);
  await openPlan(page, t);

  await pressExactButton(page, "Markers");
  await dragOnPlan(page, [
    [0.5, 0.5],
    [0.8, 0.2],
  ]);
  await pressExactButton(page, SAVE);
  await expect(page.getByRole("button", { name: SAVE })).toBeDisabled();
  await drawLine(page);
  await dragOnPlan(page, [
    [0.2, 0.8],
    [0.6, 0.8],
  ]);
  await pressExactButton(page, "Undo");
  await pressExactButton(page, "Erase");
  await tapPlan(page, [0.8, 0.2]);
  await pressExactButton(page, SAVE);
  await goOnline(page);

  await waitForUpToDate(page);
  expect((await fetchRevisions(technician, plan)).slice(2)).toMatchObject([
    { markers: [buildNearMarker(units[0], 0.8, 0.2)], strokes: [] },
    { markers: [], strokes: [{ points: expect.any(Array) }] },
  ]);
});

test("unsaved edits survive a restart, and leaving asks before it discards them", async ({
  technician,
  openDevice,
  t,
}) => {
  const page = await openDevice(technician);
  await openPlan(page, t);
  await drawLine(page);
  await pressExactButton(page, "Back");
  await pressExactButton(page, "Keep editing");

  await page.reload();
  await openPlan(page, t);

  await expect(page.getByRole("button", { name: SAVE })).toBeEnabled();
  await pressExactButton(page, "Back");
  await pressExactButton(page, t("forms.discard"));
  await expect(page.getByRole("button", { name: /Basement/ })).not.toContainText("Unsaved");
});

test("in Arabic, a tap after zooming and panning selects the marker under it", async ({
  admin,
  safetyManager,
  openDevice,
}) => {
  const t = createTranslator("ar");
  await saveRevision(admin, plan, {
    placed_markers: [{ equipment_id: units[1].id, x: 0.2, y: 0.4 }],
  });
  const page = await openDevice(safetyManager, { language: "ar" });
  await openPlan(page, t);
  const { width } = await getCanvas(page).locator("img").boundingBox();
  await pressExactButton(page, t("attachments.zoomIn"));
  await expect
    .poll(async () => (await getCanvas(page).locator("img").boundingBox()).width)
    .toBeCloseTo(width * 2, 0);
  await dragOnPlan(page, [
    [0.45, 0.6],
    [0.65, 0.6],
  ]);

  await tapPlan(page, [0.2, 0.4]);

  await expect(page.getByRole("button", { name: /Foam 9 l/ })).toBeVisible();
});

test("an added plan keeps 4096 pixels, and the office can delete it", async ({
  admin,
  openDevice,
  t,
}) => {
  const page = await openDevice(admin);
  await openSitePlans(page, t);
  await pressExactButton(page, "Add floor plan");
  await page.getByRole("textbox", { name: "Name" }).fill("Roof");
  await pickFile(page, "Gallery", await createRotatedPhoto(page, { width: 5000, height: 1250 }));
  await expect(page.getByRole("img", { name: "Image of the plan" })).toBeVisible();

  await pressExactButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Roof" })).toBeVisible();
  await expect
    .poll(() => pullRows(admin, "floor_plans"))
    .toContainEqual(expect.objectContaining({ image_width: 1024, image_height: 4096 }));
  await pressExactButton(page, "Edit plan details");
  await pressExactButton(page, "Delete floor plan");
  await pressExactButton(page, "Delete");
  await expect(page.getByRole("button", { name: /Basement/ })).toBeVisible();
  await expect.poll(() => pullRows(admin, "floor_plans")).toHaveLength(1);
});

test("a plan added as a PNG stays a PNG", async ({ admin, browser, openDevice, t }) => {
  const page = await openDevice(admin);
  await openSitePlans(page, t);
  await pressExactButton(page, "Add floor plan");
  await page.getByRole("textbox", { name: "Name" }).fill("Roof");
  await pickFile(page, "Gallery", await createPlanImage(browser));
  await expect(page.getByRole("img", { name: "Image of the plan" })).toBeVisible();

  await pressExactButton(page, "Save");

  await expect
    .poll(() => pullRows(admin, "attachments"))
    .toContainEqual(expect.objectContaining({ file_name: "plan.png", mime_type: "image/png" }));
});
