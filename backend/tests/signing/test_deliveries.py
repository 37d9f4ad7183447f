from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from roundbook.controllers import deliveries
from roundbook.controllers.delivery_attempts import start_attempt
from roundbook.database.base import db
from roundbook.database.models import Collection, CreditNote, Delivery, Report
from roundbook.domain.deliveries import MAX_ATTEMPT_COUNT
from tests.support.client import build_entry
from tests.support.signing import PDF_CONTENT, SIGNED_AT, Visit, build_pdf_metadata

RECIPIENT = "facilities@example.com"


def sign_with_delivery(visit, language="en"):
    delivery_id = uuid4()
    visit.sign(delivery={"id": delivery_id, "recipients": [RECIPIENT], "language": language})
    return visit.organisation.get_row(Delivery, delivery_id)


def queue_report(visit, language="en"):
    delivery = sign_with_delivery(visit, language)
    visit.client.upload_file(delivery.attachment_id, PDF_CONTENT)
    return delivery


def build_delivery_entry(document_type, document_id, **overrides):
    payload = {"document_type": document_type, "document_id": document_id}
    payload |= {"recipients": [RECIPIENT], "language": "en"}
    return build_entry("deliveries", "insert", payload | overrides)


def build_resend_entry(delivery, **overrides):
    overrides = {"attachment_id": delivery.attachment_id} | overrides
    return build_delivery_entry("report", delivery.document_id, **overrides)


def get_state(organisation, delivery_id):
    delivery = organisation.get_row(Delivery, delivery_id)
    return delivery.send_state, delivery.error_code


def run_scheduler(task_runner):
    task_runner.run_task("enqueue_due_deliveries")
    task_runner.run_queued_tasks()


def expire_delay(organisation, delivery):
    organisation.update_row(Delivery, delivery.id, next_attempt_at=datetime.now(UTC))


@pytest.fixture(autouse=True)
def fail_leftover_deliveries(organisation):
    """The scheduler reads every organisation, so a test leaves no delivery queued."""
    yield
    for delivery in organisation.get_rows(Delivery):
        organisation.update_row(Delivery, delivery.id, send_state="failed")


def test_mail_waits_for_the_pdf(organisation, visit, task_runner, mailbox):
    delivery = sign_with_delivery(visit)

    run_scheduler(task_runner)

    assert (get_state(organisation, delivery.id), mailbox.messages) == (("queued", None), [])


def test_upload_sends_the_pdf(organisation, visit, task_runner, mailbox):
    delivery = queue_report(visit)

    task_runner.run_queued_tasks()

    [message] = mailbox.messages
    assert message["To"] == RECIPIENT
    assert [part.get_content() for part in message.iter_attachments()] == [PDF_CONTENT]
    assert get_state(organisation, delivery.id) == ("sent", None)


def test_mail_is_written_in_the_language_of_the_delivery(visit, task_runner, mailbox):
    queue_report(visit, "ar")

    task_runner.run_queued_tasks()

    assert mailbox.messages[0]["Subject"].startswith("تقرير صيانة")


def test_site_name_stays_text_in_the_mail(organisation, technician_client, task_runner, mailbox):
    site = organisation.add_site(name="A&B\n<Nord>")
    queue_report(Visit(organisation, technician_client, site))

    task_runner.run_queued_tasks()

    [message] = mailbox.messages
    assert "A&B <Nord>" in message["Subject"]
    assert "&lt;Nord&gt;" in message.get_body(["html"]).get_content()


def test_task_that_is_enqueued_twice_sends_once(visit, task_runner, mailbox):
    queue_report(visit)

    run_scheduler(task_runner)

    assert len(mailbox.messages) == 1


def test_no_transaction_is_open_during_smtp(visit, task_runner, monkeypatch):
    transaction_states = []
    monkeypatch.setattr(
        "roundbook.tasks.deliveries.send_mail",
        lambda **_: transaction_states.append(db.session().in_transaction()),
    )
    queue_report(visit)

    task_runner.run_queued_tasks()

    assert transaction_states == [False]


def test_scheduler_repairs_a_lost_task(visit, task_runner, mailbox):
    queue_report(visit)
    task_runner.discard_queued_tasks()

    run_scheduler(task_runner)

    assert len(mailbox.messages) == 1


def test_delivery_of_a_killed_worker_is_sent_when_its_lease_ends(app, visit, task_runner, mailbox):
    delivery = queue_report(visit)
    with app.app_context():
        start_attempt(delivery.org_id, delivery.id)
    run_scheduler(task_runner)
    assert mailbox.messages == []

    expire_delay(visit.organisation, delivery)
    run_scheduler(task_runner)

    assert len(mailbox.messages) == 1


def test_temporary_error_is_retried(organisation, visit, task_runner, mailbox):
    delivery = queue_report(visit)
    mailbox.reply = "451 Try again later"
    task_runner.run_queued_tasks()
    mailbox.clear()

    expire_delay(organisation, delivery)
    run_scheduler(task_runner)

    assert get_state(organisation, delivery.id) == ("sent", None)


