"""Replaces fields of every action's valid payload. No variant may crash the server."""

import json
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from roundbook.controllers.entry_handlers import HANDLER_REGISTRY
from roundbook.domain.enums import InterventionStatus, OrderStatus, Outcome, Role
from tests.support.client import build_entry
from tests.support.fuzzing import EDGE_VALUES, FUZZ_SETTINGS, JSON_VALUES, list_paths, replace_field
from tests.support.matrix.actors import create_actor_clients
from tests.support.matrix.entries import ENTRY_CASES
from tests.support.matrix.rows import Rows
from tests.support.organisation import Organisation

STATUSES = [*InterventionStatus, *OrderStatus, *Outcome]
CASES_WITH_FIELDS = [case for case in ENTRY_CASES if case.handler_key[1] != "delete"]


@pytest.fixture(scope="module")
def shared_rows(app):
    organisation = Organisation(app)
    return Rows(organisation, create_actor_clients(organisation)).store_all()


@pytest.fixture(scope="module")
def values(shared_rows):
    """Edge values, statuses, and ids of stored rows of every table and of other work."""
    row_ids = [str(row.id) for row in vars(shared_rows).values() if hasattr(row, "id")]
    return [*EDGE_VALUES, *STATUSES, *row_ids, *([row_id, row_id] for row_id in row_ids)]


def get_validation_message(schema, payload):
    """Return None for a valid payload."""
    try:
        schema.model_validate(payload)
    except ValidationError as error:
        return error.errors()[0]["msg"]
    return None


def list_schema_paths(schema, payload):
    """Also covers the optional fields that `payload` omits."""
    return list_paths(dict.fromkeys(schema.model_fields) | payload)


def list_valid_values_by_path(schema, payload, values):
    return {
        path: [
            value
            for value in values
            if get_validation_message(schema, replace_field(payload, path, value)) is None
        ]
        for path in list_schema_paths(schema, payload)
    }


def push_raw_entries(client, entries):
    """Return the error codes. Unlike the app's encoder, `json` writes NaN and lone surrogates."""
    body = json.dumps({"entries": entries})
    response = client.post("/sync/push", data=body, content_type="application/json")
    assert response.status_code == 200, response.text
    return {result["error"]["code"] for result in response.json["results"] if result["error"]}


@pytest.mark.parametrize("case", CASES_WITH_FIELDS, ids=lambda case: case.name)
def test_invalid_edge_values_are_rejected_as_invalid(shared_rows, case):
    schema = HANDLER_REGISTRY[case.handler_key].payload_schema
    entry = case.build_entry(shared_rows, shared_rows.admin.user)
    variants = (
        replace_field(entry["payload"], path, value)
        for path in list_schema_paths(schema, entry["payload"])
        for value in EDGE_VALUES
    )
    # One variant for each distinct message keeps the batch within its limit.
    variant_by_message = {get_validation_message(schema, item): item for item in variants}
    variant_by_message.pop(None, None)
    entries = [
        entry | {"id": str(uuid4()), "payload": item} for item in variant_by_message.values()
    ]

    assert push_raw_entries(shared_rows.admin, entries) == {"invalid_request"}


@pytest.mark.parametrize("case", CASES_WITH_FIELDS, ids=lambda case: case.name)
def test_variants_of_a_payload_cause_no_internal_error(shared_rows, values, case):
    organisation = shared_rows.organisation
    schema = HANDLER_REGISTRY[case.handler_key].payload_schema

    def build_valid_entry(client):
        return case.build_entry(Rows(organisation, shared_rows.clients), client.user)

    payload = build_valid_entry(shared_rows.admin)["payload"]
    values_by_path = list_valid_values_by_path(schema, payload, values)
    # Most variants pass validation, so that they reach the handler.
    replacements = st.one_of(
        *(
            st.tuples(st.just(path), st.sampled_from(valid_values))
            for path, valid_values in values_by_path.items()
            if valid_values
        ),
        st.tuples(st.sampled_from(list(values_by_path)), JSON_VALUES),
    )

    @FUZZ_SETTINGS
    @given(st.lists(replacements, min_size=1, max_size=3))
    def push_variant(replacement_list):
        # A new sender each time, since a variant may deactivate its sender.
        client = organisation.create_client(Role.ADMIN)
        entry = build_valid_entry(client)
        # Deepest first, since replacing a parent removes the paths below it.
        for path, value in sorted(replacement_list, key=lambda item: -len(item[0])):
            entry["payload"] = replace_field(entry["payload"], path, value)

        assert "internal_error" not in push_raw_entries(client, [entry])

    push_variant()


@pytest.mark.parametrize("field_name", ["id", "table", "row_id", "op", "payload", "created_at"])
def test_edge_values_in_an_entry_cause_no_internal_error(admin_client, field_name):
    entries = [
        build_entry("sites", "insert", {"name": "Depot"}) | {field_name: value}
        for value in EDGE_VALUES
    ]

    assert "internal_error" not in push_raw_entries(admin_client, entries)


def test_edge_values_as_entries_are_rejected_as_invalid(admin_client):
    assert push_raw_entries(admin_client, EDGE_VALUES) == {"invalid_request"}
