// The browser preview's entry: the real app with a stand-in for each native adapter.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { createApp } from "../mobile/src/App";
import { previewPlatform } from "./standIns";
import { configureBarcodeScanner } from "./standIns/barcodeScanner";

configureBarcodeScanner();
registerRootComponent(createApp(previewPlatform));
