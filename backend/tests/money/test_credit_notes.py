from roundbook.database.models import CreditNote, Invoice
from tests.support.money import build_collection_entry, build_credit_note_entry


def test_whole_credit_note_cancels_the_invoice(organisation, dispatcher_client, invoice):
    dispatcher_client.push_entry(build_credit_note_entry(invoice, qty=2, labour_minutes=60))

    [note] = organisation.get_rows(CreditNote)
    assert (note.net_minor, note.tax_minor, note.total_minor) == (-7000, -1540, -8540)
    assert organisation.get_row(Invoice, invoice.id).status == "credited"


def test_credited_line_lowers_what_can_be_collected(visit, dispatcher_client, invoice):
    dispatcher_client.push_entry(build_credit_note_entry(invoice, qty=1))

    result = visit.client.push_entry(build_collection_entry(invoice, 8540))

    assert result["error"]["details"]["outstanding_minor"] == 6710


def test_partial_credit_notes_sum_to_the_invoice(organisation, dispatcher_client, invoice):
    entries = [build_credit_note_entry(invoice, labour_minutes=20) for _ in range(3)]

    dispatcher_client.push_entries([*entries, build_credit_note_entry(invoice, qty=2)])

    assert sum(note.total_minor for note in organisation.get_rows(CreditNote)) == -8540


def test_line_cannot_be_credited_twice(dispatcher_client, invoice):
    dispatcher_client.push_entry(build_credit_note_entry(invoice, qty=2))

    result = dispatcher_client.push_entry(build_credit_note_entry(invoice, qty=1))

    assert result["error"]["code"] == "credit_exceeds_invoice"


def test_empty_credit_note_is_rejected(dispatcher_client, invoice):
    result = dispatcher_client.push_entry(build_credit_note_entry(invoice))

    assert result["error"]["code"] == "credit_note_empty"


def test_rejected_credit_note_leaves_no_gap_in_the_numbers(
    organisation, dispatcher_client, invoice
):
    dispatcher_client.push_entries([build_credit_note_entry(invoice, qty) for qty in (1, 5, 1)])

    notes = organisation.get_rows(CreditNote)
    year = notes[0].issue_date.year
    assert sorted(note.number for note in notes) == [f"CN-{year}-0001", f"CN-{year}-0002"]


def test_technician_cannot_issue_a_credit_note(visit, invoice):
    result = visit.client.push_entry(build_credit_note_entry(invoice, qty=1))

    assert result["error"]["code"] == "forbidden"
