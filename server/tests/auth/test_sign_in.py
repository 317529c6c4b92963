from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.codes import get_emailed_code, get_incorrect_code
from totealong.auth.models import VerificationCode
from totealong.auth.tasks import delete_expired_codes
from totealong.core.clock import get_current_time
from totealong.core.database import db

EMAIL = "ana@example.com"


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


def request_code(client, email=EMAIL, **fields):
    client.post("/auth/codes", json={"email": email, **fields})
    return get_emailed_code()


def submit_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/session", json={"email": email, "code": code, **fields})


def submit_incorrect_codes(client, code, attempt_count):
    for _ in range(attempt_count):
        submit_code(client, get_incorrect_code(code))


def test_emailed_code_gives_token_that_authorizes_requests(client):
    token = submit_code(client, request_code(client)).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_email_matches_account_regardless_of_case_and_whitespace(client, owner):
    email = f" {owner.email.upper()} "

    response = submit_code(client, request_code(client, email), email)

    assert response.json["user"]["id"] == str(owner.id)


def test_new_account_takes_requested_language(client):
    response = submit_code(client, request_code(client), language="es")

    assert response.json["user"]["language"] == "es"


def test_code_is_emailed_in_requested_language(client, gateways):
    code = request_code(client, language="es")

    assert gateways.mail.emails[0]["body"].startswith(f"Escribe {code} en la app")


def test_html_email_displays_the_code(client, gateways):
    code = request_code(client)

    assert f">{code}<" in gateways.mail.emails[0]["htmlBody"]


def test_response_does_not_reveal_whether_account_exists(client, owner):
    known = client.post("/auth/codes", json={"email": owner.email})
    unknown = client.post("/auth/codes", json={"email": "nobody@example.com"})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json) == (202, {})


@pytest.mark.parametrize("email", ["", "ana", "ana@example", "a@example.com\nBcc: b@example.com"])
def test_malformed_email_returns_422(client, email):
    assert client.post("/auth/codes", json={"email": email}).status_code == 422


def test_code_is_stored_hashed(client):
    code = request_code(client)

    assert db.session.scalars(select(VerificationCode.code_hash)).one() != code


def test_code_works_once(client):
    code = request_code(client)
    submit_code(client, code)

    assert submit_code(client, code).json["code"] == "codeExpired"


def test_code_expires_after_ten_minutes(client, time_machine):
    code = request_code(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=10, seconds=1))

    assert submit_code(client, code).json["code"] == "codeExpired"


def test_code_is_rejected_for_another_email(client, owner):
    assert submit_code(client, request_code(client), owner.email).status_code == 400


def test_correct_code_is_accepted_on_fifth_attempt(client):
    code = request_code(client)
    submit_incorrect_codes(client, code, 4)

    assert submit_code(client, code).status_code == 200


def test_correct_code_is_rejected_on_sixth_attempt(client):
    code = request_code(client)
    submit_incorrect_codes(client, code, 5)

    assert submit_code(client, code).json["code"] == "tooManyCodeAttempts"


def test_resend_does_not_reset_attempt_count(client):
    submit_incorrect_codes(client, request_code(client), 5)

    assert submit_code(client, request_code(client)).json["code"] == "tooManyCodeAttempts"


def test_lockout_ends_after_fifteen_minutes(client, time_machine):
    submit_incorrect_codes(client, request_code(client), 5)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert submit_code(client, request_code(client)).status_code == 200


def test_concurrent_attempts_do_not_exceed_attempt_limit(app, client):
    incorrect_code = get_incorrect_code(request_code(client))

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda _: submit_code(app.test_client(), incorrect_code), range(24)
        )

    assert [response.json["code"] for response in responses].count("codeIncorrect") == 5


def test_code_requests_are_limited_per_email(client):
    responses = [client.post("/auth/codes", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_code_requests_are_limited_per_client(client):
    emails = [f"user{index}@example.com" for index in range(101)]

    responses = [client.post("/auth/codes", json={"email": email}) for email in emails]

    assert [response.status_code for response in responses] == [202] * 100 + [429]


def test_cleanup_deletes_expired_code(client, time_machine):
    request_code(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    delete_expired_codes()

    assert db.session.scalars(select(VerificationCode)).all() == []


def test_cleanup_does_not_end_lockout(client, time_machine):
    submit_incorrect_codes(client, request_code(client), 5)
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    delete_expired_codes()

    assert db.session.scalars(select(VerificationCode.failure_count)).all() == [5]
