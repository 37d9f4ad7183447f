import logging
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from roundbook.database.base import db
from roundbook.database.models import SignInCode, User
from tests.support.accounts import (
    create_anonymous_client,
    create_unique_email,
    extract_code,
    get_mail_body,
)


@pytest.fixture
def client(app):
    return create_anonymous_client(app)


@pytest.fixture
def email():
    return create_unique_email()


@pytest.fixture
def clock():
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller


@pytest.fixture
def request_code(client, mailbox, task_runner):
    def request_mailed_code(email, **options):
        assert client.post("/auth/codes", json={"email": email}, **options).status_code == 202
        task_runner.run_queued_tasks()
        return extract_code(mailbox.messages[-1])

    return request_mailed_code


def submit_code(client, email, code):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def build_incorrect_code(code):
    return "000000" if code != "000000" else "111111"


def test_new_address_signs_in_without_user_or_organisation(client, email, request_code):
    session = submit_code(client, email, request_code(email)).json

    assert (session["user"], session["organisation"], session["invitations"]) == (None, None, [])


def test_member_signs_in_with_any_letter_case(client, technician_client, request_code):
    email = technician_client.user.email

    session = submit_code(client, email.upper(), request_code(email.title())).json

    assert session["user"]["id"] == str(technician_client.user.id)


def test_safety_manager_signs_in_without_receiving_rates(
    client, safety_manager_client, request_code
):
    email = safety_manager_client.user.email

    organisation = submit_code(client, email, request_code(email)).json["organisation"]

    assert (organisation["tax_rate_pct"], organisation["labour_rate_minor"]) == (None, None)


def test_deactivated_member_cannot_sign_in(client, organisation, technician_client, request_code):
    user = technician_client.user
    organisation.update_row(User, user.id, active=False)

    response = submit_code(client, user.email, request_code(user.email))

    assert response.json["code"] == "account_deactivated"


def test_known_and_unknown_addresses_get_the_same_response(client, email, technician_client):
    known = client.post("/auth/codes", json={"email": technician_client.user.email})
    unknown = client.post("/auth/codes", json={"email": email})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_is_not_stored_in_clear_text(app, email, request_code):
    code = request_code(email)

    with app.app_context():
        assert code not in db.session.get(SignInCode, email).code_hash


def test_code_is_not_logged(client, email, request_code, caplog):
    caplog.set_level(logging.INFO)

    code = request_code(email)
    submit_code(client, email, code)

    assert "send_sign_in_code" in caplog.text
    assert not re.search(rf"\b{code}\b", caplog.text)


def test_concurrent_submissions_of_one_code_start_one_session(app, email, request_code):
    code = request_code(email)

    with ThreadPoolExecutor(6) as pool:
        responses = pool.map(
            lambda _: submit_code(create_anonymous_client(app), email, code), range(6)
        )

    assert sorted(response.status_code for response in responses) == [200, *[401] * 5]


def test_code_expires_after_ten_minutes(client, email, request_code, clock):
    code = request_code(email)
    clock.shift(timedelta(minutes=10))

    assert submit_code(client, email, code).json["code"] == "sign_in_code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, email, request_code, failure_count, expected_status):
    code = request_code(email)
    for _ in range(failure_count):
        submit_code(client, email, build_incorrect_code(code))

    assert submit_code(client, email, code).status_code == expected_status


def test_second_code_within_thirty_seconds_is_refused(client, email, request_code):
    request_code(email)

    response = client.post("/auth/codes", json={"email": email})

    assert response.json["code"] == "sign_in_code_requested_too_soon"
    assert 0 < response.json["details"]["retry_after_seconds"] <= 30


def test_new_code_after_thirty_seconds_restores_the_attempts(client, email, request_code, clock):
    first_code = request_code(email)
    for _ in range(5):
        submit_code(client, email, build_incorrect_code(first_code))
    clock.shift(timedelta(seconds=30))

    assert submit_code(client, email, request_code(email)).status_code == 200


def test_eleventh_code_in_an_hour_is_refused_from_any_client(app, email, clock):
    responses = []
    for _ in range(11):
        responses.append(create_anonymous_client(app).post("/auth/codes", json={"email": email}))
        clock.shift(timedelta(seconds=30))

    assert [response.status_code for response in responses] == [*[202] * 10, 429]


def test_one_client_is_limited_across_addresses(client):
    responses = [submit_code(client, create_unique_email(), "123456") for _ in range(61)]

    assert [response.status_code for response in responses] == [*[401] * 60, 429]


def test_mail_follows_the_requested_language(email, request_code, mailbox):
    request_code(email, headers={"Accept-Language": "ar"})

    assert '<html lang="ar" dir="rtl">' in get_mail_body(mailbox.messages[0], "html")


def test_sign_out_revokes_the_token(technician_client):
    technician_client.send_request("DELETE", "/auth/sessions/current")

    assert technician_client.get("/auth/sessions/current").status_code == 401


def test_clean_up_deletes_only_expired_codes(app, request_code, task_runner, clock):
    expired_email, current_email = create_unique_email(), create_unique_email()
    request_code(expired_email)
    clock.shift(timedelta(minutes=10))
    request_code(current_email)

    task_runner.run_task("delete_expired_credentials")

    with app.app_context():
        assert db.session.get(SignInCode, expired_email) is None
        assert db.session.get(SignInCode, current_email) is not None
