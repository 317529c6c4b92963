from dataclasses import replace

import pytest

from tests.support.clients import create_client
from tests.support.codes import get_incorrect_code, get_sms_code
from tests.support.factories import UserFactory
from totealong.users.phone_numbers import normalize_phone_number

PHONE_NUMBER = "(415) 555-0134"


def request_code(client, phone_number=PHONE_NUMBER):
    return client.post("/me/phone/codes", json={"phoneNumber": phone_number})


def submit_code(client, code, phone_number=PHONE_NUMBER):
    return client.put("/me/phone", json={"phoneNumber": phone_number, "code": code})


def verify_number(client):
    request_code(client)
    return submit_code(client, get_sms_code())


@pytest.fixture
def no_sms_gateway(app, gateways):
    app.extensions["gateways"] = replace(gateways, sms=None)


@pytest.mark.parametrize("text", ["(415) 555-0134", "415.555.0134", "+1 415 555 0134"])
def test_number_formats_normalize_to_e164(text):
    assert normalize_phone_number(text) == "+14155550134"


@pytest.mark.parametrize("text", ["555-0134", "hello", "+"])
def test_incomplete_number_is_rejected(owner_client, text):
    assert request_code(owner_client, text).json["code"] == "phoneNumberIncomplete"


@pytest.mark.parametrize(
    "text", ["+44 7400 123456", "416 555 0134", "876 210 1234"], ids=["UK", "Canada", "Jamaica"]
)
def test_number_outside_us_is_rejected(owner_client, text):
    assert request_code(owner_client, text).json["code"] == "phoneNumberOutsideUs"


@pytest.mark.parametrize(
    "text", ["787 234 5678", "299 555 0134"], ids=["Puerto Rico", "unknown area code"]
)
def test_number_that_can_be_in_us_is_accepted(owner_client, text):
    assert request_code(owner_client, text).status_code == 202


def test_verified_number_shows_last_digits(owner_client):
    assert verify_number(owner_client).json["phoneLastDigits"] == "0134"


def test_incorrect_code_is_rejected(owner_client):
    request_code(owner_client)

    response = submit_code(owner_client, get_incorrect_code(get_sms_code()))

    assert response.json["code"] == "codeIncorrect"


def test_code_does_not_verify_another_number(owner_client):
    request_code(owner_client)

    assert submit_code(owner_client, get_sms_code(), "415 555 0199").status_code == 400


def test_code_does_not_work_for_another_account(owner_client, member_client):
    request_code(owner_client)

    assert submit_code(member_client, get_sms_code()).status_code == 400


def test_previous_owner_loses_number(owner_client, member_client):
    verify_number(owner_client)

    verify_number(member_client)

    assert owner_client.get("/me").json["phoneLastDigits"] is None


def test_number_can_be_removed(owner_client):
    verify_number(owner_client)

    assert owner_client.delete("/me/phone").json["phoneLastDigits"] is None


def test_sms_codes_are_limited_per_user(owner_client):
    responses = [request_code(owner_client, f"415 555 010{digit}") for digit in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


def test_sms_codes_are_limited_per_number(owner_client, member_client):
    for _ in range(5):
        request_code(owner_client)

    assert request_code(member_client).status_code == 429


def test_sixty_users_on_one_ip_address_get_email_and_sms_codes(anonymous_client):
    responses = []

    for index, user in enumerate(UserFactory.create_batch(60)):
        responses.append(anonymous_client.post("/auth/codes", json={"email": user.email}))
        responses.append(request_code(create_client(user), f"415 555 01{index:02}"))

    assert {response.status_code for response in responses} == {202}


def test_profile_reports_missing_sms_gateway(owner_client, no_sms_gateway):
    assert owner_client.get("/me").json["canVerifyPhone"] is False


def test_code_request_returns_409_without_sms_gateway(owner_client, no_sms_gateway):
    assert request_code(owner_client).status_code == 409


def test_copy_of_an_incorrect_attempt_is_not_reported_as_applied(owner_client):
    request_code(owner_client)
    incorrect_code = get_incorrect_code(get_sms_code())
    owner_client.environ_base["HTTP_IDEMPOTENCY_KEY"] = "same-key"
    submit_code(owner_client, incorrect_code)

    assert submit_code(owner_client, incorrect_code).json["code"] == "codeIncorrect"
