import pytest

from roundbook.database.models import Attachment, Intervention
from roundbook.domain.enums import InterventionStatus, Role, UploadState
from roundbook.schemas.attachments import MAX_FILE_BYTES
from tests.support.client import build_entry, build_file_metadata

CONTENT = b"0123456789"


@pytest.fixture
def intervention(organisation, technician_client):
    return organisation.add_intervention(technician_client.user)


@pytest.fixture
def push_attachment(technician_client, intervention):
    def push_metadata(content=CONTENT, **overrides):
        payload = build_file_metadata(
            content, owner_table="interventions", owner_id=intervention.id, **overrides
        )
        result = technician_client.push_entry(
            build_entry("attachments", "insert", payload, payload["id"])
        )
        assert result["status"] == "accepted", result
        return payload["id"]

    return push_metadata


@pytest.fixture
def uploaded_id(technician_client, push_attachment):
    attachment_id = push_attachment()
    assert technician_client.upload_file(attachment_id, CONTENT).status_code == 201
    return attachment_id


def test_uploaded_bytes_are_returned_to_another_member(uploaded_id, safety_manager_client):
    assert safety_manager_client.get(f"/attachments/{uploaded_id}").data == CONTENT


def test_upload_marks_the_row_uploaded(organisation, uploaded_id):
    assert organisation.get_row(Attachment, uploaded_id).upload_state is UploadState.UPLOADED


def test_repeated_upload_returns_200(technician_client, uploaded_id):
    assert technician_client.upload_file(uploaded_id, CONTENT).status_code == 200


def test_range_request_returns_part_of_the_file(technician_client, uploaded_id):
    response = technician_client.get(f"/attachments/{uploaded_id}", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_bytes_that_differ_from_the_row_are_refused(technician_client, push_attachment):
    response = technician_client.upload_file(push_attachment(), b"01234")

    assert response.json["code"] == "hash_mismatch"


def test_file_over_the_limit_returns_413(technician_client, push_attachment):
    content = bytes(MAX_FILE_BYTES + 1)

    response = technician_client.upload_file(push_attachment(content, size_bytes=1), content)

    assert response.status_code == 413


def test_file_at_the_limit_is_stored(technician_client, push_attachment):
    content = bytes(MAX_FILE_BYTES)

    assert technician_client.upload_file(push_attachment(content), content).status_code == 201


def test_upload_succeeds_after_the_intervention_closed(
    organisation, technician_client, intervention, push_attachment
):
    attachment_id = push_attachment()
    organisation.update_row(Intervention, intervention.id, status=InterventionStatus.CLOSED)

    assert technician_client.upload_file(attachment_id, CONTENT).status_code == 201


def test_file_of_another_organisation_is_not_found(other_organisation, uploaded_id):
    response = other_organisation.create_client(Role.ADMIN).get(f"/attachments/{uploaded_id}")

    assert response.json["code"] == "not_found"


def test_priced_file_is_withheld_from_a_safety_manager(
    organisation, safety_manager_client, uploaded_id
):
    organisation.update_row(Attachment, uploaded_id, is_priced=True)

    assert safety_manager_client.get(f"/attachments/{uploaded_id}").status_code == 404


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml"])
def test_active_content_is_served_as_opaque_bytes(technician_client, push_attachment, mime_type):
    attachment_id = push_attachment(mime_type=mime_type)
    technician_client.upload_file(attachment_id, CONTENT)

    response = technician_client.get(f"/attachments/{attachment_id}")

    assert response.mimetype == "application/octet-stream"


def test_file_name_is_sanitised_in_the_header(technician_client, push_attachment):
    attachment_id = push_attachment(file_name='../a"\r\nb.jpg')
    technician_client.upload_file(attachment_id, CONTENT)

    response = technician_client.get(f"/attachments/{attachment_id}")

    assert response.headers["Content-Disposition"] == "attachment; filename=a_b.jpg"
