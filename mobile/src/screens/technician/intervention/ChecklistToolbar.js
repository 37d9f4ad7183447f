import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, SearchField } from "../../../components/common";
import { useLabour } from "../../../hooks/useLabour";
import { InterventionMenu } from "./InterventionMenu";
import { useClockButtonProps } from "./useClockButtonProps";

export function ChecklistToolbar({
  intervention,
  isEditable,
  searchText,
  onSearch,
  onAddEquipment,
}) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { isOwnClockRunning } = useLabour(intervention.id);
  const clockButtonProps = useClockButtonProps(intervention.id, isOwnClockRunning);
  return (
    <Row>
      <Column isFlexible>
        <SearchField
          value={searchText}
          onChange={onSearch}
          placeholder={t("interventions.search")}
        />
      </Column>
      {isEditable && <IconButton {...clockButtonProps} isSelected={isOwnClockRunning} />}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("interventions.menu")}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <InterventionMenu
          intervention={intervention}
          isEditable={isEditable}
          onAddEquipment={onAddEquipment}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}
