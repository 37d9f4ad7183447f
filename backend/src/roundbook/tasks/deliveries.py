"""Mails reports, invoices, credit notes and receipts."""

import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task

from roundbook.controllers.deliveries import SEND_TASK_NAME
from roundbook.controllers.delivery_attempts import (
    DeliveryAttempt,
    finish_attempt,
    list_due_deliveries,
    start_attempt,
)
from roundbook.controllers.media import get_media_path
from roundbook.domain.deliveries import DeliveryErrorCode
from roundbook.task_queue import enqueue_task
from roundbook.tasks.delivery_texts import build_mail_values
from roundbook.tasks.mail import MailAttachment, send_mail

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500


def _classify_error(error: OSError) -> DeliveryErrorCode:
    match error:
        case FileNotFoundError():
            return DeliveryErrorCode.PDF_MISSING
        case SMTPRecipientsRefused(recipients=replies) if all(
            code >= MIN_PERMANENT_SMTP_CODE for code, _ in replies.values()
        ):
            return DeliveryErrorCode.RECIPIENTS_REFUSED
        case SMTPDataError(smtp_code=code) if code >= MIN_PERMANENT_SMTP_CODE:
            return DeliveryErrorCode.MESSAGE_REFUSED
        case _:
            return DeliveryErrorCode.MAIL_SERVER_UNAVAILABLE


def _send_document(attempt: DeliveryAttempt) -> DeliveryErrorCode | None:
    values = build_mail_values(attempt)
    pdf = attempt.pdf
    # The name comes from a device; mail clients choose the program that opens a file by suffix.
    file_name = f"{pdf.file_name.removesuffix('.pdf')}.pdf"
    try:
        refused_recipients = send_mail(
            recipients=attempt.delivery.recipients,
            subject=f"{values['heading']} – {attempt.site.name} – {attempt.organisation.name}",
            template_name="delivery",
            language=attempt.delivery.language,
            values=values,
            attachments=[
                MailAttachment(file_name, pdf.mime_type, get_media_path(pdf).read_bytes())
            ],
            reply_to=attempt.sender.email,
        )
    except OSError as error:
        logger.warning("Delivery %s was not sent: %r", attempt.delivery.id, error)
        return _classify_error(error)
    return DeliveryErrorCode.SOME_RECIPIENTS_REFUSED if refused_recipients else None


@shared_task(name=SEND_TASK_NAME)
def send_delivery(org_id: str, delivery_id: str) -> None:
    """Make one attempt. Running this twice sends once, because the first run takes a lease."""
    if attempt := start_attempt(UUID(org_id), UUID(delivery_id)):
        finish_attempt(UUID(org_id), UUID(delivery_id), _send_document(attempt))


@shared_task(name="enqueue_due_deliveries")
def enqueue_due_deliveries() -> None:
    """Start retries, and the deliveries whose task was lost with a worker or the broker."""
    for org_id, delivery_id in list_due_deliveries():
        enqueue_task(SEND_TASK_NAME, str(org_id), str(delivery_id))
