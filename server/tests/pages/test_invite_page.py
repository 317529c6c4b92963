import re
from datetime import timedelta

import pytest

from tests.support.factories import create_circle
from tests.support.invites import create_invite


def test_page_names_circle_and_inviter(anonymous_client, invite):
    html = anonymous_client.get(invite["url"]).text

    assert "<h1>Join Maple Street</h1>" in html
    assert "Ana invited you" in html


@pytest.mark.parametrize("suffix", ["/", ".", ")."])
def test_page_ignores_trailing_punctuation(anonymous_client, invite, suffix):
    assert anonymous_client.get(invite["url"] + suffix).status_code == 200


def test_page_ignores_letter_case_of_token(anonymous_client, invite):
    assert anonymous_client.get(f"/invite/{invite['token'].upper()}").status_code == 200


def test_page_names_no_other_member(anonymous_client, invite):
    assert "Rosa" not in anonymous_client.get(invite["url"]).text


def test_page_links_to_app(anonymous_client, invite):
    assert (
        f'href="totealong://invite/{invite["token"]}"' in anonymous_client.get(invite["url"]).text
    )


@pytest.mark.parametrize(
    ("query", "accept_language", "heading"),
    [
        ("", "es-MX", "Únete a Maple Street"),
        ("", "es-US,es;q=0.9,en;q=0.8", "Únete a Maple Street"),
        ("", "es-US,en;q=0.8", "Únete a Maple Street"),
        ("?lang=es", "en-US", "Únete a Maple Street"),
        ("?lang=fr", "fr", "Join Maple Street"),
    ],
)
def test_page_follows_requested_language(anonymous_client, invite, query, accept_language, heading):
    response = anonymous_client.get(
        invite["url"] + query, headers={"Accept-Language": accept_language}
    )

    assert f"<h1>{heading}</h1>" in response.text


def test_circle_name_is_escaped(anonymous_client, owner, owner_client):
    invite = create_invite(owner_client, create_circle(owner, name='"><b>100%</b> {{ 7 }}'))

    html = anonymous_client.get(invite["url"]).text

    assert "<b>" not in html
    assert "Join &#34;&gt;&lt;b&gt;100%&lt;/b&gt; {{ 7 }}" in html


@pytest.fixture
def expired_page(anonymous_client, invite, time_machine):
    time_machine.move_to(timedelta(days=31))
    return anonymous_client.get(invite["url"])


def test_expired_page_asks_for_new_invite(expired_page):
    assert expired_page.status_code == 410
    assert "Ask for a new invite" in expired_page.text


def test_expired_page_does_not_name_circle(expired_page):
    assert "Maple Street" not in expired_page.text


def test_page_does_not_leak_token_as_referrer(anonymous_client, invite):
    assert anonymous_client.get(invite["url"]).headers["Referrer-Policy"] == "no-referrer"


def test_every_asset_of_page_is_served(anonymous_client, invite):
    asset_paths = re.findall(r'"(/assets/[^"]+)"', anonymous_client.get(invite["url"]).text)

    assert {anonymous_client.get(path).status_code for path in asset_paths} == {200}
