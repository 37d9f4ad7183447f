import "../../../dev/jest/setupNativeAdapterMocks";

import { Platform } from "react-native";

import { nfcManagerMock } from "../../../dev/jest/nfcManagerMock";
import { nfc } from "./nfc";

function replyOnce(method, error, result) {
  method.mockImplementationOnce((...args) => args.at(-1)(error, result));
}

beforeEach(() => jest.clearAllMocks());

test("NFC is unavailable without a reader", async () => {
  replyOnce(nfcManagerMock.isSupported, null, false);

  expect(await nfc.isAvailable()).toBe(false);
});

test("readTag resolves with the UID and ends the session", async () => {
  replyOnce(nfcManagerMock.getTag, null, { id: "04A224B2C35E80" });

  expect(await nfc.readTag()).toBe("04A224B2C35E80");
  expect(nfcManagerMock.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test("a FeliCa tag has the same UID on both systems", async () => {
  const tag = Platform.select({ ios: { idm: "012E4CD8A7" }, android: { id: "012E4CD8A7" } });
  replyOnce(nfcManagerMock.getTag, null, tag);

  expect(await nfc.readTag()).toBe("012E4CD8A7");
});

test("an ISO 15693 tag has the same UID on both systems", async () => {
  const tag = Platform.select({
    ios: { id: "E004015012345678" },
    android: { id: "78563412500104E0", techTypes: ["android.nfc.tech.NfcV"] },
  });
  replyOnce(nfcManagerMock.getTag, null, tag);

  expect(await nfc.readTag()).toBe("E004015012345678");
});

test("a cancelled read resolves with null", async () => {
  const nativeError = Platform.select({ ios: "NFCError:200", android: "cancelled" });
  replyOnce(nfcManagerMock.requestTechnology, nativeError);

  expect(await nfc.readTag()).toBeNull();
});

test("a failed read rejects and still ends the session", async () => {
  replyOnce(nfcManagerMock.getTag, "tag was lost");

  await expect(nfc.readTag()).rejects.toThrow("tag was lost");
  expect(nfcManagerMock.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});
