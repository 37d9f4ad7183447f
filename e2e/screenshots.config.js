import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testIgnore: [],
  timeout: 300_000,
  use: { contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "small", use: { viewport: { width: 360, height: 640 }, hasLongText: true } },
    { name: "arabic", use: { language: "ar" } },
    { name: "tablet", use: { viewport: { width: 1180, height: 820 } } },
  ],
});
