from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from roundbook.database.base import JsonObject, SyncedRow, build_feed_index, build_reference


class ChecklistTemplate(SyncedRow):
    """`items` repeats the items of the version `current_version_id`."""

    __tablename__ = "checklist_templates"
    __table_args__ = (build_feed_index("checklist_templates"),)

    name: Mapped[str]
    items: Mapped[list[JsonObject]]
    current_version_id: Mapped[UUID]
    # Proposed for new equipment. A default deadline is {label, interval_months}.
    default_interval_days: Mapped[int | None]
    default_deadlines: Mapped[list[JsonObject]] = mapped_column(default=list)
    retired_on: Mapped[date | None]


class ChecklistVersion(SyncedRow):
    """Immutable items: {key, label, type, required, unit, min, max, expected_value}."""

    __tablename__ = "checklist_versions"
    __table_args__ = (
        build_feed_index("checklist_versions"),
        build_reference("template_id", "checklist_templates"),
    )

    template_id: Mapped[UUID] = mapped_column(index=True)
    version: Mapped[int]
    items: Mapped[list[JsonObject]]
