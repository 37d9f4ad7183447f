from datetime import UTC, datetime

import pytest

from roundbook.database.models import TimeEntry
from roundbook.domain.enums import InterventionStatus, Role

WEEK = {"from": "2027-01-11", "to": "2027-01-17"}


def fetch_row_ids(client, table):
    changes = client.get("/rounds", query_string=WEEK).json["changes"]
    return {change["row_id"] for change in changes if change["table"] == table}


def add_time_entry(organisation, intervention):
    return organisation.add_row(
        TimeEntry,
        intervention_id=intervention.id,
        user_id=intervention.created_by,
        started_at=datetime.now(UTC),
    )


def test_technician_gets_only_own_rounds_in_the_range(create_round, technician_client):
    last_day_round = create_round(date="2027-01-17")
    create_round(date="2027-01-18")
    create_round(technician_ids=[])

    assert fetch_row_ids(technician_client, "rounds") == {str(last_day_round.id)}


def test_office_gets_the_stops_of_every_round(saved_round, admin_client):
    assert fetch_row_ids(admin_client, "round_stops") == set(map(str, saved_round.stop_ids))


def test_other_organisation_gets_nothing(saved_round, other_organisation):
    client = other_organisation.create_client(Role.ADMIN)

    assert client.get("/rounds", query_string=WEEK).json == {"changes": []}


def test_own_round_comes_with_intervention_details(organisation, saved_round, technician_client):
    time_entry = add_time_entry(organisation, saved_round.start_stop(0))

    assert fetch_row_ids(technician_client, "time_entries") == {str(time_entry.id)}


def test_colleagues_round_comes_with_headers_only(organisation, saved_round, admin_client):
    intervention = saved_round.start_stop(0)
    add_time_entry(organisation, intervention)

    assert fetch_row_ids(admin_client, "interventions") == {str(intervention.id)}
    assert fetch_row_ids(admin_client, "time_entries") == set()


def test_each_site_comes_with_its_last_three_closed_visits(
    organisation, saved_round, technician_client
):
    def add_visit(site, month, status=InterventionStatus.CLOSED):
        created_at = datetime(2026, month, 1, tzinfo=UTC)
        return organisation.add_intervention(
            technician_client.user, site, status=status, created_at=created_at
        )

    hotel, depot = saved_round.sites
    add_visit(hotel, 1)
    add_visit(hotel, 12, InterventionStatus.CANCELLED)
    expected_visits = [*(add_visit(hotel, month) for month in (2, 3, 4)), add_visit(depot, 1)]

    visit_ids = fetch_row_ids(technician_client, "interventions")

    assert visit_ids == {str(visit.id) for visit in expected_visits}


@pytest.mark.parametrize("to_date", ["2027-01-10", "2027-03-14", "next week", None])
def test_invalid_range_is_refused(technician_client, to_date):
    response = technician_client.get("/rounds", query_string=WEEK | {"to": to_date})

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")
