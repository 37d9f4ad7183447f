import { requestChanges } from "./changes";

/** Returns `{changes}`: what the rounds between two dates, inclusive, need offline. */
export function fetchRounds(api, { from, to, signal }) {
  return requestChanges(api, { url: "/rounds", params: { from, to }, signal });
}
