from datetime import UTC, datetime, timedelta

import pytest

from roundbook.database import models
from tests.support.client import build_entry

STARTED_AT = datetime(2026, 1, 12, 9, tzinfo=UTC)


@pytest.fixture
def clock_id(technician_client, intervention):
    payload = {"intervention_id": intervention.id, "started_at": STARTED_AT}
    entry = build_entry("time_entries", "insert", payload)
    technician_client.push_entry(entry)
    return entry["row_id"]


def stop_clock(client, clock_id, stopped_at):
    payload = {"stopped_at": stopped_at}
    return client.push_entry(build_entry("time_entries", "update", payload, clock_id))


def test_technician_stops_their_clock(organisation, technician_client, clock_id):
    stop_clock(technician_client, clock_id, STARTED_AT + timedelta(hours=1))

    row = organisation.get_row(models.TimeEntry, clock_id)
    assert row.stopped_at - row.started_at == timedelta(hours=1)


def test_stop_before_start_is_rejected(technician_client, clock_id):
    result = stop_clock(technician_client, clock_id, STARTED_AT - timedelta(minutes=1))

    assert result["error"]["code"] == "time_range_invalid"


def test_stop_in_the_future_is_clamped(organisation, technician_client, clock_id):
    stop_clock(technician_client, clock_id, datetime.now(UTC) + timedelta(days=1))

    assert organisation.get_row(models.TimeEntry, clock_id).stopped_at <= datetime.now(UTC)


def test_colleague_cannot_change_a_clock(colleague_client, clock_id):
    result = stop_clock(colleague_client, clock_id, STARTED_AT)

    assert result["error"]["code"] == "time_entry_not_own"


def test_office_removes_a_time_entry(organisation, dispatcher_client, clock_id):
    dispatcher_client.push_entry(build_entry("time_entries", "delete", row_id=clock_id))

    assert organisation.get_rows(models.TimeEntry) == []
