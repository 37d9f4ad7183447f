import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  CardList,
  EmptyState,
  ListRow,
  NoMatchState,
  Screen,
  SearchField,
  Skeleton,
} from "../../components/common";
import { DEADLINE_GROUPS } from "../../domain/unitStates";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useFormat } from "../../hooks/useFormat";
import { useDeadlineGroup, useDeadlineOverview, useMonitoredCounts } from "../../queries/deadlines";
import { useHasFinishedFirstPull } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";
import { DeadlineFilters, GroupTiles } from "./deadlines/DeadlineFilters";
import { DeadlineRow } from "./deadlines/DeadlineRow";
import { ForecastChart } from "./deadlines/ForecastChart";

const NO_FILTER = { siteId: null, type: null, searchText: "" };
const SHOW_ALL_ITEM = { id: "showAll" };

function NoEquipmentState() {
  const { t } = useTranslation();
  if (!useHasFinishedFirstPull()) return <Skeleton />;
  return (
    <EmptyState
      icon="alarm"
      title={t("deadlines.emptyTitle")}
      message={t("deadlines.emptyMessage")}
    />
  );
}

function DeadlineList({ overview, today, filter, toolbar, onClearFilter }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const groupQuery = useDeadlineGroup({ today, filter, group: selectedGroup });
  const hasMatches = DEADLINE_GROUPS.some((group) => overview[group].count > 0);

  const sections = (selectedGroup ? [selectedGroup] : DEADLINE_GROUPS).map((group) => {
    const { count, units } = overview[group];
    const previewItems = count > units.length ? [...units, SHOW_ALL_ITEM] : units;
    return {
      key: group,
      title: t(`deadlines.groups.${group}`),
      detail: formatNumber(count),
      items: selectedGroup ? (groupQuery.data ?? units) : previewItems,
    };
  });

  const renderItem = (item, _index, section) =>
    item === SHOW_ALL_ITEM ? (
      <ListRow
        title={t("deadlines.showAll", { number: section.detail })}
        onPress={() => setSelectedGroup(section.key)}
      />
    ) : (
      <DeadlineRow unit={item} today={today} />
    );

  const header = (
    <>
      <GroupTiles overview={overview} selectedGroup={selectedGroup} onSelect={setSelectedGroup} />
      {toolbar}
      {selectedGroup && (
        <Button
          variant="tinted"
          size="compact"
          icon="close"
          label={t("deadlines.showAllGroups")}
          onPress={() => setSelectedGroup(null)}
        />
      )}
    </>
  );
  const emptyState = hasMatches ? (
    <EmptyState isCompact icon="file-tray-outline" title={t("deadlines.emptyGroup")} />
  ) : (
    <NoMatchState isCompact onClear={onClearFilter} />
  );

  return (
    <CardList
      // A new group starts at the top.
      key={selectedGroup}
      sections={sections}
      renderItem={renderItem}
      header={header}
      footer={hasMatches && !selectedGroup && <ForecastChart today={today} filter={filter} />}
      empty={emptyState}
      onEndReached={groupQuery.fetchNextPage}
    />
  );
}

export function DeadlinesScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const today = useToday();
  const [typedFilter, setTypedFilter] = useState(NO_FILTER);
  const filter = { ...typedFilter, searchText: useDebouncedValue(typedFilter.searchText) };
  const overviewQuery = useDeadlineOverview({ today, filter });
  const { unitCount, siteCount } = useMonitoredCounts().data ?? {};
  const changeFilter = (changes) => setTypedFilter((current) => ({ ...current, ...changes }));

  if (unitCount === 0) {
    return (
      <Screen title={t("deadlines.title")}>
        <NoEquipmentState />
      </Screen>
    );
  }

  const subtitle =
    unitCount &&
    t("deadlines.subtitle", {
      units: t("deadlines.unitCount", { count: unitCount, number: formatNumber(unitCount) }),
      sites: t("deadlines.siteCount", { count: siteCount, number: formatNumber(siteCount) }),
    });
  const toolbar = (
    <>
      <SearchField
        value={typedFilter.searchText}
        onChange={(searchText) => changeFilter({ searchText })}
        placeholder={t("deadlines.search")}
      />
      <DeadlineFilters filter={typedFilter} onChange={changeFilter} />
    </>
  );
  return (
    <Screen title={t("deadlines.title")} subtitle={subtitle} layout="list" query={overviewQuery}>
      {(overview) => (
        <DeadlineList
          overview={overview}
          today={today}
          filter={filter}
          toolbar={toolbar}
          onClearFilter={() => setTypedFilter(NO_FILTER)}
        />
      )}
    </Screen>
  );
}
