import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  CardList,
  EmptyState,
  NoMatchState,
  Screen,
  SearchField,
  Skeleton,
} from "../../components/common";
import { isAdmin, isOfficeRole } from "../../domain/roles";
import { useSiteCount, useSites } from "../../queries/sites";
import { useHasFinishedFirstPull } from "../../queries/syncState";
import { useCurrentUser } from "../../queries/users";
import { useToday } from "../../queries/useToday";
import { FirstRunCard } from "./sites/FirstRunCard";
import { SiteRow } from "./sites/SiteRow";

function NoSitesState({ canEdit, addSiteAction, onImport }) {
  const { t } = useTranslation();
  const hasFinishedFirstPull = useHasFinishedFirstPull();
  if (!hasFinishedFirstPull) return <Skeleton />;
  if (!canEdit) {
    return (
      <EmptyState
        icon="business"
        title={t("sites.emptyReadOnlyTitle")}
        message={t("sites.emptyReadOnlyMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon="business"
      title={t("sites.emptyTitle")}
      message={t("sites.emptyMessage")}
      action={addSiteAction}
      secondaryAction={{ icon: "document-outline", label: t("sites.import"), onPress: onImport }}
    />
  );
}

export function SitesScreen({ navigation }) {
  const { t } = useTranslation();
  const role = useCurrentUser()?.role;
  const [searchText, setSearchText] = useState("");
  const canEdit = isOfficeRole(role);
  const sitesQuery = useSites({ searchText, today: useToday(), includesRetired: canEdit });
  const { data: siteCount } = useSiteCount();
  const addSiteAction = {
    icon: "add",
    label: t("sites.add"),
    onPress: () => navigation.navigate("SiteForm"),
  };

  if (!searchText && !sitesQuery.isPlaceholderData && sitesQuery.data?.length === 0) {
    return (
      <Screen title={t("sites.title")}>
        <NoSitesState
          canEdit={canEdit}
          addSiteAction={addSiteAction}
          onImport={() => navigation.navigate("Import", { kind: "equipment" })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("sites.title")}
      subtitle={siteCount ? t("sites.count", { count: siteCount }) : undefined}
      layout="list"
      action={canEdit ? addSiteAction : undefined}
      query={sitesQuery}
      toolbar={
        <SearchField value={searchText} onChange={setSearchText} placeholder={t("sites.search")} />
      }
    >
      {(sites) => (
        <CardList
          items={sites}
          header={isAdmin(role) && !searchText && <FirstRunCard />}
          renderItem={(site) => (
            <SiteRow
              site={site}
              onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
            />
          )}
          empty={<NoMatchState onClear={() => setSearchText("")} />}
          onEndReached={sitesQuery.fetchNextPage}
        />
      )}
    </Screen>
  );
}
