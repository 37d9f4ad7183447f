import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";

import { showInFileViewer } from "./FileViewer";
import { createNamedCopy } from "./namedCopy";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function HtmlView({ html }) {
  return <WebView source={{ html }} originWhitelist={["about:*"]} javaScriptEnabled={false} />;
}

async function openInAndroidApp(file, mimeType) {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app opens mimeType; the user can still send or save the file.
    await shareAsync(file.uri, { mimeType });
  }
}

async function openFile({ uri, mimeType, fileName }) {
  const file = await createNamedCopy({ uri, fileName });
  if (Platform.OS === "android") await openInAndroidApp(file, mimeType);
  else showInFileViewer({ uri: file.uri, fileName });
}

export const documents = { HtmlView, openFile };
