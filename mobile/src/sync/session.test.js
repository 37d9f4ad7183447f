import { readdir } from "node:fs/promises";

import times from "lodash/times";

import { createSyncFixture, enqueueSite, enqueueTextFile } from "../../../dev/testing/syncFixture";
import { PREFERENCE_KEY_PREFIX } from "../domain/drafts";

const getSession = (device) => device.sessionState.getState();

async function listStoredFiles(device) {
  const entries = await readdir(device.documentDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

async function createFixtureWithExpiredToken(entryCount) {
  const { api, device } = await createSyncFixture();
  await Promise.all(times(entryCount, () => enqueueSite(device.store)));
  api.expireToken(device.session.token);
  await device.syncEngine.syncNow();
  return { api, device };
}

test("a refused token pauses sync and keeps the app usable", async () => {
  const { api, device } = await createFixtureWithExpiredToken(1);

  await enqueueSite(device.store);
  await device.syncEngine.syncNow();

  expect(getSession(device)).toMatchObject({ status: "signedIn", isTokenExpired: true });
  expect(device.getStatus().pendingCount).toBe(2);
  expect(api.countRequests("/sync/push")).toBe(1);
});

test("a cold start offline with an expired token restores the user and the outbox", async () => {
  const { device } = await createFixtureWithExpiredToken(12);
  device.isOffline = true;

  await device.relaunch();

  expect(getSession(device)).toMatchObject({ status: "signedIn", user: device.session.user });
  expect(device.getStatus().pendingCount).toBe(12);
});

test("after signing in again every pending entry arrives once", async () => {
  const { api, device } = await createFixtureWithExpiredToken(12);

  device.sessionController.requestSignIn();
  await device.sessionController.startSession(api.createSession(device.session.user));
  await device.sync();

  expect(api.database.listResults()).toHaveLength(12);
});

test("another user on the device neither sees nor sends the pending entries", async () => {
  const { api, device } = await createFixtureWithExpiredToken(12);

  await device.sessionController.startSession(api.createSession());
  await device.sync();

  expect(await device.store.queryValue("SELECT count(*) FROM sites")).toBe(0);
  expect(api.database.listResults()).toEqual([]);
});

test("sign-out keeps unsent work for the user's next sign-in", async () => {
  const { api, device } = await createSyncFixture();
  const file = await enqueueTextFile(device.store);

  await device.sessionController.signOut();
  await device.sessionController.startSession(api.createSession(device.session.user));
  await device.sync();

  expect(api.database.getFile(file.id).sha256).toBe(file.sha256);
});

test("sign-out keeps a draft", async () => {
  const { api, device } = await createSyncFixture();
  await device.store.setDraft("notes", "Valve leaks");

  await device.sessionController.signOut();
  await device.sessionController.startSession(api.createSession(device.session.user));

  expect(await device.store.getDraft("notes")).toBe("Valve leaks");
});

test("sign-out with nothing unsent wipes the database and the files", async () => {
  const { device } = await createSyncFixture();
  await enqueueTextFile(device.store);
  await device.sync();

  await device.sessionController.signOut();
  await device.relaunch();

  expect(getSession(device).status).toBe("signedOut");
  expect(await listStoredFiles(device)).toEqual([]);
});

test("a stored preference does not keep the data after sign-out", async () => {
  const { device } = await createSyncFixture();
  await enqueueTextFile(device.store);
  await device.sync();
  await device.store.setDraft(`${PREFERENCE_KEY_PREFIX}firstRunCardHidden`, true);

  await device.sessionController.signOut();

  expect(await listStoredFiles(device)).toEqual([]);
});

test("a renewed token is used after a relaunch", async () => {
  const { api, device } = await createSyncFixture();
  const { token } = api.createSession(device.session.user);
  api.scriptRequests("/sync/pull", (request, response, next) => {
    response.set("X-Session-Token", token);
    next();
  });
  await device.sync();

  await device.relaunch();

  expect(getSession(device).token).toBe(token);
});

test("a changed role reaches the session's user", async () => {
  const { api, device } = await createSyncFixture();
  const { user } = device.session;
  api.database.writeRow("users", user.id, { ...user, role: "dispatcher" });

  await device.sync();

  expect(getSession(device).user.role).toBe("dispatcher");
});

test("a sign-in without a user starts onboarding", async () => {
  const { device } = await createSyncFixture();
  const invitations = [{ id: "invitation" }];
  await device.sessionController.signOut();

  await device.sessionController.startSession({ token: "new", user: null, invitations });

  expect(getSession(device)).toMatchObject({ status: "onboarding", invitations, store: null });
});
