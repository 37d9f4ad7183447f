import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRow } from "../../queries/storeQuery";
import { FilterChip } from "../common";
import { SitePickerSheet } from "../forms/SitePicker";

/** Opens a site picker, or clears the filter if a site is chosen. */
export function SiteFilterChip({ siteId, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: site } = useRow("sites", siteId);

  function selectSite({ id }) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <FilterChip
        icon="business-outline"
        trailingIcon={siteId ? "close" : "chevron-down"}
        label={site?.name ?? t("reports.allSites")}
        isSelected={Boolean(siteId)}
        onPress={() => (siteId ? onChange(null) : setIsOpen(true))}
      />
      {isOpen && <SitePickerSheet onSelect={selectSite} onClose={() => setIsOpen(false)} />}
    </>
  );
}
