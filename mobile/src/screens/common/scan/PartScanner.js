import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { addPartLine } from "../../../actions/partLines";
import { Button, showToast } from "../../../components/common";
import { CodeScanner } from "../../../components/scan/CodeScanner";
import { ScanNotice } from "../../../components/scan/ScanNotice";
import { useAction } from "../../../hooks/useAction";
import { findPartByCode } from "../../../queries/parts";
import { playHaptic } from "../../../utils/haptics";

/** Resolves with the part that was added, or null if the catalogue has no part with `code`. */
async function addPartByCode(store, { interventionId, code }) {
  const part = await findPartByCode(store, code);
  if (part) await addPartLine(store, { interventionId, part });
  return part;
}

/** Adds one scanned part to the intervention and goes back. */
export function PartScanner({ intervention }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unknownCode, setUnknownCode] = useState(null);
  const addPart = useAction(addPartByCode);

  async function handleRead({ code }) {
    const { isSaved, result: part } = await addPart.run({ interventionId: intervention.id, code });
    if (!isSaved) return;
    playHaptic(part ? "success" : "warning");
    if (part) {
      showToast(t("scan.part.added", { name: part.name }), "success");
      navigation.goBack();
    } else {
      setUnknownCode(code);
    }
  }

  const unknownCodeNotice = unknownCode && (
    <ScanNotice
      icon="help"
      title={t("scan.part.unknown")}
      detail={unknownCode}
      onClose={() => setUnknownCode(null)}
    >
      <Button icon="search" label={t("scan.part.search")} onPress={() => navigation.goBack()} />
    </ScanNotice>
  );
  return (
    <CodeScanner
      title={t("scan.part.title")}
      hint={t("scan.hint")}
      result={unknownCodeNotice}
      onRead={handleRead}
      onBack={navigation.goBack}
    />
  );
}
