import omit from "lodash/omit";
import { useTranslation } from "react-i18next";

import { FilterChip, FilterChipRow } from "../../../components/common";
import { UNIT_FILTERS } from "../../../domain/inspections";

const FILTER_TONES = { toDo: "brand", defects: "error", done: "success" };

/** Pressing the selected filter clears it. */
export function UnitFilters({ units, filterName, isFinished, onChange }) {
  const { t } = useTranslation();
  const filters = isFinished ? omit(UNIT_FILTERS, "toDo") : UNIT_FILTERS;
  return (
    <FilterChipRow>
      {Object.entries(filters).map(([name, matchesFilter]) => (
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
