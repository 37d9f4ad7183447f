import escapeHtml from "escape-html";
import express from "express";

function renderMessageRow({ index, to, subject, attachments }) {
  const attachmentLinks = attachments.map(
    ({ fileName }, attachmentIndex) =>
      `<a href="/mail/messages/${index}/attachments/${attachmentIndex}">${escapeHtml(fileName)}</a>`,
  );
  return `<tr>
    <td>${escapeHtml(to.join(", "))}</td>
    <td><a href="/mail/messages/${index}">${escapeHtml(subject)}</a></td>
    <td>${attachmentLinks.join(", ")}</td>
  </tr>`;
}

function renderInbox(messages) {
  return `<!doctype html>
    <meta charset="utf-8"><meta http-equiv="refresh" content="5"><title>Roundbook mail sink</title>
    <style>body { font: 16px system-ui; margin: 32px } td, th { padding: 6px 24px 6px 0; text-align: start }</style>
    <h1>Mail sink</h1>
    <table>
      <tr><th>To</th><th>Subject</th><th>Attachments</th></tr>
      ${messages.toReversed().map(renderMessageRow).join("")}
    </table>`;
}

/** Serves the mail sink's messages as a page and as JSON. */
export function createInboxRouter(mailSink) {
  const router = express.Router();
  router.get("/", async (request, response) => {
    response.send(renderInbox(await mailSink.listMessages()));
  });
  router.get("/messages", async (request, response) => {
    response.json(await mailSink.listMessages({ to: request.query.to }));
  });
  router.get("/messages/:index", async (request, response) => {
    const message = (await mailSink.listMessages())[request.params.index];
    if (!message) return response.sendStatus(404);
    response.send(message.html);
  });
  router.get("/messages/:index/attachments/:attachmentIndex", async (request, response) => {
    const message = (await mailSink.listMessages())[request.params.index];
    const attachment = message?.attachments[request.params.attachmentIndex];
    if (!attachment) return response.sendStatus(404);
    response.type(attachment.mimeType).send(Buffer.from(attachment.contentBase64, "base64"));
  });
  return router;
}
