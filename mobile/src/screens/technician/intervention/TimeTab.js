import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  EmptyState,
  HeroCard,
  ListRow,
  RowCard,
  SectionHeader,
  StatusChip,
  Text,
  Avatar,
} from "../../../components/common";
import { formatStopwatch, sumDurationsMs, sumLabourMinutes } from "../../../domain/labour";
import { isOfficeRole } from "../../../domain/roles";
import { useFormat } from "../../../hooks/useFormat";
import { useLabour } from "../../../hooks/useLabour";
import { useClosingReport } from "../../../queries/interventions";
import { useCurrentUser, useUsersById } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";
import { TimeSheet } from "./TimeSheet";
import { useClockButtonProps } from "./useClockButtonProps";

const STOPWATCH_TICK_INTERVAL_MS = 1000;

function TimeEntryRow({ timeEntry, now, isUnsigned, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDuration } = useFormat();
  const name = useUsersById()[timeEntry.user_id]?.name ?? "";
  const { started_at: startedAt, stopped_at: stoppedAt } = timeEntry;
  const duration = formatDuration(sumLabourMinutes([timeEntry], now));
  const clockedRange = t(stoppedAt ? "time.range" : "time.since", {
    start: formatTime(startedAt),
    stop: stoppedAt && formatTime(stoppedAt),
  });
  return (
    <ListRow
      leading={<Avatar name={name} size="large" />}
      title={name}
      subtitle={joinDetails(
        formatDate(startedAt, "short"),
        timeEntry.is_manual ? t("time.typed") : clockedRange,
      )}
      trailing={
        stoppedAt ? (
          <Text variant="rowTitle">{duration}</Text>
        ) : (
          <StatusChip tone="success" icon="stopwatch-outline" label={duration} />
        )
      }
      onPress={onPress}
    >
      {isUnsigned && (
        <Text variant="captionStrong" tone="warning">
          {t("interventions.notInReport")}
        </Text>
      )}
    </ListRow>
  );
}

export function TimeTab({ intervention, isEditable }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const user = useCurrentUser();
  const signedEntries = useClosingReport(intervention.id)?.content?.time_entries;
  const { timeEntries, now, labourMinutes, isOwnClockRunning } = useLabour(intervention.id, {
    tickIntervalMs: STOPWATCH_TICK_INTERVAL_MS,
  });
  const clockButtonProps = useClockButtonProps(intervention.id, isOwnClockRunning);
  // `{}` adds time, and `{ timeEntry }` corrects an entry.
  const [sheetProps, setSheetProps] = useState(null);

  const ownEntries = timeEntries.filter((entry) => entry.user_id === user.id);
  const canCorrect = (entry) =>
    isEditable && (entry.user_id === user.id || isOfficeRole(user.role));

  return (
    <>
      {isEditable && (
        <HeroCard
          isAmount
          eyebrow={t(isOwnClockRunning ? "time.running" : "time.yourTime")}
          title={formatStopwatch(sumDurationsMs(ownEntries, now))}
          subtitle={t("time.clockHint")}
        >
          <Button variant="onBrand" {...clockButtonProps} />
        </HeroCard>
      )}
      {timeEntries.length > 0 ? (
        <>
          <SectionHeader
            title={t("time.labour")}
            detail={t("time.total", { duration: formatDuration(labourMinutes) })}
          />
          <RowCard>
            {timeEntries.map((timeEntry) => (
              <TimeEntryRow
                key={timeEntry.id}
                timeEntry={timeEntry}
                now={now}
                isUnsigned={signedEntries?.every(({ id }) => id !== timeEntry.id)}
                onPress={canCorrect(timeEntry) ? () => setSheetProps({ timeEntry }) : undefined}
              />
            ))}
          </RowCard>
        </>
      ) : (
        <EmptyState
          isCompact={isEditable}
          icon="stopwatch-outline"
          tone="neutral"
          title={t("time.empty")}
          message={isEditable && t("time.emptyHint")}
        />
      )}
      {isEditable && (
        <Button
          variant="secondary"
          icon="add"
          label={t("time.add")}
          onPress={() => setSheetProps({})}
        />
      )}
      {sheetProps && (
        <TimeSheet
          {...sheetProps}
          interventionId={intervention.id}
          now={now}
          onClose={() => setSheetProps(null)}
        />
      )}
    </>
  );
}
