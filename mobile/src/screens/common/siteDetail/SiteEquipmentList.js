import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../../components/cards/EquipmentRow";
import {
  Button,
  CardList,
  EmptyState,
  FilterChip,
  NoMatchState,
  Row,
  SearchField,
  StatTile,
} from "../../../components/common";
import { isOfficeRole } from "../../../domain/roles";
import { countEquipmentByFilter, groupEquipmentBySystem } from "../../../domain/siteEquipment";
import { useCurrentUser } from "../../../queries/users";
import { useToday } from "../../../queries/useToday";
import { SystemHeading } from "./SystemHeading";

const MIN_SEARCHABLE_UNIT_COUNT = 10;
const STAT_TILES = [
  { filter: "overdue", labelKey: "sites.stats.overdue", tone: "error" },
  { filter: "due_soon", labelKey: "sites.stats.dueSoon", tone: "warning" },
  { filter: "defective", labelKey: "sites.stats.defective", tone: "error" },
];

export function SiteEquipmentList({ site, systems, equipment, hero }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const canAddSystem = isOfficeRole(useCurrentUser()?.role) && !site.retired_on;
  const [chosenFilter, setChosenFilter] = useState(null);
  const [searchText, setSearchText] = useState("");
  const filter = chosenFilter ?? (site.retired_on ? "retired" : "in_service");

  const counts = useMemo(() => countEquipmentByFilter(equipment, today), [equipment, today]);
  const sections = useMemo(
    () =>
      groupEquipmentBySystem({ systems, equipment, filter, searchText, today }).map((group) => ({
        key: group.system.id,
        items: [group.system, ...group.equipment],
      })),
    [systems, equipment, filter, searchText, today],
  );
  const hasRetiredRows = counts.retired > 0 || systems.some((system) => system.retired_on);
  const isFiltered = chosenFilter !== null || searchText !== "";
  const toggleFilter = (name) => setChosenFilter(name === chosenFilter ? null : name);
  const addSystemAction = {
    icon: "add",
    label: t("systems.add"),
    onPress: () => navigation.navigate("SystemForm", { siteId: site.id }),
  };

  function clearFilters() {
    setChosenFilter(null);
    setSearchText("");
  }

  function renderRow(row, index, section) {
    if (index === 0) return <SystemHeading system={row} unitCount={section.items.length - 1} />;
    return (
      <EquipmentRow
        equipment={row}
        onPress={() => navigation.navigate("EquipmentDetail", { equipmentId: row.id })}
      />
    );
  }

  const header = (
    <>
      {hero}
      {counts.in_service > 0 && (
        <Row>
          {STAT_TILES.map((tile) => (
            <StatTile
              key={tile.filter}
              value={counts[tile.filter]}
              label={t(tile.labelKey)}
              tone={counts[tile.filter] > 0 ? tile.tone : "neutral"}
              isSelected={filter === tile.filter}
              onPress={() => toggleFilter(tile.filter)}
            />
          ))}
        </Row>
      )}
      {equipment.length >= MIN_SEARCHABLE_UNIT_COUNT && (
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t("sites.searchEquipment")}
        />
      )}
      {hasRetiredRows && !site.retired_on && (
        <Row>
          <FilterChip
            icon="archive-outline"
            tone="neutral"
            label={t("sites.showRetired", { count: counts.retired })}
            isSelected={filter === "retired"}
            onPress={() => toggleFilter("retired")}
          />
        </Row>
      )}
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatchState isCompact onClear={clearFilters} />
  ) : (
    <EmptyState
      isCompact
      icon="layers-outline"
      title={t("systems.emptyTitle")}
      message={t(canAddSystem ? "systems.emptyMessage" : "systems.emptyReadOnlyMessage")}
      action={canAddSystem ? { ...addSystemAction, variant: "primary" } : undefined}
    />
  );

  return (
    <CardList
      sections={sections}
      header={header}
      renderItem={renderRow}
      empty={emptyState}
      footer={
        canAddSystem && sections.length > 0 && <Button variant="secondary" {...addSystemAction} />
      }
    />
  );
}
