"""Pages through the interventions of a site or of one equipment, newest first."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, union

from roundbook.controllers.lookups import get_row
from roundbook.controllers.paging import IdPage, build_changes_page, read_id_page
from roundbook.database.base import is_in_ids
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
from roundbook.sync.changes import RowChange, read_changes

HISTORY_PAGE_SIZE = 20


def get_site_history(user: User, site_id: UUID, cursor: UUID | None) -> dict[str, Any]:
    get_row(Site, user.org_id, site_id)
    intervention_ids, next_cursor = _read_page(user.org_id, Intervention.site_id == site_id, cursor)
    changes = _read_headers(user.org_id, intervention_ids)
    return build_changes_page(user, changes, next_cursor)


def get_equipment_history(user: User, equipment_id: UUID, cursor: UUID | None) -> dict[str, Any]:
    """A repair has no inspection; it belongs to the history through the defect it resolved."""
    org_id = user.org_id
    get_row(Equipment, org_id, equipment_id)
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
    return build_changes_page(user, changes, next_cursor)


def _read_page(org_id: UUID, condition: ColumnElement[bool], cursor: UUID | None) -> IdPage:
    return read_id_page(
        Intervention.created_at, org_id, condition, cursor=cursor, page_size=HISTORY_PAGE_SIZE
    )


def _read_headers(org_id: UUID, intervention_ids: list[UUID]) -> list[RowChange]:
    return [
        *read_changes(Intervention, org_id, is_in_ids(Intervention.id, intervention_ids)),
        *read_changes(Report, org_id, is_in_ids(Report.intervention_id, intervention_ids)),
    ]
