from queue import Queue
from threading import Event

from totealong.core.dispatcher import BackgroundDispatcher

TIMEOUT_SECONDS = 30


def test_submit_returns_while_an_earlier_callback_is_blocked():
    dispatcher = BackgroundDispatcher()
    release, results = Event(), Queue()

    dispatcher.submit_callback(lambda: results.put(release.wait(TIMEOUT_SECONDS)))
    dispatcher.submit_callback(lambda: results.put("second"))
    release.set()

    assert [results.get(timeout=TIMEOUT_SECONDS) for _ in range(2)] == [True, "second"]


def test_failed_callback_is_reported_as_dropped():
    dropped = Event()

    BackgroundDispatcher(on_drop=dropped.set).submit_callback(lambda: 1 / 0)

    assert dropped.wait(TIMEOUT_SECONDS)
