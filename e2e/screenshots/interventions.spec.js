import {
  captureScreen,
  chooseFile,
  expect,
  goOffline,
  goOnline,
  pullRows,
  pushEntries,
  test,
  waitForUpToDate,
} from "../support";
import {
  createRotatedPhoto,
  createStop,
  getItemCard,
  openStop,
  openUnit,
} from "../support/interventions";
import { createCompletedVisit, openSignature, signAndClose } from "../support/signing";

const LONG_SITE_NAME = "Harbour Hotel and Conference Centre, North Wing and Annexes";
const UNITS = [
  {},
  { type: "CO₂ 5 kg" },
  { type: "Foam 9 l", location: "Plant room" },
  { type: "Hose reel", location: "Stair B", checklist_template_id: null },
  { type: "CO₂ 2 kg", location: "Archive" },
];

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function updateIntervention(member, payload) {
  const [{ id }] = await pullRows(member, "interventions");
  await pushEntries(member, [{ table: "interventions", op: "update", row_id: id, payload }]);
}

test.beforeEach(({ admin, technician, secondTechnician, hasLongText }) =>
  createStop(admin, [technician, secondTechnician], {
    siteName: hasLongText ? LONG_SITE_NAME : undefined,
    units: UNITS,
  }),
);

test("the checklist of an intervention", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  const page = await openDevice(technician);
  const pressureInput = getItemCard(page, "pressure").getByRole("textbox");
  await openStop(page, t);
  await openUnit(page);
  await expect(pressureInput).toBeVisible();
  await captureScreen(page, "inspection-new");

  await getItemCard(page, "seal")
    .getByRole("radio", { name: t("common.no") })
    .click();
  await getItemCard(page, "seal")
    .getByRole("radio", { name: t("common.yes") })
    .click();
  await pressureInput.fill("11.2");
  await expect(getItemCard(page, "pressure").getByText(t("inspections.addNote"))).toBeVisible();
  await captureScreen(page, "inspection");

  await press(page, t("inspections.itemMenu", { label: "Seal and safety pin intact" }));
  await expect(page.getByText(t("inspections.history"), { exact: true })).toBeVisible();
  await captureScreen(page, "inspection-item-history");
  await press(page, t("common.close"));

  await press(page, t("inspections.nextUnit"));
  await press(page, t("inspections.allFine"));
  await pressureInput.fill("14");
  await goOffline(page);
  await chooseFile(
    page.getByRole("button", { name: t("photos.take") }),
    await createRotatedPhoto(page),
  );
  await expect(page.getByText(t("photos.waiting"))).toBeVisible();
  await page.getByText(t("inspections.equipmentDetails")).scrollIntoViewIfNeeded();
  await captureScreen(page, "inspection-photo");
  await goOnline(page);

  await press(page, t("common.back"));
  await openUnit(page, "EQ-0045");
  await page.getByRole("radio", { name: t("outcomes.passed") }).click();
  await expect(page.getByRole("radio", { name: t("outcomes.passed") })).toBeChecked();
  await captureScreen(page, "inspection-without-checklist");

  await press(page, t("inspections.nextUnit"));
  await expect(pressureInput).toBeVisible();
  await page.getByRole("button", { name: t("inspections.cannotCheck") }).click();
  await page
    .getByRole("textbox", { name: t("inspections.reason") })
    .fill("Room locked, no key on site");
  await captureScreen(page, "inspection-not-reached");
  await press(page, t("common.back"));

  const secondPage = await openDevice(secondTechnician);
  await openStop(secondPage, t);
  await openUnit(secondPage, "EQ-0044");
  await expect(
    page.getByText(t("interventions.isOnUnit", { name: secondTechnician.name })),
  ).toBeVisible();
  await captureScreen(page, "intervention");

  await press(page, t("interventions.signAndClose"));
  await expect(getItemCard(page, "pressure")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "inspection-blocked");

  await waitForUpToDate(page);
  await updateIntervention(admin, { status: "cancelled" });
  await expect(pressureInput).toBeHidden();
  await captureScreen(page, "inspection-read-only");
  await press(page, t("common.back"));
  await captureScreen(page, "intervention-cancelled");

  await press(page, t("interventions.followUp"));
  await press(page, t("newIntervention.presets.all", { number: UNITS.length }));
  await captureScreen(page, "new-intervention");
});

test("the notes and time of an intervention", async ({
  technician,
  secondTechnician,
  openDevice,
  t,
}) => {
  const page = await openDevice(technician);
  await openStop(page, t);
  await press(page, t("interventions.menu"));
  await captureScreen(page, "intervention-menu");
  await press(page, t("common.close"));

  await page.getByRole("tab", { name: t("interventions.tabs.time") }).click();
  await captureScreen(page, "intervention-time-empty");
  await press(page, t("time.add"));
  await page.getByRole("textbox", { name: t("time.minutes") }).fill("42");
  await captureScreen(page, "intervention-add-time");
  await press(page, t("common.save"));
  await press(page, t("time.start"));
  await expect(page.getByText(t("time.running"))).toBeVisible();
  await captureScreen(page, "intervention-time");

  await waitForUpToDate(page);
  await page.getByRole("tab", { name: t("interventions.tabs.notes") }).click();
  await goOffline(page);
  await page.getByRole("textbox").fill("Replaced two safety pins in the basement corridor.");
  await captureScreen(page, "intervention-notes");
  await updateIntervention(secondTechnician, {
    notes: "The archive was locked. Ask reception for the key.",
    version: 0,
  });
  await goOnline(page);
  await expect(page.getByText(t("notes.conflictMessage"))).toBeVisible();
  await captureScreen(page, "intervention-notes-conflict");
});

test("a closed intervention", async ({ organisation, admin, openDevice, t }) => {
  const technician = await organisation.addMember("technician", { name: "Sam Rivera" });
  const outcomes = ["passed", "failed", "not_accessible"];
  await createCompletedVisit({ admin, technician }, { outcomes });
  const page = await openDevice(technician);
  await openSignature(page, t);
  await signAndClose(page, t);
  await press(page, t("common.back"));
  await expect(page.getByText(t("interventions.finishedHint"))).toBeVisible();
  await captureScreen(page, "intervention-closed");

  await openUnit(page, "22-88101");
  await expect(page.getByText("Valve leaks")).toBeVisible();
  await captureScreen(page, "inspection-closed");
});
