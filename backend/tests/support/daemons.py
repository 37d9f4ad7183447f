"""Processes that a test starts, kills and restarts. They listen on free loopback ports."""

import os
import pwd
import shutil
import signal
import subprocess
from pathlib import Path

import psycopg
from redis import ConnectionError as RedisConnectionError
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from tests.support.processes import wait_until
from tests.support.services import find_free_port


class Daemon:
    """Appends its output to `log_path`. `is_ready` tells when it has started."""

    def __init__(self, command, log_path, is_ready, kill_signal=signal.SIGKILL, **popen_options):
        self.log_path = log_path
        self.process = None
        self._command = command
        self._is_ready = is_ready
        self._kill_signal = kill_signal
        self._popen_options = popen_options

    def start(self):
        """Do nothing if the process is running."""
        if self.process is None:
            with self.log_path.open("ab") as log:
                self.process = subprocess.Popen(
                    self._command,
                    stdout=log,
                    stderr=log,
                    start_new_session=True,
                    **self._popen_options,
                )

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self._is_ready())
        assert self.process.poll() is None, self.read_log()

    def kill(self):
        """End the process and its children without a clean shutdown."""
        if self.process is not None:
            if self.process.poll() is None:
                os.killpg(self.process.pid, self._kill_signal)
            self.process.wait()
            self.process = None

    def restart(self):
        self.kill()
        self.start()
        self.wait_until_ready()

    def read_log(self):
        return self.log_path.read_text()


def find_postgres_program(name):
    """Debian keeps the server's programs off the PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return shutil.which(name) or debian_paths[-1]


def is_accepting_connections(database_url):
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        return False
    return True


def create_postgres(directory):
    """Initialise a cluster in `directory`, and return its daemon and its URL."""
    data_directory = directory / "postgres"
    data_directory.mkdir()
    options = {"cwd": directory}
    if os.geteuid() == 0:
        # PostgreSQL refuses to run as root.
        account = pwd.getpwnam("nobody")
        directory.chmod(0o755)
        os.chown(data_directory, account.pw_uid, account.pw_gid)
        options |= {"user": account.pw_uid, "group": account.pw_gid}
    initdb = [find_postgres_program("initdb"), "--no-sync", "--no-locale", "--encoding=UTF8"]
    initdb += ["--auth=trust", "--username=roundbook", data_directory]
    subprocess.run(initdb, check=True, stdout=subprocess.DEVNULL, **options)

    port = find_free_port()
    url = f"postgresql://roundbook@127.0.0.1:{port}/postgres"
    command = [find_postgres_program("postgres"), "-D", data_directory, "-p", str(port)]
    command += ["-h", "127.0.0.1", "-k", ""]
    daemon = Daemon(
        command,
        directory / "postgres.log",
        lambda: is_accepting_connections(url),
        # An immediate shutdown: the next start runs crash recovery.
        kill_signal=signal.SIGQUIT,
        **options,
    )
    return daemon, url


def is_answering_pings(redis_url):
    try:
        with Redis.from_url(redis_url, retry=Retry(NoBackoff(), 0)) as redis:
            return redis.ping()
    except RedisConnectionError:
        return False


def create_redis(directory):
    """Return the daemon and the URL of a Redis that loses its data when it is killed."""
    port = find_free_port()
    url = f"redis://127.0.0.1:{port}"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    daemon = Daemon(
        command, directory / "redis.log", lambda: is_answering_pings(url), cwd=directory
    )
    return daemon, url
