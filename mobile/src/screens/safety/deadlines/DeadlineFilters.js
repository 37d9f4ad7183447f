import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip, FilterChipRow, Row, StatTile } from "../../../components/common";
import { OptionSheet } from "../../../components/forms";
import { SiteFilterChip } from "../../../components/sites/SiteFilterChip";
import { getEquipmentIconName } from "../../../domain/equipment";
import { UNIT_STATE_TONES } from "../../../domain/unitStates";
import { useFormat } from "../../../hooks/useFormat";
import { useEquipmentTypes } from "../../../queries/deadlines";
import { useOpenDefectCount } from "../../../queries/defects";

const TILE_GROUPS = ["overdue", "due_soon", "later"];

/** Pressing a tile shows its group alone; pressing it again shows all groups. */
export function GroupTiles({ overview, selectedGroup, onSelect }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Row>
      {TILE_GROUPS.map((group) => (
        <StatTile
          key={group}
          value={formatNumber(overview[group].count)}
          label={t(`deadlines.tiles.${group}`)}
          tone={UNIT_STATE_TONES[group]}
          isSelected={group === selectedGroup}
          onPress={() => onSelect(group === selectedGroup ? null : group)}
        />
      ))}
    </Row>
  );
}

function TypeSheet({ siteId, onSelect, onClose }) {
  const { t } = useTranslation();
  const { data: types } = useEquipmentTypes(siteId);
  if (!types) return null;
  return (
    <OptionSheet
      title={t("deadlines.type")}
      options={types.map((type) => ({
        value: type,
        label: type,
        icon: getEquipmentIconName(type),
      }))}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** `onChange` gets the changed fields of `filter`. */
export function DeadlineFilters({ filter: { siteId, type }, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const { data: defectCount } = useOpenDefectCount(siteId);

  function selectType(selectedType) {
    setIsTypeSheetOpen(false);
    onChange({ type: selectedType });
  }

  return (
    <FilterChipRow>
      <SiteFilterChip siteId={siteId} onChange={(id) => onChange({ siteId: id })} />
      <FilterChip
        icon="flame-outline"
        trailingIcon={type ? "close" : undefined}
        label={type ?? t("deadlines.allTypes")}
        isSelected={Boolean(type)}
        onPress={() => (type ? onChange({ type: null }) : setIsTypeSheetOpen(true))}
      />
      <FilterChip
        label={t("deadlines.openDefects", { number: defectCount ?? 0 })}
        tone={defectCount > 0 ? "error" : "neutral"}
        onPress={() => navigation.navigate("Defects", { siteId })}
      />
      {isTypeSheetOpen && (
        <TypeSheet
          siteId={siteId}
          onSelect={selectType}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </FilterChipRow>
  );
}
