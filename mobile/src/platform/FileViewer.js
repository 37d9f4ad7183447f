import { shareAsync } from "expo-sharing";
import { PlatformColor, View } from "react-native";
import { WebView } from "react-native-webview";
import { create } from "zustand";

import { AppModal } from "../components/common/AppModal";
import { i18n } from "../i18n";
import { SystemToolbar } from "./SystemToolbar";

const useViewerState = create(() => ({ file: null }));

export function showInFileViewer(file) {
  useViewerState.setState({ file });
}

function closeFileViewer() {
  useViewerState.setState({ file: null });
}

/** Shows PDFs and office documents on iOS, which has no intent to open them in another app. */
export function FileViewer() {
  const file = useViewerState((state) => state.file);
  if (!file) return null;

  return (
    <AppModal
      allowSwipeDismissal
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={closeFileViewer}
    >
      <View style={{ flex: 1, backgroundColor: PlatformColor("systemBackground") }}>
        <SystemToolbar
          title={file.fileName}
          startAction={{ label: i18n.t("platform.done"), onPress: closeFileViewer }}
          endAction={{ label: i18n.t("platform.share"), onPress: () => shareAsync(file.uri) }}
        />
        <WebView
          source={{ uri: file.uri }}
          originWhitelist={["file://*"]}
          allowingReadAccessToURL={file.uri}
          javaScriptEnabled={false}
        />
      </View>
    </AppModal>
  );
}
