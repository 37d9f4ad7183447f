import {
  captureScreen,
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  pushEntries,
  test,
} from "../support";
import { addSite, changeRole, seedStartedIntervention } from "../support/sync";

const ACCESS_NOTES = "Keys at reception. The plant room is behind the kitchen, on level -1.";

test("the sync log", async ({ admin, dispatcher, openDevice, t, hasLongText }) => {
  const page = await openDevice(dispatcher);
  const goBack = () => page.getByRole("button", { name: t("common.back"), exact: true }).click();
  const waitForText = (text) => expect(page.getByText(text).last()).toBeVisible();
  const name = hasLongText ? "Harbour Hotel and Conference Centre, East Wing" : "Harbour Hotel";

  await getSyncBadge(page).click();
  await waitForText(t("sync.emptyTitle"));
  await captureScreen(page, "sync-log-empty");
  await goBack();

  await addSite(page, t, { name: "Mill Lane Depot" });
  await expect(getSyncBadge(page)).toHaveAccessibleName(t("sync.badge.upToDate"));
  await goOffline(page);
  await addSite(page, t, { name, address: "1 Quay Street", access_notes: ACCESS_NOTES });
  await captureScreen(page, "sync-badge-pending");
  await getSyncBadge(page).click();
  await waitForText(t("sync.sections.pending"));
  await waitForText(name);
  await captureScreen(page, "sync-log-pending");

  await changeRole(admin, dispatcher, "technician");
  await goOnline(page);
  await waitForText(t("errors.forbidden"));
  await waitForText(ACCESS_NOTES);
  await captureScreen(page, "sync-log-refused");

  await dispatcher.api.delete("/auth/sessions/current");
  await waitForText(t("sync.signInAgain"));
  await captureScreen(page, "sync-log-signed-out");
});

test("the sync log after the intervention was cancelled", async ({
  admin,
  technician,
  openDevice,
  t,
}) => {
  const {
    site,
    intervention: { id },
  } = await seedStartedIntervention({ admin, technician });
  const page = await openDevice(technician);
  await page.getByRole("button", { name: site.name }).click();
  await page.getByRole("button", { name: "Powder 6 kg" }).click();
  await goOffline(page);
  await page.getByRole("textbox", { name: "Pressure", exact: true }).fill("14.2");
  await page.getByRole("radio", { name: t("common.yes") }).click();
  await expect(getSyncBadge(page)).toHaveAccessibleName(t("sync.badge.pending", { count: 2 }));
  const payload = { status: "cancelled" };
  await pushEntries(admin, [{ table: "interventions", op: "update", row_id: id, payload }]);
  await goOnline(page);

  await getSyncBadge(page).click();
  await expect(page.getByText(t("sync.affectedCount", { count: 2 }))).toBeVisible();
  await expect(page.getByText("14.2 bar")).toBeVisible();
  await captureScreen(page, "sync-log-closed");
});
