import { useTranslation } from "react-i18next";

import { Banner, HeroCard } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useSyncStatus, useSyncSummary } from "../../../queries/syncState";
import { getErrorMessage } from "../../../utils/errorMessages";

/** The sync state in full: the badge's words, what they mean, and why the last attempt failed. */
export function SyncSummary() {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const { state, count, pulledChangeCount, isOnline, isTokenExpired } = useSyncSummary();
  const lastPulledAt = useSyncStatus((status) => status.lastPulledAt);
  const lastError = useSyncStatus((status) => status.lastError);
  return (
    <>
      <HeroCard
        eyebrow={
          lastPulledAt
            ? t("sync.lastSynced", { time: formatDateTime(lastPulledAt) })
            : t("sync.neverSynced")
        }
        title={t(`sync.badge.${state}`, { count })}
        subtitle={t(`sync.explanations.${state}`)}
      />
      {pulledChangeCount > 0 && (
        <Banner
          icon="cloud-download-outline"
          message={t("sync.pullProgress", { total: formatNumber(pulledChangeCount) })}
        />
      )}
      {isTokenExpired && (
        <Banner tone="error" icon="lock-closed-outline" message={t("errors.unauthenticated")} />
      )}
      {lastError && !isTokenExpired && (
        <Banner
          tone={isOnline ? "error" : "neutral"}
          icon={isOnline ? undefined : "cloud-offline-outline"}
          message={getErrorMessage(lastError)}
        />
      )}
    </>
  );
}
