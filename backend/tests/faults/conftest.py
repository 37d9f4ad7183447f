"""Real server processes on a PostgreSQL cluster, a Redis and an SMTP server of their own."""

import asyncio
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from types import SimpleNamespace

import pytest

from roundbook.config import Settings
from tests.support.daemons import create_postgres, create_redis
from tests.support.deployment import Deployment
from tests.support.mailbox import Mailbox
from tests.support.services import build_settings, migrate_database


class FaultyMailbox(Mailbox):
    """While `is_stalled` is set, a message is neither stored nor answered."""

    def clear(self):
        super().clear()
        self.is_stalled = False
        self.attempt_count = 0

    def get_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_DATA(self, *args):  # noqa: N802 (named by aiosmtpd)
        self.attempt_count += 1
        if self.is_stalled:
            await asyncio.Future()
        return await super().handle_DATA(*args)


@pytest.fixture(scope="session")
def stack():
    with ExitStack() as cleanup:
        # pytest's temporary directory is closed to the account that runs PostgreSQL under root.
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="roundbook-")))
        mailbox = cleanup.enter_context(FaultyMailbox())
        postgres, database_url = create_postgres(directory)
        redis, redis_url = create_redis(directory)
        for daemon in (postgres, redis):
            cleanup.callback(daemon.kill)
            daemon.restart()
        defaults = build_settings(database_url, mailbox.url, directory / "media")
        deployment = Deployment(Settings(**dict(defaults) | {"redis_url": redis_url}), directory)
        cleanup.callback(deployment.stop)
        migrate_database(deployment.app)
        yield SimpleNamespace(postgres=postgres, redis=redis, mailbox=mailbox, **vars(deployment))


@pytest.fixture
def app(stack):
    """Start whatever an earlier test left stopped."""
    for daemons in ((stack.postgres, stack.redis), (stack.api, stack.worker, stack.scheduler)):
        for daemon in daemons:
            daemon.start()
        for daemon in daemons:
            daemon.wait_until_ready()
    return stack.app


@pytest.fixture
def mailbox(stack):
    stack.mailbox.clear()
    yield stack.mailbox
    stack.mailbox.clear()
