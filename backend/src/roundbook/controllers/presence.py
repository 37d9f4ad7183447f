"""Who has an intervention open. Kept in Redis, so that every API process sees the same."""

import time
from typing import Any
from uuid import UUID

import orjson
from redis.asyncio import Redis

# Devices repeat `presence:join` every 30 seconds; this covers a process that dies.
PRESENCE_TIMEOUT_SECONDS = 75


class PresenceStore:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = key_prefix

    def _get_key(self, org_id: UUID, intervention_id: UUID) -> str:
        return f"{self._key_prefix}presence:{org_id}:{intervention_id}"

    async def add_member(
        self, org_id: UUID, intervention_id: UUID, member: dict[str, Any]
    ) -> list[dict[str, Any]]:
        """Store or refresh `member` and return everyone who is present."""
        key = self._get_key(org_id, intervention_id)
        record = {"member": member, "expires_at": time.time() + PRESENCE_TIMEOUT_SECONDS}
        async with self._redis.pipeline() as pipeline:
            pipeline.hset(key, member["connection_id"], orjson.dumps(record))
            pipeline.expire(key, PRESENCE_TIMEOUT_SECONDS)
            pipeline.hvals(key)
            *_, values = await pipeline.execute()
        records = map(orjson.loads, values)
        return [record["member"] for record in records if record["expires_at"] > time.time()]

    async def remove_member(self, org_id: UUID, intervention_id: UUID, connection_id: str) -> None:
        await self._redis.hdel(self._get_key(org_id, intervention_id), connection_id)
