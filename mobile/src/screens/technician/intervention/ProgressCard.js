import { useTranslation } from "react-i18next";

import { AvatarGroup, Card, Column, ProgressBar, Row, Text } from "../../../components/common";
import { isUnitToDo } from "../../../domain/inspections";
import { useFormat } from "../../../hooks/useFormat";
import { useCurrentUser } from "../../../queries/users";

export function ProgressCard({ units, collaborators }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const currentUser = useCurrentUser();
  const names = collaborators.map(({ name }) => name);
  const unitCount = units.length;
  const toDoCount = units.filter(isUnitToDo).length;
  const checkedCount = unitCount - toDoCount;
  const title =
    unitCount > 0
      ? t("interventions.progress", { checkedCount, unitCount })
      : t("interventions.noUnitsTitle");

  function getCaption() {
    if (names.length > 0) {
      const key = names.length > 1 ? "interventions.areHere" : "interventions.isHere";
      return t(key, { names: formatList(names) });
    }
    if (unitCount === 0) return t("interventions.noUnitsHint");
    return t(toDoCount > 0 ? "interventions.workHint" : "interventions.readyToSign");
  }

  return (
    <Card>
      <Row>
        <Column isFlexible gap="xxs">
          <Text variant="section">{title}</Text>
          <Text variant="caption">{getCaption()}</Text>
        </Column>
        {names.length > 0 && <AvatarGroup names={[...names, currentUser.name]} />}
      </Row>
      {unitCount > 0 && (
        <ProgressBar
          label={title}
          value={checkedCount}
          total={unitCount}
          tone={toDoCount > 0 ? "brand" : "success"}
        />
      )}
    </Card>
  );
}
