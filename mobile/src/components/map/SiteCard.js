import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { getEquipmentIconName } from "../../domain/equipment";
import { canGetDirections, getDistanceMetres, hasCoordinates } from "../../domain/geography";
import { useDirections } from "../../hooks/useDirections";
import { useFormat } from "../../hooks/useFormat";
import { useUserLocation } from "../../hooks/useUserLocation";
import { useSiteSummary } from "../../queries/mapPlaces";
import { useToday } from "../../queries/useToday";
import { createUseStyles } from "../../styles";
import { joinDetails } from "../../utils/formatter";
import { Button, Card, Column, IconButton, Row, StatusChip, Text } from "../common";

/** A site with its systems. Directions lead to the system `systemId` if it has a position. */
export function SiteCard({ siteId, systemId, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const { location } = useUserLocation();
  const openDirections = useDirections();
  const { data: summary } = useSiteSummary(siteId, useToday());
  if (!summary) return null;

  const { site, systems } = summary;
  const selectedSystem = systems.find((system) => system.id === systemId);
  const destination = hasCoordinates(selectedSystem) ? selectedSystem : site;
  const distance = getDistanceMetres(location, destination);
  return (
    <Card>
      <Row>
        <Column isFlexible gap="xxs">
          <Text role="heading" variant="section" numberOfLines={2}>
            {site.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(
              site.address,
              distance === null ? null : formatDistance(distance),
              hasCoordinates(destination) ? null : t("map.notPlaced"),
            )}
          </Text>
        </Column>
        <IconButton icon="close" variant="plain" label={t("common.close")} onPress={onClose} />
      </Row>
      <ScrollView style={styles.chips}>
        <Row isWrapping gap="xs">
          {site.overdue_count > 0 && (
            <StatusChip
              tone="error"
              icon="alarm-outline"
              label={t("sites.overdueCount", { count: site.overdue_count })}
            />
          )}
          {site.defective_count > 0 && (
            <StatusChip
              tone="error"
              icon="flag-outline"
              label={t("sites.defectCount", { count: site.defective_count })}
            />
          )}
          {systems.map((system) => (
            <StatusChip
              key={system.id}
              tone="brand"
              isSolid={system === selectedSystem}
              icon={getEquipmentIconName(joinDetails(system.name, system.kind))}
              label={system.name}
            />
          ))}
          {systems.length === 0 && <Text variant="caption">{t("map.noSystems")}</Text>}
        </Row>
      </ScrollView>
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={t("map.openSite")}
          onPress={() => navigation.navigate("SiteDetail", { siteId })}
        />
        {canGetDirections(destination) && (
          <Button
            isFlexible
            icon="navigate"
            label={t("map.directions")}
            onPress={() => openDirections(destination)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createUseStyles(() => ({ chips: { flexGrow: 0, maxHeight: 84 } }));
