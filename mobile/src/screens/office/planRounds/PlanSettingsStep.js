import isEmpty from "lodash/isEmpty";
import mapValues from "lodash/mapValues";
import sumBy from "lodash/sumBy";
import xor from "lodash/xor";
import { useTranslation } from "react-i18next";

import {
  Button,
  Column,
  FilterChip,
  HeroCard,
  ListRow,
  Row,
  RowCard,
  Screen,
  Stepper,
} from "../../../components/common";
import { DateField, Field } from "../../../components/forms";
import { TechniciansField } from "../../../components/rounds/TechniciansField";
import {
  listWorkingDates,
  MAX_PERIOD_DAY_COUNT,
  validatePlanSettings,
  WEEKDAYS,
} from "../../../domain/planPeriods";
import { planRounds } from "../../../domain/roundPlanner";
import { getLastCoveredDueDate } from "../../../domain/stops";
import { useFormat } from "../../../hooks/useFormat";
import { useUnplannedDueSites } from "../../../queries/roundPlanning";
import { useRoundsBetween } from "../../../queries/rounds";
import { useToday } from "../../../queries/useToday";

const STEPPERS = [
  { name: "workdayHours", maximum: 12 },
  { name: "minutesPerEquipment", maximum: 120 },
];

export function PlanSettingsStep({ settings, onChange, onPropose }) {
  const { t } = useTranslation();
  const lastDueDate = getLastCoveredDueDate(settings.fromDate);
  const dueSitesQuery = useUnplannedDueSites(lastDueDate);
  const { data: existingRounds } = useRoundsBetween(settings.fromDate, settings.toDate);
  const errors = mapValues(validatePlanSettings(settings, useToday()), (code) =>
    t(`rounds.plan.errors.${code}`, { dayLimit: MAX_PERIOD_DAY_COUNT }),
  );

  function showProposal() {
    const proposal = planRounds({
      dueSites: dueSitesQuery.data,
      dates: listWorkingDates(settings),
      technicianIds: settings.technicianIds,
      existingRounds,
      workdayMinutes: settings.workdayHours * 60,
      minutesPerEquipment: settings.minutesPerEquipment,
    });
    onPropose(proposal);
  }

  return (
    <Screen
      isNarrow
      title={t("rounds.plan.title")}
      query={dueSitesQuery}
      footer={
        <Button
          isFlexible
          icon="sparkles"
          label={t("rounds.plan.propose")}
          disabled={!isEmpty(errors) || isEmpty(dueSitesQuery.data) || !existingRounds}
          onPress={showProposal}
        />
      }
    >
      {(dueSites) => (
        <Column gap="lg">
          <DueSummary dueSites={dueSites} lastDueDate={lastDueDate} />
          <PeriodFields settings={settings} errors={errors} onChange={onChange} />
          <TechniciansField
            value={settings.technicianIds}
            error={errors.technicianIds}
            onChange={(technicianIds) => onChange({ technicianIds })}
          />
          <RowCard>
            {STEPPERS.map(({ name, maximum }) => (
              <ListRow
                key={name}
                title={t(`rounds.plan.${name}`)}
                trailing={
                  <Stepper
                    label={t(`rounds.plan.${name}`)}
                    value={settings[name]}
                    minimum={1}
                    maximum={maximum}
                    onChange={(value) => onChange({ [name]: value })}
                  />
                }
              />
            ))}
          </RowCard>
        </Column>
      )}
    </Screen>
  );
}

function DueSummary({ dueSites, lastDueDate }) {
  const { t } = useTranslation();
  const date = useFormat().formatDate(lastDueDate, "dayMonth");
  if (dueSites.length === 0) {
    return (
      <HeroCard
        title={t("rounds.plan.nothingDueTitle")}
        subtitle={t("rounds.plan.nothingDue", { date })}
      />
    );
  }
  const devices = t("rounds.deviceCount", { count: sumBy(dueSites, "equipmentCount") });
  return (
    <HeroCard
      eyebrow={t("rounds.plan.dueEyebrow")}
      title={t("rounds.siteCount", { count: dueSites.length })}
      subtitle={t("rounds.plan.dueDetail", { devices, date })}
    />
  );
}

function PeriodFields({ settings, errors, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      {["fromDate", "toDate"].map((name) => (
        <DateField
          key={name}
          label={t(`rounds.plan.${name}`)}
          value={settings[name]}
          error={errors[name]}
          onChange={(date) => onChange({ [name]: date })}
        />
      ))}
      <Field label={t("rounds.plan.workingDays")} error={errors.weekdays}>
        <Row gap="xxs" isWrapping>
          {WEEKDAYS.map((weekday) => (
            <FilterChip
              key={weekday}
              role="checkbox"
              aria-checked={settings.weekdays.includes(weekday)}
              label={t(`rounds.weekdays.${weekday}`)}
              isSelected={settings.weekdays.includes(weekday)}
              onPress={() => onChange({ weekdays: xor(settings.weekdays, [weekday]) })}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
