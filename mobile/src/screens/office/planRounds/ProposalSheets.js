import { useTranslation } from "react-i18next";

import { Button, Sheet } from "../../../components/common";
import { DateField, OptionSheet } from "../../../components/forms";
import { TechniciansField } from "../../../components/rounds/TechniciansField";
import { useRoundText } from "../../../components/rounds/useRoundText";
import { useFormat } from "../../../hooks/useFormat";
import { joinDetails } from "../../../utils/formatter";

/** `onSelect` receives the key of a round, or null to leave the site out. */
export function MoveSiteSheet({ dueSite, rounds, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormat();
  const { formatTechnicians } = useRoundText();
  const currentRound = rounds.find((round) => round.dueSites.includes(dueSite));
  const roundOptions = rounds.map((round) => ({
    value: round.key,
    label: joinDetails(
      formatDate(round.date, "weekdayShort"),
      formatTechnicians(round.technicianIds),
    ),
    description: formatList(round.dueSites.map(({ site }) => site.name)),
  }));
  return (
    <OptionSheet
      title={t("rounds.plan.moveTitle", { siteName: dueSite.site.name })}
      options={[{ value: null, label: t("rounds.plan.leaveOut") }, ...roundOptions]}
      selectedValues={[currentRound?.key ?? null]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

export function AdjustRoundSheet({ round, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      title={t("rounds.plan.adjustRound")}
      footer={<Button isFlexible label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <DateField
        label={t("rounds.editor.date")}
        value={round.date}
        onChange={(date) => onChange({ date })}
      />
      <TechniciansField
        value={round.technicianIds}
        onChange={(technicianIds) => onChange({ technicianIds })}
      />
    </Sheet>
  );
}
