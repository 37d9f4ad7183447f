import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { createMailbox } from "./mailbox";

/** The sink refuses these recipients, so that delivery errors can be tried. */
const REFUSED_ADDRESS_PATTERN = /^bounce/;

function serializeMessage(index, mail, envelope) {
  return {
    index,
    from: mail.from.text,
    to: envelope.rcptTo.map((recipient) => recipient.address),
    subject: mail.subject,
    text: mail.text,
    html: mail.html || mail.textAsHtml,
    attachments: mail.attachments.map((attachment) => ({
      fileName: attachment.filename,
      mimeType: attachment.contentType,
      contentBase64: attachment.content.toString("base64"),
    })),
  };
}

/** Starts an SMTP server on a free loopback port that keeps every message in memory. */
export async function startMailSink({ onMessage } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 500,
    onRcptTo({ address }, session, callback) {
      if (!REFUSED_ADDRESS_PATTERN.test(address)) return callback();
      callback(Object.assign(new Error(`No such mailbox: ${address}`), { responseCode: 550 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        const message = serializeMessage(messages.length, mail, session.envelope);
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on("error", (error) => console.error(`[mail] ${error.message}`));
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    ...createMailbox(async ({ to } = {}) =>
      messages.filter((message) => !to || message.to.includes(to)),
    ),
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
