import cases from "../../../contract/round-status.json";
import { getRoundStatus, getStopState } from "./stops";

test.each(cases)("$name", ({ stops, expected }) => {
  const stopStates = stops.map((stop) => getStopState(stop, stop.intervention_status));

  expect({ stop_states: stopStates, round_status: getRoundStatus(stopStates) }).toEqual(expected);
});
