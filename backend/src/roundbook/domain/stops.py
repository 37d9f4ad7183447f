"""The state of a round's stops, and the round status that follows from them."""

from collections.abc import Collection
from enum import StrEnum, auto

from roundbook.domain.enums import InterventionStatus, RoundStatus


class StopState(StrEnum):
    PLANNED = auto()
    SKIPPED = auto()
    IN_PROGRESS = auto()
    AWAITING_SIGNATURE = auto()
    CLOSED = auto()


FINISHED_STOP_STATES = frozenset({StopState.CLOSED, StopState.SKIPPED})


def get_stop_state(
    skip_reason: str | None, intervention_status: InterventionStatus | None
) -> StopState:
    """Started work outranks a skip, so work done offline on a skipped stop still counts."""
    if intervention_status in (None, InterventionStatus.OPEN, InterventionStatus.CANCELLED):
        return StopState.SKIPPED if skip_reason else StopState.PLANNED
    return StopState(str(intervention_status))


def get_round_status(stop_states: Collection[StopState]) -> RoundStatus:
    if all(state == StopState.PLANNED for state in stop_states):
        return RoundStatus.PLANNED
    if FINISHED_STOP_STATES.issuperset(stop_states):
        return RoundStatus.DONE
    return RoundStatus.IN_PROGRESS
