// These need a connection. `passkeys` is the platform's adapter.
import { CodedError } from "../domain/errors";
import {
  deletePasskey,
  postPasskey,
  postPasskeySession,
  requestAuthenticationOptions,
  requestRegistrationOptions,
} from "../services/passkeys";

/** Runs the platform's prompt, which resolves with null if the user dismisses it. */
async function showPrompt(promptCredential, options, errorCode) {
  try {
    return await promptCredential(options);
  } catch (error) {
    throw new CodedError(
      errorCode,
      `Passkey prompt failed: ${error.message}`,
      {},
      { cause: error },
    );
  }
}

/** Resolves with the new passkey, or with null if the user dismissed the prompt. */
export async function registerPasskey({ api }, { createCredential }, name) {
  const { challenge_id, options } = await requestRegistrationOptions(api);
  const credential = await showPrompt(createCredential, options, "passkey_creation_failed");
  return credential && postPasskey(api, { challenge_id, credential, name });
}

export function removePasskey({ api }, passkey) {
  return deletePasskey(api, passkey.id);
}

export async function signInWithPasskey({ api, startSession }, { getCredential }) {
  const { challenge_id, options } = await requestAuthenticationOptions(api);
  const credential = await showPrompt(getCredential, options, "passkey_prompt_failed");
  if (credential) {
    await startSession(await postPasskeySession(api, { challenge_id, credential }));
  }
}
