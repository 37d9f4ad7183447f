from datetime import UTC, date, datetime
from pathlib import Path

import pytest

from roundbook.database.models import Equipment, Site, System
from tests.support.imports import build_xlsx, list_errors, post_import

FILES = Path(__file__).parent / "files"
CLEAN_CSV = (FILES / "equipment-clean.csv").read_bytes()
HEADER = "site,type,serial,qr_code,interval_days,last_done\n"
CLEAN_XLSX = build_xlsx(
    [
        ["Fire equipment register"],
        [],
        ["Site", "Address", "System", "Type", "Serial", "QR code", "Interval days", "Last done"],
        *(
            ["Hôtel München", "14 Quay Street", "Extinguishers", *cells]
            for cells in (
                ["Powder 6 kg", "000417", "EQ-0042", 180, date(2026, 11, 25)],
                ["CO2 5 kg", "8939010102358478435", "EQ-0043", 180.0, date(2026, 4, 3)],
            )
        ),
        [
            "Mill Lane Depot",
            "2 Mill Lane",
            "Hose reels",
            "Hose reel",
            "HR-7",
            "EQ-0044",
            365,
            46021,
        ],
    ]
)


def list_equipment(organisation):
    return sorted(organisation.get_rows(Equipment), key=lambda row: row.qr_code or "")


@pytest.mark.parametrize(
    "content",
    [CLEAN_CSV, (FILES / "equipment-excel-windows.csv").read_bytes(), CLEAN_XLSX],
    ids=["clean", "excel-windows", "xlsx"],
)
def test_file_gives_its_sites_systems_and_due_dates(organisation, dispatcher_client, content):
    post_import(dispatcher_client, content)

    assert {site.name for site in organisation.get_rows(Site)} == {
        "Hôtel München",
        "Mill Lane Depot",
    }
    assert len(organisation.get_rows(System)) == 2
    assert [(row.serial, str(row.next_due)) for row in list_equipment(organisation)] == [
        ("000417", "2027-05-24"),
        ("8939010102358478435", "2026-09-30"),
        ("HR-7", "2026-12-30"),
    ]


@pytest.mark.parametrize(
    "content", [CLEAN_CSV, HEADER + "Depot,Smoke detector,,,180,\n" * 3], ids=["coded", "identical"]
)
def test_second_import_changes_nothing(dispatcher_client, content):
    post_import(dispatcher_client, content)
    cursor = dispatcher_client.pull_page()["cursor"]

    response = post_import(dispatcher_client, content)

    assert response.json["counts"]["existing_count"] == 3
    assert dispatcher_client.pull_changes(cursor) == []


def test_errors_name_row_and_column(dispatcher_client):
    response = post_import(dispatcher_client, (FILES / "equipment-row-errors.csv").read_bytes())

    assert list_errors(response) == [
        (2, "last_done", "invalid_date"),
        (3, "serial", "corrupted_identifier"),
        (5, "qr_code", "repeated_code"),
    ]


@pytest.mark.parametrize(("skip_invalid_rows", "expected_count"), [(False, 0), (True, 1)])
def test_valid_rows_of_a_file_with_errors_are_imported_only_on_request(
    organisation, dispatcher_client, skip_invalid_rows, expected_count
):
    content = (FILES / "equipment-row-errors.csv").read_bytes()

    post_import(dispatcher_client, content, skip_invalid_rows=skip_invalid_rows)

    assert len(organisation.get_rows(Equipment)) == expected_count


def test_dry_run_writes_nothing(organisation, dispatcher_client):
    response = post_import(dispatcher_client, CLEAN_CSV, dry_run=True)

    assert response.json["counts"]["new_count"] == 3
    assert organisation.get_rows(Site) == []


def test_preview_counts_rows_without_dates(dispatcher_client):
    content = HEADER + "Depot,Hose reel,1,,365,\nDepot,Hose reel,2,,365,2020-01-01\n"

    counts = post_import(dispatcher_client, content, dry_run=True).json["counts"]

    assert (counts["undated_count"], counts["overdue_count"]) == (1, 1)


