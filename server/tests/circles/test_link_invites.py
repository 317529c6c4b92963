from tests.support.invites import accept_invite, create_invite, list_circle_names


def test_accepting_link_joins_circle(owner_client, stranger_client, circle):
    accept_invite(stranger_client, create_invite(owner_client, circle))

    assert list_circle_names(stranger_client) == ["Maple Street"]