def test_delivery_fails_after_its_last_attempt(organisation, visit, task_runner, mailbox):
    delivery = queue_report(visit)
    mailbox.reply = "451 Try again later"

    for _ in range(MAX_ATTEMPT_COUNT):
        expire_delay(organisation, delivery)
        run_scheduler(task_runner)

    assert get_state(organisation, delivery.id) == ("failed", "mail_server_unavailable")


def test_permanent_error_fails_at_once(organisation, visit, task_runner, mailbox):
    delivery = queue_report(visit)
    mailbox.reply = "552 Message too large"

    task_runner.run_queued_tasks()

    assert get_state(organisation, delivery.id) == ("failed", "message_refused")


def test_delivery_fails_if_its_pdf_never_arrives(organisation, visit, task_runner):
    delivery = sign_with_delivery(visit)
    organisation.update_row(Delivery, delivery.id, created_at=datetime.now(UTC) - timedelta(days=8))

    run_scheduler(task_runner)

    assert get_state(organisation, delivery.id) == ("failed", "pdf_missing")


def test_resend_mails_again_and_settles_the_failure(organisation, visit, task_runner, mailbox):
    delivery = queue_report(visit)
    organisation.update_row(Delivery, delivery.id, send_state="failed")

    visit.client.push_entry(build_resend_entry(delivery))
    task_runner.run_queued_tasks()

    assert len(mailbox.messages) == 1
    assert organisation.get_row(Delivery, delivery.id).dismissed_at is not None


def test_office_dismisses_a_failure(organisation, visit, dispatcher_client):
    delivery = sign_with_delivery(visit)
    organisation.update_row(Delivery, delivery.id, send_state="failed")

    payload = {"dismissed_at": SIGNED_AT}
    dispatcher_client.push_entry(build_entry("deliveries", "update", payload, delivery.id))

    assert organisation.get_row(Delivery, delivery.id).dismissed_at == SIGNED_AT


def test_file_that_is_not_the_documents_pdf_is_rejected(organisation, visit):
    delivery = sign_with_delivery(visit)
    signature_id = organisation.get_row(Report, delivery.document_id).signature_attachment_id

    result = visit.client.push_entry(build_resend_entry(delivery, attachment_id=signature_id))

    assert result["error"]["code"] == "not_found"


def test_more_than_ten_recipients_are_rejected(visit):
    recipients = [f"person{index}@example.com" for index in range(11)]

    entry = build_resend_entry(sign_with_delivery(visit), recipients=recipients)

    assert list(visit.client.push_entry(entry)["error"]["details"]["fields"]) == ["recipients"]


def test_malformed_recipient_fails_the_delivery_but_not_the_signing(organisation, visit):
    delivery = {"id": uuid4(), "recipients": ["robin@example..com"], "language": "en"}

    result = visit.sign(delivery=delivery)

    assert result["status"] == "accepted"
    assert get_state(organisation, delivery["id"]) == ("failed", "recipients_refused")


def test_delivery_over_the_hourly_limit_fails(organisation, visit, monkeypatch):
    monkeypatch.setattr(deliveries, "MAX_HOURLY_DELIVERY_COUNT", 1)
    entry = build_resend_entry(sign_with_delivery(visit))

    visit.client.push_entry(entry)

    assert get_state(organisation, entry["row_id"]) == ("failed", "rate_limited")


def add_priced_documents(visit):
    invoice = visit.issue_invoice()
    references = {"invoice_id": invoice.id, "intervention_id": invoice.intervention_id}
    credit_note = visit.organisation.add_row(
        CreditNote,
        **references,
        number="C-1",
        issue_date=invoice.issue_date,
        reason="Goodwill",
        lines=[],
        labour_minutes=-60,
        net_minor=-4000,
        tax_minor=-880,
        total_minor=-4880,
        created_by=visit.client.user.id,
        created_at=SIGNED_AT,
    )
    collection = visit.organisation.add_row(
        Collection,
        **references,
        amount_minor=2000,
        method="cash",
        collected_at=SIGNED_AT,
        collected_by=visit.client.user.id,
    )
    return {"invoice": invoice, "credit_note": credit_note, "receipt": collection}


@pytest.mark.parametrize(
    ("document_type", "expected_amount"),
    [("invoice", "85.40 EUR"), ("credit_note", "-48.80 EUR"), ("receipt", "20.00 EUR")],
)
def test_priced_document_is_mailed_with_its_amount(
    visit, task_runner, mailbox, document_type, expected_amount
):
    document, pdf = add_priced_documents(visit)[document_type], build_pdf_metadata()
    visit.client.push_entry(build_delivery_entry(document_type, document.id, pdf=pdf))
    visit.client.upload_file(pdf["id"], PDF_CONTENT)

    task_runner.run_queued_tasks()

    assert f"Amount: {expected_amount}" in mailbox.messages[0].get_body(["plain"]).get_content()


def test_safety_manager_cannot_download_an_invoice_pdf(visit, safety_manager_client):
    pdf = build_pdf_metadata()
    visit.client.push_entry(build_delivery_entry("invoice", visit.issue_invoice().id, pdf=pdf))
    visit.client.upload_file(pdf["id"], PDF_CONTENT)

    assert visit.client.get(f"/attachments/{pdf['id']}").status_code == 200
    assert safety_manager_client.get(f"/attachments/{pdf['id']}").status_code == 404
