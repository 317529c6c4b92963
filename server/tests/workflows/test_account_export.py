from tests.support.chat import ChatClient
from tests.support.run_api import post_surprise
from tests.support.settlements import create_done_run


def export_records(client):
    return client.get("/me/export").json["records"]


def test_export_contains_profile(owner, owner_client):
    assert owner_client.get("/me/export").json["profile"]["email"] == owner.email


def test_export_contains_only_own_messages(owner, owner_client, member, circle):
    ChatClient(owner, "circle", circle.id).send_message("From Ana")
    ChatClient(member, "circle", circle.id).send_message("From Rosa")

    assert [message["body"] for message in export_records(owner_client)["messages"]] == ["From Ana"]


def test_export_contains_settlement_amounts(owner, member, member_client):
    create_done_run(owner, {member: [449]})

    (settlement,) = export_records(member_client)["settlements"]

    assert settlement["netCents"] == 449


def test_export_does_not_reveal_undelivered_surprise(owner_client, member, member_client, circle):
    records = export_records(member_client)

    assert post_surprise(owner_client, member).status_code == 201
    assert export_records(member_client) == records
