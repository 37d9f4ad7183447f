import {
  chooseFile,
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  pullRows,
  pushEntries,
  test,
  waitForUpToDate,
} from "./support";
import {
  createRotatedPhoto,
  createStop,
  getItemCard,
  openStop,
  openUnit,
} from "./support/interventions";

const DAY_MS = 24 * 60 * 60 * 1000;

const getChoice = (page, itemKey, name) => getItemCard(page, itemKey).getByRole("radio", { name });
const getPressureInput = (page) => page.getByRole("textbox", { name: "Pressure", exact: true });
const getNotesInput = (page) => page.getByRole("textbox", { name: "Notes for the report" });

let openAtStop;

test.beforeEach(async ({ admin, technician, secondTechnician, openDevice, t }) => {
  await createStop(admin, [technician, secondTechnician]);
  openAtStop = async (member) => {
    const page = await openDevice(member);
    await openStop(page, t);
    await waitForUpToDate(page);
    return page;
  };
});

test("acceptance check 3: offline answers and a photo reach a second device", async ({
  technician,
  secondTechnician,
}) => {
  const page = await openAtStop(technician);
  await openUnit(page);
  await goOffline(page);

  await getChoice(page, "seal", "Yes").click();
  await getPressureInput(page).fill("14,1");
  await getChoice(page, "sign", "Yes").click();
  await chooseFile(
    page.getByRole("button", { name: "Take photo" }),
    await createRotatedPhoto(page),
  );

  await expect(getChoice(page, "seal", "Yes")).toBeChecked();
  await expect(getItemCard(page, "label").locator("img")).toBeVisible();
  await expect(getSyncBadge(page)).toContainText("4 pending");

  await goOnline(page);
  await waitForUpToDate(page, { timeout: 10_000 });

  const secondPage = await openAtStop(secondTechnician);
  await openUnit(secondPage);
  await expect(getChoice(secondPage, "seal", "Yes")).toBeChecked();
  await expect(getPressureInput(secondPage)).toHaveValue("14.1");
  await expect(getChoice(secondPage, "sign", "Yes")).toBeChecked();
  await expect(getItemCard(secondPage, "label").locator("img")).toBeVisible();
});

test("acceptance check 4: a colleague sees an answer without touching anything", async ({
  technician,
  secondTechnician,
}) => {
  const page = await openAtStop(technician);
  const secondPage = await openAtStop(secondTechnician);
  await openUnit(secondPage);
  await expect(page.getByText(`${secondTechnician.name} is on it`)).toBeVisible();
  await openUnit(page);

  await getChoice(page, "seal", "Yes").click();

  await expect(getChoice(secondPage, "seal", "Yes")).toBeChecked({ timeout: 3000 });
});

test("acceptance check 5: a missing required item blocks signing and is highlighted", async ({
  technician,
}) => {
  const page = await openAtStop(technician);
  await openUnit(page);
  await page.getByRole("button", { name: "All fine" }).click();
  await getPressureInput(page).fill("14");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("3 of 5", { exact: true })).toBeVisible();

  await page.getByRole("button", { name: "Sign & close" }).click();

  await expect(page.getByRole("alert")).toContainText("“Photo of the label” needs an answer.");
  await expect(getItemCard(page, "label").getByText("Required")).toBeInViewport();
});

test("an answer replaces one from a device whose clock is a day ahead", async ({
  technician,
  secondTechnician,
}) => {
  const page = await openAtStop(technician);
  const secondPage = await openAtStop(secondTechnician);
  await openUnit(page);
  await openUnit(secondPage);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await getChoice(page, "seal", "Yes").click();
  await expect(getChoice(secondPage, "seal", "Yes")).toBeChecked();

  await getChoice(secondPage, "seal", "No").click();

  await expect(getChoice(page, "seal", "No")).toBeChecked();
  await expect(getItemCard(page, "seal")).toContainText("1 earlier answer");
});

