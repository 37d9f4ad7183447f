from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from roundbook.database.models import Equipment, EquipmentDeadline, Report
from tests.support.signing import build_signed_inspection

PERIOD = {"from": "2026-01-01", "to": "2026-12-31"}
DISTANT_DATE = date(2150, 1, 1)


def get_register(client, site, **query):
    return client.get(f"/sites/{site.id}/register", query_string=PERIOD | query)


def get_workbook(client, site, **query):
    response = client.get(f"/sites/{site.id}/register/spreadsheet", query_string=PERIOD | query)
    return load_workbook(BytesIO(response.data))


@pytest.fixture
def signed_visit(visit):
    """One passed, one failed and one unreached unit, each named after its outcome."""
    unit_values = {"interval_days": 36_500, "next_due": date(2026, 3, 1)}
    visit.sign(
        *(
            build_signed_inspection(visit.add_inspection(serial=outcome, **unit_values), outcome)
            for outcome in ("passed", "failed", "not_accessible")
        ),
        content={"technician_names": ["Sam Rivera"]},
        part_lines=[visit.add_part_line()],
    )
    return visit


def test_register_gives_each_unit_its_outcome_and_states(safety_manager_client, signed_visit):
    units = get_register(safety_manager_client, signed_visit.site).json["units"]

    assert {unit["checks"][0]["outcome"]: unit["states"] for unit in units} == {
        "passed": ["later"],
        "failed": ["defective"],
        "not_accessible": ["overdue", "not_reached"],
    }


def test_register_lists_the_reports_hash_and_technicians(organisation, admin_client, signed_visit):
    [report] = get_register(admin_client, signed_visit.site).json["reports"]

    assert report["pdf_sha256"] == organisation.get_rows(Report)[0].pdf_sha256
    assert (report["signed_on"], report["technician_names"]) == ("2026-03-10", ["Sam Rivera"])


def test_register_holds_no_price(admin_client, signed_visit):
    assert "_minor" not in get_register(admin_client, signed_visit.site).text


@pytest.mark.parametrize(("to_date", "expected_count"), [("2026-03-10", 0), ("2026-03-11", 1)])
def test_period_ends_at_the_organisations_midnight(admin_client, visit, to_date, expected_count):
    visit.sign(signed_at=datetime(2026, 3, 10, 23, 30, tzinfo=UTC))

    register = get_register(admin_client, visit.site, to=to_date).json

    assert len(register["reports"]) == expected_count


def test_overdue_further_deadline_makes_the_unit_overdue(organisation, admin_client, visit):
    equipment = organisation.add_equipment(visit.site, next_due=DISTANT_DATE)
    organisation.add_row(
        EquipmentDeadline, equipment_id=equipment.id, label="Overhaul", next_due=date(2020, 1, 1)
    )

    [unit] = get_register(admin_client, visit.site).json["units"]

    assert unit["states"] == ["overdue"]


def test_unit_that_moved_keeps_its_checks_at_the_old_site(organisation, admin_client, visit):
    inspection = visit.add_inspection()
    visit.sign(build_signed_inspection(inspection))
    organisation.update_row(Equipment, inspection.equipment_id, site_id=organisation.add_site().id)

    [unit] = get_register(admin_client, visit.site).json["units"]

    assert (unit["is_moved"], unit["states"], len(unit["checks"])) == (True, [], 1)


def test_unit_retired_before_the_period_is_left_out(organisation, admin_client, visit):
    organisation.add_equipment(visit.site, retired_on=date(2025, 12, 31))

    assert get_register(admin_client, visit.site).json["units"] == []


def test_site_of_another_organisation_is_not_found(admin_client, other_organisation):
    assert get_register(admin_client, other_organisation.add_site()).status_code == 404


@pytest.mark.parametrize("to_date", ["2025-12-31", "2032-01-01"])
def test_reversed_or_overlong_period_is_refused(admin_client, visit, to_date):
    assert get_register(admin_client, visit.site, to=to_date).json["code"] == "invalid_request"


def test_spreadsheet_has_the_registers_states(safety_manager_client, signed_visit):
    _, *rows = get_workbook(safety_manager_client, signed_visit.site)["Units"].values

    assert {row[3]: row[5] for row in rows} == {
        "passed": "Later",
        "failed": "Defective",
        "not_accessible": "Overdue, Not reached",
    }


def test_arabic_spreadsheet_runs_right_to_left(admin_client, signed_visit):
    workbook = get_workbook(admin_client, signed_visit.site, language="ar")

    assert workbook["الفحوص"].sheet_view.rightToLeft
