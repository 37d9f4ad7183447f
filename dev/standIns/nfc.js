/** The reader is absent until localStorage holds this key with the value "true". */
export const NFC_AVAILABILITY_KEY = "standIns.isNfcAvailable";

let cancelPendingRead;

/** While a read is pending, window.presentNfcTag(uid) completes it. */
export const nfc = {
  isAvailable: async () => localStorage.getItem(NFC_AVAILABILITY_KEY) === "true",

  async readTag() {
    try {
      return await new Promise((resolve) => {
        window.presentNfcTag = resolve;
        cancelPendingRead = () => resolve(null);
      });
    } finally {
      delete window.presentNfcTag;
    }
  },

  cancel: async () => cancelPendingRead?.(),
};
