import pytest
from sqlalchemy import select, text

from dev.demo_data import seed_demo_data
from tests.support.chat import ChatClient
from tests.support.clients import connect_socket, create_client
from tests.support.codes import get_emailed_code
from tests.support.responses import get_synced
from tests.support.runs import create_run
from totealong.core.database import db
from totealong.users.models import User


@pytest.fixture
def demo_clients():
    """Clients of accounts that use every feature, keyed by first name."""
    seed_demo_data()
    users = db.session.scalars(select(User)).all()
    return {user.display_name.split()[0]: create_client(user) for user in users}


def dump_database():
    statements = [text(f"SELECT row::text FROM {name} AS row") for name in db.metadata.tables]
    return "\n".join(row for statement in statements for row in db.session.scalars(statement))


def test_deletion_revokes_every_session(owner, owner_client):
    other_device = create_client(owner)

    owner_client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_deletion_closes_sockets_of_every_session(owner, owner_client):
    socket = connect_socket(create_client(owner).token)

    owner_client.delete("/me")

    assert not socket.is_connected()


def test_deletion_passes_circle_to_remaining_member(owner_client, member, member_client, circle):
    owner_client.delete("/me")

    assert get_synced(member_client, "circles")[0]["ownerId"] == str(member.id)


def test_deletion_cancels_active_run(owner, owner_client, circle):
    run = create_run(owner, circle)

    owner_client.delete("/me")

    db.session.refresh(run)
    assert run.status == "cancelled"


def test_deletion_erases_messages(owner, member, circle):
    sender = ChatClient(owner, "circle", circle.id)
    sender.send_message()

    sender.http.delete("/me")

    assert ChatClient(member, "circle", circle.id).list_bodies() == []


def test_deletion_invalidates_cached_messages(owner, member_client, circle):
    sender = ChatClient(owner, "circle", circle.id)
    sender.send_message()
    cache_key = get_synced(member_client, "messageCacheKey")

    sender.http.delete("/me")

    assert get_synced(member_client, "messageCacheKey") != cache_key


@pytest.mark.parametrize("first_name", ["Ana", "Dan"])
def test_deletion_leaves_no_identifying_value_in_any_table(demo_clients, first_name):
    profile = demo_clients[first_name].get("/me").json

    demo_clients[first_name].delete("/me")

    rows = dump_database()
    assert [name for name in ("email", "displayName", "venmoHandle") if profile[name] in rows] == []


def test_other_party_keeps_receipts(demo_clients):
    settlements = get_synced(demo_clients["Ana"], "settlements")

    demo_clients["Maya"].delete("/me")

    assert get_synced(demo_clients["Ana"], "settlements") == settlements != []


def test_email_of_deleted_account_starts_new_account(owner, owner_client, anonymous_client):
    owner_client.delete("/me")
    anonymous_client.post("/auth/codes", json={"email": owner.email})

    credentials = {"email": owner.email, "code": get_emailed_code()}
    response = anonymous_client.post("/auth/session", json=credentials)

    assert response.json["user"]["id"] != str(owner.id)
