from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from roundbook.database import models
from roundbook.database.base import db
from roundbook.domain.checklists import get_current_answers
from roundbook.domain.enums import InterventionStatus
from tests.support.client import build_file_metadata, get_payloads
from tests.support.interventions import add_checklist_version, build_answer_entry


def count_selects(app, client, entries):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        client.push_entries(entries)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return sum(statement.startswith("SELECT") for statement in statements)


@pytest.mark.parametrize(
    ("item_key", "value"),
    [("seal", False), ("pressure", 14), ("pressure", 14.1), ("remark", "012"), ("seal", None)],
)
def test_value_is_stored_with_its_type(technician_client, inspection, item_key, value):
    response = technician_client.push_entries([build_answer_entry(inspection, item_key, value)])

    stored_value = get_payloads(response["changes"], "checklist_answers")[0]["value"]
    assert (stored_value, type(stored_value)) == (value, type(value))


@pytest.mark.parametrize(
    ("item_key", "value"), [("seal", 1), ("pressure", "14"), ("pressure", True), ("label", "x")]
)
def test_value_of_another_type_is_rejected(technician_client, inspection, item_key, value):
    result = technician_client.push_entry(build_answer_entry(inspection, item_key, value))

    assert result["error"]["code"] == "answer_invalid"


def test_unknown_item_is_rejected(technician_client, inspection):
    result = technician_client.push_entry(build_answer_entry(inspection, "weight", 6))

    assert result["error"]["code"] == "checklist_item_unknown"


def test_version_of_another_template_is_rejected(organisation, technician_client, inspection):
    version = add_checklist_version(organisation)
    entry = build_answer_entry(inspection, "seal", True, checklist_version_id=version.id)

    assert technician_client.push_entry(entry)["error"]["code"] == "checklist_item_unknown"


def test_replacement_outranks_an_answer_from_a_clock_that_is_ahead(
    organisation, technician_client, colleague_client, inspection
):
    now = datetime.now(UTC)
    first_entry = build_answer_entry(inspection, "seal", True, answered_at=now + timedelta(days=1))
    technician_client.push_entry(first_entry)

    colleague_client.push_entry(
        build_answer_entry(
            inspection, "seal", False, answered_at=now, replaced_answer_id=first_entry["row_id"]
        )
    )

    answers = organisation.get_rows(models.ChecklistAnswer)
    assert len(answers) == 2
    assert get_current_answers(answers)["seal"].value is False


def test_earlier_answer_that_arrives_late_goes_to_the_history(
    organisation, technician_client, colleague_client, inspection
):
    technician_client.push_entry(build_answer_entry(inspection, "seal", True))
    earlier = datetime.now(UTC) - timedelta(hours=1)

    colleague_client.push_entry(build_answer_entry(inspection, "seal", False, answered_at=earlier))

    assert get_current_answers(organisation.get_rows(models.ChecklistAnswer))["seal"].value is True


def test_answer_survives_a_refused_predecessor(technician_client, inspection):
    entry = build_answer_entry(inspection, "seal", True, replaced_answer_id=uuid4())

    assert technician_client.push_entry(entry)["status"] == "accepted"


def test_photo_answer_creates_its_attachment(organisation, technician_client, inspection):
    photo = build_file_metadata()

    technician_client.push_entry(
        build_answer_entry(inspection, "label", [photo["id"]], photo=photo)
    )

    assert organisation.get_row(models.Attachment, photo["id"]).owner_id == inspection.id


def test_unknown_photo_is_rejected(technician_client, inspection):
    result = technician_client.push_entry(build_answer_entry(inspection, "label", [uuid4()]))

    assert result["error"]["code"] == "not_found"


def test_answer_to_a_closed_intervention_goes_to_the_office(
    organisation, technician_client, inspection
):
    organisation.update_row(
        models.Intervention, inspection.intervention_id, status=InterventionStatus.CLOSED
    )

    result = technician_client.push_entry(build_answer_entry(inspection, "seal", True))

    assert result["error"]["code"] == "intervention_closed"
    assert organisation.get_rows(models.AttentionItem)[0].content["table"] == "checklist_answers"


def test_query_count_does_not_grow_with_the_batch(app, technician_client, inspection):
    def build_entries(entry_count):
        return [build_answer_entry(inspection, "pressure", 14) for _ in range(entry_count)]

    small_batch_count = count_selects(app, technician_client, build_entries(2))

    assert count_selects(app, technician_client, build_entries(50)) == small_batch_count
