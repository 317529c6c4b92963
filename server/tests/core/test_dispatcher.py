from queue import Queue
from threading import Event
from unittest.mock import Mock

from totealong.core.dispatcher import BackgroundDispatcher

TIMEOUT_SECONDS = 30


def test_messages_submitted_during_a_blocked_send_form_the_next_batch():
    release, batches = Event(), Queue()

    def send_batch(batch):
        batches.put(batch)
        release.wait(TIMEOUT_SECONDS)

    dispatcher = BackgroundDispatcher(send_batch)
    dispatcher.submit_message("first")
    batches.get(timeout=TIMEOUT_SECONDS)

    dispatcher.submit_message("second")
    dispatcher.submit_message("third")
    release.set()

    assert batches.get(timeout=TIMEOUT_SECONDS) == ["second", "third"]


def test_failed_batch_is_reported_as_dropped():
    dropped = Event()
    dispatcher = BackgroundDispatcher(Mock(side_effect=ConnectionError), on_drop=dropped.set)

    dispatcher.submit_message("first")

    assert dropped.wait(TIMEOUT_SECONDS)
