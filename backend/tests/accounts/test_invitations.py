import pytest

from roundbook.database.models import Invitation
from tests.support.accounts import create_newcomer_client, create_unique_email, get_mail_body
from tests.support.organisation import Organisation


@pytest.fixture
def email():
    return create_unique_email()


@pytest.fixture
def invitee_client(app, email):
    return create_newcomer_client(app, email)


def send_invitation(client, email, role="technician"):
    return client.post("/invitations", json={"email": email, "name": "Alex Kim", "role": role})


@pytest.fixture
def invitation_path(admin_client, email):
    return f"/invitations/{send_invitation(admin_client, email).json['id']}"


def test_invitee_sees_the_invitation_and_is_not_yet_a_member(invitee_client, invitation_path):
    session = invitee_client.get("/auth/sessions/current").json

    [invitation] = session["invitations"]
    assert invitation["organisation_name"] == "Northlight Fire Services"
    assert session["user"] is None


def test_accepting_joins_with_the_invited_role(organisation, invitee_client, invitation_path):
    session = invitee_client.post(f"{invitation_path}/accept").json

    assert session["organisation"]["id"] == str(organisation.id)
    assert (session["user"]["name"], session["user"]["role"]) == ("Alex Kim", "technician")


def test_repeated_acceptance_returns_the_same_user(invitee_client, invitation_path):
    first, second = (invitee_client.post(f"{invitation_path}/accept").json for _ in range(2))

    assert second["user"] == first["user"]


def test_declined_invitation_is_no_longer_offered(invitee_client, invitation_path):
    assert invitee_client.post(f"{invitation_path}/decline").json["invitations"] == []


def test_revoked_invitation_cannot_be_accepted(admin_client, invitee_client, invitation_path):
    admin_client.post(f"{invitation_path}/revoke")

    response = invitee_client.post(f"{invitation_path}/accept")

    assert response.json["code"] == "invitation_not_pending"


def test_another_address_cannot_accept(app, invitation_path):
    other_client = create_newcomer_client(app, create_unique_email())

    assert other_client.post(f"{invitation_path}/accept").status_code == 404


def test_another_organisation_cannot_revoke(other_organisation, invitation_path):
    other_admin_client = other_organisation.create_client("admin")

    assert other_admin_client.post(f"{invitation_path}/revoke").status_code == 404


def test_member_of_another_organisation_cannot_accept(admin_client, other_organisation):
    member_client = other_organisation.create_client("technician")
    invitation_id = send_invitation(admin_client, member_client.user.email).json["id"]

    response = member_client.post(f"/invitations/{invitation_id}/accept")

    assert response.json["code"] == "already_in_organisation"


def test_only_an_admin_invites(dispatcher_client, email):
    assert send_invitation(dispatcher_client, email).status_code == 403


def test_existing_member_is_not_invited(admin_client, technician_client):
    response = send_invitation(admin_client, technician_client.user.email)

    assert response.json["code"] == "already_member"


def test_inviting_again_updates_the_pending_invitation(organisation, admin_client, email):
    send_invitation(admin_client, email, "technician")
    send_invitation(admin_client, email, "dispatcher")

    assert [invitation.role for invitation in organisation.get_rows(Invitation)] == ["dispatcher"]


def test_sixth_mail_to_one_address_in_a_day_is_refused(admin_client, email):
    status_codes = [send_invitation(admin_client, email).status_code for _ in range(6)]

    assert status_codes == [*[201] * 5, 429]


def test_organisation_name_stays_text_in_the_mail(app, email, mailbox, task_runner):
    admin_client = Organisation(app, name="A&B <Nord>\nLtd").create_client("admin")

    send_invitation(admin_client, email)
    task_runner.run_queued_tasks()

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (email, "Join A&B <Nord> Ltd on Roundbook")
    assert "A&amp;B &lt;Nord&gt;" in get_mail_body(message, "html")
