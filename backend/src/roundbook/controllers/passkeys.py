"""Passkeys. They are discoverable credentials, so signing in with one needs no address."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

import webauthn
from sqlalchemy import delete, select
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialDescriptor,
    PublicKeyCredentialRequestOptions,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from roundbook.controllers.relying_party import get_relying_party_id, list_allowed_origins
from roundbook.database.base import db
from roundbook.database.models import Passkey, PasskeyChallenge, User
from roundbook.errors.accounts import PasskeyChallengeInvalidError, PasskeyRejectedError
from roundbook.errors.base import NotFoundError
from roundbook.schemas.passkeys import PasskeyCreate, PasskeyOptions, PasskeyResponse
from roundbook.sync.context import get_current_time

CHALLENGE_LIFETIME = timedelta(minutes=5)


def _store_challenge(
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    user_id: UUID | None,
) -> PasskeyOptions:
    challenge = PasskeyChallenge(
        id=uuid4(),
        challenge=options.challenge,
        user_id=user_id,
        expires_at=get_current_time() + CHALLENGE_LIFETIME,
    )
    db.session.add(challenge)
    db.session.commit()
    return PasskeyOptions(challenge_id=challenge.id, options=options_to_json_dict(options))


def _consume_challenge(challenge_id: UUID, user_id: UUID | None) -> bytes:
    """Commit the deletion first, so that a failed verification uses up the challenge too."""
    challenge = db.session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.user_id == user_id,
            PasskeyChallenge.expires_at > get_current_time(),
        )
        .returning(PasskeyChallenge.challenge)
    )
    db.session.commit()
    if challenge is None:
        raise PasskeyChallengeInvalidError(challenge_id=challenge_id)
    return challenge


@contextmanager
def _translate_verification_errors() -> Iterator[None]:
    try:
        yield
    except WebAuthnException as error:
        raise PasskeyRejectedError(reason=str(error)) from error


def _find_passkey(credential_id: bytes) -> Passkey | None:
    statement = select(Passkey).where(Passkey.credential_id == credential_id)
    return db.session.scalar(statement.with_for_update())


def list_passkeys(user: User) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user.id).order_by(Passkey.created_at)
    return db.session.scalars(statement).all()


def create_registration_options(user: User) -> PasskeyOptions:
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Roundbook",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.name,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in list_passkeys(user)
        ],
    )
    return _store_challenge(options, user.id)


def register_passkey(user: User, body: PasskeyCreate) -> Passkey:
    challenge = _consume_challenge(body.challenge_id, user.id)
    with _translate_verification_errors():
        registration = webauthn.verify_registration_response(
            credential=body.credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            require_user_verification=True,
        )
    if _find_passkey(registration.credential_id):
        raise PasskeyRejectedError(reason="The credential id is already registered")
    passkey = Passkey(
        id=uuid4(),
        org_id=user.org_id,
        user_id=user.id,
        name=body.name,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        created_at=get_current_time(),
    )
    db.session.add(passkey)
    db.session.commit()
    return passkey


def delete_passkey(user: User, passkey_id: UUID) -> None:
    passkey = db.session.get(Passkey, passkey_id)
    if passkey is None or passkey.user_id != user.id:
        raise NotFoundError(table="passkeys", row_id=passkey_id)
    db.session.delete(passkey)
    db.session.commit()


def create_authentication_options() -> PasskeyOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(), user_verification=UserVerificationRequirement.REQUIRED
    )
    return _store_challenge(options, None)


def authenticate_passkey(body: PasskeyResponse) -> User:
    """Verify an assertion and return the passkey's owner."""
    challenge = _consume_challenge(body.challenge_id, None)
    with _translate_verification_errors():
        credential = parse_authentication_credential_json(body.credential)
        passkey = _find_passkey(credential.raw_id)
        if passkey is None:
            raise PasskeyRejectedError(reason="The credential id is not registered")
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_current_time()
    db.session.commit()
    return db.session.get_one(User, (passkey.user_id, passkey.org_id))
