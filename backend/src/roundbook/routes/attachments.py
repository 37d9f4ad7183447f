from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, jsonify, request, send_file
from werkzeug.utils import secure_filename

from roundbook.controllers.media import get_media_path, get_uploaded_attachment, store_upload
from roundbook.routes.guards import get_current_user, require_member
from roundbook.schemas.attachments import MAX_FILE_BYTES, AttachmentUpload, AttachmentUploaded

MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Any other type, HTML and SVG included, is served as application/octet-stream.
PASSIVE_MIME_PREFIXES = ("image/jpeg", "image/png", "video/", "audio/", "application/pdf")

blueprint = APIBlueprint("attachments", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/attachments")
@require_member()
@blueprint.input(AttachmentUpload, location="files", arg_name="form")
@blueprint.output(AttachmentUploaded, status_code=201)
@blueprint.doc(responses={200: "The bytes were already stored"})
def upload_attachment(form: AttachmentUpload) -> Response:
    """Store the bytes of an attachment whose row was pushed."""
    is_first_upload = store_upload(get_current_user(), form.id, form.sha256, form.file.stream)
    response = jsonify(id=form.id)
    response.status_code = 201 if is_first_upload else 200
    return response


@blueprint.get("/attachments/<uuid:attachment_id>")
@require_member()
@blueprint.output(FileSchema(), content_type="*/*")
def download_attachment(attachment_id: UUID) -> Response:
    """Return the bytes of an attachment. Range requests are supported."""
    attachment = get_uploaded_attachment(get_current_user(), attachment_id)
    mime_type = attachment.mime_type.lower()
    is_passive = mime_type.startswith(PASSIVE_MIME_PREFIXES) and "+" not in mime_type
    response = send_file(
        get_media_path(attachment),
        mimetype=mime_type if is_passive else "application/octet-stream",
        as_attachment=True,
        download_name=secure_filename(attachment.file_name) or str(attachment.id),
        etag=attachment.sha256,
    )
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Content-Security-Policy"] = "sandbox"
    response.cache_control.private = True
    return response
