import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import express from "express";
import multer from "multer";

import { MAX_ATTACHMENT_BYTES } from "../../mobile/src/sync/attachmentFiles";

const MAX_PUSH_ENTRY_COUNT = 500;

export function sendError(response, status, code, details = {}) {
  response.status(status).json({ code, message: code, details });
}

export function createSyncRouter(database, { pageSize }) {
  const router = express.Router();
  const getEnvelope = () => ({ epoch: database.getEpoch(), server_time: new Date().toISOString() });
  const sendCursorExpired = (response) =>
    sendError(response, 409, "cursor_expired", { reason: "epoch", epoch: database.getEpoch() });

  router.post("/sync/push", express.json({ limit: "10mb" }), ({ body }, response) => {
    if (body.epoch && body.epoch !== database.getEpoch()) {
      return sendCursorExpired(response);
    }
    if (body.entries.length > MAX_PUSH_ENTRY_COUNT) {
      return sendError(response, 413, "batch_too_large");
    }
    const results = body.entries.map(database.applyEntry);
    const changes = body.entries.flatMap(
      (entry) => database.getChange(entry.table, entry.row_id) ?? [],
    );
    response.json({ results, changes, ...getEnvelope() });
  });

  router.get("/sync/pull", ({ query }, response) => {
    const [epoch, afterSeq] = query.since?.split(".") ?? [database.getEpoch(), 0];
    if (epoch !== database.getEpoch()) {
      return sendCursorExpired(response);
    }
    const remainingChanges = database.listChanges(Number(afterSeq));
    const changes = remainingChanges.slice(0, pageSize);
    const hasMore = remainingChanges.length > pageSize;
    const cursor = `${epoch}.${hasMore ? changes.at(-1).seq : database.getHead()}`;
    response.json({ changes, cursor, has_more: hasMore, ...getEnvelope() });
  });

  router.get("/rounds", ({ query }, response) => {
    const roundIds = database
      .listRows("rounds")
      .filter(({ date }) => date >= query.from && date <= query.to)
      .map(({ id }) => id);
    const isInRounds = ({ row_id, payload }) => roundIds.includes(payload?.round_id ?? row_id);
    response.json({ changes: database.listChanges().filter(isInRounds) });
  });

  router.get("/interventions/:id", ({ params }, response) => {
    const isInIntervention = ({ row_id, payload }) =>
      (payload?.intervention_id ?? row_id) === params.id;
    response.json({ changes: database.listChanges().filter(isInIntervention) });
  });

  return router;
}

export function createMediaRouter(database, { mediaDirectory }) {
  const router = express.Router();
  const upload = multer({ dest: mediaDirectory, limits: { fileSize: MAX_ATTACHMENT_BYTES } });

  router.post("/attachments", upload.single("file"), async ({ body, file }, response) => {
    const attachment = database.getRow("attachments", body.id);
    if (attachment === null) {
      return sendError(response, 404, "not_found", { table: "attachments", row_id: body.id });
    }
    const sha256 = createHash("sha256")
      .update(await readFile(file.path))
      .digest("hex");
    if (sha256 !== body.sha256) {
      return sendError(response, 422, "hash_mismatch");
    }
    const isRepeat = database.getFile(body.id) !== undefined;
    database.setFile(body.id, { path: file.path, sha256 });
    database.writeRow("attachments", body.id, { ...attachment, upload_state: "uploaded" });
    response.status(isRepeat ? 200 : 201).json({ id: body.id });
  });

  router.get("/attachments/:id", ({ params }, response) => {
    const file = database.getFile(params.id);
    return file ? response.sendFile(file.path) : sendError(response, 404, "file_not_uploaded");
  });

  router.use((error, request, response, next) =>
    error.code === "LIMIT_FILE_SIZE" ? sendError(response, 413, "file_too_large") : next(error),
  );

  return router;
}
