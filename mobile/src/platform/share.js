import { shareAsync } from "expo-sharing";

import { createNamedCopy } from "./namedCopy";

export const share = {
  async shareFile({ uri, mimeType, fileName }) {
    const copy = await createNamedCopy({ uri, fileName });
    await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
  },
};
