import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CardList, EmptyState, Screen, TabStrip } from "../../components/common";
import { NoteSheet } from "../../components/money/NoteSheet";
import { useAttentionList } from "../../queries/attention";
import { FailedDelivery } from "./attention/FailedDelivery";
import { RefusedCollection, RefusedEntries } from "./attention/RefusedWork";
import { AdditionalReport, UnbilledWork } from "./attention/SigningFindings";

/** In the order of the sections: money first. */
const COMPONENTS_BY_CATEGORY = {
  refused_collection: RefusedCollection,
  unbilled_work: UnbilledWork,
  additional_report: AdditionalReport,
  refused_entry: RefusedEntries,
  failed_delivery: FailedDelivery,
};

export function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState("open");
  // The props of the open NoteSheet. It lives here because saving removes the row that opened it.
  const [settlement, setSettlement] = useState(null);
  const listQuery = useAttentionList({ isSettled: tab === "settled" });
  const tabs = ["open", "settled"].map((value) => ({ value, label: t(`attention.tabs.${value}`) }));

  function buildSections(groups) {
    return Object.keys(COMPONENTS_BY_CATEGORY).map((category) => ({
      key: category,
      title: t(`attention.categories.${category}`),
      items: groups.filter((group) => group.category === category),
    }));
  }

  function renderGroup(group) {
    const Group = COMPONENTS_BY_CATEGORY[group.category];
    return <Group key={group.id} group={group} onSettle={setSettlement} />;
  }

  return (
    <Screen
      isNarrow
      title={t("navigation.needsAttention")}
      layout="list"
      toolbar={<TabStrip tabs={tabs} value={tab} onChange={setTab} />}
      query={listQuery}
    >
      {(groups) => (
        <>
          <CardList
            sections={buildSections(groups)}
            renderItem={renderGroup}
            empty={
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title={t(`attention.empty.${tab}.title`)}
                message={t(`attention.empty.${tab}.message`)}
              />
            }
          />
          {settlement && (
            <NoteSheet
              label={t("attention.note")}
              confirmLabel={t("common.confirm")}
              {...settlement}
              onClose={() => setSettlement(null)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
