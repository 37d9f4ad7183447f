import { useMutation, useQuery } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { usePlatform } from "../context/PlatformContext";
import { useStore, useSyncEngine } from "../context/StoreContext";
import { CodedError } from "../domain/errors";
import { fetchImportedCount, uploadSpreadsheet } from "../services/spreadsheets";
import { getUserDirectory, MAX_ATTACHMENT_BYTES } from "../sync/attachmentFiles";

const PROGRESS_INTERVAL_MS = 500;

function buildFields({ mapping, date_order: dateOrder }) {
  return { mapping: JSON.stringify(mapping), ...(dateOrder && { date_order: dateOrder }) };
}

/** Holds one import: the chosen file, the server's preview of it, and the progress. */
export function useSpreadsheetImport(kind) {
  const store = useStore();
  const syncEngine = useSyncEngine();
  const { files } = usePlatform();
  const [file, setFile] = useState(null);
  const path = `${getUserDirectory(store.userId)}/import`;

  const uploadFile = (isDryRun, fields) =>
    uploadSpreadsheet(store.api, files, { kind, path, isDryRun, fields });

  async function chooseFile() {
    const { assets } = await getDocumentAsync();
    if (!assets) {
      return;
    }
    const [{ uri, name }] = assets;
    if ((await files.getSourceSize(uri)) > MAX_ATTACHMENT_BYTES) {
      throw new CodedError("import_too_large", `File size exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
    }
    setFile(null);
    await files.importFile(uri, path);
    setFile({ name, progressId: store.createId(), preview: await uploadFile(true, {}) });
  }

  async function previewFile(options) {
    const preview = await uploadFile(true, buildFields(options));
    setFile({ ...file, preview, isMappingConfirmed: !preview.is_blocked });
  }

  async function importFile() {
    const preview = await uploadFile(false, {
      ...buildFields(file.preview),
      skip_invalid_rows: String(file.preview.invalid_row_count > 0),
      progress_id: file.progressId,
    });
    setFile({ ...file, preview });
    syncEngine.syncNow();
  }

  const request = useMutation({ networkMode: "always", mutationFn: (step) => step() });
  const importRequest = useMutation({ networkMode: "always", mutationFn: importFile });
  const progress = useQuery({
    queryKey: ["importProgress", file?.progressId],
    queryFn: () => fetchImportedCount(store.api, file.progressId),
    enabled: importRequest.isPending,
    refetchInterval: PROGRESS_INTERVAL_MS,
  });

  function runStep(step) {
    importRequest.reset();
    request.mutate(step);
  }

  return {
    file,
    error: request.error ?? importRequest.error,
    isReading: request.isPending,
    isImporting: importRequest.isPending,
    importedCount: progress.data ?? 0,
    chooseFile: () => runStep(chooseFile),
    previewFile: (options) => runStep(() => previewFile(options)),
    editMapping: () => runStep(() => setFile({ ...file, isMappingConfirmed: false })),
    startAgain: () => runStep(() => setFile(null)),
    importFile: () => importRequest.mutate(),
  };
}
