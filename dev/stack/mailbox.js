import waitFor from "p-wait-for";

const DELIVERY_TIMEOUT_MS = 45_000;

/** Returns the six-digit code of a sign-in mail, or undefined for any other message. */
export function extractSignInCode(message) {
  return message.text?.match(/^\s*(\d{6})\s*$/m)?.[1];
}

/** Builds the read interface of the mail sink over listMessages({ to }). */
export function createMailbox(listMessages) {
  /** Resolves with the latest message to the address `to` for which isMatch is true. */
  function waitForMessage({ to, isMatch = () => true }) {
    return waitFor(
      async () => {
        const message = (await listMessages({ to })).findLast(isMatch);
        return message ? waitFor.resolveWith(message) : false;
      },
      {
        interval: 50,
        timeout: {
          milliseconds: DELIVERY_TIMEOUT_MS,
          message: `No matching mail to ${to} within ${DELIVERY_TIMEOUT_MS} ms`,
        },
      },
    );
  }

  /** Calls requestCode, then resolves with the sign-in code that it sent to email. */
  async function captureSignInCode(email, requestCode) {
    const previousIndex = (await listMessages({ to: email })).at(-1)?.index ?? -1;
    await requestCode();
    const isMatch = (message) => message.index > previousIndex && extractSignInCode(message);
    return extractSignInCode(await waitForMessage({ to: email, isMatch }));
  }

  return { listMessages, waitForMessage, captureSignInCode };
}

/** Reads the mail sink of another process through its gateway. */
export function connectMailbox(gatewayUrl) {
  return createMailbox(async ({ to = "" } = {}) => {
    const response = await fetch(`${gatewayUrl}/mail/messages?${new URLSearchParams({ to })}`);
    return response.json();
  });
}
