"""The state of a delivery before and after one attempt. No lock is held between the two."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, or_, select

from roundbook.controllers.deliveries import Document, get_document
from roundbook.database.base import db
from roundbook.database.models import (
    Attachment,
    Collection,
    CreditNote,
    Delivery,
    Intervention,
    Invoice,
    Organisation,
    Site,
    User,
)
from roundbook.domain.deliveries import (
    ATTEMPT_LEASE,
    MAX_ATTEMPT_COUNT,
    PDF_UPLOAD_TIMEOUT,
    RETRY_DELAYS,
    DeliveryErrorCode,
)
from roundbook.domain.enums import SendState, UploadState
from roundbook.sync.context import WriteContext, get_current_time, open_write


@dataclass(frozen=True)
class DeliveryAttempt:
    """Every row that the mail needs, so that sending opens no transaction."""

    delivery: Delivery
    pdf: Attachment
    document: Document
    # The invoice of a credit note or a receipt.
    related_invoice: Invoice | None
    organisation: Organisation
    site: Site
    sender: User


def _mark_failed(delivery: Delivery, error_code: DeliveryErrorCode) -> None:
    delivery.send_state = SendState.FAILED
    delivery.error_code = error_code


def _load_attempt(context: WriteContext, delivery: Delivery) -> DeliveryAttempt:
    document = get_document(context, delivery.document_type, delivery.document_id)
    return DeliveryAttempt(
        delivery=delivery,
        pdf=context.get(Attachment, delivery.attachment_id),
        document=document,
        related_invoice=(
            context.get(Invoice, document.invoice_id)
            if isinstance(document, CreditNote | Collection)
            else None
        ),
        organisation=context.organisation,
        site=context.get(Site, context.get(Intervention, delivery.intervention_id).site_id),
        sender=context.get(User, delivery.created_by),
    )


def start_attempt(org_id: UUID, delivery_id: UUID) -> DeliveryAttempt | None:
    """Lease the delivery to this worker. Return None if it is not to be sent now."""
    with open_write(org_id) as context:
        delivery = context.get(Delivery, delivery_id)
        is_due = delivery.next_attempt_at is None or delivery.next_attempt_at <= context.now
        if delivery.send_state is not SendState.QUEUED or not is_due:
            return None
        if context.get(Attachment, delivery.attachment_id).upload_state is not UploadState.UPLOADED:
            if delivery.created_at + PDF_UPLOAD_TIMEOUT <= context.now:
                _mark_failed(delivery, DeliveryErrorCode.PDF_MISSING)
            return None
        if delivery.attempt_count >= MAX_ATTEMPT_COUNT:
            _mark_failed(delivery, DeliveryErrorCode.MAIL_SERVER_UNAVAILABLE)
            return None
        delivery.attempt_count += 1
        delivery.next_attempt_at = context.now + ATTEMPT_LEASE
        return _load_attempt(context, delivery)


def finish_attempt(org_id: UUID, delivery_id: UUID, error_code: DeliveryErrorCode | None) -> None:
    """Store the result of an attempt. Only an unavailable mail server is retried."""
    with open_write(org_id) as context:
        delivery = context.get(Delivery, delivery_id)
        has_attempts_left = delivery.attempt_count < MAX_ATTEMPT_COUNT
        if error_code is None:
            delivery.send_state = SendState.SENT
            delivery.sent_at = context.now
        elif error_code is DeliveryErrorCode.MAIL_SERVER_UNAVAILABLE and has_attempts_left:
            delivery.next_attempt_at = context.now + RETRY_DELAYS[delivery.attempt_count - 1]
        else:
            _mark_failed(delivery, error_code)


def list_due_deliveries() -> list[tuple[UUID, UUID]]:
    """Return `(org_id, id)` of the queued deliveries that `start_attempt` would act on."""
    now = get_current_time()
    statement = (
        select(Delivery.org_id, Delivery.id)
        .join(
            Attachment,
            and_(Attachment.id == Delivery.attachment_id, Attachment.org_id == Delivery.org_id),
        )
        .where(
            Delivery.send_state == SendState.QUEUED,
            or_(Delivery.next_attempt_at.is_(None), Delivery.next_attempt_at <= now),
            or_(
                Attachment.upload_state == UploadState.UPLOADED,
                Delivery.created_at <= now - PDF_UPLOAD_TIMEOUT,
            ),
        )
        .order_by(Delivery.created_at)
    )
    return [(org_id, delivery_id) for org_id, delivery_id in db.session.execute(statement)]
