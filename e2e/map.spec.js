import {
  expect,
  getHeading,
  openTab,
  pressButton,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import { createSiteWithUnits } from "./support/scan";

test("a cluster opens into pins, and a pin into the site's card", async ({
  admin,
  technician,
  openDevice,
}) => {
  await createSiteWithUnits(admin, [{}], { name: "Harbour Hotel", lat: 45.46, lng: 9.19 });
  await createSiteWithUnits(admin, [{}], { name: "Mill Lane Depot", lat: 45.47, lng: 9.2 });
  await createSiteWithUnits(admin, [{}], { name: "Riverside Clinic", lat: 41.9, lng: 12.5 });
  const page = await openDevice(technician);
  await openTab(page, "Map");

  await pressButton(page, "Group of 2 places");
  await pressButton(page, "Harbour Hotel");

  await expect(getHeading(page, "Harbour Hotel")).toBeVisible();
  await expect(page.getByText("Extinguishers")).toBeVisible();
  await expect(page.getByRole("button", { name: "Directions" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Near me" })).toBeHidden();
});

test("dragging moves the pins", async ({ admin, technician, openDevice }) => {
  await createSiteWithUnits(admin, [{}], { lat: 45.46, lng: 9.19 });
  const page = await openDevice(technician);
  await openTab(page, "Map");
  const pin = page.getByRole("button", { name: "Harbour Hotel" });
  const { x, y } = await pin.boundingBox();

  await page.mouse.move(x - 80, y - 80);
  await page.mouse.down();
  await page.mouse.move(x + 20, y - 80, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 50);
});

test("the office places a site by tapping the map near its own position", async ({
  admin,
  openDevice,
}) => {
  await createSiteWithUnits(admin, [{}]);
  const geolocation = { latitude: 45.46, longitude: 9.19 };
  const page = await openDevice(admin, { permissions: ["geolocation"], geolocation });
  await openTab(page, "More");
  await pressButton(page, /^Map/);
  await pressButton(page, /^Show$/);
  await pressButton(page, "Harbour Hotel");
  const coordinatesField = page.getByRole("textbox", { name: "Coordinates" });
  await pressButton(page, "Use my position");
  await expect(coordinatesField).toHaveValue("45.460000, 9.190000");

  await page.getByTestId("map-background").click({ position: { x: 60, y: 120 } });
  await expect(coordinatesField).toHaveValue(/^45\.46\d+, 9\.18\d+$/);
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: "Near me" })).toBeVisible();
  await waitForUpToDate(page);
  const [site] = await pullRows(admin, "sites");
  expect(site).toMatchObject({ lat: expect.closeTo(45.46, 2), lng: expect.closeTo(9.19, 2) });
});
