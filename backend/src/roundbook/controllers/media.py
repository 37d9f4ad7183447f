"""The bytes of attachments, on disk under MEDIA_ROOT."""

import hashlib
import logging
import os
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

from roundbook.config import get_settings
from roundbook.controllers.deliveries import enqueue_waiting_deliveries
from roundbook.database.base import db
from roundbook.database.models import Attachment, User
from roundbook.domain.enums import UploadState
from roundbook.errors.attachments import FileNotUploadedError, FileTooLargeError, HashMismatchError
from roundbook.errors.base import ForbiddenError, NotFoundError, ServiceUnavailableError
from roundbook.schemas.attachments import MAX_FILE_BYTES
from roundbook.sync.context import open_write
from roundbook.sync.visibility import can_read_row

logger = logging.getLogger(__name__)


def get_media_path(attachment: Attachment) -> Path:
    """Derived from ids alone, so a file name never reaches the file system."""
    file_id = str(attachment.id)
    return get_settings().media_root.absolute() / str(attachment.org_id) / file_id[:2] / file_id


def _get_readable_attachment(user: User, attachment_id: UUID) -> Attachment:
    attachment = db.session.get(Attachment, (attachment_id, user.org_id))
    if not attachment or not can_read_row(user.role, "attachments", is_priced=attachment.is_priced):
        raise NotFoundError(table="attachments", row_id=attachment_id)
    return attachment


def get_uploaded_attachment(user: User, attachment_id: UUID) -> Attachment:
    attachment = _get_readable_attachment(user, attachment_id)
    if (
        attachment.upload_state is not UploadState.UPLOADED
        or not get_media_path(attachment).exists()
    ):
        raise FileNotUploadedError(attachment_id=attachment_id)
    return attachment


def _write_verified_file(stream: IO[bytes], path: Path, expected_sha256: str) -> None:
    """Make the file appear at `path` whole, verified and durable, or not at all."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / path.name
        with temporary_path.open("w+b") as file:
            shutil.copyfileobj(stream, file)
            if file.tell() > MAX_FILE_BYTES:
                raise FileTooLargeError(size_bytes=file.tell(), max_size_bytes=MAX_FILE_BYTES)
            file.seek(0)
            actual_sha256 = hashlib.file_digest(file, "sha256").hexdigest()
            if actual_sha256 != expected_sha256:
                raise HashMismatchError(
                    actual_sha256=actual_sha256, expected_sha256=expected_sha256
                )
            os.fsync(file.fileno())
        temporary_path.replace(path)
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def store_upload(user: User, attachment_id: UUID, sha256: str, stream: IO[bytes]) -> bool:
    """Store the bytes of an accepted attachment row. Return false for a repeated upload."""
    attachment = _get_readable_attachment(user, attachment_id)
    if attachment.created_by != user.id:
        raise ForbiddenError(role=user.role)
    if sha256 != attachment.sha256:
        raise HashMismatchError(actual_sha256=sha256, expected_sha256=attachment.sha256)
    try:
        _write_verified_file(stream, get_media_path(attachment), sha256)
    except OSError as error:
        logger.exception("Attachment %s was not written", attachment_id)
        raise ServiceUnavailableError(service="media storage") from error

    with open_write(user.org_id, user.id) as context:
        attachment = context.get(Attachment, attachment_id)
        is_first_upload = attachment.upload_state is not UploadState.UPLOADED
        attachment.upload_state = UploadState.UPLOADED
        enqueue_waiting_deliveries(context, attachment)
    return is_first_upload
