import { registerRootComponent } from "expo";

import { createApp } from "./src/App";
import { nativePlatform } from "./src/platform";
import { FileViewer } from "./src/platform/FileViewer";

const App = createApp(nativePlatform);

function Root() {
  return (
    <>
      <App />
      <FileViewer />
    </>
  );
}

registerRootComponent(Root);
