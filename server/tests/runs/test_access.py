import pytest

from tests.support.clients import connect_socket
from tests.support.factories import BlockFactory, create_circle
from tests.support.responses import get_error, get_synced
from tests.support.run_api import patch_item, patch_request, patch_run, post_items, post_run
from tests.support.runs import create_run


@pytest.fixture
def second_circle(owner, stranger):
    """A circle whose member `stranger` shares no circle with `member`."""
    return create_circle(owner, stranger, name="Family")


@pytest.fixture
def block(owner, member):
    BlockFactory(blocker_id=member.id, blocked_id=owner.id)


def test_item_of_finished_run_returns_404_to_stranger(owner_client, stranger_client, run, item):
    patch_run(owner_client, run, status="done")

    assert patch_item(stranger_client, item, checked=True).status_code == 404


def test_requester_outside_posted_circles_cannot_add_items(
    owner_client, stranger_client, stranger, run, second_circle
):
    post_items(owner_client, run, "Stamps", requesterId=stranger.id)

    assert post_items(stranger_client, run, "Eggs").status_code == 403


def test_id_of_another_users_item_returns_409(other_member_client, run, item):
    response = post_items(other_member_client, run, {"id": item["id"], "text": "Caviar"})

    assert get_error(response) == (409, "alreadyExists")


@pytest.mark.parametrize("changes", [{"checked": True}, {"priceCents": 1}, {"soldOut": True}])
def test_runner_only_item_field_returns_403_to_requester(member_client, item, changes):
    assert patch_item(member_client, item, **changes).status_code == 403


def test_other_member_receives_only_run_events(
    owner_client, member_client, other_member_client, run
):
    socket = connect_socket(other_member_client.token)

    (item,) = post_items(member_client, run, "Eggs").json["items"]
    patch_item(owner_client, item, checked=True, priceCents=449)
    patch_run(owner_client, run, status="done")
    patch_request(owner_client, item["requestId"], status="delivered")

    assert {name for name, _payload in socket.pop_events()} == {"run:update"}


def test_other_members_snapshot_omits_request(other_member_client, item):
    assert item["requestId"] not in other_member_client.get("/sync").text


def test_tax_is_hidden_from_members(owner_client, member_client, run):
    socket = connect_socket(member_client.token)

    patch_run(owner_client, run, taxCents=700)

    payloads = socket.pop_payloads("run:update") + get_synced(member_client, "runs")
    assert [payload["taxCents"] for payload in payloads] == [None, None]


def test_friend_outside_posted_circles_receives_nothing(
    owner_client, stranger_client, circle, second_circle
):
    socket = connect_socket(stranger_client.token)

    post_run(owner_client, circle)

    assert (socket.pop_events(), get_synced(stranger_client, "runs")) == ([], [])


def test_blocked_member_receives_nothing(owner_client, member_client, circle, block):
    socket = connect_socket(member_client.token)

    post_run(owner_client, circle)

    assert (socket.pop_events(), get_synced(member_client, "runs")) == ([], [])


def test_list_from_blocked_member_returns_404(member_client, run, block):
    assert post_items(member_client, run, "Eggs").status_code == 404


def test_run_in_two_circles_reveals_nothing_of_other_circle(
    owner_client, member_client, stranger_client, owner, member, circle, second_circle
):
    run = create_run(owner, circle, second_circle)
    socket = connect_socket(stranger_client.token)

    (item,) = post_items(member_client, run, "Eggs").json["items"]
    patch_item(owner_client, item, checked=True)

    received_text = str(socket.pop_events()) + stranger_client.get("/sync").text
    private_values = [str(circle.id), circle.name, str(member.id), member.display_name, "Eggs"]
    assert str(run.id) in received_text
    assert [value for value in private_values if value in received_text] == []
