import { useTranslation } from "react-i18next";

import { getDeadlineBucket } from "../../domain/dates";
import { useToday } from "../../queries/useToday";
import { joinDetails } from "../../utils/formatter";
import { Text } from "../common";

/** What a unit of a visit needs beside its checklist: a repair, or a further deadline that is due. */
export function UnitReminders({ unit: { hasUnrepairedDefect, unfulfilledDeadline: deadline } }) {
  const { t } = useTranslation();
  const today = useToday();
  const isDue = Boolean(deadline) && getDeadlineBucket(deadline.next_due, today) !== "later";
  if (!hasUnrepairedDefect && !isDue) return null;
  return (
    <Text variant="captionStrong" tone={hasUnrepairedDefect ? "error" : "warning"}>
      {joinDetails(
        hasUnrepairedDefect && t("defects.openDefect"),
        isDue && t("furtherDeadlines.due", { label: deadline.label }),
      )}
    </Text>
  );
}
