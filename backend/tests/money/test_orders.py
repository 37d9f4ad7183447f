import pytest

from roundbook.database.models import Part, PartLine, PartOrder
from roundbook.domain.enums import Role
from tests.support.client import build_entry, get_payloads
from tests.support.money import build_order_entry, build_priced_part


@pytest.fixture
def order_id(technician_client, part):
    entry = build_order_entry([build_priced_part(part)])
    technician_client.push_entry(entry)
    return entry["row_id"]


def change_status(client, order_id, *statuses):
    """Return the result of the last change."""
    entries = [build_entry("part_orders", "update", {"status": s}, order_id) for s in statuses]
    return client.push_entries(entries)["results"][-1]


def build_visit_order_entry(visit, part, part_line):
    line = build_priced_part(part, part_line_id=part_line.id)
    return build_order_entry([line], intervention_id=visit.intervention.id)


def test_server_totals_an_order(organisation, order_id):
    assert organisation.get_row(PartOrder, order_id).total_minor == 3000


def test_delivery_reduces_the_stock_once(organisation, dispatcher_client, part, order_id):
    change_status(dispatcher_client, order_id, "approved", "delivered", "delivered")

    assert organisation.get_row(Part, part.id).stock == 36


def test_delivery_leaves_untracked_stock_alone(organisation, dispatcher_client, part, order_id):
    organisation.update_row(Part, part.id, stock=None)

    result = change_status(dispatcher_client, order_id, "approved", "delivered")

    assert (result["status"], organisation.get_row(Part, part.id).stock) == ("accepted", None)


def test_approved_order_cannot_be_cancelled(technician_client, dispatcher_client, order_id):
    change_status(dispatcher_client, order_id, "approved")

    result = change_status(technician_client, order_id, "cancelled")

    assert result["error"]["code"] == "order_transition"


def test_technician_cannot_approve(technician_client, order_id):
    assert change_status(technician_client, order_id, "approved")["error"]["code"] == "forbidden"


def test_technician_cannot_cancel_a_colleagues_order(organisation, order_id):
    result = change_status(organisation.create_client(Role.TECHNICIAN), order_id, "cancelled")

    assert result["error"]["code"] == "order_owner"


def test_submitted_order_cannot_be_edited(technician_client, part, order_id):
    payload = {"lines": [build_priced_part(part, qty=9)]}

    result = technician_client.push_entry(build_entry("part_orders", "update", payload, order_id))

    assert result["error"]["code"] == "order_not_draft"


def test_draft_is_edited_and_submitted_in_one_entry(organisation, technician_client, part):
    draft = build_order_entry([build_priced_part(part)], status="draft")
    payload = {"lines": [build_priced_part(part, qty=3)], "status": "submitted"}

    technician_client.push_entries(
        [draft, build_entry("part_orders", "update", payload, draft["row_id"])]
    )

    [order] = organisation.get_rows(PartOrder)
    assert (order.status, order.total_minor) == ("submitted", 4500)


def test_part_line_cannot_be_ordered_twice(visit, dispatcher_client, part):
    part_line = visit.add_part_line()
    visit.client.push_entry(build_visit_order_entry(visit, part, part_line))

    result = dispatcher_client.push_entry(build_visit_order_entry(visit, part, part_line))

    assert result["error"]["code"] == "part_already_ordered"


def test_cancelling_frees_the_part_lines(organisation, visit, part):
    part_line = visit.add_part_line()
    entry = build_visit_order_entry(visit, part, part_line)
    visit.client.push_entry(entry)

    change_status(visit.client, entry["row_id"], "cancelled")

    assert organisation.get_row(PartLine, part_line.id).order_id is None


def test_history_pages_through_every_order_once(technician_client, part):
    technician_client.push_entries(
        [build_order_entry([build_priced_part(part)]) for _ in range(51)]
    )

    first_page = technician_client.get("/orders").json
    last_page = technician_client.get(f"/orders?cursor={first_page['next_cursor']}").json

    orders = get_payloads(first_page["changes"] + last_page["changes"], "part_orders")
    assert (len({order["id"] for order in orders}), last_page["next_cursor"]) == (51, None)
