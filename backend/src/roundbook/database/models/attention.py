from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from roundbook.database.base import JsonObject, SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import AttentionKind


class AttentionItem(SyncedRow):
    """Field work that the office must settle.

    For `refused_entry`, `content` is {table, row_id, op, payload, error}.
    """

    __tablename__ = "attention_items"
    __table_args__ = (build_feed_index("attention_items"), build_reference("user_id", "users"))

    kind: Mapped[AttentionKind]
    user_id: Mapped[UUID]
    # No foreign key: the refused entry may be the intervention's own insert.
    intervention_id: Mapped[UUID | None]
    content: Mapped[JsonObject]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
    settled_by: Mapped[UUID | None]
    settlement_note: Mapped[str | None]
