from datetime import UTC, date, datetime, timedelta

import pytest

from roundbook.controllers.digests import get_week_start
from roundbook.database.base import db
from roundbook.database.models import DigestDelivery, EquipmentDeadline, User

PAST_DATE = date(2020, 1, 1)
DISTANT_DATE = date(2150, 1, 1)


@pytest.fixture
def send_digests(organisation, task_runner, mailbox):
    """Runs the organisation's task and returns every message so far."""

    def run_task():
        task_runner.run_task("send_weekly_digests", str(organisation.id))
        return mailbox.messages

    return run_task


@pytest.fixture
def overdue_unit(organisation):
    return organisation.add_equipment(type="Hose <reel>", next_due=PAST_DATE)


def get_text(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


@pytest.mark.usefixtures("overdue_unit", "admin_client", "technician_client")
def test_digest_goes_to_safety_managers_and_dispatchers(
    send_digests, safety_manager_client, dispatcher_client
):
    assert {message["To"] for message in send_digests()} == {
        safety_manager_client.user.email,
        dispatcher_client.user.email,
    }


@pytest.mark.usefixtures("overdue_unit")
def test_scheduled_task_sends_the_digest(task_runner, mailbox, safety_manager_client):
    task_runner.run_task("enqueue_weekly_digests")
    task_runner.run_queued_tasks()

    assert safety_manager_client.user.email in [message["To"] for message in mailbox.messages]


@pytest.mark.usefixtures("overdue_unit", "safety_manager_client")
def test_repeated_task_sends_no_second_digest(send_digests):
    send_digests()

    assert len(send_digests()) == 1


@pytest.mark.usefixtures("overdue_unit")
def test_last_weeks_delivery_does_not_stop_this_weeks(app, send_digests, safety_manager_client):
    user = safety_manager_client.user
    week_start = get_week_start(datetime.now(UTC), "Europe/Rome") - timedelta(weeks=1)
    with app.app_context():
        db.session.add(DigestDelivery(user_id=user.id, org_id=user.org_id, week_start=week_start))
        db.session.commit()

    assert len(send_digests()) == 1


@pytest.mark.usefixtures("overdue_unit", "safety_manager_client")
def test_digest_that_failed_is_sent_by_the_next_run(send_digests, mailbox):
    mailbox.reply = "451 Try again later"
    send_digests()
    mailbox.clear()

    assert len(send_digests()) == 1


@pytest.mark.usefixtures("overdue_unit")
@pytest.mark.parametrize("values", [{"is_digest_enabled": False}, {"active": False}])
def test_opted_out_or_inactive_user_gets_no_digest(
    organisation, send_digests, safety_manager_client, values
):
    organisation.update_row(User, safety_manager_client.user.id, **values)

    assert send_digests() == []


@pytest.mark.usefixtures("safety_manager_client")
def test_no_digest_is_sent_without_anything_to_report(organisation, send_digests):
    organisation.add_equipment(next_due=DISTANT_DATE)
    organisation.add_equipment(next_due=PAST_DATE, retired_on=PAST_DATE)

    assert send_digests() == []


@pytest.mark.usefixtures("overdue_unit")
def test_digest_is_in_the_users_language(organisation, send_digests, safety_manager_client):
    organisation.update_row(User, safety_manager_client.user.id, language="ar")

    assert "متأخرة: 1" in get_text(send_digests()[0])


@pytest.mark.usefixtures("safety_manager_client")
def test_digest_counts_each_state(organisation, send_digests, visit):
    tested_unit = organisation.add_equipment(next_due=DISTANT_DATE)
    organisation.add_row(
        EquipmentDeadline, equipment_id=tested_unit.id, label="Pressure test", next_due=PAST_DATE
    )
    visit.add_defect(organisation.add_equipment(visit.site, next_due=DISTANT_DATE).id)
    organisation.add_equipment(next_due=DISTANT_DATE, last_outcome="not_found")
    organisation.add_equipment(next_due=datetime.now(UTC).date() + timedelta(days=10))

    lines = get_text(send_digests()[0]).splitlines()

    assert {"Overdue: 1", "Defective: 1", "Not reached: 1", "Due in 30 days: 1"} <= set(lines)


@pytest.mark.usefixtures("overdue_unit", "safety_manager_client")
def test_users_text_is_escaped_in_html(send_digests):
    assert "Hose &lt;reel&gt;" in get_text(send_digests()[0], "html")


@pytest.mark.parametrize(
    ("instant", "time_zone", "expected"),
    [
        ("2027-01-10T16:59Z", "Pacific/Kiritimati", "2027-01-04"),
        ("2027-01-10T17:00Z", "Pacific/Kiritimati", "2027-01-11"),
        ("2027-01-11T17:59Z", "Pacific/Pago_Pago", "2027-01-04"),
        ("2027-01-11T18:00Z", "Pacific/Pago_Pago", "2027-01-11"),
    ],
)
def test_week_starts_on_monday_at_seven_local_time(instant, time_zone, expected):
    assert get_week_start(datetime.fromisoformat(instant), time_zone).isoformat() == expected
