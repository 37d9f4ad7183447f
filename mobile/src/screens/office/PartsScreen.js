import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  CardList,
  EmptyState,
  FilterChip,
  FilterChipRow,
  ListRow,
  NoMatchState,
  Screen,
  SearchField,
} from "../../components/common";
import { usePartCaption } from "../../components/money/usePartCaption";
import { useParts } from "../../queries/parts";

function getTone({ retired_on: retiredOn, stock }) {
  if (retiredOn) return "neutral";
  return stock !== null && stock <= 0 ? "warning" : "brand";
}

export function PartsScreen({ navigation }) {
  const { t } = useTranslation();
  const getPartCaption = usePartCaption();
  const [typedText, setTypedText] = useState("");
  const [isRetired, setIsRetired] = useState(false);
  const searchText = useDeferredValue(typedText.trim());
  const partsQuery = useParts({ searchText, isRetired });

  const addPart = {
    icon: "add",
    label: t("parts.add"),
    onPress: () => navigation.navigate("PartForm"),
  };
  const importParts = {
    icon: "document-outline",
    label: t("parts.import"),
    onPress: () => navigation.navigate("Import", { kind: "parts" }),
  };

  function clearFilters() {
    setTypedText("");
    setIsRetired(false);
  }

  const toolbar = (
    <>
      <SearchField value={typedText} onChange={setTypedText} placeholder={t("parts.search")} />
      <FilterChipRow>
        <FilterChip
          icon="archive-outline"
          label={t("parts.retired")}
          isSelected={isRetired}
          onPress={() => setIsRetired(!isRetired)}
        />
        <FilterChip {...importParts} />
      </FilterChipRow>
    </>
  );
  const emptyState =
    searchText || isRetired ? (
      <NoMatchState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="construct"
        title={t("parts.emptyTitle")}
        message={t("parts.emptyMessage")}
        action={addPart}
        secondaryAction={importParts}
      />
    );

  return (
    <Screen
      title={t("navigation.parts")}
      layout="list"
      action={addPart}
      toolbar={toolbar}
      query={partsQuery}
    >
      {(parts) => (
        <CardList
          items={parts}
          empty={emptyState}
          onEndReached={partsQuery.fetchNextPage}
          renderItem={(part) => (
            <ListRow
              icon="construct"
              tone={getTone(part)}
              title={part.name}
              subtitle={getPartCaption(part)}
              onPress={() => navigation.navigate("PartForm", { partId: part.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
