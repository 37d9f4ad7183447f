import { captureScreen, expect, getSyncBadge, goOffline, goOnline, test } from "../support";
import { addSite, changeRole } from "../support/sync";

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
