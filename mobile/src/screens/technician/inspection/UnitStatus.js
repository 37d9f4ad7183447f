import { useTranslation } from "react-i18next";

import { answerAllFine } from "../../../actions/answers";
import { Banner, Button } from "../../../components/common";
import { useAction } from "../../../hooks/useAction";
import { OUTCOME_APPEARANCES } from "../../../styles/outcomeAppearances";
import { playHaptic } from "../../../utils/haptics";

/** "All fine", then the unit's state. Both have one height, so the items below stay in place. */
export function UnitStatus({ checklist, isEditable }) {
  const { t } = useTranslation();
  const allFine = useAction(answerAllFine);
  const { inspection, outcome, answeredCount, itemCount, openYesNoCount } = checklist;

  async function answerYesNoItems() {
    const { isSaved } = await allFine.run(inspection.id);
    if (isSaved) playHaptic("success");
  }

  if (isEditable && openYesNoCount > 0) {
    return (
      <Button
        size="compact"
        variant="tinted"
        icon="checkmark-done"
        label={t(outcome === "failed" ? "inspections.restFine" : "inspections.allFine")}
        onPress={answerYesNoItems}
      />
    );
  }
  const progress = t("inspections.answeredCount", { answeredCount, itemCount });
  if (!outcome) return <Banner icon="list-outline" message={progress} />;
  return (
    <Banner
      tone={OUTCOME_APPEARANCES[outcome].tone}
      message={t("inspections.outcomeSummary", { outcome: t(`outcomes.${outcome}`), progress })}
    />
  );
}
