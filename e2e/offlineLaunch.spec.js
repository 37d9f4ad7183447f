import { expect, getSyncBadge, goOffline, goOnline, test, waitForUpToDate } from "./support";

test("a signed-in device starts without a network and syncs when it returns", async ({
  technician,
  openDevice,
}) => {
  const page = await openDevice(technician);

  await goOffline(page);
  await page.reload();
  await expect(getSyncBadge(page)).toHaveAccessibleName(/Offline/);
  await goOnline(page);

  await waitForUpToDate(page);
});
