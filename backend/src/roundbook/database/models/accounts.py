from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import Base, build_reference


class SignInCode(Base):
    """The current code of an address, stored as a keyed hash."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class AuthSession(Base):
    """Backs a session token; deleting the row revokes it. The user is found by `email`."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class Passkey(Base):
    __tablename__ = "passkeys"
    __table_args__ = (build_reference("user_id", "users"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """Single use. `user_id` is set for a registration and null for a sign-in."""

    __tablename__ = "passkey_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    challenge: Mapped[bytes]
    user_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
