import { Server } from "socket.io";

/** Serves the realtime events. Every socket receives every change. */
export function createFakeSocketServer(httpServer, findUserId) {
  const server = new Server(httpServer, { transports: ["websocket"] });
  const membersByInterventionId = new Map();

  function getMembers(interventionId) {
    if (!membersByInterventionId.has(interventionId)) {
      membersByInterventionId.set(interventionId, new Map());
    }
    return membersByInterventionId.get(interventionId);
  }

  server.use((socket, next) => {
    socket.data.userId = findUserId(socket.handshake.auth.token);
    next(socket.data.userId ? undefined : new Error("unauthenticated"));
  });

  server.on("connection", (socket) => {
    const connection_id = socket.id;

    function leaveIntervention(intervention_id) {
      if (getMembers(intervention_id).delete(connection_id)) {
        socket.leave(intervention_id);
        server.to(intervention_id).emit("presence:leave", { intervention_id, connection_id });
      }
    }

    socket.on("presence:join", ({ intervention_id, inspection_id = null }, acknowledge) => {
      const member = { connection_id, user_id: socket.data.userId, inspection_id };
      getMembers(intervention_id).set(connection_id, member);
      socket.join(intervention_id);
      socket.to(intervention_id).emit("presence:join", { intervention_id, ...member });
      acknowledge({ members: [...getMembers(intervention_id).values()] });
    });
    socket.on("presence:leave", ({ intervention_id }) => leaveIntervention(intervention_id));
    socket.on("disconnect", () => [...membersByInterventionId.keys()].forEach(leaveIntervention));
  });

  return server;
}
