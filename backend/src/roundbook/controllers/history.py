"""Pages through the interventions of a site or of one equipment, newest first.

The cursor is the id of the last intervention of the previous page.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, tuple_, union

from roundbook.database.base import db, is_in_ids
from roundbook.database.models import (
    ChecklistAnswer,
    Defect,
    Equipment,
    Inspection,
    Intervention,
    Report,
    Site,
    User,
)
from roundbook.errors.base import NotFoundError
from roundbook.sync.changes import RowChange, read_changes
from roundbook.sync.context import RowT
from roundbook.sync.visibility import filter_changes

HISTORY_PAGE_SIZE = 20


def get_site_history(user: User, site_id: UUID, cursor: UUID | None) -> dict[str, Any]:
    _get_row(Site, user.org_id, site_id)
    intervention_ids, next_cursor = _read_page(user.org_id, Intervention.site_id == site_id, cursor)
    changes = _read_headers(user.org_id, intervention_ids)
    return {"changes": filter_changes(user.role, changes), "next_cursor": next_cursor}


def get_equipment_history(user: User, equipment_id: UUID, cursor: UUID | None) -> dict[str, Any]:
    """A repair has no inspection; it belongs to the history through the defect it resolved."""
    org_id = user.org_id
    _get_row(Equipment, org_id, equipment_id)
    is_own_inspection = (Inspection.org_id == org_id) & (Inspection.equipment_id == equipment_id)
    is_own_defect = (Defect.org_id == org_id) & (Defect.equipment_id == equipment_id)
    related_ids: CompoundSelect[Any] = union(
        select(Inspection.intervention_id).where(is_own_inspection),
        select(Defect.resolved_intervention_id).where(is_own_defect),
    )
    intervention_ids, next_cursor = _read_page(org_id, Intervention.id.in_(related_ids), cursor)

    inspections = read_changes(
        Inspection,
        org_id,
        is_own_inspection,
        is_in_ids(Inspection.intervention_id, intervention_ids),
    )
    inspection_ids = [UUID(inspection.row_id) for inspection in inspections]
    changes = [
        *_read_headers(org_id, intervention_ids),
        *inspections,
        *read_changes(
            ChecklistAnswer, org_id, is_in_ids(ChecklistAnswer.inspection_id, inspection_ids)
        ),
        *read_changes(
            Defect,
            org_id,
            is_own_defect,
            is_in_ids(Defect.resolved_intervention_id, intervention_ids),
        ),
    ]
    return {"changes": filter_changes(user.role, changes), "next_cursor": next_cursor}


def _get_row(model: type[RowT], org_id: UUID, row_id: UUID) -> RowT:
    row = db.session.get(model, (row_id, org_id))
    if row is None:
        raise NotFoundError(table=model.__tablename__, row_id=row_id)
    return row


def _read_page(
    org_id: UUID, condition: ColumnElement[bool], cursor: UUID | None
) -> tuple[list[UUID], UUID | None]:
    """Return the ids of one page of interventions, and the next cursor."""
    statement = (
        select(Intervention.id)
        .where(Intervention.org_id == org_id, condition)
        .order_by(Intervention.created_at.desc(), Intervention.id.desc())
        .limit(HISTORY_PAGE_SIZE + 1)
    )
    if cursor is not None:
        previous = _get_row(Intervention, org_id, cursor)
        statement = statement.where(
            tuple_(Intervention.created_at, Intervention.id) < (previous.created_at, previous.id)
        )
    intervention_ids = list(db.session.scalars(statement))
    page_ids = intervention_ids[:HISTORY_PAGE_SIZE]
    return page_ids, page_ids[-1] if len(intervention_ids) > HISTORY_PAGE_SIZE else None


def _read_headers(org_id: UUID, intervention_ids: list[UUID]) -> list[RowChange]:
    return [
        *read_changes(Intervention, org_id, is_in_ids(Intervention.id, intervention_ids)),
        *read_changes(Report, org_id, is_in_ids(Report.intervention_id, intervention_ids)),
    ]
