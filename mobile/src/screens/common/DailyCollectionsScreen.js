import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  CardList,
  Column,
  EmptyState,
  HeroCard,
  IconButton,
  KeyValueRow,
  Row,
  Screen,
} from "../../components/common";
import { DateField } from "../../components/forms";
import { CollectionRow } from "../../components/money/CollectionRow";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { summarizeCollections } from "../../domain/collections";
import { addDaysToDate } from "../../domain/dates";
import { isOfficeRole } from "../../domain/roles";
import { useFormat } from "../../hooks/useFormat";
import { useHasRefusedCollections } from "../../queries/attention";
import { useDailyCollectionHistory, useDailyCollections } from "../../queries/collections";
import { useCurrentUser, useOrganisation, useUsersById } from "../../queries/users";
import { useToday } from "../../queries/useToday";
import { createUseStyles } from "../../styles";
import { joinDetails } from "../../utils/formatter";

function DaySwitcher({ date, today, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t("dailyCollections.previousDay")}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <Column isFlexible>
        <DateField
          accessibilityLabel={t("dailyCollections.day")}
          value={date}
          onChange={onChange}
        />
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t("dailyCollections.nextDay")}
        disabled={date >= today}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </Row>
  );
}

function MethodTotals({ collections, isOnBrand }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat();
  return summarizeCollections(collections).methodTotals.map(({ method, amountMinor }) => (
    <KeyValueRow
      key={method}
      isOnBrand={isOnBrand}
      label={t(`collections.methods.${method}`)}
      value={formatAmount(amountMinor)}
    />
  ));
}

function CollectionList({ collections, notices }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const formatAmount = useMoneyFormat();
  const usersById = useUsersById();
  const { time_zone: timeZone } = useOrganisation();
  const formatTotal = (rows) => formatAmount(summarizeCollections(rows).totalMinor);
  const sections = Object.entries(groupBy(collections, "collected_by")).map(([userId, items]) => ({
    key: userId,
    title: usersById[userId]?.name,
    detail: formatTotal(items),
    items,
  }));

  function renderCollection(collection, index, { items }) {
    const method = t(`collections.methods.${collection.method}`);
    const time = formatTime(collection.collected_at, timeZone);
    return (
      <>
        {index === 0 && sections.length > 1 && (
          <Column gap="xs" style={styles.subtotals}>
            <MethodTotals collections={items} />
          </Column>
        )}
        <CollectionRow
          collection={collection}
          title={collection.site_name ?? method}
          subtitle={joinDetails(time, method, collection.reference)}
        />
      </>
    );
  }

  const header = (
    <>
      {notices}
      {collections.length > 0 && (
        <HeroCard isAmount eyebrow={t("dailyCollections.total")} title={formatTotal(collections)}>
          <MethodTotals isOnBrand collections={collections} />
        </HeroCard>
      )}
    </>
  );
  return (
    <CardList
      sections={sortBy(sections, "title")}
      header={header}
      renderItem={renderCollection}
      empty={
        <EmptyState
          icon="cash"
          title={t("dailyCollections.emptyTitle")}
          message={t("dailyCollections.emptyMessage")}
        />
      }
    />
  );
}

/** The office sees everyone's collections, and a technician their own. */
export function DailyCollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const [date, setDate] = useState(today);
  const userId = isOfficeRole(user.role) ? null : user.id;
  const collectionsQuery = useDailyCollections({ date, userId });
  const history = useDailyCollectionHistory(date);
  const hasRefusedCollections = useHasRefusedCollections();

  const notices = (
    <>
      {history.isError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("dailyCollections.offline")}
          action={{ label: t("common.retry"), onPress: () => history.refetch() }}
        />
      )}
      {hasRefusedCollections && (
        <Banner
          tone="warning"
          message={t("dailyCollections.refused")}
          action={{ label: t("common.open"), onPress: () => navigation.navigate("NeedsAttention") }}
        />
      )}
    </>
  );
  return (
    <Screen
      isNarrow
      title={t("navigation.dailyCollections")}
      layout="list"
      toolbar={<DaySwitcher date={date} today={today} onChange={setDate} />}
      query={collectionsQuery}
    >
      {(collections) => <CollectionList collections={collections} notices={notices} />}
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  subtotals: {
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.brandTint,
  },
}));
