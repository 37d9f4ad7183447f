/** Downloads the file where a phone opens its share sheet. */
export const share = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  },
};
