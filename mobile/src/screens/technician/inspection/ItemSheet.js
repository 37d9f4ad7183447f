import { useTranslation } from "react-i18next";

import { markNotApplicable, recordValue } from "../../../actions/answers";
import {
  ListRow,
  Row,
  RowCard,
  SectionHeader,
  Sheet,
  StatusChip,
  Text,
} from "../../../components/common";
import { SheetMenu } from "../../../components/common/SheetMenu";
import { AttachmentImage } from "../../../components/media/AttachmentImage";
import { getItemState } from "../../../domain/checklists";
import { useAction } from "../../../hooks/useAction";
import { createUseStyles } from "../../../styles";
import { useAnswerText } from "./useAnswerText";

function HistoryRow({ item, answer, chipLabel }) {
  const styles = useStyles();
  const { formatValue, formatAuthorship } = useAnswerText(item);
  return (
    <ListRow
      title={formatValue(answer)}
      subtitle={formatAuthorship(answer, { includesDate: true })}
      trailing={chipLabel && <StatusChip label={chipLabel} />}
    >
      {Boolean(answer.note) && <Text>{answer.note}</Text>}
      {Array.isArray(answer.value) && (
        <Row isWrapping>
          {answer.value.map((photoId) => (
            <AttachmentImage key={photoId} attachmentId={photoId} style={styles.photo} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

/** An item's further actions and its history, latest first. Mount it while it is open. */
export function ItemSheet({
  inspectionId,
  item,
  answers,
  isEditable,
  signedAnswers,
  onAddNote,
  onClose,
}) {
  const { t } = useTranslation();
  const setNotApplicable = useAction(markNotApplicable);
  const setValue = useAction(recordValue);
  const target = { inspectionId, itemKey: item.key };
  const state = getItemState(item, answers.at(-1));

  const actions = [
    onAddNote && { icon: "create-outline", title: t("inspections.addNote"), onPress: onAddNote },
    state !== "not_applicable" && {
      icon: "remove-circle-outline",
      title: t("inspections.notApplicable"),
      onPress: () => setNotApplicable.run(target),
    },
    state !== "unanswered" && {
      icon: "arrow-undo-outline",
      title: t("inspections.clearAnswer"),
      onPress: () => setValue.run({ ...target, value: null }),
    },
  ];

  function getChipLabel(answer) {
    if (signedAnswers?.some(({ id }) => id === answer.id)) return t("inspections.inReport");
    return !signedAnswers && answer === answers.at(-1) ? t("inspections.current") : undefined;
  }

  return (
    <Sheet isVisible title={item.label} onClose={onClose}>
      {isEditable && <SheetMenu actions={actions} onClose={onClose} />}
      {answers.length > 0 && (
        <>
          <SectionHeader variant="eyebrow" title={t("inspections.history")} />
          <RowCard>
            {[...answers].reverse().map((answer) => (
              <HistoryRow
                key={answer.id}
                item={item}
                answer={answer}
                chipLabel={getChipLabel(answer)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  photo: { width: 88, height: 88, marginTop: spacing.sm, borderRadius: radii.tile },
}));
