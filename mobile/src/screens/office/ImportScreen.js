import { useState } from "react";

import { useSpreadsheetImport } from "../../hooks/useSpreadsheetImport";
import { FileStep } from "./import/FileStep";
import { MappingStep } from "./import/MappingStep";
import { PreviewStep } from "./import/PreviewStep";
import { ResultStep } from "./import/ResultStep";

export function ImportScreen({ route }) {
  const [kind, setKind] = useState(route.params?.kind ?? "equipment");
  const importState = useSpreadsheetImport(kind);
  const { file } = importState;

  if (!file) {
    return <FileStep kind={kind} onKindChange={setKind} importState={importState} />;
  }
  if (file.preview.is_imported) {
    return <ResultStep kind={kind} importState={importState} />;
  }
  if (file.isMappingConfirmed) {
    return <PreviewStep kind={kind} importState={importState} />;
  }
  return <MappingStep importState={importState} />;
}
