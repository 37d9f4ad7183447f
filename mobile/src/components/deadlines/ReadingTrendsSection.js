import { useTranslation } from "react-i18next";

import { getRangeViolation } from "../../domain/checklists";
import { useFormat } from "../../hooks/useFormat";
import { useReadingTrends } from "../../queries/readingTrends";
import { useOrganisation } from "../../queries/users";
import { Card, Column, Row, SectionHeader, StatusChip, Text } from "../common";
import { TrendChart } from "./TrendChart";

function getRangeKey({ min, max }) {
  if (Number.isFinite(min)) return Number.isFinite(max) ? "between" : "atLeast";
  return Number.isFinite(max) ? "atMost" : "none";
}

function TrendCard({ readings }) {
  const { t } = useTranslation();
  const { formatDate, formatList, formatNumber } = useFormat();
  const timeZone = useOrganisation()?.time_zone;
  const latestReading = readings.at(-1);
  const { item } = latestReading;
  const isOutOfRange = Boolean(getRangeViolation(item, latestReading.value));
  const formatValue = (value) => [formatNumber(value), item.unit].filter(Boolean).join(" ");
  const formatDay = ({ signedAt }) => formatDate(signedAt, "medium", timeZone);
  const rangeText = t(`readingTrends.ranges.${getRangeKey(item)}`, {
    min: formatValue(item.min ?? 0),
    max: formatValue(item.max ?? 0),
  });

  return (
    <Card>
      <Row>
        <Column isFlexible gap="xxs">
          <Text variant="rowTitle">{item.label}</Text>
          <Text variant="caption">{rangeText}</Text>
        </Column>
        <StatusChip
          label={formatValue(latestReading.value)}
          icon={isOutOfRange ? "warning" : undefined}
          tone={isOutOfRange ? "error" : "brand"}
        />
      </Row>
      <TrendChart
        readings={readings}
        item={item}
        label={formatList(readings.map((row) => `${formatDay(row)}: ${formatValue(row.value)}`))}
      />
      <Row isSpread>
        <Text variant="caption">{formatDay(readings[0])}</Text>
        {readings.length > 1 && <Text variant="caption">{formatDay(latestReading)}</Text>}
      </Row>
    </Card>
  );
}

export function ReadingTrendsSection({ equipment }) {
  const { t } = useTranslation();
  const trends = useReadingTrends(equipment.id).data ?? [];
  if (trends.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("readingTrends.title")} />
      {trends.map(({ key, readings }) => (
        <TrendCard key={key} readings={readings} />
      ))}
    </>
  );
}
