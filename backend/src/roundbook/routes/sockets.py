"""Socket.IO handlers: the handshake, presence, and closing the sockets of ended sessions."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

import orjson
import socketio
from flask import Flask
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import SQLAlchemyError

from roundbook.config import Settings
from roundbook.controllers.intervention_details import require_intervention
from roundbook.controllers.presence import PresenceStore
from roundbook.controllers.sessions import authenticate_token, get_session_roles
from roundbook.domain.enums import Role
from roundbook.errors.base import (
    ApiError,
    InvalidRequestError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from roundbook.schemas.presence import PresenceRequest
from roundbook.sync.publisher import EVENT_CHANNEL, REVALIDATION_CHANNEL, get_room

logger = logging.getLogger(__name__)

T = TypeVar("T")

REVALIDATION_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1
MAX_MESSAGE_BYTES = 16 * 1024


class OrjsonCodec:
    """orjson behind the interface of the json module."""

    loads = staticmethod(orjson.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return orjson.dumps(value).decode()


class TextPacket(socketio.packet.Packet):  # type: ignore[misc]
    """Every process encodes every event, so it is neither searched for bytes nor slow to encode."""

    uses_binary_events = False
    json = OrjsonCodec


@dataclass
class Connection:
    session_id: UUID
    user_id: UUID
    org_id: UUID
    role: Role
    intervention_ids: set[UUID] = field(default_factory=set)


class DeviceNamespace:
    """The sockets of one API process."""

    def __init__(self, server: socketio.AsyncServer, app: Flask, settings: Settings) -> None:
        self._server = server
        self._app = app
        self._redis = Redis.from_url(str(settings.redis_url))
        self._revalidation_channel = settings.redis_prefix + REVALIDATION_CHANNEL
        self._presence = PresenceStore(self._redis, settings.redis_prefix)
        self._connections: dict[str, Connection] = {}

    async def _call_controller(self, controller: Callable[..., T], *args: object) -> T:
        def call_in_app_context() -> T:
            with self._app.app_context():
                return controller(*args)

        return await asyncio.to_thread(call_in_app_context)

    async def accept_connection(self, sid: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            identity = await self._call_controller(authenticate_token, str(token))
            if identity.user is None:
                raise UnauthenticatedError()
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code, error.to_dict()) from None
        except SQLAlchemyError:
            raise socketio.exceptions.ConnectionRefusedError(ServiceUnavailableError.code) from None
        user = identity.user
        self._connections[sid] = Connection(identity.session_id, user.id, user.org_id, user.role)
        await self._server.enter_room(sid, get_room(user.org_id, user.role))

    async def remove_connection(self, sid: str, _reason: object = None) -> None:
        if connection := self._connections.pop(sid, None):
            for intervention_id in list(connection.intervention_ids):
                await self._leave_intervention(sid, connection, intervention_id)

    async def join_presence(self, sid: str, data: object = None) -> dict[str, Any]:
        connection = self._connections[sid]
        try:
            request = PresenceRequest.model_validate(data)
            return {"members": await self._join_intervention(sid, connection, request)}
        except ValidationError as error:
            return {"error": InvalidRequestError.from_validation_error(error).to_dict()}
        except ApiError as error:
            return {"error": error.to_dict()}
        except (RedisError, SQLAlchemyError):
            return {"error": ServiceUnavailableError(service="presence store").to_dict()}

    async def leave_presence(self, sid: str, data: object = None) -> None:
        connection = self._connections[sid]
        with suppress(ValidationError):
            intervention_id = PresenceRequest.model_validate(data).intervention_id
            if intervention_id in connection.intervention_ids:
                await self._leave_intervention(sid, connection, intervention_id)

    async def _join_intervention(
        self, sid: str, connection: Connection, request: PresenceRequest
    ) -> list[dict[str, Any]]:
        org_id, intervention_id = connection.org_id, request.intervention_id
        if intervention_id not in connection.intervention_ids:
            await self._call_controller(require_intervention, org_id, intervention_id)
            if sid not in self._connections:
                return []
            connection.intervention_ids.add(intervention_id)
            await self._server.enter_room(sid, get_room(org_id, connection.role, intervention_id))
        member = {
            "connection_id": sid,
            "user_id": str(connection.user_id),
            "inspection_id": request.inspection_id and str(request.inspection_id),
        }
        members = await self._presence.add_member(org_id, intervention_id, member)
        await self._emit_presence("presence:join", org_id, intervention_id, member)
        return members

    async def _leave_intervention(
        self, sid: str, connection: Connection, intervention_id: UUID
    ) -> None:
        org_id = connection.org_id
        connection.intervention_ids.discard(intervention_id)
        await self._server.leave_room(sid, get_room(org_id, connection.role, intervention_id))
        # Without Redis the member expires instead.
        with suppress(RedisError):
            await self._presence.remove_member(org_id, intervention_id, sid)
        await self._emit_presence("presence:leave", org_id, intervention_id, {"connection_id": sid})

    async def _emit_presence(
        self, event: str, org_id: UUID, intervention_id: UUID, member: dict[str, Any]
    ) -> None:
        await self._server.emit(
            event,
            {"intervention_id": str(intervention_id), **member},
            to=[get_room(org_id, role, intervention_id) for role in Role],
            skip_sid=member["connection_id"],
        )

    async def _close_stale_sockets(self) -> None:
        connections = dict(self._connections)
        if not connections:
            return
        session_ids = {connection.session_id for connection in connections.values()}
        roles = await self._call_controller(get_session_roles, session_ids)
        for sid, connection in connections.items():
            if roles.get(connection.session_id) is not connection.role:
                await self._server.disconnect(sid, ignore_queue=True)

    async def _watch_sessions(self) -> None:
        """Revalidate on request, periodically, and after an outage that may have lost a request."""
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(self._revalidation_channel)
                    while True:
                        await pubsub.get_message(timeout=REVALIDATION_INTERVAL_SECONDS)
                        await self._close_stale_sockets()
            except (RedisError, SQLAlchemyError) as error:
                logger.warning("Socket revalidation failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def start_session_watcher(self) -> None:
        self._watcher_task = asyncio.create_task(self._watch_sessions())


def create_socket_server(app: Flask) -> tuple[socketio.AsyncServer, DeviceNamespace]:
    settings: Settings = app.config["SETTINGS"]
    server = socketio.AsyncServer(
        async_mode="asgi",
        serializer=TextPacket,
        client_manager=socketio.AsyncRedisManager(
            str(settings.redis_url), channel=settings.redis_prefix + EVENT_CHANNEL
        ),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # A socket's join and leave must be handled in the order in which they were sent.
        async_handlers=False,
    )
    namespace = DeviceNamespace(server, app, settings)
    server.on("connect", namespace.accept_connection)
    server.on("disconnect", namespace.remove_connection)
    server.on("presence:join", namespace.join_presence)
    server.on("presence:leave", namespace.leave_presence)
    return server, namespace
