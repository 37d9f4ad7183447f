"""The handler of every outbox entry, by table and operation."""

from roundbook.controllers import (
    attachments,
)
from roundbook.sync.handlers import index_handlers

HANDLER_REGISTRY = index_handlers(
    *attachments.ENTRY_HANDLERS,
)
