import Constants from "expo-constants";

import { backgroundTask } from "./backgroundTask";
import { datePicker } from "./datePicker";
import { documents } from "./documents";
import { files } from "./files";
import { createMapAdapter } from "./map";
import { nfc } from "./nfc";
import { passkeys } from "./passkeys";
import { print } from "./print";
import { secureStore } from "./secureStore";
import { share } from "./share";

/** Everything that exists only on a phone. Screens get it from usePlatform(). */
export const nativePlatform = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  backgroundTask,
  datePicker,
  documents,
  files,
  map: createMapAdapter(Constants.expoConfig.extra.mapboxAccessToken),
  nfc,
  passkeys,
  print,
  secureStore,
  share,
};
