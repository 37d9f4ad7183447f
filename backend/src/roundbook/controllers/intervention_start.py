"""The insert of an intervention: starting a stop, a follow-up or work outside a round."""

from uuid import UUID

from roundbook.controllers.inspections import add_inspection
from roundbook.controllers.round_status import refresh_round_status
from roundbook.database.base import db
from roundbook.database.models import (
    Defect,
    Equipment,
    Inspection,
    Intervention,
    Round,
    RoundStop,
    Site,
    StopAssignment,
)
from roundbook.domain.derived_ids import derive_inspection_id, derive_intervention_id
from roundbook.domain.enums import OFFICE_ROLES, UNFINISHED_STATUSES, InterventionStatus
from roundbook.errors.interventions import (
    DerivedIdMismatchError,
    FollowUpOfUnfinishedError,
    SiteMismatchError,
)
from roundbook.errors.rounds import StopNotAssignedError
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.interventions import InterventionCreate
from roundbook.sync.context import WriteContext
from roundbook.sync.recovery import require_resent_rows


def _find_assigned_stop(context: WriteContext, stop_id: UUID, site_id: UUID) -> RoundStop | None:
    """Return None for a stop that the office deleted after the device had loaded it."""
    user = context.user
    stop = context.find(RoundStop, stop_id)
    assignment = db.session.get(StopAssignment, (stop_id, user.id))
    is_on_round = stop is not None and user.id in context.get(Round, stop.round_id).technician_ids
    if not (assignment or is_on_round or user.role in OFFICE_ROLES):
        raise StopNotAssignedError(stop_id=stop_id)
    if (stop_record := stop or assignment) and stop_record.site_id != site_id:
        raise SiteMismatchError(table="round_stops", row_id=stop_id, site_id=site_id)
    return stop


def _validate_follow_up(context: WriteContext, original_id: UUID, site_id: UUID) -> None:
    original = context.get(Intervention, original_id)
    if original.site_id != site_id:
        raise SiteMismatchError(table="interventions", row_id=original_id, site_id=site_id)
    if original.status in UNFINISHED_STATUSES:
        raise FollowUpOfUnfinishedError(intervention_id=original_id, status=original.status)


def _add_intervention(
    context: WriteContext, row_id: UUID, payload: InterventionCreate, stop: RoundStop | None
) -> Intervention:
    if payload.follow_up_of_id:
        _validate_follow_up(context, payload.follow_up_of_id, payload.site_id)
    if stop:
        expected_id = derive_intervention_id(stop.id, stop.cancellation_count)
        if row_id != expected_id:
            raise DerivedIdMismatchError(row_id=row_id, expected_id=expected_id)
        stop.intervention_id = row_id
        stop.skip_reason = None
    return context.add(
        Intervention(
            id=row_id,
            site_id=context.get(Site, payload.site_id).id,
            round_stop_id=payload.round_stop_id,
            follow_up_of_id=payload.follow_up_of_id,
            status=InterventionStatus.OPEN,
            is_billable=payload.is_billable,
            created_by=context.user.id,
            creator_ids=[],
            created_at=context.clamp_timestamp(payload.started_at or context.now),
        )
    )


def _add_inspections(
    context: WriteContext, intervention: Intervention, payload: InterventionCreate
) -> None:
    """Skip equipment that left the site meanwhile: refusing the start would refuse all its work."""
    equipment_ids = payload.equipment_ids
    context.preload(Equipment, equipment_ids)
    context.preload(
        Inspection, (derive_inspection_id(intervention.id, id_) for id_ in equipment_ids)
    )
    for equipment_id in equipment_ids:
        equipment = context.find(Equipment, equipment_id)
        if equipment and equipment.site_id == intervention.site_id:
            version_id = payload.checklist_version_ids.get(equipment_id)
            add_inspection(context, intervention, equipment, version_id)


def _link_defects(
    context: WriteContext, intervention: Intervention, defect_ids: list[UUID]
) -> None:
    for defect_id in defect_ids:
        defect = context.get(Defect, defect_id)
        if defect.site_id != intervention.site_id:
            raise SiteMismatchError(table="defects", row_id=defect_id, site_id=intervention.site_id)
        if defect.resolved_at is None:
            defect.resolved_intervention_id = intervention.id


def start_intervention(context: WriteContext, row_id: UUID, payload: InterventionCreate) -> None:
    """A second start of the same stop joins its intervention and adds only missing inspections."""
    stop_id = payload.round_stop_id
    require_resent_rows(context, RoundStop, [stop_id] if stop_id else [])
    require_resent_rows(context, Equipment, payload.equipment_ids)
    stop = _find_assigned_stop(context, stop_id, payload.site_id) if stop_id else None
    intervention = context.find(Intervention, row_id)
    if intervention is None:
        intervention = _add_intervention(context, row_id, payload, stop)
    elif stop_id is None or intervention.round_stop_id != stop_id:
        raise RowExistsError(table="interventions", row_id=row_id)
    else:
        context.include(*context.query(Inspection, Inspection.intervention_id == row_id))

    if context.user.id not in intervention.creator_ids:
        intervention.creator_ids = [*intervention.creator_ids, context.user.id]
    if intervention.status in UNFINISHED_STATUSES:
        _add_inspections(context, intervention, payload)
        _link_defects(context, intervention, payload.defect_ids)
    if intervention.status is InterventionStatus.OPEN and payload.status != InterventionStatus.OPEN:
        intervention.status = InterventionStatus.IN_PROGRESS
        intervention.started_at = context.clamp_timestamp(payload.started_at or context.now)
    if stop:
        context.include(stop)
        refresh_round_status(context, stop.round_id)
