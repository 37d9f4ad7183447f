from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from webauthn.helpers import bytes_to_base64url

from roundbook.database.models import User
from tests.support.accounts import create_anonymous_client
from tests.support.authenticator import USER_PRESENT, Authenticator

CERTIFICATE_HASH = bytes(range(32))


@pytest.fixture
def client(app):
    return create_anonymous_client(app)


@pytest.fixture
def authenticator():
    return Authenticator()


@pytest.fixture
def passkey(technician_client, authenticator):
    body = build_registration(technician_client, authenticator)
    return technician_client.post("/passkeys", json=body).json


@pytest.fixture
def android_app(settings, monkeypatch):
    monkeypatch.setattr(settings, "android_package_name", "com.example.roundbook")
    fingerprint = CERTIFICATE_HASH.hex(":").upper()
    monkeypatch.setattr(settings, "android_certificate_fingerprints", fingerprint)


def build_registration(member_client, authenticator):
    challenge = member_client.post("/passkeys/options").json
    credential = authenticator.create_credential(challenge["options"])
    return {"challenge_id": challenge["challenge_id"], "credential": credential, "name": "Phone"}


def build_assertion(client, authenticator):
    challenge = client.post("/auth/passkey-options").json
    credential = authenticator.get_credential(challenge["options"])
    return {"challenge_id": challenge["challenge_id"], "credential": credential}


def sign_in(client, authenticator):
    return client.post("/auth/passkey-sessions", json=build_assertion(client, authenticator))


def test_passkey_signs_its_owner_in(client, technician_client, authenticator, passkey):
    assert sign_in(client, authenticator).json["user"]["id"] == str(technician_client.user.id)


def test_list_shows_the_last_use(client, technician_client, authenticator, passkey):
    sign_in(client, authenticator)

    [summary] = technician_client.get("/passkeys").json["passkeys"]

    assert summary["last_used_at"] is not None


def test_replayed_assertion_is_refused(client, authenticator, passkey):
    body = build_assertion(client, authenticator)
    client.post("/auth/passkey-sessions", json=body)

    response = client.post("/auth/passkey-sessions", json=body)

    assert response.json["code"] == "passkey_challenge_invalid"


def test_challenge_expires_after_five_minutes(client, authenticator, passkey):
    body = build_assertion(client, authenticator)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=5)):
        response = client.post("/auth/passkey-sessions", json=body)

    assert response.json["code"] == "passkey_challenge_invalid"


@pytest.mark.parametrize(
    ("attribute", "value"), [("origin", "https://other.example.com"), ("flags", USER_PRESENT)]
)
def test_wrong_origin_or_unverified_user_is_refused(
    client, authenticator, passkey, attribute, value
):
    setattr(authenticator, attribute, value)

    assert sign_in(client, authenticator).json["code"] == "passkey_rejected"


@pytest.mark.parametrize("value", ["", "A", "AAAA", "é", 5])
@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
def test_malformed_registration_is_refused(technician_client, authenticator, field, value):
    body = build_registration(technician_client, authenticator)
    body["credential"]["response"][field] = value

    assert technician_client.post("/passkeys", json=body).json["code"] == "passkey_rejected"


def test_another_members_challenge_registers_nothing(
    technician_client, dispatcher_client, authenticator
):
    body = build_registration(technician_client, authenticator)

    response = dispatcher_client.post("/passkeys", json=body)

    assert response.json["code"] == "passkey_challenge_invalid"


def test_removed_passkey_is_refused(client, technician_client, authenticator, passkey):
    technician_client.send_request("DELETE", f"/passkeys/{passkey['id']}")

    assert sign_in(client, authenticator).json["code"] == "passkey_rejected"


def test_only_its_owner_removes_a_passkey(admin_client, passkey):
    assert admin_client.send_request("DELETE", f"/passkeys/{passkey['id']}").status_code == 404


def test_deactivated_owner_is_refused(
    client, organisation, technician_client, authenticator, passkey
):
    organisation.update_row(User, technician_client.user.id, active=False)

    assert sign_in(client, authenticator).json["code"] == "account_deactivated"


def test_configured_android_app_is_an_allowed_origin(client, authenticator, passkey, android_app):
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(CERTIFICATE_HASH)}"

    assert sign_in(client, authenticator).status_code == 200


def test_android_association_names_the_configured_app(client, android_app):
    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.roundbook",
        "sha256_cert_fingerprints": [CERTIFICATE_HASH.hex(":").upper()],
    }


def test_apple_association_names_the_configured_app(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "ios_app_id", "ABCDE12345.com.example.roundbook")

    association = client.get("/.well-known/apple-app-site-association").json

    assert association == {"webcredentials": {"apps": ["ABCDE12345.com.example.roundbook"]}}
