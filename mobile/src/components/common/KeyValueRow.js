import { createUseStyles } from "../../styles";
import { Row } from "./Layout";
import { Text } from "./Text";

/** A label and its value on one line. `isOnBrand` is for use inside a HeroCard. */
export function KeyValueRow({ label, value, tone, isTotal, isOnBrand }) {
  const styles = useStyles();
  const color = isOnBrand ? "onBrand" : "textPrimary";
  return (
    <Row accessible gap="lg" isSpread style={styles.row}>
      <Text variant={isTotal ? "heroTitle" : "body"} color={color} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? "heroTitle" : "label"}
        color={color}
        tone={tone}
        align="end"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createUseStyles(() => ({
  row: { alignItems: "flex-start" },
  label: { maxWidth: "60%" },
  value: { flex: 1 },
}));
