from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import MinorUnits, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import InvitationStatus, Language, Role


class Organisation(SyncedRow):
    """`id` equals `org_id`."""

    __tablename__ = "organisations"
    __table_args__ = (build_feed_index("organisations"),)

    name: Mapped[str]
    currency: Mapped[str]
    tax_rate_pct: Mapped[Decimal]
    labour_rate_minor: Mapped[MinorUnits]
    time_zone: Mapped[str]
    address: Mapped[str | None]
    tax_id: Mapped[str | None]
    logo_attachment_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class User(SyncedRow):
    __tablename__ = "users"
    __table_args__ = (build_feed_index("users"),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    # Part of the pull cursor, so that a role that is changed and changed back still expires it.
    role_change_count: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    is_digest_enabled: Mapped[bool] = mapped_column(default=True)


class Invitation(SyncedRow):
    __tablename__ = "invitations"
    __table_args__ = (build_feed_index("invitations"), build_reference("invited_by", "users"))

    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[InvitationStatus]
    invited_by: Mapped[UUID]
    created_at: Mapped[datetime]
