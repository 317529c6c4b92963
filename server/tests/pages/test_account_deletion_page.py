from tests.support.codes import get_emailed_code, get_incorrect_code
from tests.support.outages import simulate_redis_outage


def request_code(client, email):
    client.post("/account-deletion", data={"email": email})
    return get_emailed_code()


def submit_code(client, email, code):
    return client.post("/account-deletion/confirmation", data={"email": email, "code": code})


def test_emailed_code_deletes_account(anonymous_client, owner, owner_client):
    response = submit_code(
        anonymous_client, owner.email, request_code(anonymous_client, owner.email)
    )

    assert "Your account is deleted" in response.text
    assert owner_client.get("/me").status_code == 401


def test_incorrect_code_keeps_account(anonymous_client, owner, owner_client):
    code = get_incorrect_code(request_code(anonymous_client, owner.email))

    response = submit_code(anonymous_client, owner.email, code)

    assert "Check the latest email" in response.text
    assert owner_client.get("/me").status_code == 200


def test_sign_in_code_does_not_delete_account(anonymous_client, owner):
    anonymous_client.post("/auth/codes", json={"email": owner.email})

    assert submit_code(anonymous_client, owner.email, get_emailed_code()).status_code == 400


def test_unknown_email_is_reported_only_after_code(anonymous_client):
    email = "nobody@example.com"

    response = submit_code(anonymous_client, email, request_code(anonymous_client, email))

    assert "Nothing to delete" in response.text


def test_invalid_email_is_returned_escaped(anonymous_client):
    response = anonymous_client.post("/account-deletion", data={"email": '"><b>'})

    assert (response.status_code, "&#34;&gt;&lt;b&gt;" in response.text) == (422, True)


def test_rate_limit_is_shown_as_page(anonymous_client, owner):
    for _ in range(5):
        request_code(anonymous_client, owner.email)

    response = anonymous_client.post("/account-deletion", data={"email": owner.email})

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_page_is_translated(anonymous_client):
    assert "Elimina tu cuenta" in anonymous_client.get("/account-deletion?lang=es").text


def test_page_says_when_a_code_cannot_be_sent(anonymous_client, owner):
    with simulate_redis_outage():
        response = anonymous_client.post("/account-deletion?lang=es", data={"email": owner.email})

    assert "No pudimos enviar el código" in response.text
