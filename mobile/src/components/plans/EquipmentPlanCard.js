import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getPlanDrawing } from "../../domain/floorPlans";
import { canDoFieldWork } from "../../domain/roles";
import { centreView } from "../../domain/viewport";
import { usePlanDetail, useSitePlans } from "../../queries/floorPlans";
import { useCurrentUser } from "../../queries/users";
import { createUseStyles } from "../../styles";
import { Button, Card, Icon, Row, Text } from "../common";
import { OptionSheet } from "../forms";
import { AttachmentImage } from "../media/AttachmentImage";
import { PlanOverlay } from "./PlanOverlay";
import { useStyledMarkers } from "./useStyledMarkers";

const EXCERPT_HEIGHT = 140;
// The plan's width, in widths of the excerpt.
const EXCERPT_MAGNIFICATION = 1.3;

function PlanExcerpt({ plan, units, equipmentId, width }) {
  const styles = useStyles();
  const drawing = useMemo(() => getPlanDrawing(plan, units), [plan, units]);
  const markers = useStyledMarkers(drawing.markers, units);
  const marker = markers.find(({ equipment_id }) => equipment_id === equipmentId);
  if (!marker) return null;

  const frame = { width, height: EXCERPT_HEIGHT };
  const contentWidth = width * EXCERPT_MAGNIFICATION;
  const content = {
    width: contentWidth,
    height: (contentWidth * plan.image_height) / plan.image_width,
  };
  const view = centreView(marker, 1, frame, content);
  const transform = [{ translateX: view.x }, { translateY: view.y }];
  return (
    <View style={[styles.content, content, { transform }]}>
      <AttachmentImage attachmentId={plan.image_attachment_id} style={StyleSheet.absoluteFill} />
      <PlanOverlay
        viewport={{ frame, content, view }}
        markers={markers}
        strokes={drawing.strokes}
        selectedMarker={marker}
      />
    </View>
  );
}

function LocationCard({ equipment, onOpenPlan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const { data: detail } = usePlanDetail(equipment.plan_id);
  if (!detail) return null;
  const title = t("plans.locatedOn", { name: detail.plan.name });
  return (
    <Card accessibilityLabel={title} onPress={() => onOpenPlan(detail.plan.id)}>
      <View style={styles.excerpt} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <PlanExcerpt {...detail} equipmentId={equipment.id} width={width} />}
      </View>
      <Row>
        <Icon name="location" color="brandText" />
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Card>
  );
}

function PlaceButton({ equipment, onOpenPlan }) {
  const { t } = useTranslation();
  const { data: plans = [] } = useSitePlans(equipment.site_id);
  const [isChoosing, setIsChoosing] = useState(false);
  if (plans.length === 0) return null;
  return (
    <>
      <Button
        variant="tinted"
        icon="location-outline"
        label={t("plans.placeUnit")}
        onPress={() => (plans.length === 1 ? onOpenPlan(plans[0].id) : setIsChoosing(true))}
      />
      {isChoosing && (
        <OptionSheet
          title={t("plans.choosePlan")}
          options={plans.map((plan) => ({ value: plan.id, label: plan.name, icon: "map" }))}
          onSelect={(planId) => {
            setIsChoosing(false);
            onOpenPlan(planId);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** Where a unit is on its plan, or the way to put it on one. */
export function EquipmentPlanCard({ equipment }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const openPlan = (planId) =>
    navigation.navigate("FloorPlan", { planId, equipmentId: equipment.id });
  if (equipment.plan_id) return <LocationCard equipment={equipment} onOpenPlan={openPlan} />;
  if (equipment.retired_on || !canDoFieldWork(role)) return null;
  return <PlaceButton equipment={equipment} onOpenPlan={openPlan} />;
}

const useStyles = createUseStyles(({ colors, radii }) => ({
  excerpt: {
    height: EXCERPT_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.paper,
  },
  content: { position: "absolute", alignItems: "center", justifyContent: "center" },
  title: { flex: 1 },
}));
