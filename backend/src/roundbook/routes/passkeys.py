from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, jsonify

from roundbook.controllers import passkeys
from roundbook.controllers.accounts import start_session
from roundbook.controllers.relying_party import build_android_association, build_apple_association
from roundbook.rate_limits import limiter
from roundbook.routes.auth import CLIENT_RATE_LIMIT
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.auth import SessionResponse
from roundbook.schemas.passkeys import (
    PasskeyCreate,
    PasskeyList,
    PasskeyOptions,
    PasskeyResponse,
    PasskeySummary,
)

blueprint = APIBlueprint("passkeys", __name__)


@blueprint.get("/passkeys")
@require_member()
@blueprint.output(PasskeyList)
def list_passkeys() -> PasskeyList:
    """Return the user's passkeys, oldest first."""
    return PasskeyList.model_validate({"passkeys": passkeys.list_passkeys(get_current_user())})


@blueprint.post("/passkeys/options")
@require_member()
@blueprint.output(PasskeyOptions)
@limiter.limit(CLIENT_RATE_LIMIT)
def create_registration_options() -> PasskeyOptions:
    """Issue a single-use challenge for registering a passkey."""
    return passkeys.create_registration_options(get_current_user())


@blueprint.post("/passkeys")
@require_member()
@blueprint.input(PasskeyCreate, arg_name="body")
@blueprint.output(PasskeySummary, status_code=201)
def register_passkey(body: PasskeyCreate) -> PasskeySummary:
    """Verify and store a new passkey."""
    return PasskeySummary.model_validate(passkeys.register_passkey(get_current_user(), body))


@blueprint.delete("/passkeys/<uuid:passkey_id>")
@require_member()
@blueprint.output(EmptySchema, status_code=204)
def delete_passkey(passkey_id: UUID) -> str:
    """Remove one of the user's passkeys."""
    passkeys.delete_passkey(get_current_user(), passkey_id)
    return ""


@blueprint.post("/auth/passkey-options")
@blueprint.output(PasskeyOptions)
@limiter.limit(CLIENT_RATE_LIMIT)
def create_authentication_options() -> PasskeyOptions:
    """Issue a single-use challenge for signing in with a passkey."""
    return passkeys.create_authentication_options()


@blueprint.post("/auth/passkey-sessions")
@blueprint.input(PasskeyResponse, arg_name="body")
@blueprint.output(SessionResponse)
@limiter.limit(CLIENT_RATE_LIMIT)
def sign_in_with_passkey(body: PasskeyResponse) -> SessionResponse:
    """Exchange a passkey assertion for a session token."""
    return start_session(passkeys.authenticate_passkey(body).email)


@blueprint.get("/.well-known/apple-app-site-association")
@blueprint.doc(responses={200: "Apple's associated domains file"})
def get_apple_association() -> Response:
    """Name the iOS app that may use this domain's passkeys."""
    return jsonify(build_apple_association())


@blueprint.get("/.well-known/assetlinks.json")
@blueprint.doc(responses={200: "Digital Asset Links statements"})
def get_android_association() -> Response:
    """Name the Android app that may use this domain's passkeys."""
    return jsonify(build_android_association())
