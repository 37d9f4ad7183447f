import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Row, Stepper, Text, Touchable } from "../common";

/** A part with a Stepper, which takes the other props. `onPress` is for a tap on its name. */
export function QuantityRow({ title, caption, onPress, children, ...stepperProps }) {
  const styles = useStyles();
  const Texts = onPress ? Touchable : View;
  return (
    <Row>
      <Texts style={styles.texts} onPress={onPress}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
        {children}
      </Texts>
      <Stepper label={title} {...stepperProps} />
    </Row>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  texts: { flex: 1, paddingVertical: spacing.md },
}));
