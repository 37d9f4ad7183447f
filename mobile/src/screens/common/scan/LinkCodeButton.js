import { useState } from "react";
import { useTranslation } from "react-i18next";

import { linkScanCode } from "../../../actions/scanCodes";
import { Button, ErrorBanner, showToast, useConfirm } from "../../../components/common";
import { EquipmentPickerSheet } from "../../../components/forms/EquipmentPicker";
import { useAction } from "../../../hooks/useAction";

/** Links `code` to a unit that the user picks, of one site with `siteId`. */
export function LinkCodeButton({ code, field, siteId, onLinked }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isPicking, setIsPicking] = useState(false);
  const link = useAction(linkScanCode, { showsErrorToast: false });

  function confirmReplacement(equipment) {
    return confirm({
      title: t("scan.link.replaceTitle"),
      message: t("scan.link.replaceMessage", { name: equipment.type, code: equipment[field] }),
      confirmLabel: t("scan.link.replace"),
      isDestructive: true,
    });
  }

  async function linkEquipment(equipment) {
    setIsPicking(false);
    if (equipment[field] && !(await confirmReplacement(equipment))) return;
    const { isSaved } = await link.run({ equipmentId: equipment.id, field, code });
    if (isSaved) {
      showToast(t("scan.link.linked", { name: equipment.type }), "success");
      onLinked(equipment);
    }
  }

  return (
    <>
      <ErrorBanner error={link.error} />
      <Button
        icon="link"
        label={t("scan.link.open")}
        isLoading={link.isPending}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <EquipmentPickerSheet
          title={t("scan.link.open")}
          siteId={siteId}
          onSelect={linkEquipment}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
