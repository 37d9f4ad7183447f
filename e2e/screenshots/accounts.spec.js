import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/stack/paths";
import {
  captureScreen,
  chooseFile,
  createUniqueEmail,
  expect,
  getSyncBadge,
  goOffline,
  goOnline,
  pressButton,
  test,
} from "../support";
import {
  addPasskey,
  addVirtualAuthenticator,
  buildIncorrectCode,
  enterCode,
  openSettings,
  requestCode,
  updateMember,
} from "../support/accounts";

const LONG_NAME = "Maximiliana Featherstonehaugh-Wolfeschlegelstein";

/** A toast covers the header of the next screenshot. */
async function waitForToastToClose(page, message) {
  const toast = page.getByText(message, { exact: true });
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport({ timeout: 10_000 });
}

test("sign-in and onboarding", async ({ admin, openDevice, mailSink, t }) => {
  const email = createUniqueEmail("sam");
  const page = await openDevice();
  await page.getByRole("textbox", { name: t("signIn.email") }).fill(email);
  await captureScreen(page, "sign-in");

  await goOffline(page);
  await pressButton(page, t("signIn.sendCode"));
  await page.getByText(t("signIn.unreachableTitle")).waitFor();
  await captureScreen(page, "sign-in-unreachable");
  await goOnline(page);

  const code = await requestCode(page, { t, mailSink }, email);
  await enterCode(page, t, code.slice(0, 4));
  await captureScreen(page, "sign-in-code");
  await enterCode(page, t, buildIncorrectCode(code));
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "sign-in-code-refused");

  await enterCode(page, t, code);
  await page.getByText(t("onboarding.startTitle")).waitFor();
  await captureScreen(page, "onboarding");
  await admin.api.post("/invitations", { email, name: "Sam Rivera", role: "technician" });
  await pressButton(page, t("onboarding.create"));
  await page.getByText(t("organisation.timeZone"), { exact: true }).waitFor();
  await captureScreen(page, "onboarding-create-organisation");
  await pressButton(page, t("common.back"));
  await page.getByText(t("onboarding.invitationOverline")).waitFor({ timeout: 30_000 });
  await captureScreen(page, "onboarding-invitation");
});

test("members", async ({ organisation, admin, dispatcher, openDevice, hasLongText, t }) => {
  const technicianName = hasLongText ? LONG_NAME : "Tariq Nasser";
  await organisation.addMember("technician", { name: technicianName });
  const invitation = { email: createUniqueEmail("sofia"), name: "Sofia Marin" };
  await admin.api.post("/invitations", { ...invitation, role: "safety_manager" });
  await updateMember(admin, dispatcher, { active: false });
  const page = await openDevice(admin);
  await openSettings(page, t);
  await pressButton(page, t("members.title"));
  await page.getByText(technicianName).waitFor();
  await captureScreen(page, "members");

  const namesByScreenshot = {
    "members-role": technicianName,
    "members-last-admin": admin.name,
    "members-invitation": invitation.name,
    "members-deactivated": dispatcher.name,
  };
  for (const [screenshotName, name] of Object.entries(namesByScreenshot)) {
    await pressButton(page, name);
    await captureScreen(page, screenshotName);
    await pressButton(page, t("common.close"));
  }
  await pressButton(page, t("members.invite"));
  await captureScreen(page, "members-invite");
});

test("settings", async ({ admin, openDevice, t }) => {
  const page = await openDevice(admin);
  await addVirtualAuthenticator(page);
  await openSettings(page, t);
  await captureScreen(page, "settings");

  await pressButton(page, t("settings.organisationHint"));
  const logoButton = page.getByRole("button", { name: t("organisation.chooseLogo") });
  await chooseFile(logoButton, path.join(ROOT_DIRECTORY, "mobile/assets/icon.png"));
  await page.getByRole("button", { name: t("organisation.removeLogo") }).waitFor();
  await captureScreen(page, "settings-organisation");
  await pressButton(page, t("common.save"));
  await waitForToastToClose(page, t("organisation.saved"));

  await pressButton(page, t("passkeys.title"));
  await page.getByText(t("passkeys.emptyTitle")).waitFor();
  await captureScreen(page, "passkeys-empty");
  await addPasskey(page, t);
  await waitForToastToClose(page, t("passkeys.added"));
  await captureScreen(page, "passkeys");
  await pressButton(page, t("common.back"));

  await goOffline(page);
  await pressButton(page, admin.name);
  await page.getByRole("textbox", { name: t("profile.name") }).fill("Amal H. Haddad");
  await captureScreen(page, "settings-profile");
  await pressButton(page, t("common.save"));
  await waitForToastToClose(page, t("profile.saved"));
  await pressButton(page, t("settings.signOut"));
  await captureScreen(page, "settings-sign-out-unsent");
});

test("expired session", async ({ technician, openDevice, t }) => {
  const page = await openDevice(technician);
  await technician.api.delete("/auth/sessions/current");
  await getSyncBadge(page).getByText(t("sync.badge.signIn")).click();
  await pressButton(page, t("sync.signInAgain"));
  await page.getByText(t("signIn.expiredMessage")).waitFor();
  await captureScreen(page, "sign-in-expired");
});
