import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  CardList,
  EmptyState,
  FilterChip,
  FilterChipRow,
  NoMatchState,
  Screen,
  SearchField,
  Text,
} from "../../components/common";
import { DefectRow } from "../../components/deadlines/DefectRow";
import { SiteFilterChip } from "../../components/sites/SiteFilterChip";
import { useDefects } from "../../queries/defects";

/** With `interventionId`, a defect that is opened can be marked as repaired in it. */
export function DefectsScreen({ route }) {
  const { t } = useTranslation();
  const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
  const [searchText, setSearchText] = useState("");
  const [isClosed, setIsClosed] = useState(false);
  const defectsQuery = useDefects({ isClosed, siteId, searchText });
  const listKey = isClosed ? "closed" : "open";

  const toolbar = (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t("defects.search")} />
      <FilterChipRow>
        <FilterChip
          label={t("defects.open.filter")}
          isSelected={!isClosed}
          onPress={() => setIsClosed(false)}
        />
        <FilterChip
          label={t("defects.closed.filter")}
          isSelected={isClosed}
          onPress={() => setIsClosed(true)}
        />
        <SiteFilterChip siteId={siteId} onChange={setSiteId} />
      </FilterChipRow>
    </>
  );
  const emptyState = searchText ? (
    <NoMatchState onClear={() => setSearchText("")} />
  ) : (
    <EmptyState
      icon="flag"
      title={t(`defects.${listKey}.emptyTitle`)}
      message={t(`defects.${listKey}.message`)}
    />
  );

  return (
    <Screen title={t("defects.title")} layout="list" toolbar={toolbar} query={defectsQuery}>
      {(defects) => (
        <CardList
          items={defects}
          renderItem={(defect) => (
            <DefectRow defect={defect} interventionId={route.params?.interventionId} />
          )}
          empty={emptyState}
          footer={
            isClosed &&
            defects.length > 0 && <Text variant="caption">{t("defects.closed.message")}</Text>
          }
          onEndReached={defectsQuery.fetchNextPage}
        />
      )}
    </Screen>
  );
}
