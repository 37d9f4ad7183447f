import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getEquipmentIconName, getEquipmentIdentifier } from "../../domain/equipment";
import { useEquipmentSearch } from "../../queries/equipment";
import { joinDetails } from "../../utils/formatter";
import { OptionSheet } from "./OptionSheet";

/**
 * A searchable sheet of the equipment in service, of one site with `siteId`; mount it while open.
 * `onSelect` gets the row.
 */
export function EquipmentPickerSheet({
  title,
  siteId,
  selectedIds,
  isMultiple,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { data: units, fetchNextPage } = useEquipmentSearch({ siteId, searchText });
  if (!units) return null;
  return (
    <OptionSheet
      title={title ?? t("equipment.title")}
      options={units.map((unit) => ({
        value: unit.id,
        label: unit.type,
        description: joinDetails(
          siteId ? null : unit.site_name,
          getEquipmentIdentifier(unit),
          unit.location,
        ),
        icon: getEquipmentIconName(unit.type),
      }))}
      selectedValues={selectedIds}
      isMultiple={isMultiple}
      onSearch={setSearchText}
      onEndReached={fetchNextPage}
      onSelect={(equipmentId) => onSelect(units.find((unit) => unit.id === equipmentId))}
      onClose={onClose}
    />
  );
}
