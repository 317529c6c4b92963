"""The exact pushes of whole runs. Ana runs, Rosa reads Spanish, and Dan sends no list."""

from types import SimpleNamespace

import pytest

from tests.support.factories import create_circle
from tests.support.run_api import (
    patch_item,
    patch_request,
    patch_run,
    post_items,
    post_run,
    post_surprise,
)


@pytest.fixture
def pop_pushes(gateways, owner, member, other_member):
    """Return a function that removes the pushes, as sorted (name, kind, title, body) tuples."""
    name_by_id = {str(user.id): user.display_name for user in (owner, member, other_member)}

    def pop_recorded_pushes():
        pushes = [
            (
                name_by_id[push["userId"]],
                push["kind"],
                push["payload"]["title"],
                push["payload"]["body"],
            )
            for push in gateways.push.notifications
        ]
        gateways.push.notifications.clear()
        return sorted(pushes)

    return pop_recorded_pushes


@pytest.fixture
def run(owner, member, other_member, circle, owner_client, member_client):
    member_client.patch("/me", json={"language": "es"})
    circles = [circle, create_circle(owner, member, name="Family")]
    return SimpleNamespace(id=post_run(owner_client, *circles).json["id"])


def test_whole_run_notifies_once_per_event_in_each_language(
    run, owner_client, member_client, pop_pushes
):
    post_items(owner_client, run, "Coffee")
    request = post_items(member_client, run, "Eggs", "Bread", "Milk").json
    post_items(member_client, run, "Limes")
    patch_run(owner_client, run, status="arrived")
    for item in request["items"]:
        patch_item(owner_client, item, checked=True, priceCents=200)
    patch_run(owner_client, run, status="done")
    patch_request(owner_client, request["id"], status="delivered")

    assert pop_pushes() == [
        ("Ana", "listAdded", "Rosa sent you a list", "1 item from Corner Market"),
        ("Ana", "listAdded", "Rosa sent you a list", "3 items from Corner Market"),
        (
            "Dan",
            "runLive",
            "Ana is heading to Corner Market",
            "There in about 30 min. Need anything?",
        ),
        ("Rosa", "delivered", "Ana entregó tus cosas", "Mira tu recibo de Corner Market."),
        ("Rosa", "runLive", "Ana va a Corner Market", "Llega en unos 30 min. ¿Necesitas algo?"),
    ]


def test_cancelled_run_nudges_only_its_requesters(run, owner_client, member_client, pop_pushes):
    post_items(member_client, run, "Eggs")
    pop_pushes()

    patch_run(owner_client, run, status="cancelled")

    assert pop_pushes() == [
        ("Rosa", "nudge", "Ana ya no va a Corner Market", "Tus artículos volvieron a Mi lista.")
    ]


def test_delivered_surprise_does_not_name_the_item(run, member, owner_client, pop_pushes):
    pop_pushes()
    surprise = post_surprise(owner_client, member).json

    patch_request(owner_client, surprise["id"], status="delivered")

    assert pop_pushes() == [
        ("Rosa", "delivered", "Ana te trajo una sorpresa", "Toca para ver qué es.")
    ]
