import hashlib
import json
import secrets

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    """A software passkey with a P-256 key. It answers the JSON options that the API returns."""

    def __init__(self, origin="https://roundbook.example.com"):
        self.origin = origin
        self.flags = USER_PRESENT | USER_VERIFIED
        self._key = ec.generate_private_key(ec.SECP256R1())
        self._credential_id = secrets.token_bytes(16)

    def _build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_authenticator_data(self, relying_party_id, extra_flags=0):
        sign_count = bytes(4)
        flags = bytes([self.flags | extra_flags])
        return hashlib.sha256(relying_party_id.encode()).digest() + flags + sign_count

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self._credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }

    def create_credential(self, options):
        point = self._key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        model_id = bytes(16)
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], HAS_CREDENTIAL_DATA)
            + model_id
            + len(self._credential_id).to_bytes(2)
            + self._credential_id
            + cbor2.dumps(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def get_credential(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self._key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )
