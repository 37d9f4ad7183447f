import { useState } from "react";

import { CodeScanner } from "../../../components/scan/CodeScanner";
import { useAction } from "../../../hooks/useAction";
import { findEquipmentByCode } from "../../../queries/equipmentCodes";
import { playHaptic } from "../../../utils/haptics";
import { UnknownCodeNotice } from "./UnknownCodeNotice";

/**
 * Resolves each read to equipment and calls `onOpen(equipment, read)`. For an unknown code,
 * `onCreate` gets EquipmentForm's `{ code, codeField }`, and `siteId` limits what can be linked.
 */
export function EquipmentScanner({ siteId, result, onOpen, onCreate, ...scannerProps }) {
  const [unknownRead, setUnknownRead] = useState(null);
  const findEquipment = useAction(findEquipmentByCode);

  async function resolveRead(read) {
    const { isSaved, result: equipment } = await findEquipment.run(read.code);
    if (!isSaved) return;
    playHaptic(equipment ? "success" : "warning");
    setUnknownRead(equipment ? null : read);
    if (equipment) await onOpen(equipment, read);
  }

  const unknownCodeNotice = unknownRead && (
    <UnknownCodeNotice
      key={unknownRead.code}
      read={unknownRead}
      siteId={siteId}
      onOpen={(equipment) => {
        setUnknownRead(null);
        onOpen(equipment, unknownRead);
      }}
      onCreate={(formParams) => {
        setUnknownRead(null);
        onCreate(formParams);
      }}
      onClose={() => setUnknownRead(null)}
    />
  );
  return (
    <CodeScanner {...scannerProps} result={unknownCodeNotice ?? result} onRead={resolveRead} />
  );
}
