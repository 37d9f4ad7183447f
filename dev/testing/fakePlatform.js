import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { View } from "react-native";

const printDirectory = mkdtempSync(path.join(tmpdir(), "roundbook-print-"));
afterAll(() => rmSync(printDirectory, { recursive: true }));

/** Writes the HTML itself, so that a test can read what would be printed. */
async function createPdf(html) {
  const filePath = path.join(mkdtempSync(path.join(printDirectory, "job-")), "document.pdf");
  writeFileSync(filePath, html);
  return { uri: pathToFileURL(filePath).href, pageCount: 1 };
}

function createMemorySecureStore() {
  const valueByKey = new Map();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => valueByKey.set(key, value),
    deleteItem: async (key) => valueByKey.delete(key),
  };
}

/** Returns a component that keeps its props, so that fireEvent can call its callbacks. */
function createProbeView(testID) {
  return function ProbeView(props) {
    return <View testID={testID} {...props} />;
  };
}

/** The platform object for screen tests: each function is a jest.fn. */
export function createFakePlatform({ files }) {
  return {
    apiUrl: "http://127.0.0.1",
    backgroundTask: { register: jest.fn(), unregister: jest.fn() },
    datePicker: { DatePicker: createProbeView("date-picker") },
    documents: { HtmlView: createProbeView("html-view"), openFile: jest.fn() },
    files,
    map: { MapView: createProbeView("map-view") },
    nfc: { isAvailable: jest.fn(async () => false), readTag: jest.fn(), cancel: jest.fn() },
    passkeys: {
      isSupported: jest.fn(() => false),
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    print: { createPdf: jest.fn(createPdf) },
    secureStore: createMemorySecureStore(),
    share: { shareFile: jest.fn() },
  };
}
