import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { findNextStop } from "../domain/stops";
import { useRound } from "../queries/rounds";
import { useCurrentUser } from "../queries/users";

/** Leads a technician back to their round, and anyone else to the previous screen. */
export function useLeaveVisitAction(roundId = null) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: round } = useRound(roundId);
  if (!roundId || user.role !== "technician") {
    return { label: t("common.done"), icon: "checkmark", onPress: () => navigation.goBack() };
  }
  const isRoundFinished = round && !findNextStop(round.stops);
  return {
    label: t(isRoundFinished ? "signature.finishRound" : "signature.nextStop"),
    icon: "today-outline",
    onPress: () => navigation.popTo("Tabs", { screen: "Today" }),
  };
}
