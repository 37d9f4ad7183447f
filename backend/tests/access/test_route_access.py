"""Calls every route as every actor."""

import re

import pytest

from tests.support.matrix.actors import Actor, create_actor_clients
from tests.support.matrix.routes import ACCOUNT_ROUTE_CASES, DATA_ROUTE_CASES
from tests.support.matrix.rows import Rows
from tests.support.organisation import Organisation

ACCESS_ERROR_CODES = {"unauthenticated", "forbidden", "not_found"}
PRICE_FIELD_PATTERN = re.compile(r'"(\w+_minor|tax_rate_pct|billing)":(?!null)')


@pytest.fixture(scope="module")
def rows(organisation, clients):
    return Rows(organisation, clients).store_all()


def get_text(response):
    """A workbook is not UTF-8."""
    return response.data.decode(errors="replace")


def get_outcome(case, response):
    if response.status_code < 400 or response.json["code"] in case.tolerated_codes:
        return "allowed"
    return "refused" if response.json["code"] in ACCESS_ERROR_CODES else response.json


def assert_access(case, rows):
    # The newcomer comes last, because joining an organisation changes what they are.
    actors = sorted(Actor, key=lambda actor: actor is Actor.NEWCOMER)

    outcomes = {
        actor: get_outcome(case, case.send_request(rows, rows.clients[actor])) for actor in actors
    }

    assert outcomes == {
        actor: "allowed" if actor in case.allowed_actors else "refused" for actor in Actor
    }


@pytest.mark.parametrize("case", ACCOUNT_ROUTE_CASES, ids=lambda case: case.name)
def test_account_route_is_allowed_only_for_the_expected_actors(app, case):
    organisation = Organisation(app)

    assert_access(case, Rows(organisation, create_actor_clients(organisation)))


@pytest.mark.parametrize("case", DATA_ROUTE_CASES, ids=lambda case: case.name)
class TestDataRoute:
    def test_is_allowed_only_for_the_expected_actors(self, case, rows):
        assert_access(case, rows)

    def test_shows_a_safety_manager_no_price(self, case, rows):
        response = case.send_request(rows, rows.clients[Actor.SAFETY_MANAGER])

        assert PRICE_FIELD_PATTERN.findall(get_text(response)) == []

    def test_shows_an_outsider_nothing_of_the_organisation(self, case, rows):
        response = case.send_request(rows, rows.clients[Actor.OUTSIDER])

        known_rows = (rows.site, rows.stop, rows.report, rows.invoice, rows.order, rows.collection)
        texts = [rows.site.name, rows.equipment.type, rows.part.code, rows.invoice.number]
        if response.status_code < 400:
            texts += [str(row.id) for row in known_rows]
        assert [text for text in texts if text in get_text(response)] == []


def test_price_pattern_matches_what_a_technician_reads(rows):
    response = rows.technician.get(f"/interventions/{rows.report.intervention_id}")

    assert {"total_minor", "billing"} <= set(PRICE_FIELD_PATTERN.findall(response.text))


def test_every_route_has_a_case(app):
    route_keys = {
        (method, re.sub(r"<[^>]+>", "<id>", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert {case.route_key for case in ACCOUNT_ROUTE_CASES + DATA_ROUTE_CASES} == route_keys
