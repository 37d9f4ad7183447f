"""Reads interventions with every row that belongs to them."""

from collections.abc import Collection
from uuid import UUID

from roundbook.controllers.lookups import get_row
from roundbook.database.base import is_in_ids
from roundbook.database.models import (
    Attachment,
    ChecklistAnswer,
    CreditNote,
    Delivery,
    Inspection,
    Intervention,
    Invoice,
    PartLine,
    PartOrder,
    Report,
    ReportContent,
    TimeEntry,
    Tombstone,
    User,
)
from roundbook.database.models import Collection as PaymentCollection
from roundbook.sync.changes import RowChange, read_changes, read_deletions
from roundbook.sync.visibility import WireChange, filter_changes

CHILD_MODELS = (
    Inspection,
    ChecklistAnswer,
    TimeEntry,
    PartLine,
    PartOrder,
    Attachment,
    Report,
    ReportContent,
    Delivery,
    Invoice,
    CreditNote,
    PaymentCollection,
)


def read_intervention_changes(org_id: UUID, intervention_ids: Collection[UUID]) -> list[RowChange]:
    changes = read_changes(Intervention, org_id, is_in_ids(Intervention.id, intervention_ids))
    for model in CHILD_MODELS:
        changes += read_changes(model, org_id, is_in_ids(model.intervention_id, intervention_ids))
    return changes + read_deletions(org_id, is_in_ids(Tombstone.intervention_id, intervention_ids))


def require_intervention(org_id: UUID, intervention_id: UUID) -> None:
    get_row(Intervention, org_id, intervention_id)


def get_intervention_changes(user: User, intervention_id: UUID) -> list[WireChange]:
    require_intervention(user.org_id, intervention_id)
    return filter_changes(user.role, read_intervention_changes(user.org_id, [intervention_id]))
