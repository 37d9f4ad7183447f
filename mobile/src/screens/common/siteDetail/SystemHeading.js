import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, Text } from "../../../components/common";
import { canDoFieldWork, isOfficeRole } from "../../../domain/roles";
import { useCurrentUser } from "../../../queries/users";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

/** The first row of a system's card. */
export function SystemHeading({ system, unitCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCurrentUser()?.role;
  const params = { siteId: system.site_id, systemId: system.id };
  return (
    <Row style={styles.row}>
      <Column gap="xxs" isFlexible>
        <Text role="heading" variant="section">
          {system.name}
        </Text>
        <Text variant="caption">
          {joinDetails(
            system.retired_on && t("retirement.retired"),
            system.kind === system.name ? null : system.kind,
            t("sites.unitCount", { count: unitCount }),
          )}
        </Text>
      </Column>
      {isOfficeRole(role) && (
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t("systems.editNamed", { name: system.name })}
          onPress={() => navigation.navigate("SystemForm", params)}
        />
      )}
      {canDoFieldWork(role) && !system.retired_on && (
        <IconButton
          icon="add"
          variant={system.equipment_count === 0 ? "primary" : "tinted"}
          label={t("systems.addEquipmentTo", { name: system.name })}
          onPress={() => navigation.navigate("EquipmentForm", params)}
        />
      )}
    </Row>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ row: { paddingVertical: spacing.md } }));
