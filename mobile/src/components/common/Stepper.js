import { useTranslation } from "react-i18next";

import { createUseStyles } from "../../styles";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

/** A quantity with minus and plus buttons. `label` names what is counted. */
export function Stepper({ label, value, onChange, minimum = 0, maximum = Infinity, disabled }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={t("common.decrease", { label })}
        disabled={disabled || value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="rowTitle" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t("common.increase", { label })}
        disabled={disabled || value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ value: { minWidth: spacing.xl } }));
