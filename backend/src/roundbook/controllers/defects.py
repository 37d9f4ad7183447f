"""Raising, correcting and dismissing defects. Signing resolves the repaired ones."""

from uuid import UUID

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.database.models import Defect, Equipment
from roundbook.domain.enums import ALL_ROLES, OFFICE_ROLES, OPERATIONS_ROLES, Operation
from roundbook.errors.base import NotFoundError
from roundbook.errors.defects import DefectResolvedError
from roundbook.errors.intervention_access import InterventionClosedError, NotAssignedError
from roundbook.errors.interventions import SiteMismatchError
from roundbook.schemas.defects import DefectCreate, DefectUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _find_raising_intervention_id(
    context: WriteContext, intervention_id: UUID | None, site_id: UUID
) -> UUID | None:
    """A defect is stored without the link if its intervention cannot take it any more."""
    if intervention_id is None:
        return None
    try:
        intervention = get_editable_intervention(context, intervention_id)
    except (NotFoundError, NotAssignedError, InterventionClosedError):
        return None
    return intervention.id if intervention.site_id == site_id else None


def raise_defect(context: WriteContext, row_id: UUID, payload: DefectCreate) -> None:
    equipment = context.get(Equipment, payload.equipment_id)
    defect = context.add(
        Defect(
            id=row_id,
            equipment_id=equipment.id,
            site_id=equipment.site_id,
            severity=payload.severity,
            description=payload.description,
            raised_by=context.user.id,
            raised_at=context.clamp_timestamp(payload.raised_at or context.now),
            raised_intervention_id=_find_raising_intervention_id(
                context, payload.raised_intervention_id, equipment.site_id
            ),
        )
    )
    for photo in payload.photos:
        add_attachment(context, photo, defect)


def _set_repair(context: WriteContext, defect: Defect, intervention_id: UUID | None) -> None:
    """Marking needs edit rights on the new intervention, and unmarking on the current one."""
    affected_id = intervention_id or defect.resolved_intervention_id
    if affected_id is None:
        return
    intervention = get_editable_intervention(context, affected_id)
    if intervention_id and intervention.site_id != defect.site_id:
        raise SiteMismatchError(table="defects", row_id=defect.id, site_id=intervention.site_id)
    defect.resolved_intervention_id = intervention_id


def _dismiss_defect(context: WriteContext, defect: Defect, reason: str) -> None:
    defect.resolved_at = context.now
    defect.resolved_intervention_id = None
    defect.dismissed_by = context.user.id
    defect.dismissal_reason = reason


def _reopen_defect(context: WriteContext, defect: Defect) -> None:
    defect.resolved_at = defect.dismissed_by = defect.dismissal_reason = None
    # An open defect is at its unit's site, and the unit may have moved since the dismissal.
    defect.site_id = context.get(Equipment, defect.equipment_id).site_id


def update_defect(context: WriteContext, row_id: UUID, payload: DefectUpdate) -> None:
    field_names = payload.model_fields_set
    if field_names - {"resolved_intervention_id"}:
        context.require_role(OFFICE_ROLES)
    defect = context.get(Defect, row_id)
    if defect.dismissed_by and "dismissal_reason" in field_names and not payload.dismissal_reason:
        _reopen_defect(context, defect)
    if defect.resolved_at is not None:
        raise DefectResolvedError(defect_id=row_id)

    context.update(
        defect, payload.model_dump(include={"severity", "description"}, exclude_unset=True)
    )
    if "resolved_intervention_id" in field_names:
        _set_repair(context, defect, payload.resolved_intervention_id)
    if payload.dismissal_reason:
        _dismiss_defect(context, defect, payload.dismissal_reason)


ENTRY_HANDLERS = (
    EntryHandler(
        Defect, Operation.INSERT, DefectCreate, raise_defect, ALL_ROLES, is_field_work=True
    ),
    EntryHandler(Defect, Operation.UPDATE, DefectUpdate, update_defect, OPERATIONS_ROLES),
)
