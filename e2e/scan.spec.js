import {
  expect,
  getHeading,
  goOffline,
  goOnline,
  insertRow,
  openTab,
  presentNfcTag,
  pressButton,
  pullRows,
  readOpenPdf,
  test,
  waitForUpToDate,
} from "./support";
import {
  CAMERA_LAUNCH_OPTIONS,
  showEmptyFrame,
  showFirstLabel,
  showQrCode,
} from "./support/camera";
import { createStop, openStop } from "./support/interventions";
import { createSiteWithUnits, submitCode } from "./support/scan";

const WITH_CAMERA = { permissions: ["camera"] };

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });
test.beforeEach(() => showEmptyFrame());

test("acceptance check 2: a known QR code opens its equipment, and an unknown one offers link or create", async ({
  admin,
  technician,
  openDevice,
}) => {
  await createSiteWithUnits(admin, [{ qr_code: "EQ-0042" }]);
  const page = await openDevice(technician, WITH_CAMERA);

  showQrCode("EQ-0042");
  await openTab(page, "Scan");
  await expect(getHeading(page, "Powder 6 kg")).toBeVisible();

  showQrCode("EQ-0917");
  await pressButton(page, "Back");
  await expect(getHeading(page, "No equipment has this code")).toBeVisible();
  await expect(page.getByRole("button", { name: "Link to equipment" })).toBeVisible();
  await pressButton(page, "Create equipment");
  await expect(page.getByRole("textbox", { name: "QR code" })).toHaveValue("EQ-0917");
});

test("acceptance check 11: a denied camera shows the explanation and a manual entry that works", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  await createSiteWithUnits(admin, [{ qr_code: "EQ-0042" }]);
  const page = await openDevice(technician, { permissions: [] });

  await openTab(page, "Scan");
  await expect(page.getByText(t("scan.denied.message"))).toBeVisible();
  await submitCode(page, t, "eq-0042");

  await expect(getHeading(page, "Powder 6 kg")).toBeVisible();
});

test("scanning 012345 offers the unit that is stored as 12345", async ({ admin, openDevice }) => {
  await createSiteWithUnits(admin, [{ barcode: "12345" }]);
  const page = await openDevice(admin, WITH_CAMERA);

  showQrCode("012345");
  await openTab(page, "Scan");
  await expect(page.getByText("Did you mean")).toBeVisible();
  await pressButton(page, "Powder 6 kg");

  await expect(getHeading(page, "Powder 6 kg")).toBeVisible();
});

test("an NFC tag that was linked offline opens its equipment and reaches the server", async ({
  admin,
  technician,
  openDevice,
}) => {
  await createSiteWithUnits(admin, [{}]);
  const page = await openDevice(technician, { ...WITH_CAMERA, hasNfc: true });
  await goOffline(page);
  await openTab(page, "Scan");
  await pressButton(page, "NFC tag");
  await presentNfcTag(page, "04A224B2C35E80");
  await pressButton(page, "Link to equipment");
  await page.getByRole("radio", { name: "Powder 6 kg" }).click();
  await expect(getHeading(page, "Powder 6 kg")).toBeVisible();
  await pressButton(page, "Back");

  await pressButton(page, "NFC tag");
  await presentNfcTag(page, "04:a2:24:b2:c3:5e:80");

  await expect(getHeading(page, "Powder 6 kg")).toBeVisible();
  await goOnline(page);
  await waitForUpToDate(page);
  expect(await pullRows(admin, "equipment")).toMatchObject([{ nfc_uid: "04A224B2C35E80" }]);
});

test("a passing unit takes two taps, and Back then leads to the list of units", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  const template = await insertRow(admin, "checklist_templates", {
    name: "Visual check",
    items: [{ key: "seal", label: "Seal intact", type: "bool", required: true }],
  });
  const units = ["Foam 9 l", "Hose reel"].map((type) => ({
    type,
    checklist_template_id: template.id,
  }));
  await createStop(admin, [technician], { units });
  const page = await openDevice(technician, WITH_CAMERA);
  await openStop(page, t);
  showQrCode("EQ-0042");
  await pressButton(page, /^Scan$/);
  await expect(getHeading(page, "Foam 9 l")).toBeVisible();

  showQrCode("EQ-0043");
  await pressButton(page, "All fine");
  await pressButton(page, "Scan next");

  await expect(getHeading(page, "Hose reel")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByText("1 of 2 checked")).toBeVisible();
});

test("the camera fills a code field of the equipment form", async ({ admin, openDevice }) => {
  await createSiteWithUnits(admin, [{}]);
  const page = await openDevice(admin, WITH_CAMERA);
  await pressButton(page, "Harbour Hotel");
  await pressButton(page, "Powder 6 kg");
  await pressButton(page, "Edit equipment");

  showQrCode("EQ-0500");
  await pressButton(page, "Scan: QR code");

  await expect(page.getByRole("textbox", { name: "QR code" })).toHaveValue("EQ-0500");
});

test("a label from the rendered PDF opens its equipment on another device", async ({
  admin,
  technician,
  openDevice,
}) => {
  await createSiteWithUnits(admin, [{ type: "Hose reel" }, { qr_code: "EQ-0042" }]);
  const officePage = await openDevice(admin);
  await openTab(officePage, "More");
  await pressButton(officePage, "Labels");
  await pressButton(officePage, "Create PDF");
  showFirstLabel(await readOpenPdf(officePage));
  await waitForUpToDate(officePage);

  const page = await openDevice(technician, WITH_CAMERA);
  await openTab(page, "Scan");

  await expect(getHeading(page, "Hose reel")).toBeVisible();
});
