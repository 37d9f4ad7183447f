from datetime import date

import pytest

from roundbook.database.models import EquipmentDeadline
from tests.support.client import build_entry


@pytest.fixture
def deadline(organisation, equipment):
    return organisation.add_row(
        EquipmentDeadline, equipment_id=equipment.id, label="Overhaul", next_due=date(2030, 1, 1)
    )


def create_deadline(client, equipment, **fields):
    payload = {"equipment_id": equipment.id, "label": "End of life", "next_due": "2040-05-01"}
    return client.push_entry(build_entry("equipment_deadlines", "insert", payload | fields))


def test_office_adds_a_deadline_that_does_not_recur(organisation, dispatcher_client, equipment):
    create_deadline(dispatcher_client, equipment)

    [row] = organisation.get_rows(EquipmentDeadline)
    assert (row.interval_months, row.next_due) == (None, date(2040, 5, 1))


def test_technician_cannot_add_a_deadline(technician_client, equipment):
    assert create_deadline(technician_client, equipment)["error"]["code"] == "forbidden"


def test_last_done_in_the_future_is_rejected(dispatcher_client, equipment):
    result = create_deadline(dispatcher_client, equipment, last_done="2199-01-01")

    assert result["error"]["code"] == "last_done_in_future"


def test_update_changes_only_the_sent_fields(organisation, dispatcher_client, deadline):
    payload = {"next_due": "2031-02-03"}

    dispatcher_client.push_entry(build_entry("equipment_deadlines", "update", payload, deadline.id))

    row = organisation.get_row(EquipmentDeadline, deadline.id)
    assert (row.label, row.next_due) == ("Overhaul", date(2031, 2, 3))


def test_office_deletes_a_deadline(organisation, dispatcher_client, deadline):
    dispatcher_client.push_entry(build_entry("equipment_deadlines", "delete", row_id=deadline.id))

    assert organisation.get_rows(EquipmentDeadline) == []
