"""Factories for list entries, households and board pins, and calls to their endpoints."""

from uuid import uuid4

from tests.support.factories import ModelFactory
from totealong.board.models import BoardPin
from totealong.shopping_list.models import Household, ListEntry


class ListEntryFactory(ModelFactory):
    class Meta:
        model = ListEntry

    text = "Milk"


class HouseholdFactory(ModelFactory):
    class Meta:
        model = Household


class BoardPinFactory(ModelFactory):
    class Meta:
        model = BoardPin

    text = "Stamps"


def post_entries(client, *texts, **fields):
    entries = [{"id": str(uuid4()), "text": text, **fields} for text in texts]
    return client.post("/list", json={"entries": entries})


def get_entries(client):
    return client.get("/list").json["entries"]


def get_entry_texts(client):
    return [entry["text"] for entry in get_entries(client)]


def get_pins(client):
    return client.get("/board").json["pins"]


def post_pin(client, circle, text="Stamps", **fields):
    pin = {"id": uuid4(), "circleId": circle.id, "text": text, **fields}
    return client.post("/board", json=pin)


def post_invitation(client, invitee):
    return client.post("/households", json={"id": uuid4(), "inviteeId": invitee.id})
