import { useTranslation } from "react-i18next";

import { getDistanceMetres } from "../../domain/geography";
import { getLastCoveredDueDate } from "../../domain/stops";
import { useFormat } from "../../hooks/useFormat";
import { useUsersById } from "../../queries/users";

// Left-to-right isolation keeps the start before the end inside Arabic text.
const isolateRange = (start, end) => `\u2066${start}–${end}\u2069`;

/** Returns the functions that describe rounds and stops in the user's language. */
export function useRoundText() {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatList } = useFormat();
  const usersById = useUsersById();

  function formatWindow({ window_start, window_end }) {
    if (window_start && window_end) return isolateRange(window_start, window_end);
    if (window_start) return t("rounds.windowFrom", { time: window_start });
    return window_end ? t("rounds.windowUntil", { time: window_end }) : null;
  }

  function formatDistanceTo(site, userLocation) {
    const metres = getDistanceMetres(userLocation, site);
    return metres === null ? null : formatDistance(metres);
  }

  function formatProgress({ finishedCount, stops }) {
    return t("rounds.progress", { finishedCount, stopCount: stops.length });
  }

  function formatStopSummary(round) {
    const isPlanned = round.status === "planned";
    return isPlanned ? t("rounds.stopCount", { count: round.stops.length }) : formatProgress(round);
  }

  function listTechnicianNames(technicianIds) {
    return technicianIds.map((id) => usersById[id]?.name).filter(Boolean);
  }

  function formatTechnicians(technicianIds) {
    return formatList(listTechnicianNames(technicianIds)) || t("rounds.unassigned");
  }

  function formatCoverageReason({ basis, equipment }, roundDate) {
    if (equipment.length === 0) return t("rounds.coverage.none");
    const date = formatDate(getLastCoveredDueDate(roundDate), "short");
    return t(`rounds.coverage.${basis}`, { date });
  }

  return {
    formatWindow,
    formatDistanceTo,
    formatProgress,
    formatStopSummary,
    listTechnicianNames,
    formatTechnicians,
    formatCoverageReason,
  };
}
