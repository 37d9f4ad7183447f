"""Session tokens: issuing, verifying, renewing and revoking them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Result, any_, bindparam, delete, select, update

from roundbook.config import get_settings
from roundbook.database.base import ROW_IDS, db
from roundbook.database.models import AuthSession, User
from roundbook.domain.enums import Role
from roundbook.errors.base import UnauthenticatedError
from roundbook.sync.context import get_current_time
from roundbook.sync.publisher import request_socket_revalidation

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(days=1)
SELECT_LIVE_SESSIONS = (
    select(AuthSession.id, AuthSession.email, User)
    .outerjoin(User, User.email == AuthSession.email)
    .where(
        AuthSession.id == any_(ROW_IDS),
        AuthSession.expires_at > bindparam("now"),
        User.active.is_not(False),
    )
)


@dataclass(frozen=True)
class Identity:
    session_id: UUID
    email: str
    token: str
    token_expires_at: datetime
    # Null until the address creates or joins an organisation.
    user: User | None


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _encode_token(session_id: UUID, expires_at: datetime) -> str:
    claims = {"jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(), TOKEN_ALGORITHM)


def create_session(email: str) -> str:
    """Add a session for a verified address and return its token. The caller commits."""
    now = get_current_time()
    session = AuthSession(id=uuid4(), email=email, created_at=now, expires_at=now + TOKEN_LIFETIME)
    db.session.add(session)
    return _encode_token(session.id, session.expires_at)


def _read_live_sessions(session_ids: Collection[UUID]) -> Result[UUID, str, User]:
    parameters = {"row_ids": session_ids, "now": get_current_time()}
    return db.session.execute(SELECT_LIVE_SESSIONS, parameters)


def authenticate_token(token: str) -> Identity:
    """Resolve `token`. The organisation and role come from the database, not from its claims."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(), [TOKEN_ALGORITHM], {"require": ["exp", "jti"]}
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthenticatedError() from None
    row = _read_live_sessions([UUID(claims["jti"])]).first()
    if row is None:
        raise UnauthenticatedError()
    session_id, email, user = row
    return Identity(session_id, email, token, datetime.fromtimestamp(claims["exp"], UTC), user)


def renew_token_if_due(identity: Identity) -> str | None:
    """Return a token with a full lifetime if the current one is older than RENEWAL_INTERVAL."""
    expires_at = get_current_time() + TOKEN_LIFETIME
    if expires_at - identity.token_expires_at < RENEWAL_INTERVAL:
        return None
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == identity.session_id)
        .values(expires_at=expires_at)
    )
    db.session.commit()
    return _encode_token(identity.session_id, expires_at)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()
    request_socket_revalidation()


def get_session_roles(session_ids: Collection[UUID]) -> dict[UUID, Role]:
    """Return the current role of each of `session_ids` that is still a live member's session."""
    rows = _read_live_sessions(session_ids)
    return {session_id: user.role for session_id, _, user in rows if user}
