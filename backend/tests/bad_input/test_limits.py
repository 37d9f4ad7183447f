"""The limits of docs/api.md: the stated value is accepted, and one more is refused."""

import json
from uuid import uuid4

import pytest

from tests.support.client import build_entry
from tests.support.matrix.actors import create_actor_clients
from tests.support.matrix.rows import Rows

MEBIBYTE = 1024 * 1024


@pytest.fixture
def rows(organisation):
    return Rows(organisation, create_actor_clients(organisation))


def post_raw_push(client, body):
    return client.post("/sync/push", data=body, content_type="application/json")


def build_nested_body(depth):
    """The body and its `entries` are the first two levels."""
    return '{"entries":[' + "[" * (depth - 2) + "]" * (depth - 2) + "]}"


def get_error_code(client, table, op, payload, row_id=None):
    error = client.push_entry(build_entry(table, op, payload, row_id))["error"]
    return error and error["code"]


@pytest.mark.parametrize(("size", "status_code"), [(8 * MEBIBYTE, 200), (8 * MEBIBYTE + 1, 413)])
def test_json_body_size(admin_client, size, status_code):
    body = json.dumps({"entries": []}).ljust(size)

    assert post_raw_push(admin_client, body).status_code == status_code


@pytest.mark.parametrize(("count", "status_code"), [(500, 200), (501, 413)])
def test_batch_size(admin_client, count, status_code):
    entries = [build_entry("sites", "insert", {"name": "Depot"}) for _ in range(count)]

    assert admin_client.post("/sync/push", json={"entries": entries}).status_code == status_code


@pytest.mark.parametrize(("depth", "status_code"), [(32, 200), (33, 400), (100_000, 400)])
def test_nesting_depth(admin_client, depth, status_code):
    assert post_raw_push(admin_client, build_nested_body(depth)).status_code == status_code


@pytest.mark.parametrize(("excess", "error_code"), [(0, None), (1, "invalid_request")])
class TestFieldLimit:
    @pytest.mark.parametrize(
        ("field_name", "length"), [("name", 200), ("address", 500), ("access_notes", 20_000)]
    )
    def test_text_length(self, admin_client, field_name, length, excess, error_code):
        payload = {"name": "Depot", field_name: "ن" * (length + excess)}

        assert get_error_code(admin_client, "sites", "insert", payload) == error_code

    def test_recipient_count(self, rows, excess, error_code):
        recipients = [f"customer{index}@example.com" for index in range(10 + excess)]
        payload = rows.build_invoice_delivery() | {"recipients": recipients}

        assert get_error_code(rows.admin, "deliveries", "insert", payload) == error_code

    def test_stroke_count(self, rows, excess, error_code):
        strokes = [{"id": uuid4(), "points": [[0, 0]]} for _ in range(300 + excess)]
        payload = {"plan_id": rows.plan.id, "base_revision": 1, "added_strokes": strokes}

        assert get_error_code(rows.admin, "floor_plan_revisions", "insert", payload) == error_code
