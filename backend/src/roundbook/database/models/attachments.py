from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import SyncedRow, build_feed_index, build_reference
from roundbook.domain.enums import AttachmentKind, UploadState


class Attachment(SyncedRow):
    """Metadata of a file. Its path under MEDIA_ROOT is derived from `org_id` and `id`."""

    __tablename__ = "attachments"
    __table_args__ = (
        build_feed_index("attachments"),
        build_reference("intervention_id", "interventions"),
        build_reference("created_by", "users"),
        Index(
            "ix_attachments_reference",
            "org_id",
            "seq",
            postgresql_where=text("intervention_id IS NULL"),
        ),
    )

    owner_table: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(index=True)
    # Derived from the owner. Null for plan images, logos and defect photos.
    intervention_id: Mapped[UUID | None] = mapped_column(index=True)
    # Derived from the owner: true for invoice, credit note and receipt PDFs.
    is_priced: Mapped[bool] = mapped_column(default=False)
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.LOCAL)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
