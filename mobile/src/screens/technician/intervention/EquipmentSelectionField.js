import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../../components/cards/EquipmentRow";
import { Column, FilterChip, FilterChipRow, RowCard, Text } from "../../../components/common";
import { PickerField } from "../../../components/forms";
import { EquipmentPickerSheet } from "../../../components/forms/EquipmentPicker";

const MAX_PREVIEW_ROW_COUNT = 4;

/** Chooses among `siteEquipment`. `value` and `dueIds` are lists of equipment ids. */
export function EquipmentSelectionField({ siteId, siteEquipment, dueIds, value, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = new Set(value);
  const selectedEquipment = siteEquipment.filter(({ id }) => selectedIds.has(id));
  const hiddenCount = selectedEquipment.length - MAX_PREVIEW_ROW_COUNT;
  const presets = { due: dueIds, all: siteEquipment.map(({ id }) => id), none: [] };

  return (
    <Column>
      <PickerField
        label={t("newIntervention.equipment")}
        icon="cube-outline"
        valueText={t("newIntervention.selectedCount", {
          selectedCount: selectedEquipment.length,
          totalCount: siteEquipment.length,
        })}
        onPress={() => setIsPickerOpen(true)}
      />
      <FilterChipRow>
        {Object.entries(presets)
          .filter(([name, ids]) => ids.length > 0 || name === "none")
          .map(([name, ids]) => (
            <FilterChip
              key={name}
              label={t(`newIntervention.presets.${name}`, { number: ids.length })}
              isSelected={xor(ids, value).length === 0}
              onPress={() => onChange(ids)}
            />
          ))}
      </FilterChipRow>
      {selectedEquipment.length > 0 ? (
        <RowCard>
          {selectedEquipment.slice(0, MAX_PREVIEW_ROW_COUNT).map((equipment) => (
            <EquipmentRow key={equipment.id} equipment={equipment} />
          ))}
        </RowCard>
      ) : (
        <Text variant="caption">{t("newIntervention.noEquipmentHint")}</Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption">{t("newIntervention.moreUnits", { number: hiddenCount })}</Text>
      )}
      {isPickerOpen && (
        <EquipmentPickerSheet
          isMultiple
          siteId={siteId}
          selectedIds={value}
          onSelect={({ id }) => onChange(xor(value, [id]))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
