import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { recordNote } from "../../../actions/answers";
import {
  Banner,
  Card,
  Column,
  IconButton,
  Row,
  StatusChip,
  Text,
} from "../../../components/common";
import { getItemBlockerReason, getItemState, getRangeViolation } from "../../../domain/checklists";
import { useAction } from "../../../hooks/useAction";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";
import { AnswerInput } from "./AnswerInput";
import { ItemSheet } from "./ItemSheet";
import { NoteInput } from "./NoteInput";
import { PhotoAnswer } from "./PhotoAnswer";
import { useAnswerText } from "./useAnswerText";

const STATE_TONES = { failed: "error", unanswered: "neutral", not_applicable: "neutral" };

function ItemHeader({ item, previousValue, isMissing, onMenuPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, formatRange } = useAnswerText(item);
  const hasPreviousReading = item.type === "number" && typeof previousValue === "number";
  const details = joinDetails(
    !item.required && t("common.optional"),
    item.type === "number" && formatRange(),
    hasPreviousReading && t("inspections.lastTime", { reading: formatNumber(previousValue) }),
  );
  return (
    <Row>
      <Column isFlexible gap="xxs">
        <Text variant="label">{item.label}</Text>
        {Boolean(details) && <Text variant="caption">{details}</Text>}
      </Column>
      {isMissing && <StatusChip tone="error" label={t("common.required")} />}
      {onMenuPress && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t("inspections.itemMenu", { label: item.label })}
          onPress={onMenuPress}
          style={styles.menuButton}
        />
      )}
    </Row>
  );
}

function ItemValue({ inspectionId, item, answer, isEditable }) {
  const { formatValue } = useAnswerText(item);
  const state = getItemState(item, answer);
  const hasValue = state === "passed" || state === "failed";
  const isInputShown = isEditable && state !== "not_applicable";

  if (item.type === "photo" && (hasValue || isInputShown)) {
    const photoIds = hasValue ? answer.value : [];
    return <PhotoAnswer {...{ inspectionId, item, photoIds, isEditable }} />;
  }
  if (isInputShown) {
    const value = hasValue ? answer.value : null;
    return <AnswerInput {...{ inspectionId, item, value }} isFailed={state === "failed"} />;
  }
  const isProminent = hasValue && item.type !== "text";
  return (
    <Text variant={isProminent ? "section" : "body"} tone={STATE_TONES[state]}>
      {formatValue(answer)}
    </Text>
  );
}

function FailureNotice({ item, answer, onAddNote }) {
  const { t } = useTranslation();
  const { formatReading } = useAnswerText(item);
  const violation = item.type === "number" ? getRangeViolation(item, answer.value) : null;
  const limit = violation && formatReading(violation === "below" ? item.min : item.max);
  return (
    <Banner
      tone="warning"
      message={t(`inspections.failures.${violation ?? "unexpected"}`, { limit })}
      action={onAddNote && { label: t("inspections.addNote"), onPress: onAddNote }}
    />
  );
}

/** One item. `answers` end with the current one; `signedAnswers` is set once there is a report. */
export const ItemCard = memo(function ItemCard({
  inspectionId,
  item,
  answers,
  previousValue,
  isEditable,
  showsBlockers,
  signedAnswers,
}) {
  const { t } = useTranslation();
  const { formatAuthorship } = useAnswerText(item);
  const saveNote = useAction(recordNote);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isNoteOpened, setIsNoteOpened] = useState(false);

  const answer = answers.at(-1);
  const state = getItemState(item, answer);
  const blockerReason = showsBlockers && isEditable ? getItemBlockerReason(item, answer) : null;
  const isNoteInputShown =
    isEditable && (isNoteOpened || Boolean(answer?.note) || state === "not_applicable");
  const isUnsigned = answer && signedAnswers?.every(({ id }) => id !== answer.id);
  const openNote = () => setIsNoteOpened(true);

  function openSheet() {
    // Blurring saves typed text now, before an action of the sheet changes the same answer.
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Card role="group" aria-label={item.label} tone={blockerReason ? "error" : undefined}>
      <ItemHeader
        item={item}
        previousValue={previousValue}
        isMissing={blockerReason === "answer_missing"}
        onMenuPress={isEditable || answers.length > 1 ? openSheet : undefined}
      />
      <ItemValue inspectionId={inspectionId} item={item} answer={answer} isEditable={isEditable} />
      {state === "failed" && (
        <FailureNotice
          item={item}
          answer={answer}
          onAddNote={isEditable && !isNoteInputShown ? openNote : undefined}
        />
      )}
      {isNoteInputShown && (
        <NoteInput
          accessibilityLabel={t("inspections.itemNote", { label: item.label })}
          placeholder={t(`inspections.${state === "not_applicable" ? "whyNotApplicable" : "note"}`)}
          autoFocus={isNoteOpened}
          savedText={answer?.note}
          onFocus={openNote}
          onSave={(note) => saveNote.run({ inspectionId, itemKey: item.key, note })}
        />
      )}
      {!isEditable && Boolean(answer?.note) && <Text>{answer.note}</Text>}
      {isUnsigned && <Banner tone="warning" message={t("inspections.answerNotInReport")} />}
      {answer && (
        <Text variant="caption">
          {joinDetails(
            formatAuthorship(answer),
            answers.length > 1 && t("inspections.earlierAnswers", { count: answers.length - 1 }),
          )}
        </Text>
      )}
      {isSheetOpen && (
        <ItemSheet
          {...{ inspectionId, item, answers, isEditable, signedAnswers }}
          onAddNote={isNoteInputShown ? undefined : openNote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
});

const useStyles = createUseStyles(({ spacing }) => ({
  // The touch target extends into the card's padding instead of making the header taller.
  menuButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
}));
