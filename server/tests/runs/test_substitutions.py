import pytest

from tests.support.clients import connect_socket
from tests.support.notifications import list_topics
from tests.support.responses import get_error
from tests.support.run_api import patch_item


def patch_proposal(client, item, proposal_text, proposal_status="accepted"):
    body = {"proposalText": proposal_text, "proposalStatus": proposal_status}
    return client.patch(f"/items/{item['id']}/proposal", json=body)


@pytest.mark.parametrize(
    ("preference", "expected_topics"),
    [("ask", ["soldOutQuestion"]), ("similar", []), ("skip", []), (None, [])],
)
def test_sold_out_notifies_only_requester_who_chose_ask(
    owner_client, member_client, member, item, preference, expected_topics
):
    patch_item(member_client, item, soldOutPreference=preference)

    patch_item(owner_client, item, soldOut=True)

    assert list_topics(member) == expected_topics


@pytest.mark.parametrize("changes", [{"priceCents": 100}, {"text": "Brown eggs"}])
def test_runner_edit_does_not_repeat_sold_out_question(owner_client, member, item, changes):
    patch_item(owner_client, item, soldOutPreference="ask", soldOut=True)

    patch_item(owner_client, item, **changes)

    assert list_topics(member) == ["soldOutQuestion"]


def test_new_proposal_repeats_sold_out_question(owner_client, member, item):
    patch_item(owner_client, item, soldOutPreference="ask", soldOut=True)

    patch_item(owner_client, item, proposalText="Tofu")

    assert list_topics(member) == ["soldOutQuestion"] * 2


def test_requesters_new_text_reopens_sold_out_item(owner_client, member_client, item):
    patch_item(owner_client, item, soldOut=True, proposalText="Duck eggs")

    response = patch_item(member_client, item, text="Tofu")

    assert (response.json["soldOut"], response.json["proposalStatus"]) == (False, None)


@pytest.mark.parametrize("changes", [{"note": "Thanks for looking"}, {"text": "Eggs"}])
def test_edit_without_new_text_leaves_item_sold_out(owner_client, member_client, item, changes):
    patch_item(owner_client, item, soldOut=True)

    assert patch_item(member_client, item, **changes).json["soldOut"] is True


@pytest.mark.parametrize("answer", ["accepted", "declined"])
def test_proposal_answer_is_emitted_to_runner(owner_client, member_client, item, answer):
    patch_item(owner_client, item, proposalText="Duck eggs")
    socket = connect_socket(owner_client.token)

    patch_proposal(member_client, item, "Duck eggs", answer)

    assert [item["proposalStatus"] for item in socket.pop_payloads("item:update")] == [answer]


def test_new_proposal_resets_answer(owner_client, member_client, item):
    patch_item(owner_client, item, proposalText="Duck eggs")
    patch_proposal(member_client, item, "Duck eggs")

    response = patch_item(owner_client, item, proposalText="Quail eggs")

    assert response.json["proposalStatus"] == "pending"


def test_answer_to_replaced_proposal_returns_409(owner_client, member_client, item):
    patch_item(owner_client, item, proposalText="Quail eggs")

    assert get_error(patch_proposal(member_client, item, "Duck eggs")) == (409, "proposalChanged")
