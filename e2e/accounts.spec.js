import path from "node:path";

import { ROOT_DIRECTORY } from "../dev/stack/paths";
import { createApiClient } from "../dev/testing/apiClient";
import {
  chooseFile,
  createUniqueEmail,
  expect,
  getSyncBadge,
  pullRows,
  test,
  waitForUpToDate,
} from "./support";
import {
  addPasskey,
  addVirtualAuthenticator,
  enterCode,
  openSettings,
  requestCode,
  signOutFromSettings,
  updateMember,
} from "./support/accounts";

test("a new address signs in by mailed code and creates an organisation", async ({
  openDevice,
  mailSink,
  t,
}) => {
  const page = await openDevice();
  await enterCode(page, t, await requestCode(page, { t, mailSink }, createUniqueEmail()));

  await page.getByRole("button", { name: "Create organisation" }).click();
  await page.getByRole("textbox", { name: "Organisation name" }).fill("Amman Safety");
  await page.getByRole("textbox", { name: "Your name" }).fill("Amal Haddad");
  await page.getByRole("button", { name: "Currency" }).click();
  await page.getByRole("searchbox").fill("jordan");
  await page.getByRole("radio", { name: "Jordanian Dinar" }).click();
  await page.getByRole("textbox", { name: "Labour rate per hour" }).fill("12,5");
  const creation = page.waitForResponse("**/organisations");
  await page.getByRole("button", { name: "Create organisation" }).click();

  await waitForUpToDate(page);
  const { organisation } = await (await creation).json();
  expect(organisation).toMatchObject({ currency: "JOD", labour_rate_minor: 12500 });
});

test("an invited person joins, and the admin's list shows it live", async ({
  admin,
  openDevice,
  mailSink,
  t,
}) => {
  const email = createUniqueEmail();
  const adminPage = await openDevice(admin);
  await openSettings(adminPage, t);
  await adminPage.getByRole("button", { name: "Members" }).click();
  await adminPage.getByRole("button", { name: "Invite a member" }).click();
  await adminPage.getByRole("textbox", { name: "Name" }).fill("Alex Kim");
  await adminPage.getByRole("textbox", { name: "E-mail" }).fill(email);
  await adminPage.getByRole("button", { name: "Send invitation" }).click();
  await mailSink.waitForMessage({ to: email });
  await expect(adminPage.getByText("Invited", { exact: true })).toBeVisible();

  const page = await openDevice();
  await enterCode(page, t, await requestCode(page, { t, mailSink }, email));
  await page.getByRole("button", { name: "Join" }).click();

  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  await expect(adminPage.getByText("Invited", { exact: true })).toBeHidden();
  await expect(adminPage.getByRole("button", { name: "Alex Kim" })).toBeVisible();
});

test("a safety manager who becomes an admin gets its screens and the rates", async ({
  admin,
  safetyManager,
  openDevice,
  t,
}) => {
  const page = await openDevice(safetyManager);
  await openSettings(page, t);

  await updateMember(admin, safetyManager, { role: "admin" });

  await page.getByRole("button", { name: "Rates, tax" }).click();
  await expect(page.getByRole("textbox", { name: "Labour rate per hour" })).toHaveValue("40.00");
});

test("deactivation reaches an open device", async ({ admin, technician, openDevice }) => {
  const page = await openDevice(technician);

  await updateMember(admin, technician, { active: false });

  await expect(getSyncBadge(page)).toHaveAccessibleName(/Sign in/);
});

test("a chosen logo reaches the server", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await openSettings(page, t);
  await page.getByRole("button", { name: "Organisation" }).click();

  const logoPath = path.join(ROOT_DIRECTORY, "mobile/assets/icon.png");
  await chooseFile(page.getByRole("button", { name: "Choose logo" }), logoPath);
  await page.getByRole("button", { name: "Remove logo" }).waitFor();
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(() => pullRows(admin, "attachments"))
    .toMatchObject([{ upload_state: "uploaded", mime_type: "image/png", width: 600 }]);
});

test.describe("passkeys", () => {
  async function registerPasskey(page, t) {
    await addVirtualAuthenticator(page);
    await openSettings(page, t);
    await page.getByRole("button", { name: "Passkeys" }).click();
    await addPasskey(page, t);
  }

  /** Has the page's authenticator sign a new challenge, and returns the sign-in request's body. */
  async function signChallenge(page, api) {
    const { challenge_id, options } = (await api.post("/auth/passkey-options")).data;
    const credential = await page.evaluate(async (optionsJson) => {
      const publicKey = window.PublicKeyCredential.parseRequestOptionsFromJSON(optionsJson);
      return (await navigator.credentials.get({ publicKey })).toJSON();
    }, options);
    return { challenge_id, credential };
  }

  test("a registered passkey signs in once per challenge", async ({
    admin,
    openDevice,
    server,
    t,
  }) => {
    const page = await openDevice(admin);
    await registerPasskey(page, t);
    await page.getByRole("button", { name: "Back" }).click();
    await signOutFromSettings(page, t);

    const signInRequest = page.waitForRequest("**/auth/passkey-sessions");
    await page.getByRole("button", { name: "Use a passkey" }).click();
    await waitForUpToDate(page);

    const replayedBody = (await signInRequest).postDataJSON();
    await expect(
      createApiClient(server).post("/auth/passkey-sessions", replayedBody),
    ).rejects.toMatchObject({ body: { code: "passkey_challenge_invalid" } });
  });

  test("a challenge signed on another origin is refused", async ({
    admin,
    openDevice,
    server,
    t,
  }) => {
    const page = await openDevice(admin);
    await registerPasskey(page, t);
    const api = createApiClient(server);
    // The same host on another port has the same passkeys. Playwright answers it without a socket.
    const otherOrigin = "http://localhost:8443";
    await page.route(`${otherOrigin}/**`, (route) => route.fulfill({ body: "" }));
    await page.goto(otherOrigin);

    const signIn = api.post("/auth/passkey-sessions", await signChallenge(page, api));

    await expect(signIn).rejects.toMatchObject({
      body: { code: "passkey_rejected", message: expect.stringContaining(otherOrigin) },
    });
  });
});
