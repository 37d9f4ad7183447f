import Svg, { Path } from "react-native-svg";

import { Column, Row, Text } from "../../../components/common";
import { buildQrPath } from "../../../documents/qrCode";
import { buildLabelCode } from "../../../domain/labels";
import { createUseStyles, useTheme } from "../../../styles";

const QR_SIZE = 104;

export function LabelPreview({ unit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const code = unit.qr_code || buildLabelCode(unit.id);
  const { path, size } = buildQrPath(code);
  return (
    <Column gap="xs" style={styles.label}>
      <Row gap="md">
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={colors.ink} />
        </Svg>
        <Column isFlexible gap="xxs">
          <Text variant="rowTitle" color="ink" numberOfLines={2}>
            {unit.type}
          </Text>
          <Text variant="caption" color="ink" numberOfLines={1}>
            {unit.location ?? unit.serial}
          </Text>
          <Text variant="caption" color="ink" numberOfLines={2}>
            {unit.site_name}
          </Text>
        </Column>
      </Row>
      <Text variant="label" color="ink" numberOfLines={1} style={styles.code}>
        {code}
      </Text>
    </Column>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  label: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.paper },
  code: { paddingHorizontal: spacing.sm },
}));
