"""Malformed credentials with a live challenge, which generated requests never have."""

import json
from functools import partial

import pytest
from webauthn.helpers import bytes_to_base64url

from tests.support.accounts import create_anonymous_client
from tests.support.authenticator import Authenticator
from tests.support.fuzzing import replace_field

MALFORMED_CONTENTS = [
    b"\xff",
    b"[]",
    b"7",
    b'{"type":7,"challenge":7,"origin":7}',
    b"\x80",
    b"\xa0",
]
VALUES = [None, 7, "", "A", "ن", "\ud800", *map(bytes_to_base64url, MALFORMED_CONTENTS)]


@pytest.fixture
def post_json(app, technician_client):
    def post_as_technician(path, body=None):
        headers = {"Authorization": f"Bearer {technician_client.token}"}
        return create_anonymous_client(app).post(
            path, data=json.dumps(body), content_type="application/json", headers=headers
        )

    return post_as_technician


def register_passkey(post_json, authenticator, transform=lambda credential: credential):
    challenge = post_json("/passkeys/options").json
    credential = transform(authenticator.create_credential(challenge["options"]))
    body = {"name": "Phone", "challenge_id": challenge["challenge_id"], "credential": credential}
    return post_json("/passkeys", body)


@pytest.mark.parametrize(
    "path", [("rawId",), ("response", "clientDataJSON"), ("response", "attestationObject")], ids=str
)
def test_malformed_registration_is_rejected(post_json, path):
    responses = [
        register_passkey(post_json, Authenticator(), partial(replace_field, path=path, value=value))
        for value in VALUES
    ]

    assert {response.json["code"] for response in responses} == {"passkey_rejected"}


@pytest.mark.parametrize(
    "path",
    [
        ("rawId",),
        ("response", "clientDataJSON"),
        ("response", "authenticatorData"),
        ("response", "signature"),
    ],
    ids=str,
)
def test_malformed_assertion_is_rejected(post_json, path):
    authenticator = Authenticator()
    register_passkey(post_json, authenticator)

    def sign_in(value):
        challenge = post_json("/auth/passkey-options").json
        credential = replace_field(authenticator.get_credential(challenge["options"]), path, value)
        body = {"challenge_id": challenge["challenge_id"], "credential": credential}
        return post_json("/auth/passkey-sessions", body)

    assert {sign_in(value).json["code"] for value in VALUES} == {"passkey_rejected"}
