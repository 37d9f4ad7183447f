import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PickerField } from "../../../components/forms";
import { EquipmentPickerSheet } from "../../../components/forms/EquipmentPicker";
import { SitePicker } from "../../../components/forms/SitePicker";

/** Edits `scope`, which is `{ siteId, equipmentIds }`. An empty field means all. */
export function LabelScopeFields({ scope, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { siteId, equipmentIds } = scope;
  const unitCount = equipmentIds.length;
  return (
    <>
      <SitePicker
        isClearable
        placeholder={t("labels.allSites")}
        value={siteId}
        onChange={(newSiteId) => onChange({ siteId: newSiteId, equipmentIds: [] })}
      />
      <PickerField
        label={t("labels.equipment")}
        icon="cube-outline"
        placeholder={t("labels.allEquipment")}
        valueText={unitCount > 0 ? t("sites.unitCount", { count: unitCount }) : undefined}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange({ siteId, equipmentIds: [] })}
      />
      {isPicking && (
        <EquipmentPickerSheet
          isMultiple
          siteId={siteId}
          selectedIds={equipmentIds}
          onSelect={(unit) => onChange({ siteId, equipmentIds: xor(equipmentIds, [unit.id]) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
