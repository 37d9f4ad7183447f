import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  Text,
} from "../../../components/common";
import { DateField, Field } from "../../../components/forms";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { isWindowValid } from "../../../domain/roundDrafts";
import { useStopCoverage } from "../../../queries/roundPlanning";
import { CoverageSheet } from "./CoverageSheet";

export function StopCard(props) {
  const { stop, site, number, isLast, isStarted, roundDate, onChange, onMove, onRemove } = props;
  const { t } = useTranslation();
  if (!site) return null;

  const siteName = site.name;
  return (
    <Card role="group" aria-label={siteName} tone={isWindowValid(stop) ? undefined : "error"}>
      <Row gap="md">
        <IconTile text={number} />
        <Column gap="xxs" isFlexible>
          <Text variant="rowTitle">{siteName}</Text>
          {Boolean(site.address) && <Text variant="caption">{site.address}</Text>}
        </Column>
      </Row>
      <WindowFields stop={stop} onChange={onChange} />
      {isStarted ? (
        <Banner message={t("rounds.editor.startedStop")} />
      ) : (
        <CoverageField stop={stop} siteName={siteName} roundDate={roundDate} onChange={onChange} />
      )}
      <Row isSpread>
        <Row>
          <IconButton
            icon="arrow-up"
            label={t("rounds.editor.moveUp", { siteName })}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("rounds.editor.moveDown", { siteName })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </Row>
        {Boolean(stop.window_start || stop.window_end) && (
          <Button
            variant="text"
            label={t("rounds.editor.clearWindow")}
            onPress={() => onChange({ window_start: null, window_end: null })}
          />
        )}
        {!isStarted && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            label={t("rounds.editor.removeStop", { siteName })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
}

function WindowFields({ stop, onChange }) {
  const { t } = useTranslation();
  const labels = {
    window_start: t("rounds.editor.windowStart"),
    window_end: t("rounds.editor.windowEnd"),
  };
  return (
    <Field error={!isWindowValid(stop) && t("rounds.editor.windowInvalid")}>
      <Row>
        {Object.entries(labels).map(([field, label]) => (
          <Column key={field} isFlexible>
            <DateField
              mode="time"
              label={label}
              placeholder={t("rounds.editor.noTime")}
              value={stop[field]}
              onChange={(time) => onChange({ [field]: time })}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}

function CoverageField({ stop, siteName, roundDate, onChange }) {
  const { t } = useTranslation();
  const { formatCoverageReason } = useRoundText();
  const [isOpen, setIsOpen] = useState(false);
  const coverage = useStopCoverage(stop, roundDate);
  if (!coverage) return null;

  const reason = formatCoverageReason(coverage, roundDate);
  if (coverage.equipment.length === 0) return <Banner tone="warning" message={reason} />;
  return (
    <>
      <Banner
        icon="checkbox-outline"
        title={t("rounds.deviceCount", { count: coverage.equipment.length })}
        message={reason}
        action={{ label: t("rounds.coverage.change"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <CoverageSheet
          siteName={siteName}
          siteEquipment={coverage.siteEquipment}
          roundDate={roundDate}
          initialIds={stop.equipment_ids}
          onConfirm={(equipmentIds) => onChange({ equipment_ids: equipmentIds })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
