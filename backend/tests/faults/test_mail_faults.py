import re
from datetime import UTC, datetime

from roundbook.database.models import Delivery
from roundbook.domain.enums import SendState
from tests.support.accounts import create_unique_email, extract_code
from tests.support.deliveries import send_report
from tests.support.processes import DeviceSocket, wait_until

TEMPORARY_REFUSAL = "451 Try again later"


def wait_until_settled(organisation, delivery_id):
    wait_until(lambda: organisation.get_row(Delivery, delivery_id).send_state != SendState.QUEUED)
    return organisation.get_row(Delivery, delivery_id)


def test_report_is_mailed_after_the_worker_is_killed_while_sending(
    stack, organisation, technician_client, mailbox
):
    recipient = create_unique_email()
    mailbox.is_stalled = True
    delivery_id = send_report(organisation, technician_client, recipient)
    wait_until(lambda: mailbox.attempt_count)

    stack.worker.restart()
    mailbox.is_stalled = False
    # Stands in for the minutes until the dead worker's lease expires.
    organisation.update_row(Delivery, delivery_id, next_attempt_at=datetime.now(UTC))

    assert wait_until_settled(organisation, delivery_id).send_state is SendState.SENT
    assert len(mailbox.get_messages(recipient)) == 1


def test_report_is_mailed_after_a_temporary_refusal(organisation, technician_client, mailbox):
    recipient = create_unique_email()
    mailbox.reply = TEMPORARY_REFUSAL
    delivery_id = send_report(organisation, technician_client, recipient)
    wait_until(lambda: mailbox.attempt_count)

    mailbox.reply = "250 OK"

    assert wait_until_settled(organisation, delivery_id).send_state is SendState.SENT
    assert len(mailbox.get_messages(recipient)) == 1


def test_permanent_refusal_marks_the_delivery_failed(organisation, technician_client, mailbox):
    mailbox.reply = "554 Refused"

    delivery_id = send_report(organisation, technician_client, create_unique_email())

    delivery = wait_until_settled(organisation, delivery_id)
    assert (delivery.send_state, delivery.error_code) == (SendState.FAILED, "message_refused")


def test_logs_hold_no_code_or_token_after_a_retried_sign_in(stack, app, technician_client, mailbox):
    client, email = app.test_client(), technician_client.user.email
    mailbox.reply = TEMPORARY_REFUSAL
    client.post("/auth/codes", json={"email": email})
    wait_until(lambda: mailbox.attempt_count)
    mailbox.reply = "250 OK"
    wait_until(lambda: mailbox.get_messages(email))
    code = extract_code(mailbox.get_messages(email)[0])
    token = client.post("/auth/sessions", json={"email": email, "code": code}).json["token"]
    DeviceSocket(stack.api_url, token).client.disconnect()
    # Failures log tracebacks.
    stack.postgres.kill()
    client.post("/auth/sessions", json={"email": email, "code": code})
    client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})

    logs = "".join(daemon.read_log() for daemon in (stack.api, stack.worker, stack.scheduler))

    assert "send_sign_in_code" in logs
    assert "Traceback" in logs
    assert not re.search(rf"(?<![\w.]){code}\b", logs)
    assert token not in logs
