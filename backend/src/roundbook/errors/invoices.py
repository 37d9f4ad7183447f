from roundbook.errors.base import ApiError


class CollectionExceedsOutstandingError(ApiError):
    code = "collection_exceeds_outstanding"
    message_template = "amount_minor {amount_minor} exceeds outstanding_minor {outstanding_minor}."
    status_code = 409


class CreditExceedsInvoiceError(ApiError):
    code = "credit_exceeds_invoice"
    message_template = "{field} {quantity} exceeds the uncredited quantity {uncredited_quantity}."
    status_code = 409


class EmptyCreditNoteError(ApiError):
    code = "credit_note_empty"
    message_template = "The credited lines and labour_minutes total 0."


class AttentionItemSettledError(ApiError):
    code = "attention_item_settled"
    message_template = "Attention item {item_id} was settled at {settled_at}."
    status_code = 409


class SettlementMismatchError(ApiError):
    code = "settlement_mismatch"
    message_template = "{field} does not apply to attention item {item_id}."
