import { deriveInterventionId } from "../../mobile/src/domain/derivedIds";
import { captureScreen, captureWithText, expect, getButton, insertRow, test } from "../support";
import { createDueSite, createRound, getDate, skipStops } from "../support/rounds";

const SITES = [
  { name: "Northgate School", address: "2 College Road", lat: 45.5, lng: 9.2 },
  { name: "Harbour Hotel", address: "14 Quay Street", lat: 45.48, lng: 9.18, equipmentCount: 24 },
  { name: "Mill Lane Depot", address: "7 Mill Lane", lat: 45.42, lng: 9.27, dueInDays: -12 },
  { name: "Riverside Clinic", address: "31 River Walk", equipmentCount: 6, dueInDays: 25 },
];
const LONG_SUFFIX = " and International Conference Centre, East Wing";
const WINDOWS = [
  ["08:00", "10:00"],
  ["10:30", "12:00"],
  ["13:00", "15:00"],
];
const LOCATED_DEVICE = {
  permissions: ["geolocation"],
  geolocation: { latitude: 45.46, longitude: 9.19 },
};

function createSites(admin, hasLongText) {
  const suffix = hasLongText ? LONG_SUFFIX : "";
  return Promise.all(
    SITES.map((site) =>
      createDueSite(admin, { ...site, name: site.name + suffix, access_notes: "Key at reception" }),
    ),
  );
}

test("a technician's day", async ({ admin, technician, openDevice, t, hasLongText }) => {
  const page = await openDevice(technician, LOCATED_DEVICE);
  await captureWithText(page, t("rounds.today.emptyTitle"), "rounds-today-empty");

  const sites = await createSites(admin, hasLongText);
  const technicians = [technician];
  await createRound(admin, { sites, technicians, date: getDate(2), name: "North side" });
  await getButton(page, t("rounds.upcoming.title")).click();
  await captureWithText(page, "North side", "rounds-upcoming");
  await getButton(page, t("common.back")).click();

  const round = await createRound(admin, { sites, technicians, windows: WINDOWS });
  await skipStops(technician, round.stops.slice(0, 1), "Closed for exams");
  await expect(page.getByText("Closed for exams")).toBeVisible();
  await captureWithText(page, t("rounds.deviceCount", { count: 24 }), "rounds-today");

  await getButton(page, "Mill Lane Depot").click();
  await captureWithText(page, t("rounds.deviceCount", { count: 1 }), "rounds-stop");
  await getButton(page, t("rounds.stop.skip")).click();
  await getButton(page, t("rounds.skip.confirm")).click();
  await captureWithText(page, t("forms.required"), "rounds-skip");
  await getButton(page, t("common.close")).click();

  await getButton(page, t("rounds.today.viewRound")).click();
  await captureWithText(page, technician.name, "rounds-detail");
  await page
    .getByRole("tab", { name: t("rounds.detail.map") })
    .last()
    .click();
  await captureScreen(page, "rounds-detail-map");
  await getButton(page, t("common.back")).click();

  await skipStops(technician, round.stops, "Road closed");
  await captureWithText(page, t("rounds.today.doneTitle"), "rounds-today-done");

  await createRound(admin, { sites: sites.slice(2, 3), technicians, date: getDate(-3) });
  await insertRow(technician, "interventions", { site_id: sites[0].id, equipment_ids: [] });
  await page.getByText(t("rounds.today.otherWork")).scrollIntoViewIfNeeded();
  await captureScreen(page, "rounds-today-unfinished");
});

test("the office's week", async ({
  admin,
  technician,
  secondTechnician,
  openDevice,
  t,
  hasLongText,
}) => {
  const sites = await createSites(admin, hasLongText);
  const page = await openDevice(admin);
  await page.getByRole("tab", { name: t("navigation.rounds") }).click();
  await captureWithText(page, t("rounds.plan.title"), "rounds-week-empty");

  await getButton(page, t("rounds.plan.title")).click();
  await captureWithText(page, t("rounds.plan.dueEyebrow"), "rounds-plan-settings");
  await getButton(page, t("rounds.plan.propose")).click();
  await getButton(page, "Harbour Hotel").click();
  await captureWithText(page, t("rounds.plan.leaveOut"), "rounds-plan-move");
  await page.getByRole("radio", { name: t("rounds.plan.leaveOut") }).click();
  await captureWithText(page, t("rounds.plan.adjustHint"), "rounds-plan-proposal");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("common.back")).click();

  await createRound(admin, { sites, technicians: [secondTechnician], date: getDate(1) });
  await createRound(admin, { sites: sites.slice(2), technicians: [], date: getDate(2) });
  await createRound(admin, { sites: sites.slice(3), technicians: [technician], date: getDate(-8) });
  const technicians = [technician, secondTechnician];
  const round = await createRound(admin, { sites, technicians, windows: WINDOWS, name: "Centre" });
  const [skippedStop, , { id: round_stop_id, site_id }] = round.stops;
  await skipStops(admin, [skippedStop], "Closed for exams");
  const start = { site_id, round_stop_id, equipment_ids: [] };
  await insertRow(technician, "interventions", start, deriveInterventionId(round_stop_id, 0));
  await captureWithText(
    page,
    t("rounds.progress", { finishedCount: 1, stopCount: 4 }),
    "rounds-week",
  );

  await getButton(page, "Centre").click();
  await captureWithText(page, t("rounds.detail.edit"), "rounds-detail-office");
  await getButton(page, t("rounds.detail.edit")).click();
  await captureWithText(page, t("rounds.editor.windowStart"), "rounds-editor");
  const hotelCard = page.getByRole("group", { name: "Harbour Hotel" });
  await hotelCard.scrollIntoViewIfNeeded();
  await captureScreen(page, "rounds-editor-stops");
  await hotelCard.getByRole("button", { name: t("rounds.coverage.change") }).click();
  await captureWithText(page, "22-88100", "rounds-editor-equipment");
});
