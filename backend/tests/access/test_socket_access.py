"""Sends every socket event as every actor, to a real API process."""

from contextlib import contextmanager

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from roundbook.routes.sockets import create_socket_server
from tests.support.matrix.actors import MEMBERS, Actor
from tests.support.matrix.rows import Rows
from tests.support.processes import DeviceSocket, run_api_process

CONNECTING_ACTORS = sorted(MEMBERS | {Actor.OUTSIDER})
# `disconnect` is the end of a connection, and carries no request.
TESTED_EVENTS = {"connect", "disconnect", "presence:join", "presence:leave"}


@pytest.fixture(scope="module")
def open_socket(app, settings, clients):
    @contextmanager
    def open_actor_socket(actor):
        socket = DeviceSocket(process.url, clients[actor].token)
        try:
            yield socket
        finally:
            socket.client.disconnect()

    with run_api_process(settings) as process:
        yield open_actor_socket


@pytest.fixture
def intervention(organisation, clients):
    return Rows(organisation, clients).intervention


@pytest.mark.parametrize("actor", sorted(set(Actor) - set(CONNECTING_ACTORS)))
def test_connect_is_refused_without_an_active_membership(open_socket, actor):
    with pytest.raises(SocketConnectionError), open_socket(actor):
        pass


@pytest.mark.parametrize("actor", CONNECTING_ACTORS)
def test_join_is_allowed_only_for_members(open_socket, intervention, actor):
    with open_socket(actor) as socket:
        acknowledgement = socket.join_intervention(intervention.id)

    assert ("members" in acknowledgement) == (actor in MEMBERS)


@pytest.mark.parametrize("actor", CONNECTING_ACTORS)
def test_leave_cannot_remove_another_connection(open_socket, intervention, actor):
    with open_socket(Actor.TECHNICIAN) as present, open_socket(actor) as socket:
        [member] = present.join_intervention(intervention.id)["members"]

        socket.client.call("presence:leave", member | {"intervention_id": str(intervention.id)})

        with open_socket(Actor.ADMIN) as observer:
            assert member in observer.join_intervention(intervention.id)["members"]


@pytest.mark.parametrize("data", [None, "text", [], {}, {"intervention_id": 7}])
def test_join_with_malformed_data_is_refused(open_socket, data):
    with open_socket(Actor.TECHNICIAN) as socket:
        assert socket.client.call("presence:join", data)["error"]["code"] == "invalid_request"


def test_every_socket_event_is_tested(app):
    server, _ = create_socket_server(app)

    assert {name: set(events) for name, events in server.handlers.items()} == {"/": TESTED_EVENTS}
