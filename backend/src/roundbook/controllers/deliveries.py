"""Queues the mailing of a report, invoice, credit note or receipt."""

from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import func, select

from roundbook.controllers.attachments import add_attachment
from roundbook.controllers.intervention_access import get_assigned_intervention
from roundbook.database.base import db
from roundbook.database.models import Attachment, Collection, CreditNote, Delivery, Invoice, Report
from roundbook.domain.deliveries import MAX_HOURLY_DELIVERY_COUNT, DeliveryErrorCode
from roundbook.domain.enums import (
    OFFICE_ROLES,
    OPERATIONS_ROLES,
    DocumentType,
    Operation,
    SendState,
    UploadState,
)
from roundbook.errors.base import NotFoundError
from roundbook.errors.sync import RowExistsError
from roundbook.schemas.deliveries import RECIPIENTS_ADAPTER, DeliveryCreate, DeliveryUpdate
from roundbook.sync.context import WriteContext
from roundbook.sync.handlers import EntryHandler
from roundbook.task_queue import enqueue_task

SEND_TASK_NAME = "send_delivery"

Document = Report | Invoice | CreditNote | Collection


def get_document(context: WriteContext, document_type: DocumentType, document_id: UUID) -> Document:
    match document_type:
        case DocumentType.REPORT:
            return context.get(Report, document_id)
        case DocumentType.INVOICE:
            return context.get(Invoice, document_id)
        case DocumentType.CREDIT_NOTE:
            return context.get(CreditNote, document_id)
        case DocumentType.RECEIPT:
            return context.get(Collection, document_id)


def _enqueue_after_commit(context: WriteContext, delivery: Delivery) -> None:
    context.after_commit(enqueue_task, SEND_TASK_NAME, str(context.org_id), str(delivery.id))


def _is_rate_limited(context: WriteContext) -> bool:
    statement = select(func.count()).where(
        Delivery.created_by == context.user.id,
        Delivery.created_at > context.now - timedelta(hours=1),
    )
    return db.session.execute(statement).scalar_one() >= MAX_HOURLY_DELIVERY_COUNT


def queue_delivery(context: WriteContext, delivery: Delivery, pdf: Attachment) -> None:
    """Store `delivery`. One that must not be sent is stored as failed, so no signing is lost."""
    if context.find(Delivery, delivery.id):
        raise RowExistsError(table="deliveries", row_id=delivery.id)
    error_code = DeliveryErrorCode.RATE_LIMITED if _is_rate_limited(context) else None
    try:
        delivery.recipients = RECIPIENTS_ADAPTER.validate_python(delivery.recipients)
    except ValidationError:
        error_code = DeliveryErrorCode.RECIPIENTS_REFUSED
    delivery.attachment_id = pdf.id
    delivery.is_priced = pdf.is_priced
    delivery.send_state = SendState.FAILED if error_code else SendState.QUEUED
    delivery.error_code = error_code
    delivery.created_by = context.user.id
    delivery.created_at = context.now
    context.add(delivery)
    if pdf.upload_state is UploadState.UPLOADED:
        _enqueue_after_commit(context, delivery)


def enqueue_waiting_deliveries(context: WriteContext, attachment: Attachment) -> None:
    """Start the deliveries that waited for the bytes of `attachment`."""
    for delivery in context.query(Delivery, Delivery.attachment_id == attachment.id):
        if delivery.send_state is SendState.QUEUED:
            _enqueue_after_commit(context, delivery)


def _get_or_add_pdf(
    context: WriteContext, document: Document, payload: DeliveryCreate
) -> Attachment:
    if payload.pdf:
        intervention = get_assigned_intervention(context, document.intervention_id)
        return add_attachment(
            context, payload.pdf, document, intervention_id=intervention.id, is_priced=True
        )
    pdf = context.find(Attachment, payload.attachment_id) if payload.attachment_id else None
    if pdf is None or pdf.owner_id != document.id or pdf.mime_type != "application/pdf":
        raise NotFoundError(table="attachments", row_id=payload.attachment_id)
    return pdf


def create_delivery(context: WriteContext, row_id: UUID, payload: DeliveryCreate) -> None:
    """Send or resend a document. This settles its earlier failures."""
    document = get_document(context, payload.document_type, payload.document_id)
    pdf = _get_or_add_pdf(context, document, payload)
    for earlier in context.query(Delivery, Delivery.document_id == document.id):
        if earlier.send_state is SendState.FAILED and earlier.dismissed_at is None:
            earlier.dismissed_at = context.now
    delivery = Delivery(
        **payload.model_dump(exclude={"attachment_id", "pdf"}),
        id=row_id,
        intervention_id=document.intervention_id,
    )
    queue_delivery(context, delivery, pdf)


def dismiss_delivery(context: WriteContext, row_id: UUID, payload: DeliveryUpdate) -> None:
    delivery = context.get(Delivery, row_id)
    if delivery.send_state is SendState.FAILED:
        delivery.dismissed_at = context.clamp_timestamp(payload.dismissed_at)


ENTRY_HANDLERS = (
    EntryHandler(Delivery, Operation.INSERT, DeliveryCreate, create_delivery, OPERATIONS_ROLES),
    EntryHandler(Delivery, Operation.UPDATE, DeliveryUpdate, dismiss_delivery, OFFICE_ROLES),
)
