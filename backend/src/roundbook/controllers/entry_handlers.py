"""The handler of every outbox entry, by table and operation."""

from roundbook.controllers import (
    attachments,
    round_stops,
    rounds,
)
from roundbook.sync.handlers import index_handlers

HANDLER_REGISTRY = index_handlers(
    *attachments.ENTRY_HANDLERS,
    *round_stops.ENTRY_HANDLERS,
    *rounds.ENTRY_HANDLERS,
)
