import { useTranslation } from "react-i18next";

import { Avatar, Column, ListRow, RowCard, Screen, SectionHeader } from "../../components/common";
import { AttentionCountChip } from "../../components/money/AttentionCountChip";
import { DESTINATIONS, ROLE_MENUS } from "../../navigation/menus";
import { useCurrentUser } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function renderEntry(routeName) {
    const { icon, labelKey, menuLabelKey = labelKey } = DESTINATIONS[routeName];
    return (
      <ListRow
        key={routeName}
        icon={icon}
        title={t(menuLabelKey)}
        trailing={routeName === "NeedsAttention" && <AttentionCountChip />}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen isNarrow title={t("navigation.more")}>
      <RowCard>
        <ListRow
          leading={<Avatar name={user.name || user.email} size="large" />}
          title={user.name || user.email}
          subtitle={joinDetails(t(`roles.${user.role}`), user.email)}
          onPress={() => navigation.navigate("Profile")}
        />
      </RowCard>
      {ROLE_MENUS[user.role].moreSections.map(({ titleKey, routeNames }) => (
        <Column key={titleKey} gap="sm">
          <SectionHeader variant="eyebrow" title={t(titleKey)} />
          <RowCard>{routeNames.map(renderEntry)}</RowCard>
        </Column>
      ))}
    </Screen>
  );
}
