import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { joinDetails } from "../../utils/formatter";
import { Column, Row, Text } from "../common";

/** A label above a control, and its error or hint below. `detail` ends the label's line. */
export function Field({ label, detail, hint, error, children }) {
  // role="alert" makes no announcement on a phone.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(joinDetails(label, error));
  }, [label, error]);

  return (
    <Column gap="sm">
      {Boolean(label) && (
        <Row isSpread isWrapping>
          <Text variant="label">{label}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="captionStrong" tone="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}
