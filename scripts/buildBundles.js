// Exports the iOS and Android Hermes bundles, and fails if either contains development code.
import fs from "node:fs";
import path from "node:path";

import { exportPhoneBundles } from "../dev/stack/expo";
import { ROOT_DIRECTORY } from "../dev/stack/paths";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "mobile/dist");
const PHONE_ENTRY_SOURCE = "/mobile/index.js";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench)\/|^\/mobile\/.*\.test\.js$/;

function checkBundle(platformName, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
  // DEVELOPMENT_SOURCE_PATTERN proves nothing unless sources are relative to the repository.
  if (!sources.includes(PHONE_ENTRY_SOURCE)) {
    throw new Error(`The ${platformName} source map does not list ${PHONE_ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platformName} bundle contains ${developmentSources.join(", ")}`);
  }
  const sizeMegabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platformName}: ${sizeMegabytes} MB, ${sources.length} modules, none from dev/`);
}

async function main() {
  await exportPhoneBundles(OUTPUT_DIRECTORY);
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json")));
  for (const platformName of ["ios", "android"]) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platformName].bundle);
    checkBundle(platformName, bundlePath);
  }
}

main();
