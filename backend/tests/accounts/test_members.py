from concurrent.futures import ThreadPoolExecutor

import pytest

from roundbook.database.models import User
from tests.support.client import build_entry


def push_update(client, user, **payload):
    return client.push_entry(build_entry("users", "update", payload, user.id))


def test_member_updates_their_own_profile(organisation, technician_client):
    push_update(technician_client, technician_client.user, name="Samir", language="ar")

    user = organisation.get_row(User, technician_client.user.id)
    assert (user.name, user.language) == ("Samir", "ar")


def test_member_cannot_update_another_profile(technician_client, dispatcher_client):
    result = push_update(technician_client, dispatcher_client.user, name="Renamed")

    assert result["error"]["code"] == "forbidden"


def test_member_cannot_change_their_own_role(dispatcher_client):
    result = push_update(dispatcher_client, dispatcher_client.user, role="admin")

    assert result["error"]["code"] == "forbidden"


def test_admin_cannot_reach_another_organisations_member(admin_client, other_organisation):
    other_user = other_organisation.create_client("technician").user

    assert push_update(admin_client, other_user, active=False)["error"]["code"] == "not_found"


def test_role_change_applies_to_the_existing_token(admin_client, technician_client):
    push_update(admin_client, technician_client.user, role="safety_manager")

    session = technician_client.get("/auth/sessions/current").json

    assert session["user"]["role"] == "safety_manager"


def test_deactivation_refuses_the_token(admin_client, technician_client):
    push_update(admin_client, technician_client.user, active=False)

    assert technician_client.get("/sync/pull").status_code == 401


def test_reactivation_does_not_restore_old_tokens(admin_client, technician_client):
    push_update(admin_client, technician_client.user, active=False)

    push_update(admin_client, technician_client.user, active=True)

    assert technician_client.get("/sync/pull").status_code == 401


@pytest.mark.parametrize("payload", [{"role": "dispatcher"}, {"active": False}])
def test_last_active_admin_stays_one(organisation, admin_client, payload):
    result = push_update(admin_client, admin_client.user, **payload)

    user = organisation.get_row(User, admin_client.user.id)
    assert result["error"]["code"] == "last_admin"
    assert (user.role, user.active) == ("admin", True)


def test_two_admins_stepping_down_at_once_leave_one(organisation):
    clients = [organisation.create_client("admin") for _ in range(2)]

    with ThreadPoolExecutor(2) as pool:
        list(pool.map(lambda client: push_update(client, client.user, role="technician"), clients))

    assert sorted(user.role for user in organisation.get_rows(User)) == ["admin", "technician"]
