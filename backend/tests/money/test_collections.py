from concurrent.futures import ThreadPoolExecutor

import pytest

from roundbook.database.models import AttentionItem, Collection, Invoice
from roundbook.domain.enums import Role
from tests.support.client import ApiClient
from tests.support.money import build_collection_entry, build_reversal_entry


def get_payment_state(organisation, invoice):
    row = organisation.get_row(Invoice, invoice.id)
    return row.status, row.collected_minor


def test_partial_collection_leaves_the_invoice_partly_paid(organisation, visit, invoice):
    visit.client.push_entry(build_collection_entry(invoice, 5000))

    assert get_payment_state(organisation, invoice) == ("partly_paid", 5000)


def test_collections_that_reach_the_total_make_it_paid(organisation, visit, invoice):
    visit.client.push_entries([build_collection_entry(invoice, amount) for amount in (5000, 3540)])

    assert get_payment_state(organisation, invoice) == ("paid", 8540)


def test_collection_above_outstanding_amount_is_rejected(visit, invoice):
    visit.client.push_entry(build_collection_entry(invoice, 5000))

    error = visit.client.push_entry(build_collection_entry(invoice, 4000))["error"]

    assert error["code"] == "collection_exceeds_outstanding"
    assert error["details"]["outstanding_minor"] == 3540


@pytest.mark.parametrize("amount_minor", [0, -1, 12.5])
def test_amount_must_be_a_positive_integer(visit, invoice, amount_minor):
    result = visit.client.push_entry(build_collection_entry(invoice, amount_minor))

    assert result["error"]["code"] == "invalid_request"


def test_collection_resent_five_times_twice_concurrently_exists_once(
    app, organisation, visit, invoice
):
    entry = build_collection_entry(invoice, 5000)
    clients = [ApiClient(app, visit.client.user, visit.client.token) for _ in range(2)]

    with ThreadPoolExecutor(len(clients)) as executor:
        results = list(executor.map(lambda client: client.push_entry(entry), clients))
    results += [visit.client.push_entry(entry) for _ in range(4)]

    assert {result["status"] for result in results} == {"accepted"}
    assert len(organisation.get_rows(Collection)) == 1
    assert get_payment_state(organisation, invoice) == ("partly_paid", 5000)


def test_two_offline_collections_leave_one_recorded_and_one_needing_attention(
    organisation, visit, dispatcher_client, invoice
):
    def push_collection(client):
        return client.push_entry(build_collection_entry(invoice, 5000))

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(push_collection, [visit.client, dispatcher_client]))

    [item] = organisation.get_rows(AttentionItem)
    assert [row.amount_minor for row in organisation.get_rows(Collection)] == [5000]
    assert item.intervention_id == invoice.intervention_id
    assert item.content["payload"]["amount_minor"] == 5000


def test_technician_of_another_round_cannot_collect(organisation, invoice):
    other_client = organisation.create_client(Role.TECHNICIAN)

    result = other_client.push_entry(build_collection_entry(invoice, 5000))

    assert result["error"]["code"] == "not_assigned"


def test_reversal_reopens_the_invoice_once(organisation, visit, dispatcher_client, invoice):
    entry = build_collection_entry(invoice, 8540)
    visit.client.push_entry(entry)

    dispatcher_client.push_entries([build_reversal_entry(entry["row_id"]) for _ in range(2)])

    assert get_payment_state(organisation, invoice) == ("issued", 0)


def test_technician_cannot_reverse_a_collection(visit, invoice):
    entry = build_collection_entry(invoice, 5000)
    visit.client.push_entry(entry)

    result = visit.client.push_entry(build_reversal_entry(entry["row_id"]))

    assert result["error"]["code"] == "forbidden"
