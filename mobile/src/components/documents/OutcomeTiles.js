import { useTranslation } from "react-i18next";

import { Row, StatTile } from "../common";

/** `counts` has a report's count columns. A repair without inspections shows nothing. */
export function OutcomeTiles({ counts }) {
  const { t } = useTranslation();
  const tiles = [
    { value: counts.passed_count, label: t("outcomes.passed"), tone: "success" },
    { value: counts.failed_count, label: t("outcomes.failed"), tone: "error" },
    { value: counts.unreached_count, label: t("reportDocument.notReached"), tone: "warning" },
  ];
  if (tiles.every(({ value }) => value === 0)) return null;
  return (
    <Row>
      {tiles.map(({ value, label, tone }) => (
        <StatTile key={label} value={value} label={label} tone={value > 0 ? tone : "neutral"} />
      ))}
    </Row>
  );
}
