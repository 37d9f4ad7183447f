import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton, Row } from "../../../components/common";

export const TOOL_ICONS = {
  pan: "move",
  marker: "location-outline",
  draw: "brush-outline",
  erase: "trash-outline",
};

export function PlanToolbar({ tool, canUndo, onToolChange, onUndo, onShowHistory }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.toolbar}>
      {Object.entries(TOOL_ICONS).map(([name, icon]) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`plans.tools.${name}`)}
          isSelected={name === tool}
          onPress={() => onToolChange(name)}
        />
      ))}
      <IconButton
        icon="arrow-undo-outline"
        label={t("plans.undo")}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton icon="time-outline" label={t("plans.history")} onPress={onShowHistory} />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { justifyContent: "center" } });
