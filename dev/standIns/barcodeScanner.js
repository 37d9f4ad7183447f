import { prepareZXingModule } from "barcode-detector";

/** Makes expo-camera's web scanner load its WebAssembly from the gateway instead of a CDN. */
export function configureBarcodeScanner() {
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/stand-ins/zxing/${fileName}` } });
}
