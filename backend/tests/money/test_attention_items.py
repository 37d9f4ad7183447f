from uuid import uuid4

import pytest

from roundbook.database.models import AttentionItem, Collection, Invoice, PartLine, TimeEntry
from tests.support.client import build_entry
from tests.support.money import build_collection_entry, build_reversal_entry


@pytest.fixture
def collection_entries(visit, invoice):
    """Two collections of 50.00 on 85.40; the server refused the second."""
    entries = [build_collection_entry(invoice, 5000) for _ in range(2)]
    visit.client.push_entries(entries)
    return entries


@pytest.fixture
def refused_item(organisation, collection_entries):
    [item] = organisation.get_rows(AttentionItem)
    return item


def settle_item(client, item, **payload):
    return client.push_entry(build_entry("attention_items", "update", payload, item.id))


def test_note_settles_an_item(organisation, dispatcher_client, refused_item):
    settle_item(dispatcher_client, refused_item, settlement_note="Returned in cash")

    item = organisation.get_row(AttentionItem, refused_item.id)
    assert item.settlement_note == "Returned in cash"
    assert item.settled_by == dispatcher_client.user.id


def test_item_cannot_be_settled_twice(dispatcher_client, admin_client, refused_item):
    settle_item(dispatcher_client, refused_item)

    assert settle_item(admin_client, refused_item)["error"]["code"] == "attention_item_settled"


def test_office_records_the_outstanding_part_in_the_technicians_name(
    organisation, visit, dispatcher_client, invoice, refused_item
):
    recorded = {"invoice_id": invoice.id, "amount_minor": 3540}

    settle_item(dispatcher_client, refused_item, collection=recorded)

    collection = organisation.get_row(Collection, refused_item.content["row_id"])
    assert (collection.amount_minor, collection.collected_by) == (3540, visit.client.user.id)
    assert organisation.get_row(Invoice, invoice.id).status == "paid"


def test_item_stays_open_if_its_collection_is_refused_again(
    organisation, dispatcher_client, invoice, refused_item
):
    recorded = {"invoice_id": invoice.id, "amount_minor": 5000}

    settle_item(dispatcher_client, refused_item, collection=recorded)

    assert [item.settled_at for item in organisation.get_rows(AttentionItem)] == [None]


def test_accepted_retry_settles_the_refusal(
    organisation, visit, dispatcher_client, collection_entries, refused_item
):
    recorded_entry, refused_entry = collection_entries
    dispatcher_client.push_entry(build_reversal_entry(recorded_entry["row_id"]))

    visit.client.push_entry(refused_entry | {"id": str(uuid4())})

    assert organisation.get_row(AttentionItem, refused_item.id).settled_at is not None


def test_unbilled_work_moves_to_a_follow_up(organisation, visit, dispatcher_client):
    visit.add_part_line(qty=3)
    visit.add_time_entry(minutes=25)
    visit.issue_invoice()
    [item] = organisation.get_rows(AttentionItem)
    follow_up_id = uuid4()

    settle_item(dispatcher_client, item, follow_up_id=follow_up_id)

    line, entry = (
        next(row for row in organisation.get_rows(model) if row.intervention_id == follow_up_id)
        for model in (PartLine, TimeEntry)
    )
    assert (line.qty, (entry.stopped_at - entry.started_at).total_seconds()) == (3, 25 * 60)


def test_refused_collection_cannot_become_a_follow_up(dispatcher_client, refused_item):
    result = settle_item(dispatcher_client, refused_item, follow_up_id=uuid4())

    assert result["error"]["code"] == "settlement_mismatch"
