"""One-time sign-in codes. Issuing and checking them never depends on who the address belongs to."""

import hmac
import math
import secrets
from datetime import timedelta

from sqlalchemy import or_
from sqlalchemy.dialects.postgresql import insert

from roundbook.config import get_settings
from roundbook.database.base import db
from roundbook.database.models import SignInCode
from roundbook.domain.enums import Language
from roundbook.errors.accounts import (
    CodeExpiredError,
    CodeIncorrectError,
    CodeRequestedTooSoonError,
)
from roundbook.sync.context import get_current_time
from roundbook.task_queue import enqueue_task_or_raise

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5


def _hash_code(email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hex()


def issue_code(email: str, language: Language) -> None:
    """Replace the address's code and queue its mail."""
    now = get_current_time()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": _hash_code(email, code),
        "attempt_count": 0,
        "created_at": now,
        "used_at": None,
    }
    is_replaceable = or_(
        SignInCode.created_at <= now - RESEND_INTERVAL, SignInCode.used_at.is_not(None)
    )
    statement = (
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values, where=is_replaceable)
        .returning(SignInCode.email)
    )
    if db.session.scalar(statement) is None:
        remaining_time = db.session.get_one(SignInCode, email).created_at + RESEND_INTERVAL - now
        raise CodeRequestedTooSoonError(
            retry_after_seconds=math.ceil(remaining_time.total_seconds())
        )
    # Before the commit, so that a broker outage neither voids the old code nor delays a retry.
    enqueue_task_or_raise("send_sign_in_code", email, code, language)
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Use up the code, or count a failed attempt. The row lock serialises concurrent calls."""
    now = get_current_time()
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.used_at is not None
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        or stored_code.created_at + CODE_LIFETIME <= now
    ):
        raise CodeExpiredError()

    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise CodeIncorrectError(
            remaining_attempt_count=MAX_ATTEMPT_COUNT - stored_code.attempt_count
        )
    stored_code.used_at = now
    db.session.commit()
