export { expect } from "@playwright/test";

export { createOrganisation, createUniqueEmail } from "../../dev/testing/accounts";
export { insertRow, pullRows, pushEntries } from "../../dev/testing/entries";
export { extractPdfText } from "../../dev/testing/pdf";
export * from "./device";
export { test } from "./fixtures";
export * from "./locators";
export { captureScreen, captureWithText } from "./screenshots";
