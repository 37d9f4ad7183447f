from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

from roundbook.database.models import AttentionItem, Invoice, Organisation, Part
from roundbook.domain.enums import Role
from tests.support.client import build_entry, get_payloads
from tests.support.signing import SIGNED_AT, Visit


def build_billed_entry(visit, **overrides):
    return visit.build_signing_entry(part_lines=[visit.add_part_line()], **overrides)


def list_invoice_numbers(organisation):
    return sorted(invoice.number for invoice in organisation.get_rows(Invoice))


def test_signing_issues_the_signed_estimate(visit):
    invoice = visit.issue_invoice()

    assert (invoice.net_minor, invoice.tax_minor, invoice.total_minor) == (7000, 1540, 8540)


def test_changed_price_and_rate_do_not_change_the_invoice(organisation, visit):
    line = visit.add_part_line()
    entry = visit.build_signing_entry(part_lines=[line], time_entries=[visit.add_time_entry()])
    organisation.update_row(Part, line.part_id, unit_price_minor=9900)
    organisation.update_row(Organisation, organisation.id, labour_rate_minor=9900)

    visit.client.push_entry(entry)

    assert [invoice.total_minor for invoice in organisation.get_rows(Invoice)] == [8540]


def test_zero_total_issues_no_invoice(organisation, visit):
    result = visit.sign()

    assert (result["status"], organisation.get_rows(Invoice)) == ("accepted", [])


def test_visit_that_is_not_billable_leaves_nothing_to_bill(organisation, technician_client):
    visit = Visit(organisation, technician_client, is_billable=False)

    result = visit.sign(part_lines=[visit.add_part_line()], billing=None)

    assert result["status"] == "accepted"
    assert [*organisation.get_rows(Invoice), *organisation.get_rows(AttentionItem)] == []


def test_total_that_does_not_match_the_lines_is_rejected(visit):
    entry = build_billed_entry(visit)
    entry["payload"]["billing"]["total_minor"] += 1

    result = visit.client.push_entry(entry)

    assert result["error"]["details"]["field"] == "billing.total_minor"


def test_concurrent_signings_get_consecutive_numbers(organisation):
    visits = [Visit(organisation, organisation.create_client(Role.TECHNICIAN)) for _ in range(20)]
    entries = [build_billed_entry(visit) for visit in visits]

    with ThreadPoolExecutor(len(visits)) as executor:
        list(executor.map(lambda visit, entry: visit.client.push_entry(entry), visits, entries))

    assert list_invoice_numbers(organisation) == [f"2026-{index:04d}" for index in range(1, 21)]


def test_invalid_site_before_a_signing_leaves_no_gap(organisation, admin_client):
    entries = [
        build_entry("sites", "insert", {"name": ""}),
        build_billed_entry(Visit(organisation, admin_client)),
    ]

    results = admin_client.push_entries(entries)["results"]

    assert [result["status"] for result in results] == ["rejected", "accepted"]
    assert list_invoice_numbers(organisation) == ["2026-0001"]


def test_batch_that_is_redone_after_a_signing_leaves_no_gap(organisation, visit):
    failing_entry = build_entry("attachments", "delete")

    visit.client.push_entries([build_billed_entry(visit), failing_entry])

    assert list_invoice_numbers(organisation) == ["2026-0001"]


def test_repeated_signing_issues_one_invoice(organisation, visit):
    entry = build_billed_entry(visit)
    visit.client.push_entry(entry)

    result = visit.client.push_entry(entry)

    assert (result["status"], list_invoice_numbers(organisation)) == ("accepted", ["2026-0001"])


def test_numbers_restart_with_the_organisations_year(organisation, technician_client):
    for hour in (22, 23):
        signed_at = datetime(2025, 12, 31, hour, 30, tzinfo=UTC)
        visit = Visit(organisation, technician_client)
        technician_client.push_entry(build_billed_entry(visit, signed_at=signed_at))

    assert list_invoice_numbers(organisation) == ["2025-0001", "2026-0001"]


def test_safety_manager_reads_the_report_without_any_price(visit, safety_manager_client):
    visit.issue_invoice()

    response = safety_manager_client.get(f"/interventions/{visit.intervention.id}")

    [report_content] = get_payloads(response.json["changes"], "report_contents")
    assert report_content["billing"] is None
    assert "_minor" not in response.text


def test_work_that_the_signer_did_not_see_needs_attention(organisation, visit):
    unseen_line = visit.add_part_line(qty=3)
    visit.add_time_entry(minutes=25)

    visit.issue_invoice()

    [item] = organisation.get_rows(AttentionItem)
    assert (item.kind, item.content["labour_minutes"]) == ("unbilled_work", 25)
    assert [(row["id"], row["qty"]) for row in item.content["lines"]] == [(str(unseen_line.id), 3)]


def test_time_taken_to_sign_needs_no_attention(organisation, visit):
    running_entry = visit.add_time_entry(stopped_at=None)

    visit.sign(time_entries=[running_entry], signed_at=SIGNED_AT + timedelta(minutes=4))

    assert organisation.get_rows(AttentionItem) == []
