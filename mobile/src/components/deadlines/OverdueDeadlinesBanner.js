import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { useEquipmentDeadlines } from "../../queries/equipmentDeadlines";
import { useToday } from "../../queries/useToday";
import { Banner } from "../common";

/** Names the overdue further deadlines of a unit, whose routine check may well be on schedule. */
export function OverdueDeadlinesBanner({ equipment }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const today = useToday();
  const overdueLabels = (useEquipmentDeadlines(equipment.id).data ?? [])
    .filter((deadline) => deadline.next_due && deadline.next_due < today)
    .map(({ label }) => label);
  if (equipment.retired_on || overdueLabels.length === 0) return null;
  const message = t("furtherDeadlines.overdue", { labels: formatList(overdueLabels) });
  return <Banner tone="error" icon="hourglass-outline" message={message} />;
}
