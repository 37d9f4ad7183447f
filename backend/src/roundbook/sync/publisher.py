"""Emits socket events through Redis. An event may be lost: the next pull repairs that."""

import logging
import time
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

import orjson
import socketio
from flask import Flask, current_app
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from roundbook.config import Settings, get_settings
from roundbook.domain.enums import Role
from roundbook.sync.changes import RowChange
from roundbook.sync.visibility import filter_changes

logger = logging.getLogger(__name__)

# A request must not wait for Redis, since sync works without it.
REDIS_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1, "retry": Retry(NoBackoff(), 1)}
EVENT_CHANNEL = "events"
REVALIDATION_CHANNEL = "revalidation"
# The emitter swallows errors, so a Redis that does not answer shows only in the time it takes.
STALLED_EMIT_SECONDS = 3
EMIT_PAUSE_SECONDS = 30


def init_publisher(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(str(settings.redis_url), **REDIS_OPTIONS)
    app.extensions["emit_resume_time"] = 0
    app.extensions["event_emitter"] = socketio.RedisManager(
        str(settings.redis_url),
        channel=settings.redis_prefix + EVENT_CHANNEL,
        write_only=True,
        json=orjson,
        logger=logger,
        redis_options=REDIS_OPTIONS,
    )


def get_room(org_id: UUID, role: Role, intervention_id: UUID | str | None = None) -> str:
    """Name the room of an organisation or an intervention. Each role has its own."""
    return f"{org_id}:{role}:{intervention_id or 'organisation'}"


def _emit_event(event: str, data: object, rooms: list[str]) -> None:
    extensions = current_app.extensions
    start_time = time.monotonic()
    if start_time < extensions["emit_resume_time"]:
        return
    extensions["event_emitter"].emit(event, data, namespace="/", room=rooms)
    if time.monotonic() - start_time >= STALLED_EMIT_SECONDS:
        logger.warning("Redis does not answer; events are dropped for %d s", EMIT_PAUSE_SECONDS)
        extensions["emit_resume_time"] = time.monotonic() + EMIT_PAUSE_SECONDS


def publish_event(org_id: UUID, event: str, data: object) -> None:
    """Emit to every member of the organisation. `data` is not filtered by role."""
    _emit_event(event, data, [get_room(org_id, role) for role in Role])


def publish_changes(org_id: UUID, changes: Iterable[RowChange]) -> None:
    """Emit one `change` event for each distinct list of changes that some rooms may read."""
    changes_by_intervention: dict[str | None, list[RowChange]] = defaultdict(list)
    for change in changes:
        changes_by_intervention[change.intervention_id].append(change)

    rooms_by_message: dict[bytes, list[str]] = defaultdict(list)
    for intervention_id, room_changes in changes_by_intervention.items():
        for role in Role:
            if visible_changes := filter_changes(role, room_changes):
                message = orjson.dumps({"changes": visible_changes})
                rooms_by_message[message].append(get_room(org_id, role, intervention_id))

    for message, rooms in rooms_by_message.items():
        _emit_event("change", orjson.Fragment(message), rooms)


def request_socket_revalidation() -> None:
    """Make every API process close the sockets whose session ended or whose role changed."""
    try:
        channel = get_settings().redis_prefix + REVALIDATION_CHANNEL
        current_app.extensions["redis"].publish(channel, "")
    except RedisError:
        logger.warning("Revalidation was not requested; it runs when Redis reconnects")
