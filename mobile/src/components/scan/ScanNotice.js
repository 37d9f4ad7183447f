import { useTranslation } from "react-i18next";

import { Column, IconButton, IconTile, Row, Text } from "../common";

/** The content of the scanner's panel: what happened, then the choices in `children`. */
export function ScanNotice({ icon, tone = "warning", title, detail, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Column aria-live="polite">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible gap="xxs">
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text selectable variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        </Column>
        <IconButton icon="close" variant="plain" label={t("common.close")} onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
}
