"""Installs the wheel as docs/deployment.md says, and runs it outside the checkout."""

import os
import subprocess
import venv
from pathlib import Path

import pytest

from tests.support.accounts import create_unique_email, extract_code
from tests.support.deployment import Deployment
from tests.support.processes import TIMEOUT_SECONDS, build_environment, wait_until
from tests.support.services import create_database

BACKEND_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    """Of a new environment with the locked runtime dependencies and the wheel."""
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, with_pip=True, symlinks=True)
    environment = os.environ | {"VIRTUAL_ENV": str(directory)}
    poetry = ["poetry", "--no-interaction", "--directory", BACKEND_DIRECTORY]
    subprocess.run([*poetry, "install", "--only=main", "--no-root"], env=environment, check=True)
    subprocess.run([*poetry, "build", "--format=wheel", "--output", directory], check=True)
    [wheel] = directory.glob("*.whl")
    subprocess.run([directory / "bin" / "pip", "install", "--no-deps", wheel], check=True)
    return directory / "bin"


def run_program(bin_directory, command_line, environment):
    program, *arguments = command_line.split()
    return subprocess.run(
        [bin_directory / program, *arguments],
        cwd=bin_directory,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@pytest.fixture
def deployment(settings, bin_directory, tmp_path):
    with create_database() as database_url:
        new_settings = settings.model_copy(update={"database_url": database_url})
        deployment = Deployment(new_settings, tmp_path, bin_directory)
        yield deployment
        deployment.stop()


def test_installed_wheel_migrates_and_signs_a_user_in(bin_directory, deployment, mailbox):
    environment = build_environment(deployment.settings)
    migration = run_program(bin_directory, "flask --app roundbook db upgrade", environment)
    assert migration.returncode == 0, migration.stderr
    deployment.worker.start()
    deployment.api.restart()
    client, email = deployment.app.test_client(), create_unique_email()

    client.post("/auth/codes", json={"email": email})
    wait_until(lambda: mailbox.messages)
    body = {"email": email, "code": extract_code(mailbox.messages[0])}

    assert client.post("/auth/sessions", json=body).json["email"] == email


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({}, "SECRET_KEY: Field required"),
        ({"SECRET_KEY": "hunter2"}, "SECRET_KEY: Value should have at least 32"),
    ],
)
def test_api_does_not_start_without_a_long_secret_key(
    bin_directory, settings, variables, expected_message
):
    environment = build_environment(settings)
    del environment["SECRET_KEY"]

    result = run_program(
        bin_directory, "uvicorn roundbook.asgi:app --port 0", environment | variables
    )

    assert result.returncode != 0
    assert expected_message in result.stderr
    assert "Traceback" not in result.stderr
