import * as Passkeys from "react-native-passkeys";

// Android puts "UserCancelled" in the message; iOS derives the code from its exception's name.
const CANCELLATION_PATTERN = /user_?cancelled/i;

function convertCancellationToNull(error) {
  if (CANCELLATION_PATTERN.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

/** Options and credentials are WebAuthn JSON. A dismissed prompt resolves with null. */
export const passkeys = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => Passkeys.create(options).catch(convertCancellationToNull),
  getCredential: (options) => Passkeys.get(options).catch(convertCancellationToNull),
};
