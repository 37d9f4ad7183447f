import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../components/common";
import { usePlatform } from "../context/PlatformContext";
import { useStore } from "../context/StoreContext";
import { downloadSpreadsheet, SPREADSHEET_MIME_TYPES } from "../services/spreadsheets";
import { getUserDirectory } from "../sync/attachmentFiles";

/**
 * Returns a mutation that downloads a spreadsheet from the API and opens the share sheet:
 * `mutate({ url, params, fileStem, format })`. The request's query is `params` and `format`.
 */
export function useSpreadsheetDownload() {
  const store = useStore();
  const { files, share } = usePlatform();
  return useMutation({
    networkMode: "always",
    onError: (error) => showErrorToast(error),
    async mutationFn({ url, params, fileStem, format }) {
      const path = `${getUserDirectory(store.userId)}/export.${format}`;
      await downloadSpreadsheet(store.api, files, { url, params: { ...params, format }, path });
      await share.shareFile({
        uri: await files.getUri(path),
        mimeType: SPREADSHEET_MIME_TYPES[format],
        fileName: `${fileStem}.${format}`,
      });
    },
  });
}
