from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid4

import pytest

from roundbook.database.base import db
from roundbook.database.models import Part, Round, RoundStop, Site, SyncCounter, TimeEntry, User
from roundbook.domain.enums import InterventionStatus, Role, RoundStatus
from roundbook.sync.context import open_write
from roundbook.sync.pull import PAGE_SIZE
from tests.support.client import build_entry, get_payloads


def add_time_entry(organisation, intervention, started_at=None):
    return organisation.add_row(
        TimeEntry,
        intervention_id=intervention.id,
        user_id=intervention.created_by,
        started_at=started_at or intervention.started_at,
    )


def add_stop(organisation, technician, intervention, **values):
    assigned_round = organisation.add_row(
        Round, date=date(2027, 1, 11), technician_ids=[technician.id], status=RoundStatus.PLANNED
    )
    return organisation.add_row(
        RoundStop,
        round_id=assigned_round.id,
        site_id=intervention.site_id,
        position=0,
        intervention_id=intervention.id,
        **values,
    )


def test_pull_after_a_cursor_returns_only_later_changes(organisation, admin_client):
    organisation.add_site(name="Earlier")
    cursor = admin_client.pull_page()["cursor"]
    organisation.add_site(name="Later")

    assert [change["payload"]["name"] for change in admin_client.pull_changes(cursor)] == ["Later"]


def test_pull_omits_rows_of_another_organisation(other_organisation, admin_client):
    other_organisation.add_site()

    assert get_payloads(admin_client.pull_changes(), "sites") == []


def add_rows_beyond_one_page(app, organisation):
    """Return the `seq` of each new row."""
    with app.app_context(), open_write(organisation.id, is_bulk=True) as context:
        first_seq = context.unit_of_work.last_seq + 1
        for index in range(PAGE_SIZE // 2 + 5):
            context.add(Site(id=uuid4(), name=f"Site {index}"))
            context.add(Part(id=uuid4(), code=str(index), name="Seal", unit_price_minor=1))
    return list(range(first_seq, context.unit_of_work.last_seq + 1))


def test_first_sync_pages_carry_every_row_once(app, organisation, admin_client):
    last_seq = add_rows_beyond_one_page(app, organisation)[-1]

    seqs = [change["seq"] for change in admin_client.pull_changes()]

    assert sorted(seqs) == list(range(1, last_seq + 1))


def test_later_pages_carry_every_row_once_in_seq_order(app, organisation, admin_client):
    cursor = admin_client.pull_page()["cursor"]
    expected_seqs = add_rows_beyond_one_page(app, organisation)

    assert [change["seq"] for change in admin_client.pull_changes(cursor)] == expected_seqs


def test_row_added_to_a_finished_table_during_a_first_sync_arrives(app, organisation, admin_client):
    add_rows_beyond_one_page(app, organisation)
    cursor = admin_client.pull_page()["cursor"]
    organisation.add_site(name="Later")

    sites = get_payloads(admin_client.pull_changes(cursor), "sites")

    assert [site["name"] for site in sites] == ["Later"]


def test_deleted_row_arrives_with_a_null_payload(app, organisation, admin_client):
    site = organisation.add_site()
    cursor = admin_client.pull_page()["cursor"]
    with app.app_context(), open_write(organisation.id) as context:
        context.delete(context.get(Site, site.id))

    [change] = admin_client.pull_changes(cursor)

    assert (change["row_id"], change["payload"]) == (str(site.id), None)


def test_payload_uses_the_wire_formats(organisation, technician_client):
    intervention = organisation.add_intervention(technician_client.user)
    add_time_entry(organisation, intervention, datetime(2027, 1, 11, 9, 30, tzinfo=UTC))
    add_stop(organisation, technician_client.user, intervention, window_start=time(8, 5))

    changes = technician_client.pull_changes()

    assert get_payloads(changes, "time_entries")[0]["started_at"] == "2027-01-11T09:30:00.000Z"
    assert get_payloads(changes, "round_stops")[0]["window_start"] == "08:05"
    assert get_payloads(changes, "organisations")[0]["tax_rate_pct"] == "22"


def test_details_reach_a_technician_on_the_round(organisation, admin_client, technician_client):
    intervention = organisation.add_intervention(admin_client.user)
    add_stop(organisation, technician_client.user, intervention)
    add_time_entry(organisation, intervention)

    assert len(get_payloads(technician_client.pull_changes(), "time_entries")) == 1


def test_details_do_not_reach_an_unassigned_technician(
    organisation, admin_client, technician_client
):
    add_time_entry(organisation, organisation.add_intervention(admin_client.user))

    assert get_payloads(technician_client.pull_changes(), "time_entries") == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_first_sync_takes_interventions_closed_in_the_last_30_days(
    organisation, admin_client, age_days, expected_count
):
    closed_at = datetime.now(UTC) - timedelta(days=age_days)
    organisation.add_intervention(
        admin_client.user, status=InterventionStatus.CLOSED, closed_at=closed_at
    )

    assert len(get_payloads(admin_client.pull_changes(), "interventions")) == expected_count


def test_safety_manager_receives_no_rates(safety_manager_client):
    [payload] = get_payloads(safety_manager_client.pull_changes(), "organisations")

    assert (payload["labour_rate_minor"], payload["tax_rate_pct"]) == (None, None)


def get_expiry_reason(client, cursor):
    response = client.get("/sync/pull", query_string={"since": cursor})
    assert (response.status_code, response.json["code"]) == (409, "cursor_expired")
    return response.json["details"]["reason"]


def test_role_changed_and_changed_back_expires_the_cursor(admin_client, safety_manager_client):
    cursor = safety_manager_client.pull_page()["cursor"]

    for role in (Role.TECHNICIAN, Role.SAFETY_MANAGER):
        entry = build_entry("users", "update", {"role": role}, safety_manager_client.user.id)
        admin_client.push_entry(entry)

    assert get_expiry_reason(safety_manager_client, cursor) == "role"


def test_role_change_expires_the_cursor(organisation, technician_client):
    cursor = technician_client.pull_page()["cursor"]

    organisation.update_row(User, technician_client.user.id, role=Role.DISPATCHER)

    assert get_expiry_reason(technician_client, cursor) == "role"


@pytest.mark.parametrize(
    ("column", "value"), [("epoch", uuid4()), ("seq", 1)], ids=["epoch", "seq"]
)
def test_restored_counter_expires_the_cursor(app, organisation, admin_client, column, value):
    cursor = admin_client.pull_page()["cursor"]

    with app.app_context():
        setattr(db.session.get(SyncCounter, organisation.id), column, value)
        db.session.commit()

    assert get_expiry_reason(admin_client, cursor) == column


def test_unreadable_cursor_is_an_invalid_request(admin_client):
    assert admin_client.get("/sync/pull?since=abc").json["code"] == "invalid_request"


def test_intervention_is_returned_with_its_details(organisation, admin_client, technician_client):
    intervention = organisation.add_intervention(admin_client.user)
    add_time_entry(organisation, intervention)

    changes = technician_client.get(f"/interventions/{intervention.id}").json["changes"]

    assert [change["table"] for change in changes] == ["interventions", "time_entries"]
