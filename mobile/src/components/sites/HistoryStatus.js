import { useTranslation } from "react-i18next";

import { Banner, Button, EmptyState, Skeleton } from "../common";

/** What follows the rows of a history from `queries/history.js`. */
export function HistoryStatus({ history }) {
  const { t } = useTranslation();
  const isEmpty = history.interventions.length === 0;
  if (isEmpty && history.isLoading) return <Skeleton rowCount={2} />;
  return (
    <>
      {history.isIncomplete && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t("history.incomplete")}
          action={{ label: t("common.retry"), onPress: history.retry }}
        />
      )}
      {isEmpty && !history.isIncomplete && (
        <EmptyState
          isCompact
          icon="time-outline"
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
        />
      )}
      {history.hasMore && (
        <Button
          variant="tinted"
          label={t("history.loadMore")}
          isLoading={history.isLoading}
          onPress={history.loadMore}
        />
      )}
    </>
  );
}
