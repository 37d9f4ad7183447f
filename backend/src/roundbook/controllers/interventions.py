"""An intervention's status, notes and billing flag. Signing closes it; see `reports`."""

from uuid import UUID

from roundbook.controllers.inspections import require_complete_inspections
from roundbook.controllers.intervention_access import get_editable_intervention
from roundbook.controllers.intervention_start import start_intervention
from roundbook.controllers.round_status import refresh_round_status
from roundbook.controllers.time_entries import stop_running_clocks
from roundbook.database.models import Defect, Intervention, RoundStop
from roundbook.domain.enums import ADMIN_ROLES, OPERATIONS_ROLES, InterventionStatus, Operation
from roundbook.errors.interventions import NotesConflictError, StatusTransitionError
from roundbook.schemas.interventions import InterventionCreate, InterventionUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import Conflict, EntryHandler


def _cancel_intervention(
    context: WriteContext, intervention: Intervention, stop: RoundStop | None
) -> None:
    context.require_role(ADMIN_ROLES)
    intervention.closed_at = context.now
    stop_running_clocks(context, intervention.id, context.now)
    for defect in context.query(Defect, Defect.resolved_intervention_id == intervention.id):
        defect.resolved_intervention_id = None
    if stop:
        stop.intervention_id = None
        stop.cancellation_count += 1


def _change_status(
    context: WriteContext, intervention: Intervention, payload: InterventionUpdate
) -> None:
    stop_id = intervention.round_stop_id
    stop = context.find(RoundStop, stop_id) if stop_id else None
    match intervention.status, payload.status:
        case InterventionStatus.OPEN, InterventionStatus.IN_PROGRESS:
            intervention.started_at = context.clamp_timestamp(payload.started_at or context.now)
        case InterventionStatus.IN_PROGRESS, InterventionStatus.AWAITING_SIGNATURE:
            require_complete_inspections(context, intervention)
        case InterventionStatus.AWAITING_SIGNATURE, InterventionStatus.IN_PROGRESS:
            pass
        case _, InterventionStatus.CANCELLED:
            _cancel_intervention(context, intervention, stop)
        case _:
            raise StatusTransitionError(status=intervention.status, requested_status=payload.status)
    intervention.status = payload.status
    if stop:
        refresh_round_status(context, stop.round_id)


def update_intervention(
    context: WriteContext, row_id: UUID, payload: InterventionUpdate
) -> Conflict | None:
    intervention = get_editable_intervention(context, row_id)
    field_names = payload.model_fields_set

    if "notes" in field_names and payload.notes != intervention.notes:
        # `base_text` admits a device's consecutive offline saves, which carry the same version.
        if payload.version != intervention.version and payload.base_text != intervention.notes:
            error = NotesConflictError(
                version=intervention.version,
                server_text=intervention.notes,
                device_text=payload.notes,
            )
            if context.is_recovering and (payload.version or 0) > intervention.version:
                # The text that this save started from has yet to be resent.
                raise error
            return Conflict(error, is_applied=False)
        intervention.notes = payload.notes
        intervention.version += 1
    if "is_billable" in field_names:
        intervention.is_billable = payload.is_billable
    if "status" in field_names and payload.status is not intervention.status:
        _change_status(context, intervention, payload)
    return None


ENTRY_HANDLERS = (
    EntryHandler(
        Intervention,
        Operation.INSERT,
        InterventionCreate,
        start_intervention,
        OPERATIONS_ROLES,
        is_field_work=True,
        has_derived_id=True,
    ),
    EntryHandler(
        Intervention,
        Operation.UPDATE,
        InterventionUpdate,
        update_intervention,
        OPERATIONS_ROLES,
        is_field_work=True,
    ),
)
