import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from "@simplewebauthn/browser";

function convertCancellationToNull(error) {
  if (error.name === "NotAllowedError") return null;
  throw error;
}

export const passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: (optionsJSON) =>
    startRegistration({ optionsJSON }).catch(convertCancellationToNull),
  getCredential: (optionsJSON) =>
    startAuthentication({ optionsJSON }).catch(convertCancellationToNull),
};
