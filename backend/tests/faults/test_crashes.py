"""A process or the disk fails during a write."""

import os
import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest
import requests

from roundbook.database.models import Attachment, Site
from roundbook.domain.enums import UploadState
from tests.support.client import build_entry, build_file_metadata, get_payloads
from tests.support.processes import wait_until

SITE_NAMES = ["Harbour Hotel", "Mill Lane School", "Quay Street Depot"]
MAX_WRITABLE_BYTES = 400_000
# Werkzeug keeps the first upload in memory, and spools the second to a temporary file.
UPLOAD_SIZES = [450_000, 2_000_000]


def build_site_entries():
    return [build_entry("sites", "insert", {"name": name}) for name in SITE_NAMES]


def list_site_names(organisation):
    return sorted(site.name for site in organisation.get_rows(Site))


def interrupt_push(stack, client, entries, interrupt):
    """Call `interrupt` when the push has written its rows but not committed. Return its future."""
    connection = psycopg.connect(stack.settings.database_url)
    with ThreadPoolExecutor() as executor:
        try:
            connection.execute("LOCK TABLE entry_records IN SHARE MODE")
            push = executor.submit(client.post, "/sync/push", json={"entries": entries})
            wait_until(
                lambda: connection.execute("SELECT 1 FROM pg_locks WHERE NOT granted").rowcount
            )
            interrupt()
        finally:
            connection.close()
    return push


def test_push_that_died_with_the_api_is_applied_once_by_its_retry(
    stack, organisation, admin_client
):
    entries = build_site_entries()
    push = interrupt_push(stack, admin_client, entries, stack.api.kill)
    assert isinstance(push.exception(), requests.ConnectionError)
    stack.api.restart()
    assert list_site_names(organisation) == []

    results = admin_client.push_entries(entries)["results"]

    assert {result["status"] for result in results} == {"accepted"}
    assert list_site_names(organisation) == SITE_NAMES


def test_push_that_died_with_the_database_is_applied_once_by_its_retry(
    stack, organisation, admin_client
):
    entries = build_site_entries()
    push = interrupt_push(stack, admin_client, entries, stack.postgres.kill)
    assert push.result().status_code == 503
    stack.postgres.restart()

    results = admin_client.push_entries(entries)["results"]

    assert {result["status"] for result in results} == {"accepted"}
    assert list_site_names(organisation) == SITE_NAMES


def test_accepted_push_survives_a_database_crash(stack, admin_client):
    cursor = admin_client.pull_page()["cursor"]
    admin_client.push_entries(build_site_entries())

    stack.postgres.restart()

    sites = get_payloads(admin_client.pull_changes(cursor), "sites")
    assert sorted(site["name"] for site in sites) == SITE_NAMES


def test_database_outage_answers_503_and_not_401(stack, admin_client):
    stack.postgres.kill()

    responses = [admin_client.get(path) for path in ("/health", "/sync/pull")]

    assert [response.json["code"] for response in responses] == ["service_unavailable"] * 2


@contextmanager
def limit_file_size(process):
    """Make writes fail part-way as on a full disk. Mounting a small one would need privileges."""
    limits = resource.prlimit(process.pid, resource.RLIMIT_FSIZE)
    resource.prlimit(process.pid, resource.RLIMIT_FSIZE, (MAX_WRITABLE_BYTES, limits[1]))
    try:
        yield
    finally:
        resource.prlimit(process.pid, resource.RLIMIT_FSIZE, limits)


def add_attachment(organisation, client, content):
    intervention = organisation.add_intervention(client.user)
    payload = build_file_metadata(content, owner_table="interventions", owner_id=intervention.id)
    client.push_entry(build_entry("attachments", "insert", payload, payload["id"]))
    return payload["id"]


@pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="prlimit exists only on Linux")
@pytest.mark.parametrize("size_bytes", UPLOAD_SIZES)
class TestFullDisk:
    def test_upload_answers_503_and_stores_nothing(
        self, stack, organisation, technician_client, size_bytes
    ):
        content = os.urandom(size_bytes)
        attachment_id = add_attachment(organisation, technician_client, content)

        with limit_file_size(stack.api.process):
            response = technician_client.upload_file(attachment_id, content)

        assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
        assert organisation.get_row(Attachment, attachment_id).upload_state is UploadState.LOCAL
        assert list(stack.settings.media_root.rglob(attachment_id)) == []

    def test_upload_succeeds_once_there_is_space(
        self, stack, organisation, technician_client, size_bytes
    ):
        content = os.urandom(size_bytes)
        attachment_id = add_attachment(organisation, technician_client, content)
        with limit_file_size(stack.api.process):
            technician_client.upload_file(attachment_id, content)

        technician_client.upload_file(attachment_id, content)

        assert technician_client.get(f"/attachments/{attachment_id}").data == content