test("a note and a changed value are both kept when the screen is left at once", async ({
  technician,
}) => {
  const page = await openAtStop(technician);
  const noteInput = page.getByRole("textbox", { name: "Note on Pressure" });
  await openUnit(page);
  await getPressureInput(page).fill("11");
  await page.getByRole("button", { name: "Add a note" }).click();

  await noteInput.fill("Gauge sticks");
  await getPressureInput(page).fill("11.2");
  await page.getByRole("button", { name: "Back" }).click();

  await openUnit(page);
  await expect(noteInput).toHaveValue("Gauge sticks");
  await expect(getPressureInput(page)).toHaveValue("11.2");
});

test("a photo with EXIF orientation 6 is stored upright at 2048 px", async ({ technician }) => {
  const page = await openAtStop(technician);
  await openUnit(page);
  const photo = await createRotatedPhoto(page, { width: 4032, height: 3024 });

  await chooseFile(page.getByRole("button", { name: "Choose a photo" }), photo);

  const image = getItemCard(page, "label").locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 1536, { timeout: 30_000 });
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
});

test("conflicting notes show side by side and both can be kept", async ({
  technician,
  secondTechnician,
}) => {
  const page = await openAtStop(technician);
  const [{ id }] = await pullRows(technician, "interventions");
  await page.getByRole("tab", { name: "Notes" }).click();
  await goOffline(page);
  await getNotesInput(page).fill("Gate code is 4711");
  await expect(getSyncBadge(page)).toContainText("1 pending");
  const payload = { notes: "Lift out of order", version: 0 };
  await pushEntries(secondTechnician, [
    { table: "interventions", op: "update", row_id: id, payload },
  ]);
  await goOnline(page);
  await expect(page.getByRole("group", { name: "Yours" })).toContainText("Gate code is 4711");
  await expect(page.getByRole("group", { name: "Theirs" })).toContainText("Lift out of order");

  await page.getByRole("button", { name: "Keep both" }).click();

  await expect
    .poll(() => pullRows(technician, "interventions"))
    .toMatchObject([{ notes: "Lift out of order\n\nGate code is 4711" }]);
  await waitForUpToDate(page);
});

test("work refused by a cancelled intervention moves to a follow-up", async ({
  admin,
  technician,
}) => {
  const page = await openAtStop(technician);
  const [{ id }] = await pullRows(technician, "interventions");
  await openUnit(page);
  await goOffline(page);
  await page.getByRole("button", { name: "All fine" }).click();
  await chooseFile(
    page.getByRole("button", { name: "Take photo" }),
    await createRotatedPhoto(page),
  );
  await expect(getSyncBadge(page)).toContainText("2 pending");
  await pushEntries(admin, [
    { table: "interventions", op: "update", row_id: id, payload: { status: "cancelled" } },
  ]);
  await goOnline(page);
  await expect(getSyncBadge(page)).toContainText("attention");

  await getSyncBadge(page).click();
  await expect(page.getByRole("img", { name: "1 photo" })).toBeVisible();
  await page.getByRole("button", { name: "Move to a follow-up" }).click();
  await page.getByRole("button", { name: "Start intervention" }).click();

  await expect(page.getByText("3 of 5", { exact: true })).toBeVisible();
  await waitForUpToDate(page);
  const followUp = (await pullRows(technician, "interventions")).find((row) => row.id !== id);
  expect(await pullRows(technician, "attachments")).toMatchObject([
    { intervention_id: followUp.id, upload_state: "uploaded" },
  ]);
});

test("a running clock survives a restart", async ({ technician, t }) => {
  const page = await openAtStop(technician);
  await goOffline(page);
  await page.getByRole("button", { name: "Start clock" }).click();
  await expect(getSyncBadge(page)).toContainText("1 pending");

  await page.reload();
  await openStop(page, t);

  await expect(page.getByRole("button", { name: "Stop clock" })).toBeVisible();
});

test("a replacement takes over the checklist of the unit that it replaces", async ({
  technician,
}) => {
  const page = await openAtStop(technician);
  await openUnit(page);

  await page.getByRole("button", { name: "Replace unit" }).click();
  await page.getByRole("button", { name: /^(Save|Replace unit)$/ }).click();
  await page.getByRole("button", { name: "Next unit" }).click();

  await expect(page.getByRole("button", { name: /Out of service/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /EQ-0042.*To do/ })).toBeVisible();
  await waitForUpToDate(page);
});
