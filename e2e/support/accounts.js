// Steps of the account screens. `t` is the fixture of that name.
import { pushEntries } from "../../dev/testing/entries";

export function updateMember(admin, member, payload) {
  return pushEntries(admin, [{ table: "users", row_id: member.id, op: "update", payload }]);
}

export async function requestCode(page, { t, mailSink }, email) {
  await page.getByRole("textbox", { name: t("signIn.email") }).fill(email);
  return mailSink.captureSignInCode(email, () =>
    page.getByRole("button", { name: t("signIn.sendCode") }).click(),
  );
}

/** The app submits the code as soon as it is complete. */
export function enterCode(page, t, code) {
  return page.getByRole("textbox", { name: t("signIn.code") }).fill(code);
}

export function buildIncorrectCode(code) {
  return code === "000000" ? "111111" : "000000";
}

export async function openSettings(page, t) {
  await page.getByRole("tab", { name: t("navigation.more") }).click();
  await page.getByRole("button", { name: t("navigation.settings") }).click();
}

export async function signOutFromSettings(page, t) {
  const name = t("settings.signOut");
  await page.getByRole("button", { name }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

/** Gives the page a platform authenticator whose user always verifies. */
export async function addVirtualAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function addPasskey(page, t) {
  await page.getByRole("button", { name: t("passkeys.add") }).click();
  await page.getByRole("button", { name: t("passkeys.create") }).click();
  await page.getByText(t("passkeys.added"), { exact: true }).waitFor();
}
