import { defineConfig } from "@playwright/test";

import { buildChromiumLaunchOptions } from "../dev/stack/chromium";

export default defineConfig({
  testDir: ".",
  testIgnore: "screenshots/**",
  outputDir: "../artifacts/e2e",
  globalSetup: "./support/globalSetup.js",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: buildChromiumLaunchOptions(["--use-fake-device-for-media-stream"]),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
