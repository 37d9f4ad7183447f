"""The wording of the mail that carries a document, in English and Arabic."""

from datetime import date
from typing import Any

from babel.dates import format_date

from roundbook.controllers.delivery_attempts import DeliveryAttempt
from roundbook.database.models import Collection, CreditNote, Invoice, Report
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.enums import Language
from roundbook.domain.money import convert_to_major_units

DATE_LOCALES = {Language.EN: "en_GB", Language.AR: "ar"}

TEXTS = {
    Language.EN: {
        "report_title": "Maintenance report",
        "invoice_title": "Invoice {number}",
        "credit_note_title": "Credit note {number}",
        "receipt_title": "Payment receipt",
        "report_introduction": "The signed report of our visit is attached as a PDF.",
        "invoice_introduction": "The invoice for our visit is attached as a PDF.",
        "credit_note_introduction": "The attached credit note corrects one of our invoices.",
        "receipt_introduction": "Thank you for your payment. Your receipt is attached as a PDF.",
        "closing": "If you have a question, reply to this message to reach {sender_name}.",
        "site": "Site",
        "date": "Date",
        "passed": "Passed",
        "failed": "With a defect",
        "unreached": "Not reached",
        "signer": "Signed by",
        "absent_signer": "{signer_name} (customer not available)",
        "invoice": "Invoice",
        "amount": "Amount",
    },
    Language.AR: {
        "report_title": "تقرير صيانة",
        "invoice_title": "فاتورة {number}",
        "credit_note_title": "إشعار دائن {number}",
        "receipt_title": "إيصال دفع",
        "report_introduction": "مرفق تقرير زيارتنا الموقَّع بصيغة PDF.",
        "invoice_introduction": "مرفقة فاتورة زيارتنا بصيغة PDF.",
        "credit_note_introduction": "الإشعار الدائن المرفق يصحّح إحدى فواتيرنا.",
        "receipt_introduction": "شكرًا لسدادكم. الإيصال مرفق بصيغة PDF.",
        "closing": "لأي استفسار، يمكنكم الرد على هذه الرسالة للتواصل مع {sender_name}.",
        "site": "الموقع",
        "date": "التاريخ",
        "passed": "معدات سليمة",
        "failed": "معدات بها عطل",
        "unreached": "لم يتم الوصول إليها",
        "signer": "وقّعه",
        "absent_signer": "{signer_name} (العميل غير متواجد)",
        "invoice": "الفاتورة",
        "amount": "المبلغ",
    },
}


def _get_document_date(attempt: DeliveryAttempt) -> date:
    match attempt.document:
        case Report(signed_at=instant) | Collection(collected_at=instant):
            return get_date_in_time_zone(instant, attempt.organisation.time_zone)
        case Invoice(issue_date=issue_date) | CreditNote(issue_date=issue_date):
            return issue_date


def _format_amount(amount_minor: int, currency: str) -> str:
    return f"{convert_to_major_units(amount_minor, currency):,} {currency}"


def _list_report_facts(report: Report, texts: dict[str, str]) -> dict[str, object]:
    counts = {
        "passed": report.passed_count,
        "failed": report.failed_count,
        "unreached": report.unreached_count,
    }
    signer_template = texts["absent_signer"] if report.absence_reason else "{signer_name}"
    return {
        **{name: count for name, count in counts.items() if count},
        "signer": signer_template.format(signer_name=report.signer_name),
    }


def _list_document_facts(attempt: DeliveryAttempt, texts: dict[str, str]) -> dict[str, object]:
    match attempt.document, attempt.related_invoice:
        case Report() as report, _:
            return _list_report_facts(report, texts)
        case Invoice() as invoice, _:
            return {"amount": _format_amount(invoice.total_minor, invoice.currency)}
        case (
            CreditNote(total_minor=amount_minor) | Collection(amount_minor=amount_minor),
            Invoice(number=number, currency=currency),
        ):
            return {"invoice": number, "amount": _format_amount(amount_minor, currency)}
    raise ValueError(f"Delivery {attempt.delivery.id} has no related_invoice.")


def build_mail_values(attempt: DeliveryAttempt) -> dict[str, Any]:
    """Return the values of the `delivery` templates."""
    delivery = attempt.delivery
    texts = TEXTS[delivery.language]
    facts = {
        "site": attempt.site.name,
        "date": format_date(_get_document_date(attempt), "long", DATE_LOCALES[delivery.language]),
        **_list_document_facts(attempt, texts),
    }
    number = getattr(attempt.document, "number", None)
    return {
        "organisation_name": attempt.organisation.name,
        "heading": texts[f"{delivery.document_type}_title"].format(number=number),
        "introduction": texts[f"{delivery.document_type}_introduction"],
        "rows": [(texts[name], value) for name, value in facts.items()],
        "closing": texts["closing"].format(sender_name=attempt.sender.name),
    }
