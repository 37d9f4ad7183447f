import { useTranslation } from "react-i18next";

import { FilterChip, FilterChipRow } from "../../../components/common";
import { UNIT_FILTERS } from "../../../domain/inspections";

const FILTER_TONES = { toDo: "brand", defects: "error", done: "success" };

/** Pressing the selected filter clears it. */
export function UnitFilters({ units, filterName, onChange }) {
  const { t } = useTranslation();
  return (
    <FilterChipRow>
      {Object.entries(UNIT_FILTERS).map(([name, matchesFilter]) => (
        <FilterChip
          key={name}
          label={`${t(`interventions.filters.${name}`)} ${units.filter(matchesFilter).length}`}
          tone={FILTER_TONES[name]}
          isSelected={name === filterName}
          onPress={() => onChange(name === filterName ? null : name)}
        />
      ))}
    </FilterChipRow>
  );
}
