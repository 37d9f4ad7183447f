import {
  captureScreen,
  captureWithText,
  expect,
  openTab,
  pressButton,
  readOpenPdf,
  test,
} from "../support";
import { CAMERA_LAUNCH_OPTIONS, showEmptyFrame } from "../support/camera";
import { createRound, getDate } from "../support/rounds";
import { createSiteWithUnits, submitCode } from "../support/scan";

const LONG_SUFFIX = " and International Conference Centre, East Wing";
const SITES = [
  { name: "Northgate School", lat: 45.5, lng: 9.15, dueInDays: 90 },
  { name: "Mill Lane Depot", lat: 45.43, lng: 9.24, dueInDays: 10 },
  { name: "Riverside Clinic", lat: 45.505, lng: 9.25, dueInDays: 90 },
  { name: "Riverside Annex", lat: 45.506, lng: 9.252, dueInDays: 90 },
  { name: "Old Brewery", dueInDays: 90 },
];

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });
test.beforeEach(() => showEmptyFrame());

function createHotel(admin, hasLongText) {
  const suffix = hasLongText ? LONG_SUFFIX : "";
  const units = [
    { type: `Powder 6 kg${suffix}`, qr_code: "EQ-0042", last_done: getDate(-200) },
    { type: "CO₂ 5 kg", location: "Plant room" },
    { type: "Hose reel", location: "Stair B" },
  ];
  const site = { name: `Harbour Hotel${suffix}`, address: "14 Quay Street", lat: 45.46, lng: 9.17 };
  return createSiteWithUnits(admin, units, site);
}

test("scanning", async ({ admin, technician, openDevice, t, hasLongText }) => {
  await createHotel(admin, hasLongText);
  const page = await openDevice(technician, { permissions: ["camera"], hasNfc: true });
  await openTab(page, t("navigation.scan"));
  await captureWithText(page, t("scan.nfc.read"), "scan-camera");
  await pressButton(page, t("scan.nfc.read"));
  await captureWithText(page, t("scan.nfc.waiting"), "scan-nfc");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("scan.manual.open"));
  await captureWithText(page, t("scan.manual.submit"), "scan-manual");
  await submitCode(page, t, "EQ42");
  await captureWithText(page, t("scan.unknown.nearMatches"), "scan-unknown");

  const deniedPage = await openDevice(technician, { permissions: [] });
  await openTab(deniedPage, t("navigation.scan"));
  await captureWithText(deniedPage, t("scan.denied.title"), "scan-denied");
});

test("the map", async ({ admin, technician, openDevice, t, hasLongText }) => {
  const geolocation = { latitude: 45.475, longitude: 9.21 };
  const page = await openDevice(technician, { permissions: ["geolocation"], geolocation });
  await openTab(page, t("navigation.map"));
  await captureWithText(page, t("map.emptyTitle"), "map-empty");

  const sites = [await createHotel(admin, hasLongText)];
  for (const { dueInDays, ...site } of SITES) {
    sites.push(await createSiteWithUnits(admin, [{ last_done: getDate(dueInDays - 180) }], site));
  }
  await createRound(admin, { sites: sites.slice(0, 4), technicians: [technician] });
  await expect(page.getByText(t("map.unplacedCount", { count: 1 }))).toBeVisible();
  await page.reload();
  await openTab(page, t("navigation.map"));
  await captureWithText(page, t("map.nearMe"), "map");
  await pressButton(page, "Harbour Hotel");
  await captureWithText(page, t("map.openSite"), "map-card");
  await pressButton(page, t("map.nearMe"));
  await captureWithText(page, "Riverside Annex", "map-near-me");
  await pressButton(page, t("common.close"));

  await openTab(page, t("navigation.today"));
  await pressButton(page, t("rounds.today.viewRound"));
  await page
    .getByRole("tab", { name: t("rounds.detail.map") })
    .last()
    .click();
  await captureWithText(page, "Mill Lane Depot", "map-round");
});

test("labels, search and a site's position", async ({ admin, openDevice, t, hasLongText }) => {
  await createHotel(admin, hasLongText);
  const page = await openDevice(admin);
  await openTab(page, t("navigation.more"));
  await pressButton(page, t("navigation.labels"));
  await captureWithText(page, "EQ-0042", "labels");
  await pressButton(page, t("labels.create"));
  await expect(
    page.locator("dialog[data-uri] iframe").contentFrame().locator("canvas"),
  ).toBeVisible();
  await captureScreen(page, "labels-pdf");
  await readOpenPdf(page);

  await pressButton(page, t("common.back"));
  await pressButton(page, t("navigation.search"));
  await captureWithText(page, t("search.emptyTitle"), "search-empty");
  await page.getByRole("searchbox", { name: t("search.placeholder") }).fill("harb");
  await captureWithText(page, "Hose reel", "search");

  await pressButton(page, /^\W*Harbour Hotel/);
  await openTab(page, t("sites.tabs.details"));
  await pressButton(page, t("sites.location"));
  await captureWithText(page, t("map.position.useCurrent"), "map-position");
});
