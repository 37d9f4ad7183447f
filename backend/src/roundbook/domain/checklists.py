"""Item states, inspection outcomes and what blocks signing."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Any, Protocol, TypeVar
from uuid import UUID

from roundbook.domain.enums import Outcome

MAX_NOTE_LENGTH = 2000
MAX_PHOTOS_PER_ITEM = 10
UNREACHED_OUTCOMES = frozenset({Outcome.NOT_ACCESSIBLE, Outcome.NOT_FOUND})

Item = Mapping[str, Any]


class ItemState(StrEnum):
    UNANSWERED = auto()
    NOT_APPLICABLE = auto()
    PASSED = auto()
    FAILED = auto()


class BlockerReason(StrEnum):
    ANSWER_MISSING = auto()
    OUT_OF_RANGE = auto()
    NOTE_MISSING = auto()
    NOT_INSPECTED = auto()


class Answer(Protocol):
    @property
    def value(self) -> Any: ...
    @property
    def note(self) -> str | None: ...
    @property
    def is_not_applicable(self) -> bool: ...


class RecordedAnswer(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def item_key(self) -> str: ...
    @property
    def answered_at(self) -> datetime: ...


AnswerT = TypeVar("AnswerT", bound=RecordedAnswer)


@dataclass(frozen=True)
class Blocker:
    """`item_key` is None for the inspection as a whole."""

    item_key: str | None
    reason: BlockerReason


@dataclass(frozen=True)
class Checklist:
    """One inspection. `items` is empty for equipment without a template."""

    outcome: Outcome | None
    note: str | None
    items: Sequence[Item]
    current_answers: Mapping[str, Answer]


def get_current_answers(answers: Iterable[AnswerT]) -> dict[str, AnswerT]:
    """Map each item key to its latest `(answered_at, id)`. `answers` belong to one inspection."""
    oldest_first = sorted(answers, key=lambda answer: (answer.answered_at, answer.id))
    return {answer.item_key: answer for answer in oldest_first}


def matches_item_type(item: Item, value: object) -> bool:
    match item["type"]:
        case "bool":
            return isinstance(value, bool)
        case "number":
            return isinstance(value, int | float) and not isinstance(value, bool)
        case "text":
            return isinstance(value, str)
        case _:
            return isinstance(value, list)


def get_item_state(item: Item, answer: Answer | None) -> ItemState:
    if answer is not None and answer.is_not_applicable:
        return ItemState.NOT_APPLICABLE
    if answer is None or not _has_value(item, answer.value):
        return ItemState.UNANSWERED
    if item["type"] == "bool" and answer.value != (item.get("expected_value") is not False):
        return ItemState.FAILED
    if item["type"] == "number" and not _is_in_range(item, answer.value):
        return ItemState.FAILED
    return ItemState.PASSED


def find_blockers(checklist: Checklist) -> list[Blocker]:
    """List what blocks signing, in item order."""
    if checklist.outcome in UNREACHED_OUTCOMES:
        return [] if _has_text(checklist.note) else [Blocker(None, BlockerReason.NOTE_MISSING)]

    item_blockers = [
        Blocker(item["key"], reason)
        for item in checklist.items
        if (reason := _get_blocker_reason(item, checklist.current_answers.get(item["key"])))
    ]
    if item_blockers:
        return item_blockers

    # An untouched unit must not pass, and move its deadline, because its items are all optional.
    if checklist.items:
        is_inspected = any(state != ItemState.UNANSWERED for state in _get_item_states(checklist))
    else:
        is_inspected = checklist.outcome is not None
    return [] if is_inspected else [Blocker(None, BlockerReason.NOT_INSPECTED)]


def get_outcome(checklist: Checklist) -> Outcome | None:
    """Return None while nothing has failed and the checklist is incomplete."""
    if not checklist.items or checklist.outcome in UNREACHED_OUTCOMES:
        return checklist.outcome
    if ItemState.FAILED in _get_item_states(checklist):
        return Outcome.FAILED
    return None if find_blockers(checklist) else Outcome.PASSED


def _get_item_states(checklist: Checklist) -> list[ItemState]:
    return [
        get_item_state(item, checklist.current_answers.get(item["key"])) for item in checklist.items
    ]


def _get_blocker_reason(item: Item, answer: Answer | None) -> BlockerReason | None:
    state = get_item_state(item, answer)
    if answer is None or state == ItemState.UNANSWERED:
        return BlockerReason.ANSWER_MISSING if item.get("required") else None
    if _has_text(answer.note):
        return None
    if state == ItemState.NOT_APPLICABLE:
        return BlockerReason.NOTE_MISSING
    if state == ItemState.FAILED and item["type"] == "number":
        return BlockerReason.OUT_OF_RANGE
    return None


def _has_text(text: str | None) -> bool:
    return bool(text and text.strip())


def _has_value(item: Item, value: object) -> bool:
    """False for a cleared value, and for a value that was given when the item had another type."""
    if not matches_item_type(item, value):
        return False
    return _has_text(value) if isinstance(value, str) else value != []


def _is_in_range(item: Item, reading: float) -> bool:
    minimum, maximum = item.get("min"), item.get("max")
    return (minimum is None or reading >= minimum) and (maximum is None or reading <= maximum)
