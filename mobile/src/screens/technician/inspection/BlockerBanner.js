import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/common";

/** Says why signing is blocked, by the unit's first blocker. */
export function BlockerBanner({ checklist }) {
  const { t } = useTranslation();
  const [{ item_key: itemKey, reason }] = checklist.blockers;
  const item = checklist.itemRows.find((row) => row.item.key === itemKey)?.item;
  return (
    <Banner
      tone="error"
      title={t("inspections.blockedTitle")}
      message={t(`inspections.${item ? "itemBlockers" : "unitBlockers"}.${reason}`, {
        label: item?.label,
      })}
    />
  );
}
