"""Settles the field work under Needs attention: record it, bill it, or close it with a note."""

from datetime import timedelta
from uuid import UUID, uuid4

from roundbook.controllers.collections import add_collection
from roundbook.database.models import (
    AttentionItem,
    Collection,
    Intervention,
    PartLine,
    TimeEntry,
)
from roundbook.domain.enums import OFFICE_ROLES, AttentionKind, InterventionStatus, Operation
from roundbook.errors.invoices import AttentionItemSettledError, SettlementMismatchError
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.attention import AttentionSettlement, RecordedCollection
from roundbook.schemas.invoices import CollectionCreate
from roundbook.schemas.parts import PricedPart
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler


def _record_refused_collection(
    context: WriteContext, item: AttentionItem, recorded: RecordedCollection
) -> None:
    """Keeps the technician and the refused id, so that a retry from the device adds no second."""
    if item.content.get("table") != Collection.__tablename__:
        raise SettlementMismatchError(field="collection", item_id=item.id)
    refused_payment = CollectionCreate.model_validate(item.content["payload"])
    if recorded.amount_minor > refused_payment.amount_minor:
        raise SettlementMismatchError(field="collection.amount_minor", item_id=item.id)
    collection_id = UUID(item.content["row_id"])
    if context.find(Collection, collection_id):
        raise RowExistsError(table=Collection.__tablename__, row_id=collection_id)
    payment = refused_payment.model_copy(update=recorded.model_dump())
    add_collection(context, collection_id, payment, collected_by=item.user_id)


def _add_follow_up(context: WriteContext, item: AttentionItem, follow_up_id: UUID) -> None:
    """Move the unbilled work into a new intervention, whose signing then invoices it."""
    if item.kind is not AttentionKind.UNBILLED_WORK:
        raise SettlementMismatchError(field="follow_up_id", item_id=item.id)
    if context.find(Intervention, follow_up_id):
        raise RowExistsError(table=Intervention.__tablename__, row_id=follow_up_id)
    context.add(
        Intervention(
            id=follow_up_id,
            site_id=UUID(item.content["site_id"]),
            follow_up_of_id=item.intervention_id,
            status=InterventionStatus.IN_PROGRESS,
            started_at=context.now,
            created_by=context.user.id,
            creator_ids=list(dict.fromkeys([context.user.id, item.user_id])),
            created_at=context.now,
        )
    )
    for line in item.content["lines"]:
        context.add(
            PartLine(
                **PricedPart.model_validate(line).model_dump(),
                id=uuid4(),
                intervention_id=follow_up_id,
                created_by=context.user.id,
                created_at=context.now,
            )
        )
    if labour_minutes := item.content["labour_minutes"]:
        context.add(
            TimeEntry(
                id=uuid4(),
                intervention_id=follow_up_id,
                user_id=item.user_id,
                started_at=context.now - timedelta(minutes=labour_minutes),
                stopped_at=context.now,
                is_manual=True,
            )
        )


def settle_attention_item(
    context: WriteContext, row_id: UUID, payload: AttentionSettlement
) -> None:
    item = context.get(AttentionItem, row_id)
    if item.settled_at is not None:
        raise AttentionItemSettledError(item_id=item.id, settled_at=item.settled_at)

    context.preload(AttentionItem, payload.related_item_ids)
    for item_id in (row_id, *payload.related_item_ids):
        settled_item = context.get(AttentionItem, item_id)
        if settled_item.settled_at is None:
            settled_item.settled_at = context.now
            settled_item.settled_by = context.user.id
            settled_item.settlement_note = payload.settlement_note or None
    if payload.collection:
        _record_refused_collection(context, item, payload.collection)
    if payload.follow_up_id:
        _add_follow_up(context, item, payload.follow_up_id)


ENTRY_HANDLERS = (
    EntryHandler(
        AttentionItem, Operation.UPDATE, AttentionSettlement, settle_attention_item, OFFICE_ROLES
    ),
)
