"""The columns of an equipment file, in the order of an export."""

from datetime import date
from functools import partial

from roundbook.database.models import Organisation
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.enums import DateOrder
from roundbook.errors.imports import FutureDateError
from roundbook.schemas.common import MAX_INTERVAL_DAYS
from roundbook.spreadsheets.date_cells import parse_date
from roundbook.spreadsheets.number_cells import parse_degrees, parse_integer
from roundbook.spreadsheets.reader import SourceCell
from roundbook.spreadsheets.table import Field
from roundbook.spreadsheets.text_cells import parse_email, parse_identifier, parse_name, parse_text
from roundbook.sync.context import get_current_time

SITE_FIELD_NAMES = ("address", "lat", "lng", "contact_name", "contact_email", "contact_phone")


def build_equipment_fields(organisation: Organisation, date_order: DateOrder | None) -> list[Field]:
    today = get_date_in_time_zone(get_current_time(), organisation.time_zone)

    def parse_past_date(cell: SourceCell) -> date:
        value = parse_date(cell, order=date_order)
        if value > today:
            raise FutureDateError(value=str(cell))
        return value

    return [
        Field(
            "site", parse_name, ["site name", "building", "customer", "الموقع"], is_required=True
        ),
        Field("address", parse_text, ["site address", "street", "العنوان"]),
        Field("system", parse_name, ["system name", "category", "النظام"]),
        Field(
            "type",
            parse_name,
            ["equipment type", "device type", "equipment", "device", "model", "النوع"],
            is_required=True,
        ),
        Field("serial", parse_identifier, ["serial number", "serial no", "sn", "الرقم التسلسلي"]),
        Field("qr_code", parse_identifier, ["qr", "code", "asset tag", "رمز QR"], is_text=False),
        Field("barcode", parse_identifier, ["ean", "الباركود"], is_text=False),
        Field("nfc_uid", parse_identifier, ["nfc", "nfc tag"], is_text=False),
        Field("location", parse_text, ["position", "room", "المكان"]),
        Field(
            "interval_days",
            partial(parse_integer, minimum=1, maximum=MAX_INTERVAL_DAYS),
            ["interval in days", "interval", "الفترة بالأيام"],
            is_text=False,
        ),
        Field(
            "last_done",
            parse_past_date,
            ["last service", "last inspection", "last check", "آخر صيانة"],
            is_text=False,
        ),
        Field(
            "next_due",
            partial(parse_date, order=date_order),
            ["due", "due date", "next service", "next inspection", "الصيانة القادمة"],
            is_text=False,
        ),
        Field("checklist", parse_name, ["checklist template", "template", "قائمة الفحص"]),
        Field("lat", partial(parse_degrees, maximum=90), ["latitude"], is_text=False),
        Field("lng", partial(parse_degrees, maximum=180), ["longitude", "lon"], is_text=False),
        Field("contact_name", parse_text, ["contact"]),
        Field("contact_email", parse_email, ["email"], is_text=False),
        Field("contact_phone", parse_identifier, ["phone", "telephone"]),
    ]
