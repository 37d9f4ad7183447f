import { createUseStyles } from "../../styles";
import { Button } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

/** `detail` is a caption at the end of the line; `action` is `{ label, icon, onPress }`. */
export function SectionHeader({ title, detail, action, variant = "section" }) {
  const styles = useStyles();
  return (
    <Row style={!action && styles.header}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="caption">{detail}</Text>}
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  header: { paddingTop: spacing.xs },
  title: { flex: 1 },
}));
