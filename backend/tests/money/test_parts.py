from datetime import date

from roundbook.database.models import AttentionItem, Part, PartLine
from tests.support.client import build_entry
from tests.support.money import build_priced_part
from tests.support.signing import SIGNED_AT


def build_part_entry(code):
    return build_entry("parts", "insert", {"code": code, "name": "Hose", "unit_price_minor": 900})


def build_part_line_entry(visit, part, qty=2):
    payload = {"intervention_id": visit.intervention.id, "created_at": SIGNED_AT}
    return build_entry("part_lines", "insert", build_priced_part(part, qty) | payload)


def test_another_spelling_of_a_code_is_rejected_with_its_owner(dispatcher_client, part):
    error = dispatcher_client.push_entry(build_part_entry(" pg-23 "))["error"]

    assert (error["code"], error["details"]["owner_name"]) == ("duplicate_part_code", part.name)


def test_code_of_a_retired_part_is_free(organisation, dispatcher_client, part):
    organisation.update_row(Part, part.id, retired_on=date(2026, 1, 1))

    assert dispatcher_client.push_entry(build_part_entry("PG-23"))["status"] == "accepted"


def test_part_whose_code_was_taken_cannot_be_restored(organisation, dispatcher_client, part):
    organisation.update_row(Part, part.id, retired_on=date(2026, 1, 1))
    dispatcher_client.push_entry(build_part_entry("PG-23"))

    result = dispatcher_client.push_entry(
        build_entry("parts", "update", {"retired_on": None}, part.id)
    )

    assert result["error"]["code"] == "duplicate_part_code"


def test_technician_cannot_edit_the_catalogue(technician_client):
    assert technician_client.push_entry(build_part_entry("H-1"))["error"]["code"] == "forbidden"


def test_line_keeps_the_price_that_the_device_showed(organisation, visit, part):
    entry = build_part_line_entry(visit, part)
    organisation.update_row(Part, part.id, unit_price_minor=9900)

    visit.client.push_entry(entry)

    assert [line.unit_price_minor for line in organisation.get_rows(PartLine)] == [1500]


def test_two_users_lines_of_one_part_both_survive(organisation, visit, dispatcher_client, part):
    visit.client.push_entry(build_part_line_entry(visit, part, qty=2))
    dispatcher_client.push_entry(build_part_line_entry(visit, part, qty=3))

    assert sorted(line.qty for line in organisation.get_rows(PartLine)) == [2, 3]


def test_removing_a_removed_line_is_accepted(visit):
    line = visit.add_part_line()

    response = visit.client.push_entries(
        [build_entry("part_lines", "delete", row_id=line.id) for _ in range(2)]
    )

    assert [result["status"] for result in response["results"]] == ["accepted", "accepted"]


def test_line_for_a_closed_intervention_needs_attention(organisation, visit, part):
    visit.sign()

    visit.client.push_entry(build_part_line_entry(visit, part))

    [item] = organisation.get_rows(AttentionItem)
    assert item.content["error"]["code"] == "intervention_closed"
