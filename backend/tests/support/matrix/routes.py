"""Who may call each route. Stated from the role table, not read from the routes' guards."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from tests.support.accounts import create_unique_email
from tests.support.matrix.actors import (
    ADMINS,
    EVERYONE,
    MEMBERS,
    OFFICE,
    OPERATIONS,
    SIGNED_IN,
    Actor,
)
from tests.support.signing import PDF_CONTENT

# A route without a row id serves an outsider too, with the rows of their own organisation.
OUTSIDERS = frozenset({Actor.OUTSIDER})
PERIOD = {"from": "2026-03-01", "to": "2026-03-31"}
ROUND_PERIOD = {"from": "2027-01-01", "to": "2027-01-31"}


@dataclass(frozen=True)
class RouteCase:
    """`name` is "<method> <rule>", and a variant after a colon and a space."""

    name: str
    allowed_actors: frozenset[Actor]
    # Called with the `Rows` and the client. Returns the test client's options, and the rule's `id`.
    build_options: Callable = lambda rows, client: {}
    # Errors that come after the access check, of requests that a valid body alone can't satisfy.
    tolerated_codes: tuple[str, ...] = ()

    @property
    def route_key(self):
        return tuple(self.name.partition(": ")[0].split())

    def send_request(self, rows, client):
        method, rule = self.route_key
        options = self.build_options(rows, client)
        path = rule.replace("<id>", str(options.pop("id", "")))
        return client.send_request(method, path, **options)


def with_query(**query):
    return lambda *_: {"query_string": query}


def with_id(get_id):
    return lambda rows, _: {"id": get_id(rows)}


def with_spreadsheet(content):
    return lambda *_: {"data": {"file": (BytesIO(content), "import.csv")}}


def build_credential_body(*_):
    return {"json": {"name": "Phone", "challenge_id": uuid4(), "credential": {}}}


def build_organisation_body(*_):
    rates = {"currency": "EUR", "tax_rate_pct": "22", "labour_rate_minor": 4000}
    return {"json": {"name": "Acme", "user_name": "Sam", "time_zone": "UTC", **rates}}


def build_invitation_body(*_):
    return {"json": {"email": create_unique_email(), "name": "Noor", "role": "admin"}}


def build_upload(rows, _client):
    sha256 = hashlib.sha256(PDF_CONTENT).hexdigest()
    file = (BytesIO(PDF_CONTENT), "file")
    return {"data": {"id": str(rows.attachment.id), "sha256": sha256, "file": file}}


def build_register_query(rows, _client):
    return {"id": rows.site.id, "query_string": PERIOD}


def get_newcomer_invitation_id(rows):
    email = rows.clients[Actor.NEWCOMER].get("/auth/sessions/current").json["email"]
    return rows.add_invitation(email).id


def get_invoice_pdf_id(rows):
    return rows.upload_pdf(rows.failed_delivery.attachment_id)


ACCOUNT_ROUTE_CASES = [
    RouteCase("GET /health", EVERYONE),
    RouteCase("GET /openapi.json", EVERYONE),
    RouteCase("GET /.well-known/apple-app-site-association", EVERYONE),
    RouteCase("GET /.well-known/assetlinks.json", EVERYONE),
    RouteCase("POST /auth/codes", EVERYONE, lambda *_: {"json": {"email": create_unique_email()}}),
    RouteCase(
        "POST /auth/sessions",
        EVERYONE,
        lambda *_: {"json": {"email": create_unique_email(), "code": "123456"}},
        ("sign_in_code_expired",),
    ),
    RouteCase("POST /auth/passkey-options", EVERYONE),
    RouteCase(
        "POST /auth/passkey-sessions",
        EVERYONE,
        build_credential_body,
        ("passkey_challenge_invalid",),
    ),
    RouteCase("GET /auth/sessions/current", SIGNED_IN),
    RouteCase("DELETE /auth/sessions/current", SIGNED_IN),
    RouteCase("GET /regional-options", SIGNED_IN),
    RouteCase(
        "POST /organisations", SIGNED_IN, build_organisation_body, ("already_in_organisation",)
    ),
    RouteCase("POST /invitations", ADMINS | OUTSIDERS, build_invitation_body),
    RouteCase("POST /invitations/<id>/revoke", ADMINS, with_id(get_newcomer_invitation_id)),
    RouteCase(
        "POST /invitations/<id>/accept",
        frozenset({Actor.NEWCOMER}),
        with_id(get_newcomer_invitation_id),
    ),
    RouteCase(
        "POST /invitations/<id>/decline",
        frozenset({Actor.NEWCOMER}),
        with_id(get_newcomer_invitation_id),
    ),
    RouteCase("GET /passkeys", MEMBERS | OUTSIDERS),
    RouteCase("POST /passkeys/options", MEMBERS | OUTSIDERS),
    RouteCase(
        "POST /passkeys", MEMBERS | OUTSIDERS, build_credential_body, ("passkey_challenge_invalid",)
    ),
    RouteCase(
        "DELETE /passkeys/<id>",
        frozenset({Actor.TECHNICIAN}),
        with_id(lambda rows: rows.add_passkey(rows.technician.user).id),
    ),
]

DATA_ROUTE_CASES = [
    RouteCase("POST /sync/push", MEMBERS | OUTSIDERS, lambda *_: {"json": {"entries": []}}),
    RouteCase("GET /sync/pull", MEMBERS | OUTSIDERS),
    RouteCase("GET /rounds", MEMBERS | OUTSIDERS, with_query(**ROUND_PERIOD)),
    RouteCase(
        "GET /interventions/<id>", MEMBERS, with_id(lambda rows: rows.report.intervention_id)
    ),
    RouteCase("GET /sites/<id>/history", MEMBERS, with_id(lambda rows: rows.site.id)),
    RouteCase("GET /equipment/<id>/history", MEMBERS, with_id(lambda rows: rows.equipment.id)),
    RouteCase("GET /floor-plans/<id>/revisions", MEMBERS, with_id(lambda rows: rows.plan.id)),
    RouteCase("GET /sites/<id>/register", MEMBERS, build_register_query),
    RouteCase("GET /sites/<id>/register/spreadsheet", MEMBERS, build_register_query),
    RouteCase("GET /reports", MEMBERS | OUTSIDERS),
    RouteCase("POST /attachments", frozenset({Actor.TECHNICIAN}), build_upload),
    RouteCase(
        "GET /attachments/<id>", MEMBERS, with_id(lambda rows: rows.upload_pdf(rows.attachment.id))
    ),
    RouteCase("GET /attachments/<id>: an invoice", OPERATIONS, with_id(get_invoice_pdf_id)),
    RouteCase("GET /invoices", OPERATIONS | OUTSIDERS),
    RouteCase("GET /collections", OPERATIONS | OUTSIDERS, with_query(date="2026-03-10")),
    RouteCase("GET /orders", OPERATIONS | OUTSIDERS),
    RouteCase("GET /exports/accounting", OFFICE | OUTSIDERS, with_query(**PERIOD, format="csv")),
    RouteCase("GET /exports/equipment", OFFICE | OUTSIDERS, with_query(format="csv")),
    RouteCase("GET /exports/parts", OFFICE | OUTSIDERS, with_query(format="csv")),
    RouteCase(
        "POST /imports/equipment",
        OFFICE | OUTSIDERS,
        with_spreadsheet(b"site,system,type,interval_days\nDepot,Hydrants,Hose reel,365\n"),
    ),
    RouteCase(
        "POST /imports/parts",
        OFFICE | OUTSIDERS,
        with_spreadsheet(b"code,name,price\nH-1,Hose,9.00\n"),
    ),
    RouteCase("GET /imports/progress", OFFICE | OUTSIDERS, with_query(progress_id=uuid4())),
]
