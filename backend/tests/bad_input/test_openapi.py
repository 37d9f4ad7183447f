"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from roundbook.domain.enums import Role
from tests.support.fuzzing import FUZZ_SETTINGS
from tests.support.matrix.actors import create_actor_clients
from tests.support.matrix.rows import Rows
from tests.support.organisation import Organisation

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


@pytest.fixture(scope="module")
def rows(app):
    organisation = Organisation(app)
    return Rows(organisation, create_actor_clients(organisation)).store_all()


@pytest.fixture
def token(rows):
    return rows.organisation.create_client(Role.ADMIN).token


@pytest.fixture
def wsgi_app(app):
    """Gives each request its own address, so that rate limits do not answer for the route."""

    def serve_request(environ, start_response):
        environ["REMOTE_ADDR"] = f"2001:db8::{uuid4().bytes[:8].hex(':', 2)}"
        return app(environ, start_response)

    return serve_request


@schema.parametrize()
@FUZZ_SETTINGS
def test_request_causes_no_server_error(case, wsgi_app, rows, token):
    # A generated id would always be unknown.
    for name in case.path_parameters or {}:
        if row := getattr(rows, name.removesuffix("_id"), None):
            case.path_parameters[name] = str(row.id)
    case.operation.app = wsgi_app

    response = case.call(app=wsgi_app, headers={"Authorization": f"Bearer {token}"})

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
