// A proposal is the planner's result while the dispatcher adjusts it: `{ rounds, unplannedSites }`.
import sortBy from "lodash/sortBy";
import without from "lodash/without";

import { orderByDistance } from "./geography";

/**
 * Moves `dueSite` into the round with `roundKey`, or out of the plan when `roundKey` is null.
 * A round that loses its last site is dropped.
 */
export function moveProposedSite(proposal, dueSite, roundKey) {
  const rounds = proposal.rounds.map((round) => {
    const otherSites = without(round.dueSites, dueSite);
    const dueSites =
      round.key === roundKey
        ? orderByDistance([...otherSites, dueSite], (row) => row.site)
        : otherSites;
    return { ...round, dueSites };
  });
  const unplannedSites = without(proposal.unplannedSites, dueSite);
  return {
    rounds: rounds.filter((round) => round.dueSites.length > 0),
    unplannedSites: roundKey === null ? [dueSite, ...unplannedSites] : unplannedSites,
  };
}

/** @param {{ date?: string, technicianIds?: string[] }} values */
export function updateProposedRound(proposal, roundKey, values) {
  const rounds = proposal.rounds.map((round) =>
    round.key === roundKey ? { ...round, ...values } : round,
  );
  return { ...proposal, rounds: sortBy(rounds, "date") };
}
