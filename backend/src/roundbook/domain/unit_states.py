"""What a safety manager is told about a unit in service."""

from datetime import date
from enum import StrEnum, auto

from roundbook.domain.checklists import UNREACHED_OUTCOMES
from roundbook.domain.dates import DeadlineBucket, get_deadline_bucket
from roundbook.domain.enums import Outcome


class UnitState(StrEnum):
    OVERDUE = auto()
    DEFECTIVE = auto()
    NOT_REACHED = auto()
    DUE_SOON = auto()
    LATER = auto()


def list_unit_states(
    *, earliest_due: date, today: date, has_open_defect: bool, last_outcome: Outcome | None
) -> list[UnitState]:
    """Return the states that apply, most urgent first. `LATER` applies only if no other does.

    `earliest_due` is the earliest of the routine due date and the further deadlines.
    """
    bucket = get_deadline_bucket(earliest_due, today)
    conditions = {
        UnitState.OVERDUE: bucket is DeadlineBucket.OVERDUE,
        UnitState.DEFECTIVE: has_open_defect,
        UnitState.NOT_REACHED: last_outcome in UNREACHED_OUTCOMES,
        UnitState.DUE_SOON: bucket is DeadlineBucket.DUE_SOON,
    }
    return [state for state, is_met in conditions.items() if is_met] or [UnitState.LATER]
