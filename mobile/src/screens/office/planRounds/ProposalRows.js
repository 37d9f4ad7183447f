import sumBy from "lodash/sumBy";
import { useTranslation } from "react-i18next";

import { Avatar, Icon, IconTile, ListRow, StatusChip, Text } from "../../../components/common";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { getPathLengthMetres, hasCoordinates } from "../../../domain/geography";
import { estimateStopMinutes } from "../../../domain/roundPlanner";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../queries/useToday";
import { joinDetails } from "../../../utils/formatter";

export function ProposedRoundRow({ round, settings, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration } = useFormat();
  const { formatTechnicians } = useRoundText();
  const technicians = formatTechnicians(round.technicianIds);
  const metres = getPathLengthMetres(round.dueSites.map(({ site }) => site));
  const minutes = sumBy(round.dueSites, ({ equipmentCount }) =>
    estimateStopMinutes(equipmentCount, settings.minutesPerEquipment),
  );
  const availableMinutes = settings.workdayHours * 60 * Math.max(round.technicianIds.length, 1);
  return (
    <ListRow
      title={formatDate(round.date, "weekday")}
      subtitle={joinDetails(
        technicians,
        formatDuration(minutes),
        metres > 0 && formatDistance(metres),
      )}
      leading={<Avatar name={technicians} size="large" />}
      trailing={<Icon name="create-outline" color="brandText" />}
      {...rowProps}
    >
      {minutes > availableMinutes && (
        <Text variant="captionStrong" tone="warning">
          {t("rounds.plan.overloaded")}
        </Text>
      )}
    </ListRow>
  );
}

/** `number` is the stop's number in its round; a site that is left out has none. */
export function DueSiteRow({ dueSite, number, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { site, equipmentCount, earliestDueDate } = dueSite;
  const isOverdue = earliestDueDate < useToday();
  return (
    <ListRow
      title={site.name}
      subtitle={joinDetails(
        t("rounds.deviceCount", { count: equipmentCount }),
        !hasCoordinates(site) && t("rounds.plan.noLocation"),
      )}
      leading={number ? <IconTile text={number} /> : <IconTile icon="business" tone="neutral" />}
      trailing={
        <StatusChip
          tone={isOverdue ? "error" : "warning"}
          label={
            isOverdue
              ? t("rounds.plan.overdue")
              : t("rounds.coverage.nextDue", { date: formatDate(earliestDueDate, "short") })
          }
        />
      }
      {...rowProps}
    />
  );
}
