import { test as baseTest, expect } from "@playwright/test";

import { connectMailbox } from "../../dev/stack/mailbox";
import { createOrganisation } from "../../dev/testing/accounts";
import { createDeviceContext } from "./deviceContext";
import { waitForUpToDate } from "./device";
import { createTranslator } from "./translations";

export const test = baseTest.extend({
  language: ["en", { option: true }],
  hasLongText: [false, { option: true }],

  baseURL: ({}, use) => use(process.env.E2E_BASE_URL),
  mailSink: ({ baseURL }, use) => use(connectMailbox(baseURL)),
  server: ({ baseURL, mailSink }, use) => use({ apiUrl: `${baseURL}/api`, mailSink }),
  t: ({ language }, use) => use(createTranslator(language)),

  organisation: async ({ server }, use) => use(await createOrganisation(server)),
  admin: ({ organisation }, use) => use(organisation.admin),
  dispatcher: async ({ organisation }, use) => use(await organisation.addMember("dispatcher")),
  technician: async ({ organisation }, use) => use(await organisation.addMember("technician")),
  secondTechnician: async ({ organisation }, use) =>
    use(await organisation.addMember("technician", { name: "Lena Fischer" })),
  safetyManager: async ({ organisation }, use) =>
    use(await organisation.addMember("safety_manager")),

  /**
   * openDevice(member, options) resolves with the page of a new device, signed in and synced.
   * Without a member the device is signed out. An uncaught error in any device fails the test.
   */
  async openDevice({ browser, baseURL, language }, use) {
    const contexts = [];
    const pageErrors = [];

    await use(async (member, { shouldWaitForSync = true, ...options } = {}) => {
      const context = await createDeviceContext(browser, { baseURL, member, language, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      await page.goto("/");
      if (member?.session.organisation && shouldWaitForSync) await waitForUpToDate(page);
      return page;
    });

    // An offline device may still be loading a file through its route handler.
    await Promise.all(contexts.map((context) => context.unrouteAll({ behavior: "ignoreErrors" })));
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
});
