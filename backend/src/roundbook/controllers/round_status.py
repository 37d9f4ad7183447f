"""Keeps `rounds.status` equal to what its stops imply."""

from uuid import UUID

from roundbook.database.models import Intervention, Round, RoundStop
from roundbook.domain.enums import InterventionStatus
from roundbook.domain.stops import get_round_status, get_stop_state
from roundbook.sync.context import WriteContext


def list_stops(context: WriteContext, round_id: UUID) -> list[RoundStop]:
    stops = context.query(RoundStop, RoundStop.round_id == round_id)
    context.preload(Intervention, (stop.intervention_id for stop in stops if stop.intervention_id))
    return sorted(stops, key=lambda stop: (stop.position, stop.id))


def get_intervention_status(context: WriteContext, stop: RoundStop) -> InterventionStatus | None:
    if stop.intervention_id is None:
        return None
    return context.get(Intervention, stop.intervention_id).status


def refresh_round_status(context: WriteContext, round_id: UUID) -> None:
    """Call after any change to the round's stops or to the status of their interventions."""
    stop_states = [
        get_stop_state(stop.skip_reason, get_intervention_status(context, stop))
        for stop in list_stops(context, round_id)
    ]
    context.get(Round, round_id).status = get_round_status(stop_states)
