import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { foldSearchText } from "../../domain/searchText";
import {
  Button,
  CardList,
  EmptyState,
  Icon,
  ListRow,
  NoMatchState,
  RowCard,
  SearchField,
  Sheet,
} from "../common";

const MAX_UNSEARCHED_OPTION_COUNT = 7;
const SELECTION_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

const getOptionValue = (option) => option.value;

function filterOptions(options, searchText) {
  const query = foldSearchText(searchText.trim());
  return options.filter(({ label, description = "" }) =>
    foldSearchText(`${label} ${description}`).includes(query),
  );
}

/**
 * Lists `options` of `{ value, label, description, icon }`; mount it while it is open. A long list
 * is searchable. With `onSearch`, the caller filters the options, for example in SQL.
 */
export function OptionSheet({
  title,
  options,
  selectedValues = [],
  isMultiple,
  onSelect,
  onSearch,
  onEndReached,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const isSearchable = Boolean(onSearch) || options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const role = isMultiple ? "checkbox" : "radio";

  function changeSearchText(text) {
    setSearchText(text);
    onSearch?.(text);
  }

  function renderOption(option) {
    const isSelected = selectedValues.includes(option.value);
    const iconName = SELECTION_ICONS[role][isSelected ? "selected" : "unselected"];
    return (
      <ListRow
        role={role}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        trailing={
          <Icon name={iconName} size="large" color={isSelected ? "brandText" : "inputBorder"} />
        }
        onPress={() => onSelect(option.value)}
      />
    );
  }

  const emptyState = searchText ? (
    <NoMatchState isCompact />
  ) : (
    <EmptyState isCompact icon="file-tray-outline" title={t("states.noOptions")} />
  );
  const footer = isMultiple && <Button isFlexible label={t("common.done")} onPress={onClose} />;

  if (isSearchable) {
    return (
      <Sheet
        isVisible
        layout="list"
        title={title}
        onClose={onClose}
        footer={footer}
        toolbar={<SearchField value={searchText} onChange={changeSearchText} />}
      >
        <CardList
          items={onSearch ? options : filterOptions(options, searchText)}
          getKey={getOptionValue}
          renderItem={renderOption}
          empty={emptyState}
          onEndReached={onEndReached}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      {options.length === 0 ? (
        emptyState
      ) : (
        <RowCard>
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
