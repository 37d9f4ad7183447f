import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  CardList,
  CheckboxIcon,
  FilterChip,
  FilterChipRow,
  ListRow,
  NoMatchState,
  SearchField,
  Sheet,
  Text,
} from "../../../components/common";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { getEquipmentIconName, getEquipmentIdentifier } from "../../../domain/equipment";
import { foldSearchText } from "../../../domain/searchText";
import { getStopCoverage } from "../../../domain/stops";
import { getEarliestDue } from "../../../domain/unitStates";
import { useFormat } from "../../../hooks/useFormat";
import { joinDetails } from "../../../utils/formatter";

function describeEquipment(equipment) {
  return joinDetails(getEquipmentIdentifier(equipment), equipment.location);
}

function matchesSearchText(equipment, searchText) {
  const text = `${equipment.type} ${describeEquipment(equipment)}`;
  return foldSearchText(text).includes(foldSearchText(searchText.trim()));
}

/** Picks a stop's equipment. Null ids stand for what is due on the day of the round. */
export function CoverageSheet(props) {
  const { siteName, siteEquipment, roundDate, initialIds, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { formatCoverageReason } = useRoundText();
  const [pickedIds, setPickedIds] = useState(initialIds);
  const [searchText, setSearchText] = useState("");

  const activeEquipment = siteEquipment.filter((equipment) => !equipment.retired_on);
  const listedEquipment = activeEquipment.filter((row) => matchesSearchText(row, searchText));
  const coverage = getStopCoverage({
    stop: { equipment_ids: pickedIds },
    roundDate,
    siteEquipment,
  });
  const isEmpty = pickedIds?.length === 0;
  const coveredIds = isEmpty ? [] : coverage.equipment.map(({ id }) => id);
  const summary = joinDetails(
    t("rounds.deviceCount", { count: coveredIds.length }),
    formatCoverageReason(coverage, roundDate),
  );

  function confirmSelection() {
    onConfirm(pickedIds);
    onClose();
  }

  const toolbar = (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      <FilterChipRow>
        <FilterChip
          label={t("rounds.coverage.useDue")}
          isSelected={pickedIds === null}
          onPress={() => setPickedIds(null)}
        />
        <FilterChip
          label={t(searchText ? "rounds.coverage.allMatches" : "common.all")}
          onPress={() => setPickedIds(listedEquipment.map(({ id }) => id))}
        />
        <FilterChip label={t("common.none")} onPress={() => setPickedIds([])} />
      </FilterChipRow>
      <Text variant="captionStrong" tone={isEmpty ? "warning" : "neutral"}>
        {isEmpty ? t("rounds.coverage.selectionRequired") : summary}
      </Text>
    </>
  );

  return (
    <Sheet
      isVisible
      layout="list"
      title={t("rounds.coverage.title", { siteName })}
      toolbar={toolbar}
      footer={
        <Button isFlexible label={t("common.done")} disabled={isEmpty} onPress={confirmSelection} />
      }
      onClose={onClose}
    >
      <CardList
        items={listedEquipment}
        empty={<NoMatchState isCompact />}
        renderItem={(equipment) => (
          <EquipmentOption
            equipment={equipment}
            isCovered={coveredIds.includes(equipment.id)}
            onPress={() => setPickedIds(xor(coveredIds, [equipment.id]))}
          />
        )}
      />
    </Sheet>
  );
}

function EquipmentOption({ equipment, isCovered, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dueText = t("rounds.coverage.nextDue", {
    date: formatDate(getEarliestDue(equipment), "medium"),
  });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isCovered}
      icon={getEquipmentIconName(equipment.type)}
      title={equipment.type}
      subtitle={describeEquipment(equipment)}
      trailing={<CheckboxIcon isChecked={isCovered} />}
      onPress={onPress}
    >
      <Text variant="caption">{dueText}</Text>
    </ListRow>
  );
}
