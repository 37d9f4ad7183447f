import { backgroundTask } from "./backgroundTask";
import { datePicker } from "./datePicker";
import { documents } from "./documents";
import { files } from "./files";
import { map } from "./map";
import { nfc } from "./nfc";
import { passkeys } from "./passkeys";
import { print } from "./print";
import { secureStore } from "./secureStore";
import { share } from "./share";

export const previewPlatform = {
  apiUrl: `${window.location.origin}/api`,
  backgroundTask,
  datePicker,
  documents,
  files,
  map,
  nfc,
  passkeys,
  print,
  secureStore,
  share,
};
