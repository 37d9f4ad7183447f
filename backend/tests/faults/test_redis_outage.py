import signal

import pytest

from tests.support.accounts import create_unique_email, extract_code
from tests.support.client import build_entry, get_payloads
from tests.support.deliveries import send_report
from tests.support.processes import DeviceSocket, wait_until


@pytest.fixture
def socket(stack, technician_client):
    socket = DeviceSocket(stack.api_url, technician_client.token)
    yield socket
    socket.client.disconnect()


def test_sync_works_without_redis(stack, admin_client, technician_client):
    stack.redis.kill()

    admin_client.push_entry(build_entry("sites", "insert", {"name": "Harbour Hotel"}))

    [site] = get_payloads(technician_client.pull_changes(), "sites")
    assert site["name"] == "Harbour Hotel"


@pytest.fixture
def frozen_redis(stack, admin_client):
    """A Redis that accepts connections and never answers."""
    stack.redis.process.send_signal(signal.SIGSTOP)
    yield
    stack.redis.process.send_signal(signal.SIGCONT)


@pytest.mark.usefixtures("frozen_redis")
def test_only_the_first_push_waits_for_a_frozen_redis(stack, admin_client):
    entries = [build_entry("sites", "insert", {"name": "Harbour Hotel"}) for _ in range(3)]

    results = [admin_client.push_entry(entry) for entry in entries]

    assert {result["status"] for result in results} == {"accepted"}
    assert stack.api.read_log().count("Redis does not answer") == 1


@pytest.mark.usefixtures("frozen_redis")
def test_code_request_does_not_hang_on_a_frozen_redis(app):
    response = app.test_client().post("/auth/codes", json={"email": create_unique_email()})

    assert response.status_code == 503


def test_code_request_without_redis_answers_503(stack, app):
    stack.redis.kill()

    response = app.test_client().post("/auth/codes", json={"email": create_unique_email()})

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_code_can_be_requested_again_as_soon_as_redis_is_back(stack, app, mailbox):
    client, email = app.test_client(), create_unique_email()
    stack.redis.kill()
    client.post("/auth/codes", json={"email": email})
    stack.redis.restart()

    assert client.post("/auth/codes", json={"email": email}).status_code == 202

    wait_until(lambda: mailbox.get_messages(email))
    code = extract_code(mailbox.get_messages(email)[0])
    assert client.post("/auth/sessions", json={"email": email, "code": code}).status_code == 200


def test_worker_survives_losing_redis_during_a_task(stack, app, mailbox, request):
    # The stalled task would otherwise retry during a later test.
    request.addfinalizer(stack.worker.kill)
    client, email = app.test_client(), create_unique_email()
    mailbox.is_stalled = True
    client.post("/auth/codes", json={"email": create_unique_email()})
    wait_until(lambda: mailbox.attempt_count)
    log_length = len(stack.worker.read_log())
    stack.redis.kill()
    wait_until(lambda: "Connection to broker lost" in stack.worker.read_log()[log_length:])
    mailbox.is_stalled = False

    stack.redis.restart()

    wait_until(lambda: client.post("/auth/codes", json={"email": email}).status_code == 202)
    wait_until(lambda: mailbox.get_messages(email))
    assert stack.worker.process.poll() is None


def test_invitation_without_redis_answers_503(stack, admin_client):
    stack.redis.kill()

    body = {"email": create_unique_email(), "name": "Noor Haddad", "role": "technician"}
    response = admin_client.post("/invitations", json=body)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_report_signed_without_redis_is_mailed_when_it_is_back(
    stack, organisation, technician_client, mailbox
):
    recipient = create_unique_email()
    stack.redis.kill()
    send_report(organisation, technician_client, recipient)

    stack.redis.restart()

    wait_until(lambda: mailbox.get_messages(recipient))
    assert len(mailbox.get_messages(recipient)) == 1


def test_open_socket_receives_changes_after_redis_restarts(stack, organisation, socket):
    events = []
    socket.client.on("change", events.append)
    stack.redis.restart()

    # Events are lost until the API process has subscribed again.
    wait_until(lambda: organisation.add_site() and events)

    assert events[0]["changes"][0]["table"] == "sites"


def test_presence_returns_with_the_next_join_after_an_outage(
    stack, organisation, technician_client, socket
):
    intervention = organisation.add_intervention(technician_client.user)
    stack.redis.kill()
    assert socket.join_intervention(intervention.id)["error"]["code"] == "service_unavailable"
    stack.redis.restart()

    [member] = socket.join_intervention(intervention.id)["members"]

    assert member["user_id"] == str(technician_client.user.id)
