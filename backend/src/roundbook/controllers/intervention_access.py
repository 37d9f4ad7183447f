"""Who may change an intervention."""

from uuid import UUID

from roundbook.database.models import Intervention, Round, RoundStop
from roundbook.domain.enums import OFFICE_ROLES, UNFINISHED_STATUSES, Role
from roundbook.errors.intervention_access import InterventionClosedError, NotAssignedError
from roundbook.sync.context import WriteContext


def _is_on_users_round(context: WriteContext, intervention: Intervention) -> bool:
    if intervention.round_stop_id is None:
        return False
    stop = context.find(RoundStop, intervention.round_stop_id)
    return stop is not None and context.user.id in context.get(Round, stop.round_id).technician_ids


def get_assigned_intervention(context: WriteContext, intervention_id: UUID) -> Intervention:
    """Return the intervention, in any status, if the user is in the office or works on it."""
    intervention = context.get(Intervention, intervention_id)
    user = context.user
    if user.role in OFFICE_ROLES:
        return intervention
    is_assigned = user.id in intervention.creator_ids or _is_on_users_round(context, intervention)
    if user.role is not Role.TECHNICIAN or not is_assigned:
        raise NotAssignedError(intervention_id=intervention_id)
    return intervention


def get_editable_intervention(context: WriteContext, intervention_id: UUID) -> Intervention:
    intervention = get_assigned_intervention(context, intervention_id)
    if intervention.status not in UNFINISHED_STATUSES:
        raise InterventionClosedError(
            intervention_id=intervention_id,
            site_id=intervention.site_id,
            status=intervention.status,
        )
    return intervention
