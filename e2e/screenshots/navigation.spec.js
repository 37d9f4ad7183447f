import { captureScreen, expect, test } from "../support";

test("the More screen", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);

  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await expect(page.getByText(t("navigation.sections.work"), { exact: true })).toBeVisible();

  await captureScreen(page, "more");
});
