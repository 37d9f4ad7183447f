"""Limits, schedule and failure reasons of mailed documents."""

from datetime import timedelta
from enum import StrEnum, auto

# A week of offline work arrives in one push and stays below this.
MAX_HOURLY_DELIVERY_COUNT = 300
RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (10, 30, 120, 300))
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1
# After this time, an attempt without a result counts as lost with its worker.
ATTEMPT_LEASE = timedelta(minutes=5)
PDF_UPLOAD_TIMEOUT = timedelta(days=7)


class DeliveryErrorCode(StrEnum):
    RATE_LIMITED = auto()
    PDF_MISSING = auto()
    RECIPIENTS_REFUSED = auto()
    SOME_RECIPIENTS_REFUSED = auto()
    MESSAGE_REFUSED = auto()
    MAIL_SERVER_UNAVAILABLE = auto()
