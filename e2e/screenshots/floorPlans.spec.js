import { captureScreen, expect, test } from "../support";
import { pickFile, pressExactButton } from "../support/attachments";
import {
  createPlanImage,
  dragOnPlan,
  getCanvas,
  openPlan,
  saveRevision,
  seedPlan,
  tapPlan,
} from "../support/floorPlans";
import { getDate } from "../support/rounds";

const POSITIONS = [
  [0.2, 0.55],
  [0.76, 0.5],
  [0.7, 0.88],
  [0.17, 0.28],
  [0.85, 0.12],
];
const LOOP = Array.from({ length: 13 }, (_, index) => [
  0.76 + 0.14 * Math.cos(index / 1.9),
  0.5 + 0.07 * Math.sin(index / 1.9),
]);

function placeUnits(units, getPosition) {
  return units.map(({ id }, index) => {
    const [x, y] = getPosition(index);
    return { equipment_id: id, x, y };
  });
}

test("a floor plan", async ({ browser, admin, technician, openDevice, t }) => {
  const stopOptions = {
    units: [{}, { last_done: getDate(-200) }, { last_done: getDate(-170) }, {}, {}],
  };
  const { plan, units } = await seedPlan({
    browser,
    admin,
    technicians: [technician],
    stopOptions,
  });
  await saveRevision(admin, plan, {
    placed_markers: placeUnits(units, (index) => POSITIONS[index]),
  });
  const page = await openDevice(technician);
  const goBack = () => pressExactButton(page, t("common.back"));
  await openPlan(page, t);
  await pressExactButton(page, t("plans.tools.draw"));
  await dragOnPlan(page, LOOP);
  await pressExactButton(page, t("plans.tools.pan"));
  await tapPlan(page, POSITIONS[0]);
  await captureScreen(page, "plans-editor");

  await saveRevision(admin, plan, {});
  await pressExactButton(page, t("plans.save"));
  await expect(
    page.getByText(t("errors.plan_conflict", { user_name: admin.name, revision: 4 })),
  ).toBeVisible();
  await captureScreen(page, "plans-conflict");
  await pressExactButton(page, t("plans.dismiss"));

  await pressExactButton(page, t("plans.history"));
  const secondRevision = page.getByText(t("plans.revision", { revision: 2 }), { exact: true });
  await secondRevision.waitFor();
  await captureScreen(page, "plans-history");
  await secondRevision.click();
  await expect(getCanvas(page).locator("img")).toBeVisible();
  await captureScreen(page, "plans-revision");
  await goBack();

  await page.getByRole("button", { name: /EQ-0042/ }).click();
  await page.getByText(t("plans.locatedOn", { name: plan.name })).waitFor();
  await captureScreen(page, "plans-equipment-card");
  await goBack();
  await goBack();
  await captureScreen(page, "plans-of-site");
  await pressExactButton(page, t("plans.add"));
  await pickFile(page, t("attachments.library"), await createPlanImage(browser));
  await page.getByRole("img", { name: t("plans.image") }).waitFor();
  await captureScreen(page, "plans-form");
});

test("a floor plan with 500 markers", async ({ browser, admin, safetyManager, openDevice, t }) => {
  const stopOptions = {
    units: Array.from({ length: 500 }, (_, index) => ({ last_done: getDate(-(index * 37) % 195) })),
  };
  const { plan, units } = await seedPlan({ browser, admin, technicians: [admin], stopOptions });
  const getPosition = (index) => [
    0.1 + (index % 20) * 0.042,
    0.08 + Math.floor(index / 20) * 0.035,
  ];
  await saveRevision(admin, plan, { placed_markers: placeUnits(units, getPosition) });
  const page = await openDevice(safetyManager);
  await openPlan(page, t);
  await captureScreen(page, "plans-500-markers");

  await pressExactButton(page, t("attachments.zoomIn"));
  await pressExactButton(page, t("attachments.zoomIn"));
  await expect(getCanvas(page).getByText("292")).toBeInViewport();
  await expect(getCanvas(page).getByText("286", { exact: true })).not.toBeInViewport();
  await captureScreen(page, "plans-500-markers-zoomed");
});
