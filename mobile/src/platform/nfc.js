import { Platform } from "react-native";
import NfcManager, { NfcAdapter, NfcError, NfcTech } from "react-native-nfc-manager";

import { i18n } from "../i18n";

const TECHNOLOGIES = Platform.select({
  ios: [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep, NfcTech.FelicaIOS],
  android: [NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcF, NfcTech.NfcV],
});

// Reader mode keeps Android from opening another app for the tag's content.
const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** Returns the UID in the same byte order on both systems, so one link serves every phone. */
function extractUid(tag) {
  // Android reports an ISO 15693 UID least significant byte first.
  if (tag.techTypes?.includes("android.nfc.tech.NfcV")) {
    return tag.id.match(/../g).reverse().join("");
  }
  // iOS names a FeliCa tag's identifier idm.
  return tag.id ?? tag.idm;
}

export const nfc = {
  isAvailable: async () => (await NfcManager.isSupported()) && NfcManager.isEnabled(),

  /** Resolves with the tag's UID in hexadecimal, or null if the read is cancelled or times out. */
  async readTag() {
    try {
      await NfcManager.start();
      await NfcManager.requestTechnology(TECHNOLOGIES, {
        alertMessage: i18n.t("platform.holdNearTag"),
        ...ANDROID_READER_OPTIONS,
      });
      return extractUid(await NfcManager.getTag({ readNdef: false }));
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null;
      throw error;
    } finally {
      await NfcManager.cancelTechnologyRequest();
    }
  },

  cancel: () => NfcManager.cancelTechnologyRequest(),
};
