import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../components/cards/EquipmentRow";
import { CardList, EmptyState, NoMatchState, Screen, SearchField } from "../../components/common";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useSearchResults } from "../../queries/search";
import { useToday } from "../../queries/useToday";
import { SiteRow } from "./sites/SiteRow";

const RESULT_KINDS = ["code", "site", "equipment"];

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  const resultsQuery = useSearchResults({ searchText, today: useToday() });

  function renderResult({ kind, id, row }) {
    return kind === "site" ? (
      <SiteRow site={row} onPress={() => navigation.navigate("SiteDetail", { siteId: id })} />
    ) : (
      <EquipmentRow
        equipment={row}
        onPress={() => navigation.navigate("EquipmentDetail", { equipmentId: id })}
      />
    );
  }

  const emptyState = searchText ? (
    !resultsQuery.isPlaceholderData && <NoMatchState />
  ) : (
    <EmptyState icon="search" title={t("search.emptyTitle")} message={t("search.emptyMessage")} />
  );
  return (
    <Screen
      title={t("search.title")}
      layout="list"
      query={resultsQuery}
      toolbar={
        <SearchField
          autoFocus
          value={typedText}
          placeholder={t("search.placeholder")}
          onChange={setTypedText}
        />
      }
    >
      {(results) => (
        <CardList
          sections={RESULT_KINDS.map((kind) => ({
            key: kind,
            title: t(`search.kinds.${kind}`),
            items: results.filter((result) => result.kind === kind),
          }))}
          sectionVariant="eyebrow"
          renderItem={renderResult}
          empty={emptyState || null}
          onEndReached={resultsQuery.fetchNextPage}
        />
      )}
    </Screen>
  );
}
