import { moveProposedSite, updateProposedRound } from "./roundProposals";

const [hotel, depot, clinic] = ["hotel", "depot", "clinic"].map((id) => ({ site: { id } }));
const mondayRound = { key: 0, date: "2027-01-11", dueSites: [hotel] };
const tuesdayRound = { key: 1, date: "2027-01-12", dueSites: [depot] };
const proposal = { rounds: [mondayRound, tuesdayRound], unplannedSites: [clinic] };

test("an unplanned site can join a round", () => {
  expect(moveProposedSite(proposal, clinic, 0)).toEqual({
    rounds: [{ ...mondayRound, dueSites: [hotel, clinic] }, tuesdayRound],
    unplannedSites: [],
  });
});

test("leaving out a round's last site drops the round", () => {
  expect(moveProposedSite(proposal, hotel, null)).toEqual({
    rounds: [tuesdayRound],
    unplannedSites: [hotel, clinic],
  });
});

test("rounds stay in date order when one moves", () => {
  const { rounds } = updateProposedRound(proposal, 0, { date: "2027-01-13" });

  expect(rounds.map((round) => round.key)).toEqual([1, 0]);
});
