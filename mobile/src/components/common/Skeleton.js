import times from "lodash/times";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { RowCard } from "./Card";
import { Column, Row } from "./Layout";

/** Placeholder rows in the shape of a list. */
export function Skeleton({ rowCount = 4 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <RowCard accessible aria-busy aria-label={t("common.loading")}>
      {times(rowCount, (index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.tile} />
          <Column gap="sm" isFlexible>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
    </RowCard>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  row: { paddingVertical: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.neutralFill,
  },
  line: { width: "40%", height: 10, borderRadius: radii.pill, backgroundColor: colors.neutralFill },
  titleLine: { width: "65%", height: 14 },
}));
