import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EquipmentRow } from "../../../components/cards/EquipmentRow";
import { Banner, Button, RowCard, SectionHeader } from "../../../components/common";
import { ScanNotice } from "../../../components/scan/ScanNotice";
import { canDoFieldWork } from "../../../domain/roles";
import { getCodeField } from "../../../domain/scanReads";
import { useCodeSuggestions } from "../../../queries/codeSuggestions";
import { useHasFinishedFirstPull } from "../../../queries/syncState";
import { useCurrentUser } from "../../../queries/users";
import fieldLimits from "../../../services/field-limits.json";
import { LinkCodeButton } from "./LinkCodeButton";

function UnitCard({ units, onPress }) {
  return (
    <RowCard>
      {units.map((unit) => (
        <EquipmentRow key={unit.id} equipment={unit} onPress={() => onPress(unit)} />
      ))}
    </RowCard>
  );
}

function CodeActions({ read, siteId, onOpen, onCreate }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const hasFinishedFirstPull = useHasFinishedFirstPull();
  const { code } = read;
  const field = getCodeField(read);
  const { maxLength } = fieldLimits.EquipmentCreate[field];

  if (!hasFinishedFirstPull) return <Banner icon="sync" message={t("scan.unknown.syncing")} />;
  if (!canDoFieldWork(role)) return <Banner message={t("scan.unknown.readOnly")} />;
  if (code.length > maxLength) {
    return <Banner tone="warning" message={t("scan.unknown.tooLong", { maxLength })} />;
  }
  return (
    <>
      <LinkCodeButton code={code} field={field} siteId={siteId} onLinked={onOpen} />
      <Button
        variant="secondary"
        icon="add"
        label={t("scan.create")}
        onPress={() => onCreate({ code, codeField: field })}
      />
    </>
  );
}

/** Shows the units that a code without an owner may mean, and offers to give it one. */
export function UnknownCodeNotice({ read, siteId, onOpen, onCreate, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: suggestions, isPending } = useCodeSuggestions(read.code);
  if (isPending) return null;

  const { nearMatches = [], retiredUnits = [] } = suggestions ?? {};
  const isRetired = retiredUnits.length > 0;
  return (
    <ScanNotice
      icon={isRetired ? "archive" : "help"}
      title={t(isRetired ? "scan.unknown.retiredTitle" : "scan.unknown.title")}
      detail={read.code}
      onClose={onClose}
    >
      {isRetired && (
        <UnitCard
          units={retiredUnits}
          onPress={(unit) => navigation.navigate("EquipmentDetail", { equipmentId: unit.id })}
        />
      )}
      {nearMatches.length > 0 && (
        <>
          <SectionHeader variant="eyebrow" title={t("scan.unknown.nearMatches")} />
          <UnitCard units={nearMatches} onPress={onOpen} />
        </>
      )}
      <CodeActions read={read} siteId={siteId} onOpen={onOpen} onCreate={onCreate} />
    </ScanNotice>
  );
}
