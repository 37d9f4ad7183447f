import isEqual from "lodash/isEqual";
import { createStore } from "zustand/vanilla";

import { fetchIntervention } from "../services/interventions";

const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * Keeps the socket in the rooms of the open interventions. `state` maps an intervention's id to
 * its members, each `{connection_id, user_id, inspection_id}`.
 * @param {import("./store").Store} store
 * @param {import("socket.io-client").Socket} socket
 */
export function createPresence(store, socket) {
  const state = createStore(() => ({}));
  // One per mounted screen. The last subscription of an intervention gives the user's position.
  let subscriptions = [];
  let heartbeatTimer = null;

  const findSubscription = (interventionId) =>
    subscriptions.findLast((subscription) => subscription.interventionId === interventionId);
  const listInterventionIds = () => [
    ...new Set(subscriptions.map(({ interventionId }) => interventionId)),
  ];
  const isJoined = (interventionId) => state.getState()[interventionId] !== undefined;

  function setMembers(interventionId, members) {
    if (!isEqual(state.getState()[interventionId], members)) {
      state.setState({ [interventionId]: members });
    }
  }

  /** Fetches what changed before the room was joined. A failure leaves the stored rows in use. */
  function refetchIntervention(interventionId) {
    const refetch = fetchIntervention(store.api, interventionId).then(({ changes }) =>
      store.applyChanges(changes),
    );
    return Promise.allSettled([refetch]);
  }

  function emitJoin(interventionId) {
    if (!socket.connected) {
      return;
    }
    const inspectionId = findSubscription(interventionId).inspectionId;
    const request = { intervention_id: interventionId, inspection_id: inspectionId };
    socket.emit("presence:join", request, ({ members }) => {
      if (members && findSubscription(interventionId)) {
        if (!isJoined(interventionId)) {
          refetchIntervention(interventionId);
        }
        setMembers(interventionId, members);
      }
    });
  }

  /** Returns the function that leaves. */
  function joinIntervention(interventionId, inspectionId = null) {
    const subscription = { interventionId, inspectionId };
    if (!socket.connected && !findSubscription(interventionId)) {
      refetchIntervention(interventionId);
    }
    subscriptions.push(subscription);
    emitJoin(interventionId);
    return () => {
      subscriptions = subscriptions.filter((other) => other !== subscription);
      if (findSubscription(interventionId)) {
        emitJoin(interventionId);
      } else if (socket.connected) {
        socket.emit("presence:leave", { intervention_id: interventionId });
        setMembers(interventionId, undefined);
      }
    };
  }

  function replaceMember(interventionId, connectionId, replacements) {
    if (isJoined(interventionId)) {
      const members = state.getState()[interventionId];
      const otherMembers = members.filter((member) => member.connection_id !== connectionId);
      setMembers(interventionId, [...otherMembers, ...replacements]);
    }
  }

  socket.on("presence:join", ({ intervention_id, ...member }) =>
    replaceMember(intervention_id, member.connection_id, [member]),
  );
  socket.on("presence:leave", ({ intervention_id, connection_id }) =>
    replaceMember(intervention_id, connection_id, []),
  );
  socket.on("connect", () => {
    const joinAll = () => listInterventionIds().forEach(emitJoin);
    joinAll();
    heartbeatTimer = setInterval(joinAll, HEARTBEAT_INTERVAL_MS);
  });
  socket.on("disconnect", () => {
    clearInterval(heartbeatTimer);
    state.setState({}, true);
  });
  store.events.on("reload", () => listInterventionIds().forEach(refetchIntervention));
  // The server refuses a join until it has the intervention, that is, until its start has settled.
  store.events.on("commit", (tables) => {
    if (tables.includes("interventions")) {
      listInterventionIds()
        .filter((interventionId) => !isJoined(interventionId))
        .forEach(emitJoin);
    }
  });

  return { state, joinIntervention };
}
