import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useParts } from "../../queries/parts";
import { playHaptic } from "../../utils/haptics";
import { Button, Column, EmptyState, Icon, ListRow, RowCard, SearchField } from "../common";
import { usePartCaption } from "./usePartCaption";

const PAGE_SIZE = 6;

function PartResults({ searchText, onSelect }) {
  const { t } = useTranslation();
  const getPartCaption = usePartCaption();
  const { data: parts, hasNextPage, fetchNextPage } = useParts({ searchText }, PAGE_SIZE);
  if (!parts) return null;
  if (parts.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="search"
        title={t("parts.noMatchTitle")}
        message={t("parts.noMatchMessage")}
      />
    );
  }
  return (
    <RowCard tone="brand">
      {parts.map((part) => (
        <ListRow
          key={part.id}
          accessibilityLabel={t("parts.addNamed", { name: part.name })}
          title={part.name}
          subtitle={getPartCaption(part)}
          trailing={<Icon name="add-circle" size="large" color="brandText" />}
          onPress={() => onSelect(part)}
        />
      ))}
      {hasNextPage && <Button variant="text" label={t("parts.showMore")} onPress={fetchNextPage} />}
    </RowCard>
  );
}

/** A search field over the catalogue, which it lists once focused. `onSelect` gets the part. */
export function PartSearch({ onSelect, trailing }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isOpen, setIsOpen] = useState(false);

  function closeResults() {
    Keyboard.dismiss();
    setSearchText("");
    setIsOpen(false);
  }

  function selectPart(part) {
    playHaptic("selection");
    closeResults();
    onSelect(part);
  }

  return (
    <Column>
      <SearchField
        value={searchText}
        onChange={setSearchText}
        placeholder={t("parts.search")}
        trailing={trailing}
        onFocus={() => setIsOpen(true)}
      />
      {(isOpen || searchText !== "") && (
        <>
          <PartResults searchText={searchText} onSelect={selectPart} />
          <Button variant="text" label={t("parts.hideList")} onPress={closeResults} />
        </>
      )}
    </Column>
  );
}
