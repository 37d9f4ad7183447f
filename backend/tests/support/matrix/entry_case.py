"""An outbox action and who may perform it."""

from collections.abc import Callable
from dataclasses import dataclass
from operator import attrgetter
from uuid import uuid4

from tests.support.client import build_entry
from tests.support.matrix.actors import Actor


@dataclass(frozen=True)
class EntryCase:
    """`name` is "<table> <op>", and a variant after a colon if its permission differs."""

    name: str
    allowed_actors: frozenset[Actor]
    # Each is called with the `Rows` and the sender's user.
    build_payload: Callable = lambda rows, user: {}
    get_row_id: Callable = lambda rows, user: uuid4()

    @property
    def handler_key(self):
        return tuple(self.name.partition(":")[0].split())

    def build_entry(self, rows, user):
        payload = self.build_payload(rows, user)
        return build_entry(*self.handler_key, payload, self.get_row_id(rows, user))


def build_insert_case(name, allowed_actors, build_payload):
    return EntryCase(name, allowed_actors, lambda rows, _: build_payload(rows))


def build_row_case(name, allowed_actors, row_id_path, payload=None):
    """An update or a deletion of the row whose id is at `row_id_path` in the `Rows`."""
    return EntryCase(
        name,
        allowed_actors,
        lambda rows, _: payload(rows) if callable(payload) else payload,
        lambda rows, _: attrgetter(row_id_path)(rows),
    )
