import { requestChanges } from "./changes";

/** @returns {Promise<import("./api-types").components["schemas"]["PushResponse"]>} */
export function pushEntries(api, { entries, epoch, isRecovering, signal }) {
  return requestChanges(api, {
    method: "post",
    url: "/sync/push",
    data: { entries, epoch, is_recovering: isRecovering },
    signal,
  });
}

/** @returns {Promise<import("./api-types").components["schemas"]["PullResponse"]>} */
export function pullChanges(api, { cursor, signal }) {
  return requestChanges(api, { url: "/sync/pull", params: { since: cursor }, signal });
}
