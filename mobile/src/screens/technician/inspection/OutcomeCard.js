import { useTranslation } from "react-i18next";

import { updateInspection } from "../../../actions/inspections";
import { Button, Card, IconTile, Row, Text } from "../../../components/common";
import { ChoiceField, Field } from "../../../components/forms";
import { isUnreachedOutcome, UNREACHED_OUTCOMES } from "../../../domain/checklists";
import { useAction } from "../../../hooks/useAction";
import { OUTCOME_APPEARANCES } from "../../../styles/outcomeAppearances";
import { NoteInput } from "./NoteInput";

const DIRECT_OUTCOMES = ["passed", "failed"];

function ReadOnlyOutcome({ outcome, note }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile {...(OUTCOME_APPEARANCES[outcome] ?? { icon: "remove", tone: "neutral" })} />
        <Text variant="rowTitle">
          {t(outcome ? `outcomes.${outcome}` : "inspections.notChecked")}
        </Text>
      </Row>
      {Boolean(note) && <Text>{note}</Text>}
    </Card>
  );
}

/** The outcome of a unit that was not reached, or that has no checklist. */
export function OutcomeCard({ checklist, isEditable, showsBlockers }) {
  const { t } = useTranslation();
  const update = useAction(updateInspection);
  const { id, outcome, note } = checklist.inspection;
  const isUnreached = isUnreachedOutcome(outcome);
  if (!isEditable) return <ReadOnlyOutcome outcome={outcome} note={note} />;

  const options = (isUnreached ? UNREACHED_OUTCOMES : DIRECT_OUTCOMES).map((value) => ({
    value,
    label: t(`outcomes.${value}`),
    ...OUTCOME_APPEARANCES[value],
  }));
  const noteLabel = t(isUnreached ? "inspections.reason" : "inspections.note");

  return (
    <Card tone={showsBlockers && checklist.blockers.length > 0 ? "error" : undefined}>
      <ChoiceField
        label={t(isUnreached ? "inspections.unreachedTitle" : "inspections.result")}
        hint={t(isUnreached ? "inspections.unreachedHint" : "inspections.noChecklist")}
        options={options}
        value={outcome}
        onChange={(value) => value !== outcome && update.run(id, { outcome: value })}
      />
      <Field label={noteLabel} detail={t(isUnreached ? "common.required" : "common.optional")}>
        <NoteInput
          accessibilityLabel={noteLabel}
          savedText={note}
          onSave={(text) => update.run(id, { note: text || null })}
        />
      </Field>
      {isUnreached && (
        <Button
          variant="tinted"
          icon="arrow-undo-outline"
          label={t("inspections.checkAfterAll")}
          onPress={() => update.run(id, { outcome: null, note: null })}
        />
      )}
    </Card>
  );
}
