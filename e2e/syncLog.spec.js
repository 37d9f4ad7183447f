import {
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import { addSite, changeRole } from "./support/sync";

const SITE = { name: "Harbour Hotel", address: "1 Quay Street" };

test("work saved offline survives a restart and then reaches a second device", async ({
  admin,
  dispatcher,
  openDevice,
  t,
}) => {
  const page = await openDevice(dispatcher);
  const secondPage = await openDevice(admin);
  await goOffline(page);
  await addSite(page, t, SITE);

  await page.reload();
  await expect(getSyncBadge(page)).toHaveAccessibleName("1 pending");
  await goOnline(page);

  await waitForUpToDate(page);
  await expect(secondPage.getByText(SITE.name)).toBeVisible();
});

test("a refused change keeps its content and can be tried again", async ({
  admin,
  dispatcher,
  openDevice,
  t,
}) => {
  const page = await openDevice(dispatcher);
  await goOffline(page);
  await addSite(page, t, SITE);
  await changeRole(admin, dispatcher, "technician");
  await goOnline(page);
  await expect(getSyncBadge(page)).toHaveAccessibleName("1 needs attention");
  await getSyncBadge(page).click();
  await expect(page.getByText(t("errors.forbidden"))).toBeVisible();
  await expect(page.getByText(SITE.address)).toBeVisible();

  await changeRole(admin, dispatcher, "dispatcher");
  await page.getByRole("button", { name: "Try again" }).click();

  await expect.poll(() => pullRows(admin, "sites")).toMatchObject([SITE]);
});

test("a revoked token asks for sign-in and keeps the pending work", async ({
  dispatcher,
  openDevice,
  t,
}) => {
  const page = await openDevice(dispatcher);

  await dispatcher.api.delete("/auth/sessions/current");
  await expect(getSyncBadge(page)).toHaveAccessibleName("Sign in");
  await addSite(page, t, SITE);

  await expect(getSyncBadge(page)).toHaveAccessibleName("1 pending · Sign in");
});
