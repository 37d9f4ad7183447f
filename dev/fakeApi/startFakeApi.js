import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import express from "express";

import { createFakeDatabase } from "./fakeDatabase";
import { createMediaRouter, createSyncRouter, sendError } from "./fakeRoutes";
import { createFakeSocketServer } from "./fakeSockets";

/**
 * Starts a stand-in for the server on a free loopback port: the sync calls in memory, Socket.IO,
 * and media in a temporary directory. It holds one organisation, and scripts faults for tests.
 * @param {{pageSize?: number}} [options] the number of changes per pull page
 */
export async function startFakeApi({ pageSize = 2000 } = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "roundbook-fake-media-"));
  const userIdByToken = new Map();
  const scriptedHandlersByPath = new Map();
  const requestPaths = [];

  const app = express();
  const httpServer = createServer(app);
  const socketServer = createFakeSocketServer(httpServer, (token) => userIdByToken.get(token));
  const database = createFakeDatabase((changes) => socketServer.emit("change", { changes }));

  app.use((request, response, next) => {
    requestPaths.push(request.path);
    const handleRequest = scriptedHandlersByPath.get(request.path)?.shift();
    return handleRequest ? handleRequest(request, response, next) : next();
  });
  app.use((request, response, next) => {
    const token = request.get("Authorization")?.replace("Bearer ", "");
    return userIdByToken.has(token) ? next() : sendError(response, 401, "unauthenticated");
  });
  app.use(createSyncRouter(database, { pageSize }));
  app.use(createMediaRouter(database, { mediaDirectory }));
  await once(httpServer.listen(0, "127.0.0.1"), "listening");

  const organisation = { id: randomUUID(), name: "Fake", currency: "EUR", time_zone: "UTC" };
  database.writeRow("organisations", organisation.id, organisation);

  /** Returns a sign-in response for user, or for a new technician. */
  function createSession(user = { id: randomUUID(), name: "Sam", role: "technician" }) {
    const token = randomUUID();
    database.writeRow("users", user.id, user);
    userIdByToken.set(token, user.id);
    return { token, user, organisation, invitations: [] };
  }

  return {
    apiUrl: `http://127.0.0.1:${httpServer.address().port}`,
    database,
    socketServer,
    createSession,
    expireToken: (token) => userIdByToken.delete(token),
    countRequests: (requestPath) => requestPaths.filter((other) => other === requestPath).length,
    /** Passes the next requests for requestPath through these Express handlers, one each. */
    scriptRequests: (requestPath, ...handlers) => scriptedHandlersByPath.set(requestPath, handlers),
    async stop() {
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
