import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSites } from "../../queries/sites";
import { useRow } from "../../queries/storeQuery";
import { useToday } from "../../queries/useToday";
import { OptionSheet } from "./OptionSheet";
import { PickerField } from "./PickerField";

/** A searchable sheet of the sites in service; mount it while open. `onSelect` gets the row. */
export function SitePickerSheet({ title, selectedIds, isMultiple, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { data: sites, fetchNextPage } = useSites({ searchText, today: useToday() });
  if (!sites) return null;
  return (
    <OptionSheet
      title={title ?? t("sites.site")}
      options={sites.map((site) => ({
        value: site.id,
        label: site.name,
        description: site.address ?? undefined,
        icon: "business",
      }))}
      selectedValues={selectedIds}
      isMultiple={isMultiple}
      onSearch={setSearchText}
      onEndReached={fetchNextPage}
      onSelect={(siteId) => onSelect(sites.find((site) => site.id === siteId))}
      onClose={onClose}
    />
  );
}

/** A field whose value is a site's id, or null. */
export function SitePicker({ value, onChange, isClearable, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: selectedSite } = useRow("sites", value);
  return (
    <>
      <PickerField
        label={t("sites.site")}
        icon="business-outline"
        valueText={selectedSite?.name}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <SitePickerSheet
          title={fieldProps.label}
          selectedIds={[value]}
          onClose={() => setIsOpen(false)}
          onSelect={(site) => {
            onChange(site.id);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