def test_next_due_is_honoured(organisation, dispatcher_client):
    post_import(dispatcher_client, "site,type,interval_days,next_due\nDepot,Hose,365,2020-05-17\n")

    assert list_equipment(organisation)[0].next_due == date(2020, 5, 17)


def test_ambiguous_dates_block_the_import_even_when_skipping(dispatcher_client):
    content = HEADER + "Depot,Hose reel,1,,365,03/04/2026\n"

    response = post_import(dispatcher_client, content, skip_invalid_rows=True)

    assert list_errors(response) == [(2, "last_done", "ambiguous_date_order")]
    assert response.json["is_imported"] is False


def test_date_order_settles_ambiguous_dates(organisation, dispatcher_client):
    content = HEADER + "Depot,Hose reel,1,,365,03/04/2026\n"

    post_import(dispatcher_client, content, date_order="month_first")

    assert list_equipment(organisation)[0].last_done == date(2026, 3, 4)


def test_mapping_reads_unknown_headers(organisation, dispatcher_client):
    mapping = {"site": 1, "type": 0, "interval_days": 2}

    post_import(dispatcher_client, "Gerät;Objekt;Tage\nPulver;Lager;730\n", mapping=mapping)

    assert list_equipment(organisation)[0].type == "Pulver"


def test_changed_row_updates_its_unit(organisation, dispatcher_client):
    post_import(dispatcher_client, HEADER + "Depot,Hose reel,1,EQ-1,365,2026-01-01\n")

    post_import(dispatcher_client, HEADER + "depot,Hose reel 30 m,,EQ-1,30,\n")

    [unit] = list_equipment(organisation)
    assert (unit.type, unit.serial, unit.next_due) == ("Hose reel 30 m", "1", date(2026, 1, 31))


def test_code_of_another_unit_is_an_error(dispatcher_client):
    post_import(dispatcher_client, HEADER + "Depot,Hose reel,1,EQ-1,365,\n")

    response = post_import(dispatcher_client, HEADER + "Depot,Hose reel,2,eq-1,365,\n")

    assert list_errors(response) == [(2, "qr_code", "code_owned")]


def test_old_file_does_not_undo_a_signed_visit(organisation, dispatcher_client):
    content = HEADER + "Depot,Hose reel,1,EQ-1,365,2025-01-01\n"
    post_import(dispatcher_client, content)
    visit = {"last_done": date(2026, 6, 1), "last_outcome_at": datetime(2026, 6, 1, tzinfo=UTC)}
    organisation.update_row(Equipment, list_equipment(organisation)[0].id, **visit)

    post_import(dispatcher_client, content)

    assert list_equipment(organisation)[0].last_done == date(2026, 6, 1)


def test_sites_with_one_name_are_told_apart_by_address(organisation, dispatcher_client):
    header = "site,address,type,interval_days\n"
    post_import(dispatcher_client, header + "Market,1 High Street,Hose reel,365\n")

    post_import(dispatcher_client, header + "Market,9 Low Road,Hose reel,365\n")

    assert {site.address for site in organisation.get_rows(Site)} == {"1 High Street", "9 Low Road"}


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_export_then_import_changes_nothing(dispatcher_client, file_format):
    post_import(dispatcher_client, CLEAN_CSV)
    post_import(dispatcher_client, 'site,type,interval,lat,phone\n=A1,"-x, ""y""",7,-33.8,+44 20\n')
    cursor = dispatcher_client.pull_page()["cursor"]
    exported = dispatcher_client.get(f"/exports/equipment?format={file_format}").data

    response = post_import(dispatcher_client, exported)

    assert (response.json["is_imported"], response.json["counts"]["existing_count"]) == (True, 4)
    assert dispatcher_client.pull_changes(cursor) == []


def test_template_has_only_the_header(dispatcher_client):
    post_import(dispatcher_client, CLEAN_CSV)

    template = dispatcher_client.get("/exports/equipment?format=csv&is_template=true").text

    assert len(template.splitlines()) == 1
