import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { useOrganisation, useUsersById } from "../../queries/users";
import { OUTCOME_APPEARANCES } from "../../styles/outcomeAppearances";
import { joinDetails } from "../../utils/formatter";
import { ListRow } from "../common";

const APPEARANCES = {
  ...OUTCOME_APPEARANCES,
  repaired: { icon: "construct", tone: "warning" },
  unfinished: { icon: "time", tone: "brand" },
  void: { icon: "remove", tone: "neutral" },
};

/** Returns `{ appearance, details }` for an intervention that is not closed. */
function describeStatus({ status }, t) {
  return {
    appearance: status === "cancelled" ? "void" : "unfinished",
    details: [t(`interventionStatuses.${status}`)],
  };
}

function describeReport({ report }, t) {
  const counts = {
    passedCount: report?.passed_count,
    failedCount: report?.failed_count,
    unreachedCount: report?.unreached_count,
  };
  const details = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`history.${key}`, { count }));
  if (counts.failedCount > 0) return { appearance: "failed", details };
  if (counts.unreachedCount > 0) return { appearance: "not_accessible", details };
  return {
    appearance: "passed",
    details: details.length > 0 ? details : [t("interventionStatuses.closed")],
  };
}

function describeInspection({ inspection, outcome, reading, repair_description }, t, formatNumber) {
  const repair = repair_description && t("history.repair", { description: repair_description });
  if (!inspection) return { appearance: "repaired", details: [repair] };
  if (!inspection.signed_at) {
    return { appearance: "void", details: [t("history.notInReport"), repair] };
  }
  const readingText = reading && `${formatNumber(reading.value)} ${reading.unit ?? ""}`.trim();
  return { appearance: outcome, details: [t(`outcomes.${outcome}`), readingText, repair] };
}

/** One intervention in the history of a site or, with `isForEquipment`, of one unit. */
export function HistoryRow({ intervention, isForEquipment }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const navigation = useNavigation();
  const timeZone = useOrganisation()?.time_zone;
  const usersById = useUsersById();
  const { report } = intervention;

  const describeResult = isForEquipment ? describeInspection : describeReport;
  const describe = intervention.status === "closed" ? describeResult : describeStatus;
  const { appearance, details } = describe(intervention, t, formatNumber);
  const technician =
    usersById[intervention.author_id ?? report?.signed_by ?? intervention.created_by];
  return (
    <ListRow
      {...APPEARANCES[appearance]}
      title={formatDate(report?.signed_at ?? intervention.created_at, "long", timeZone)}
      subtitle={joinDetails(
        intervention.follow_up_of_id && t("history.followUp"),
        ...details,
        technician?.name,
      )}
      onPress={() => navigation.navigate("Intervention", { interventionId: intervention.id })}
    />
  );
}
