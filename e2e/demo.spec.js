import { loadDemoData } from "../dev/demo";
import { DEMO_LOGINS } from "../dev/demo/logins";
import { createUniqueEmail, expect, getButton, test, waitForUpToDate } from "./support";
import { signAndClose } from "./support/signing";

test("the demo technician completes the next stop of the demo round", async ({
  server,
  openDevice,
  t,
}) => {
  test.slow();
  const logins = DEMO_LOGINS.map((login) => ({ ...login, email: createUniqueEmail(login.role) }));
  const { technician } = await loadDemoData(server, logins);
  const page = await openDevice(technician);
  const press = (name) => getButton(page, name).click();

  await press(/^Start/);
  await press("EQ-0043");
  await press("All fine");
  await press("Next unit");
  await page.getByRole("textbox", { name: "Pressure" }).fill("13.7");
  await press("All fine");
  await press("Next unit");
  await expect(page.getByRole("heading", { name: "Fire door" })).toBeVisible();
  await press("All fine");
  await press("Finish");
  await press("Sign & close");
  await signAndClose(page, t, "Alex Newcomer");
  await press("Next stop");

  await expect(page.getByText("2 of 4 done")).toBeVisible();
  await waitForUpToDate(page);
});
