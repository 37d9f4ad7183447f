"""What a verified address may know about itself, and the clean-up of expired credentials."""

from typing import Any

import orjson
from sqlalchemy import delete, select

from roundbook.controllers.invitations import list_received_invitations
from roundbook.controllers.sessions import create_session
from roundbook.controllers.sign_in_codes import CODE_LIFETIME
from roundbook.database.base import db
from roundbook.database.models import AuthSession, PasskeyChallenge, SignInCode, User
from roundbook.errors.accounts import AccountDeactivatedError
from roundbook.schemas.auth import SessionResponse
from roundbook.sync.changes import read_changes_by_id
from roundbook.sync.context import get_current_time
from roundbook.sync.visibility import filter_changes


def _find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def _read_own_rows(user: User) -> dict[str, Any]:
    """Return the payloads of the user and their organisation by table, as a pull would."""
    changes = read_changes_by_id(user.org_id, {"users": {user.id}, "organisations": {user.org_id}})
    return {
        change["table"]: orjson.loads(orjson.dumps(change["payload"]))
        for change in filter_changes(user.role, changes)
    }


def describe_session(token: str, email: str) -> SessionResponse:
    user = _find_user(email)
    rows = _read_own_rows(user) if user else {}
    return SessionResponse(
        token=token,
        email=email,
        user=rows.get("users"),
        organisation=rows.get("organisations"),
        invitations=[] if user else list_received_invitations(email),
    )


def start_session(email: str) -> SessionResponse:
    """Sign in an address that a code or a passkey has verified."""
    user = _find_user(email)
    if user is not None and not user.active:
        raise AccountDeactivatedError()
    token = create_session(email)
    db.session.commit()
    return describe_session(token, email)


def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.created_at <= now - CODE_LIFETIME))
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    db.session.commit()
