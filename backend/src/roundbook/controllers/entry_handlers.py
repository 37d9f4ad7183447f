"""The handler of every outbox entry, by table and operation."""

from roundbook.controllers import (
    attachments,
    checklist_answers,
    checklist_templates,
    deliveries,
    equipment,
    inspections,
    interventions,
    members,
    organisations,
    reports,
    round_stops,
    rounds,
    sites,
    time_entries,
)
from roundbook.sync.handlers import index_handlers

HANDLER_REGISTRY = index_handlers(
    *attachments.ENTRY_HANDLERS,
    *checklist_answers.ENTRY_HANDLERS,
    *checklist_templates.ENTRY_HANDLERS,
    *deliveries.ENTRY_HANDLERS,
    *equipment.ENTRY_HANDLERS,
    *inspections.ENTRY_HANDLERS,
    *interventions.ENTRY_HANDLERS,
    *members.ENTRY_HANDLERS,
    *organisations.ENTRY_HANDLERS,
    *reports.ENTRY_HANDLERS,
    *round_stops.ENTRY_HANDLERS,
    *rounds.ENTRY_HANDLERS,
    *sites.ENTRY_HANDLERS,
    *time_entries.ENTRY_HANDLERS,
)
