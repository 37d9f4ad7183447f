import {
  expect,
  getButton,
  goOffline,
  goOnline,
  pickDate,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import { createDueSite, createRound, getDate, skipStops } from "./support/rounds";

const HOTEL = { name: "Harbour Hotel", lat: 45.46, lng: 9.19 };
const DEPOT = { name: "Mill Lane Depot", lat: 45.5, lng: 9.19 };

async function openRoundsTab(page) {
  await page.getByRole("tab", { name: "Rounds" }).click();
  return page;
}

test("a new round appears on the technician's open Today screen", async ({
  dispatcher,
  technician,
  openDevice,
}) => {
  await createDueSite(dispatcher, { ...HOTEL, equipmentCount: 3 });
  const phone = await openDevice(technician);
  await expect(phone.getByText("No rounds assigned")).toBeVisible();
  const office = await openRoundsTab(await openDevice(dispatcher));

  await getButton(office, "New round").click();
  await office.getByRole("checkbox", { name: technician.name }).click();
  await getButton(office, "Add stops").click();
  await office.getByRole("checkbox", { name: HOTEL.name }).click();
  await getButton(office, "Done").click();
  await getButton(office, "From").click();
  await pickDate(office, "10:30");
  await getButton(office, "Change").click();
  await office.getByRole("checkbox", { name: "Floor 2" }).click();
  await getButton(office, "Done").click();
  await getButton(office, "Save round").click();

  await expect(phone.getByText("Next stop · From 10:30")).toBeVisible();
  await expect(phone.getByText("2 units")).toBeVisible();
});

test("a reassigned round leaves the technician's open Today screen", async ({
  dispatcher,
  technician,
  secondTechnician,
  openDevice,
}) => {
  const sites = [await createDueSite(dispatcher, HOTEL)];
  await createRound(dispatcher, { sites, technicians: [technician] });
  const phone = await openDevice(technician);
  await expect(phone.getByText("Your round")).toBeVisible();
  const office = await openRoundsTab(await openDevice(dispatcher));

  await getButton(office, technician.name).click();
  await getButton(office, "Edit round").click();
  await office.getByRole("checkbox", { name: technician.name }).click();
  await office.getByRole("checkbox", { name: secondTechnician.name }).click();
  await getButton(office, "Save round").click();

  await expect(phone.getByText("No rounds assigned")).toBeVisible();
  await expect(office.getByText(secondTechnician.name).filter({ visible: true })).toBeVisible();
});

test("a round planned from deadlines appears on the technician's open Today screen", async ({
  dispatcher,
  technician,
  openDevice,
}) => {
  await createDueSite(dispatcher, HOTEL);
  await createDueSite(dispatcher, DEPOT);
  await createDueSite(dispatcher, { name: "Riverside Clinic", dueInDays: 90 });
  const phone = await openDevice(technician);
  const office = await openRoundsTab(await openDevice(dispatcher));

  await getButton(office, "Plan from deadlines").click();
  await getButton(office, "First day").click();
  await pickDate(office, getDate());
  await office.getByRole("checkbox", { name: "Sat" }).click();
  await office.getByRole("checkbox", { name: "Sun" }).click();
  await getButton(office, "Propose rounds").click();
  await getButton(office, "Save 1 round").click();

  await expect(phone.getByText("0 of 2 done")).toBeVisible();
  await expect(getButton(office, technician.name)).toContainText("2 stops");
});

test("a stop skipped offline reaches the server with its reason", async ({
  admin,
  technician,
  openDevice,
}) => {
  const sites = [await createDueSite(admin, HOTEL)];
  await createRound(admin, { sites, technicians: [technician] });
  const phone = await openDevice(technician);
  await goOffline(phone);

  await getButton(phone, HOTEL.name).click();
  await getButton(phone, "Skip this stop").click();
  await phone.getByRole("textbox", { name: "Reason" }).fill("Gate locked");
  await getButton(phone, "Skip stop").click();
  await expect(phone.getByText("All done for today")).toBeVisible();
  await goOnline(phone);
  await waitForUpToDate(phone);

  expect(await pullRows(admin, "round_stops")).toMatchObject([{ skip_reason: "Gate locked" }]);
});

test("a finished round older than the first sync is fetched with its week", async ({
  admin,
  technician,
  openDevice,
}) => {
  const sites = [await createDueSite(admin, HOTEL)];
  const round = await createRound(admin, { sites, technicians: [technician], date: getDate(-42) });
  await skipStops(admin, round.stops, "Gate locked");
  const office = await openRoundsTab(await openDevice(admin));

  for (let weekCount = 0; weekCount < 6; weekCount += 1) {
    await getButton(office, "Previous week").click();
  }

  await expect(getButton(office, technician.name)).toContainText("1 skipped");
});

test("deleting a round with unsaved edits returns to the week", async ({
  admin,
  technician,
  openDevice,
}) => {
  const sites = [await createDueSite(admin, HOTEL)];
  await createRound(admin, { sites, technicians: [technician] });
  const office = await openRoundsTab(await openDevice(admin));
  await getButton(office, technician.name).click();
  await getButton(office, "Edit round").click();
  await office.getByRole("textbox", { name: "Name" }).fill("North");

  await getButton(office, "Delete round").click();
  await office.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(office.getByText("No rounds this week")).toBeVisible();
});

test("going back from an adjusted proposal asks first", async ({
  dispatcher,
  technician,
  openDevice,
}) => {
  await createDueSite(dispatcher, HOTEL);
  const office = await openRoundsTab(await openDevice(dispatcher));
  await getButton(office, "Plan from deadlines").click();
  await getButton(office, "Propose rounds").click();
  await getButton(office, technician.name).click();
  await office.getByRole("checkbox", { name: dispatcher.name }).click();
  await getButton(office, "Done").click();

  await getButton(office, "Back").click();

  await expect(office.getByText("Discard your changes?")).toBeVisible();
});
