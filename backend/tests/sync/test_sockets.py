"""Sockets on two real API processes; the writes come from a third, the test's own."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from roundbook.database.models import Organisation, Part, TimeEntry, User
from roundbook.domain.enums import Role
from roundbook.sync.publisher import request_socket_revalidation
from tests.support.client import get_payloads
from tests.support.processes import DeviceSocket, run_api_process, wait_until


@pytest.fixture(scope="module")
def api_urls(app, settings):
    with run_api_process(settings) as first, run_api_process(settings) as second:
        yield first.url, second.url


@pytest.fixture
def connect_socket(api_urls):
    sockets = []

    def connect_client(client, process_index=0):
        sockets.append(DeviceSocket(api_urls[process_index], client.token))
        return sockets[-1]

    yield connect_client
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def intervention(organisation, technician_client):
    return organisation.add_intervention(technician_client.user)


def receive_tables(socket):
    event, data = socket.receive_event()
    assert event == "change"
    return [change["table"] for change in data["changes"]]


def add_time_entry(organisation, intervention):
    organisation.add_row(
        TimeEntry,
        intervention_id=intervention.id,
        user_id=intervention.created_by,
        started_at=intervention.started_at,
    )


def test_handshake_with_an_invalid_token_is_refused(api_urls):
    with pytest.raises(SocketConnectionError):
        DeviceSocket(api_urls[0], "invalid")


def test_change_reaches_sockets_on_both_processes(organisation, technician_client, connect_socket):
    sockets = [connect_socket(technician_client, index) for index in (0, 1)]

    organisation.add_site()

    assert [receive_tables(socket) for socket in sockets] == [["sites"], ["sites"]]


def test_change_does_not_reach_another_organisation(
    organisation, other_organisation, technician_client, connect_socket
):
    socket = connect_socket(technician_client)

    other_organisation.add_site(name="Foreign")
    organisation.add_site(name="Own")

    assert get_payloads(socket.receive_event()[1]["changes"], "sites")[0]["name"] == "Own"


def test_priced_row_does_not_reach_a_safety_manager(
    organisation, safety_manager_client, connect_socket
):
    socket = connect_socket(safety_manager_client)

    organisation.add_row(Part, code="PG-23", name="Pressure gauge", unit_price_minor=1500)
    organisation.add_site()

    assert receive_tables(socket) == ["sites"]


def test_rates_are_withheld_from_a_safety_managers_event(
    organisation, safety_manager_client, connect_socket
):
    socket = connect_socket(safety_manager_client)

    organisation.update_row(Organisation, organisation.id, labour_rate_minor=5000)

    [payload] = get_payloads(socket.receive_event()[1]["changes"], "organisations")
    assert (payload["labour_rate_minor"], payload["tax_rate_pct"]) == (None, None)


def test_detail_reaches_a_socket_that_joined_the_intervention(
    organisation, technician_client, intervention, connect_socket
):
    socket = connect_socket(technician_client)
    socket.join_intervention(intervention.id)

    add_time_entry(organisation, intervention)

    assert receive_tables(socket) == ["time_entries"]


def test_detail_does_not_reach_a_socket_outside_the_intervention(
    organisation, technician_client, intervention, connect_socket
):
    socket = connect_socket(technician_client)

    add_time_entry(organisation, intervention)
    organisation.add_site()

    assert receive_tables(socket) == ["sites"]


def test_join_returns_members_on_another_process(
    technician_client, dispatcher_client, intervention, connect_socket
):
    connect_socket(technician_client, 0).join_intervention(intervention.id)

    members = connect_socket(dispatcher_client, 1).join_intervention(intervention.id)["members"]

    expected_ids = {str(technician_client.user.id), str(dispatcher_client.user.id)}
    assert {member["user_id"] for member in members} == expected_ids


def test_disconnect_announces_presence_leave(
    technician_client, dispatcher_client, intervention, connect_socket
):
    leaving, staying = connect_socket(technician_client, 0), connect_socket(dispatcher_client, 1)
    staying.join_intervention(intervention.id)
    leaving.join_intervention(intervention.id)
    assert staying.receive_event()[0] == "presence:join"

    leaving.client.disconnect()

    assert staying.receive_event()[0] == "presence:leave"


def test_join_of_another_organisations_intervention_is_not_found(
    other_organisation, intervention, connect_socket
):
    socket = connect_socket(other_organisation.create_client(Role.ADMIN))

    assert socket.join_intervention(intervention.id)["error"]["code"] == "not_found"


@pytest.mark.parametrize("values", [{"active": False}, {"role": Role.SAFETY_MANAGER}])
def test_revalidation_closes_the_socket_of_a_changed_member(
    app, organisation, technician_client, connect_socket, values
):
    socket = connect_socket(technician_client)
    organisation.update_row(User, technician_client.user.id, **values)

    with app.app_context():
        request_socket_revalidation()

    wait_until(lambda: not socket.client.connected)
