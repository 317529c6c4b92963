from uuid import uuid4

from tests.support.chat import ChatClient


def export_records(client):
    return client.get("/me/export").json["records"]


def test_export_contains_profile(owner, owner_client):
    assert owner_client.get("/me/export").json["profile"]["email"] == owner.email


def test_export_contains_only_own_messages(owner, owner_client, member, circle):
    ChatClient(owner, "circle", circle.id).send_message("From Ana")
    ChatClient(member, "circle", circle.id).send_message("From Rosa")

    assert [message["body"] for message in export_records(owner_client)["messages"]] == ["From Ana"]


def test_export_contains_settlement_amounts(owner_client, member_client, circle):
    run_id, item_id = str(uuid4()), str(uuid4())
    run = {"id": run_id, "chainName": "Corner Market", "etaMinutes": 10}
    owner_client.post("/runs", json={**run, "circleIds": [str(circle.id)]})
    member_client.post(f"/runs/{run_id}/requests", json={"items": [{"id": item_id, "text": "Tea"}]})
    owner_client.patch(f"/items/{item_id}", json={"checked": True, "priceCents": 449})
    owner_client.patch(f"/runs/{run_id}", json={"status": "done"})

    (settlement,) = export_records(member_client)["settlements"]

    assert settlement["netCents"] == 449


def test_export_does_not_reveal_undelivered_surprise(owner_client, member, member_client, circle):
    records = export_records(member_client)
    surprise = {"id": str(uuid4()), "recipientId": str(member.id), "text": "Latte"}

    assert owner_client.post("/surprises", json=surprise).status_code == 201
    assert export_records(member_client) == records
