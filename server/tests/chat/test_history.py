from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.chat import ChatClient
from tests.support.factories import MembershipFactory, UserFactory, create_circle
from tests.support.statements import record_statements
from totealong.chat.access import Thread
from totealong.chat.inbox import load_inbox
from totealong.chat.models import Message
from totealong.chat.storage import store_message
from totealong.core.database import db

COPY_MESSAGE = text(
    "INSERT INTO messages (id, conversation_id, sender_id, body, created_at, version) "
    "SELECT gen_random_uuid(), conversation_id, sender_id, number, now() - interval '1 day', 1 "
    "FROM messages, generate_series(2, :count - 1) AS number ORDER BY number"
)
COUNT_MESSAGE_READS = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'messages'"
)


def send_numbered_messages(sender, count):
    """Create messages whose bodies are 1 to `count`."""
    sender.send_message("1")
    db.session.execute(COPY_MESSAGE, {"count": count})
    db.session.commit()
    sender.send_message(str(count))


def test_pages_cover_thread_without_gap_or_duplicate(sender, reader):
    send_numbered_messages(sender, 120)

    page = reader.get_page().json
    messages = page["messages"]
    while page["hasOlder"]:
        page = reader.get_page(before=messages[0]["sequence"]).json
        messages = page["messages"] + messages

    assert [int(message["body"]) for message in messages] == list(range(1, 121))


def test_after_parameter_returns_only_later_messages(sender, reader):
    sequence = sender.send_message("First")["body"]["sequence"]
    sender.send_message("Second")

    assert reader.list_bodies(after=sequence) == ["Second"]


def test_after_parameter_skips_no_message_during_concurrent_sends(app, owner, circle, reader):
    def commit_message(number):
        with app.app_context():
            store_message(Thread(owner.id, "circle", circle.id), Message(body=str(number)), [])
            db.session.commit()

    messages = [{"sequence": 0}]
    with ThreadPoolExecutor(6) as executor:
        futures = [executor.submit(commit_message, number) for number in range(48)]
        while not all(future.done() for future in futures):
            messages += reader.get_page(after=messages[-1]["sequence"]).json["messages"]
    messages += reader.get_page(after=messages[-1]["sequence"]).json["messages"]

    assert sorted(int(message["body"]) for message in messages[1:]) == list(range(48))


def test_inbox_shows_last_message_and_unread_count(sender, reader):
    send_numbered_messages(sender, 3)

    thread = reader.get_inbox_thread()

    assert (thread["lastMessage"]["body"], thread["unreadCount"]) == ("3", 3)


def test_reply_marks_thread_as_read(sender, reader):
    sender.send_message()

    reader.send_message()

    assert reader.get_inbox_thread()["unreadCount"] == 0


def test_read_position_reduces_unread_count(sender, reader):
    sequence = sender.send_message()["body"]["sequence"]
    sender.send_message()

    assert reader.mark_read(sequence).json["unreadCount"] == 1


def test_read_position_never_moves_backwards(sender, reader):
    first, second = (sender.send_message()["body"]["sequence"] for _ in range(2))
    reader.mark_read(second)

    assert reader.mark_read(first).json["unreadCount"] == 0


def test_read_position_cannot_cover_future_messages(sender, reader):
    sender.send_message()
    reader.mark_read(2**53 - 1)

    sender.send_message()

    assert reader.get_inbox_thread()["unreadCount"] == 1


def test_messages_before_joining_are_not_unread(sender, circle, stranger):
    sender.send_message()
    MembershipFactory(circle_id=circle.id, user_id=stranger.id)

    sender.send_message()

    assert ChatClient(stranger, "circle", circle.id).get_inbox_thread()["unreadCount"] == 1


def test_inbox_takes_one_statement_for_any_number_of_threads(member):
    for user in UserFactory.create_batch(5):
        ChatClient(user, "circle", create_circle(user, member).id).send_message()

    with record_statements() as statements:
        threads, _cache_key = load_inbox(member)

    assert (len(threads), len(statements)) == (5, 1)


def test_inbox_reads_bounded_number_of_50000_unread_messages(sender, member):
    send_numbered_messages(sender, 50_000)
    db.session.execute(text("ANALYZE messages"))
    initial_read_count = db.session.scalar(COUNT_MESSAGE_READS)

    load_inbox(member)

    assert 0 < db.session.scalar(COUNT_MESSAGE_READS) - initial_read_count <= 200
