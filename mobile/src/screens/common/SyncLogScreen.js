import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardList, EmptyState, Icon, Screen } from "../../components/common";
import { EntryRow } from "../../components/sync/EntryRow";
import { useSession } from "../../context/sessionStore";
import { useSessionController, useSyncEngine } from "../../context/StoreContext";
import { usePendingEntries, useSyncLog } from "../../queries/syncLog";
import { GroupActions, GroupReason } from "./syncLog/GroupActions";
import { SyncSummary } from "./syncLog/SyncSummary";
import { UploadRow } from "./syncLog/UploadRow";

const TONE_BY_STATUS = {
  pending: "warning",
  conflict: "warning",
  rejected: "error",
  failed: "error",
  settled: "success",
};

function buildEntryItems(entries) {
  return entries.map((entry) => ({ id: entry.id, type: "entry", entry }));
}

function buildSections({ refusedGroups, uploads, sentEntries }, pendingEntries, t) {
  const refusedSections = refusedGroups.map((entries, index) => ({
    key: entries[0].id,
    title: index === 0 ? t("sync.sections.refused") : undefined,
    items: [
      { id: "reason", type: "reason", entries },
      ...buildEntryItems(entries),
      { id: "actions", type: "actions", entries },
    ],
  }));
  const uploadItems = uploads.map((upload) => ({
    id: upload.attachmentId,
    type: "upload",
    upload,
  }));
  return [
    ...refusedSections,
    { title: t("sync.sections.uploads"), items: uploadItems },
    { title: t("sync.sections.pending"), items: buildEntryItems(pendingEntries) },
    { title: t("sync.sections.sent"), items: buildEntryItems(sentEntries) },
  ];
}

function LogEntry({ entry, isExpanded, onToggle }) {
  const tone = TONE_BY_STATUS[entry.status];
  if (entry.error && entry.status !== "settled") {
    return <EntryRow entry={entry} tone={tone} showsContent />;
  }
  return (
    <EntryRow
      entry={entry}
      tone={tone}
      showsContent={isExpanded}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textSecondary" />}
      onPress={onToggle}
    />
  );
}

function MainAction() {
  const { t } = useTranslation();
  const { requestSignIn } = useSessionController();
  const syncEngine = useSyncEngine();
  const isTokenExpired = useSession((session) => session.isTokenExpired);
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    await syncEngine.syncNow();
    setIsSyncing(false);
  }

  return isTokenExpired ? (
    <Button
      isFlexible
      icon="log-in-outline"
      label={t("sync.signInAgain")}
      onPress={requestSignIn}
    />
  ) : (
    <Button
      isFlexible
      variant="tinted"
      icon="sync"
      label={t("sync.syncNow")}
      isLoading={isSyncing}
      onPress={syncNow}
    />
  );
}

export function SyncLogScreen() {
  const { t } = useTranslation();
  const logQuery = useSyncLog();
  const pendingQuery = usePendingEntries();
  const [expandedEntryId, setExpandedEntryId] = useState(null);

  function renderItem({ type, entry, entries, upload }) {
    switch (type) {
      case "reason":
        return <GroupReason entries={entries} />;
      case "actions":
        return <GroupActions entries={entries} />;
      case "upload":
        return <UploadRow upload={upload} />;
      default:
        return (
          <LogEntry
            entry={entry}
            isExpanded={entry.id === expandedEntryId}
            onToggle={() => setExpandedEntryId(entry.id === expandedEntryId ? null : entry.id)}
          />
        );
    }
  }

  return (
    <Screen
      title={t("sync.title")}
      layout="list"
      hasSyncBadge={false}
      query={logQuery}
      footer={<MainAction />}
    >
      {(log) => (
        <CardList
          header={<SyncSummary />}
          sections={buildSections(log, pendingQuery.data ?? [], t)}
          renderItem={renderItem}
          onEndReached={pendingQuery.fetchNextPage}
          empty={
            <EmptyState
              icon="cloud-done"
              tone="success"
              title={t("sync.emptyTitle")}
              message={t("sync.emptyMessage")}
            />
          }
        />
      )}
    </Screen>
  );
}
