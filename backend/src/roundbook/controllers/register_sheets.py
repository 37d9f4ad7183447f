"""Lays a register out as the sheets of a workbook."""

from collections.abc import Iterable, Iterator, Sequence

from roundbook.controllers.deadline_texts import STATE_NAMES
from roundbook.controllers.register_texts import REGISTER_TEXTS
from roundbook.domain.enums import Language
from roundbook.schemas.registers import RegisterResponse, RegisterUnit
from roundbook.spreadsheets.writer import Cell, Sheet

Rows = Iterator[Sequence[Cell]]

UNIT_HEADER_KEYS = ("system", "type", "code", "serial", "location")


def _get_unit_cells(unit: RegisterUnit) -> tuple[Cell, ...]:
    return unit.system_name, unit.type, unit.code, unit.serial, unit.location


def _describe_status(unit: RegisterUnit, language: Language) -> str:
    if not unit.states:
        return REGISTER_TEXTS[language]["moved" if unit.is_moved else "retired"]
    return ", ".join(STATE_NAMES[language][state] for state in unit.states)


def _generate_unit_rows(register: RegisterResponse, language: Language) -> Rows:
    for unit in register.units:
        yield (
            *_get_unit_cells(unit),
            _describe_status(unit, language),
            unit.last_done,
            unit.next_due,
            sum(defect.resolved_on is None for defect in unit.defects),
            unit.retired_on,
        )


def _generate_check_rows(register: RegisterResponse, language: Language) -> Rows:
    report_by_id = {report.id: report for report in register.reports}
    for unit in register.units:
        for check in unit.checks:
            report = report_by_id[check.report_id]
            yield (
                *_get_unit_cells(unit),
                report.signed_on,
                REGISTER_TEXTS[language][check.outcome],
                ", ".join(report.technician_names),
                check.note,
                ", ".join(check.fulfilled_deadline_labels),
                str(report.id),
            )


def _generate_defect_rows(register: RegisterResponse, language: Language) -> Rows:
    for unit in register.units:
        for defect in unit.defects:
            yield (
                *_get_unit_cells(unit),
                REGISTER_TEXTS[language][defect.severity],
                defect.description,
                defect.raised_on,
                defect.resolved_on,
                defect.dismissal_reason,
            )


def _generate_deadline_rows(register: RegisterResponse) -> Rows:
    for unit in register.units:
        for deadline in unit.deadlines:
            yield (*_get_unit_cells(unit), deadline.label, deadline.last_done, deadline.next_due)


def _generate_report_rows(register: RegisterResponse, language: Language) -> Rows:
    for report in register.reports:
        yield (
            report.signed_on,
            str(report.id),
            ", ".join(report.technician_names),
            report.signer_name,
            REGISTER_TEXTS[language]["customer_absent"] if report.is_signed_by_technician else None,
            report.pdf_sha256,
        )


def build_register_sheets(register: RegisterResponse, language: Language) -> list[Sheet]:
    texts = REGISTER_TEXTS[language]

    def build_sheet(
        name_key: str, header_keys: Iterable[str], rows: Iterable[Sequence[Cell]]
    ) -> Sheet:
        header = [texts[key] for key in header_keys]
        return Sheet(texts[name_key], header, rows, is_right_to_left=language is Language.AR)

    cover_row = (
        register.site_name,
        register.site_address,
        register.from_date,
        register.to_date,
        register.issued_on,
    )
    return [
        build_sheet(
            "units",
            (*UNIT_HEADER_KEYS, "status", "last_done", "next_due", "open_defects", "retired_on"),
            _generate_unit_rows(register, language),
        ),
        build_sheet(
            "checks",
            (*UNIT_HEADER_KEYS, "date", "outcome", "technicians", "note", "fulfilled", "report"),
            _generate_check_rows(register, language),
        ),
        build_sheet(
            "defects",
            (
                *UNIT_HEADER_KEYS,
                "severity",
                "description",
                "raised_on",
                "resolved_on",
                "dismissal_reason",
            ),
            _generate_defect_rows(register, language),
        ),
        build_sheet(
            "deadlines",
            (*UNIT_HEADER_KEYS, "deadline", "last_done", "next_due"),
            _generate_deadline_rows(register),
        ),
        build_sheet(
            "reports",
            ("date", "report", "technicians", "signer", "note", "hash"),
            _generate_report_rows(register, language),
        ),
        build_sheet("register", ("site", "address", "from", "to", "issued_on"), [cover_row]),
    ]
