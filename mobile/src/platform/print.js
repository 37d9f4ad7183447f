import { printToFileAsync } from "expo-print";

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Android would otherwise scale the text by the phone's font size setting.
const TEXT_ZOOM_PERCENT = 100;

export const print = {
  /** margins, in points, applies on iOS; Android reads the document's @page rule instead. */
  async createPdf(html, { margins } = {}) {
    const { uri, numberOfPages } = await printToFileAsync({
      html,
      margins,
      textZoom: TEXT_ZOOM_PERCENT,
      ...A4_SIZE_POINTS,
    });
    return { uri, pageCount: numberOfPages };
  },
};
