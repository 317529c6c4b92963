"""Celery setup. A task is a plain function that runs in an app context and one transaction."""

from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

from celery import Celery, Task
from flask import Flask, current_app

from totealong.core.dispatcher import BackgroundDispatcher
from totealong.core.settings import Settings
from totealong.core.transactions import call_after_commit, commit_transaction

TaskFunction = TypeVar("TaskFunction", bound=Callable[..., None])

# Packages whose `tasks` module is imported at start-up.
TASK_PACKAGES = ["auth", "circles", "media", "notifications", "runs", "workflows"]
CLEANUP_INTERVAL_SECONDS = 3600
# Equal calls within this time of the previous batch are published once.
PUBLISH_INTERVAL_SECONDS = 0.25

_registrations: list[tuple[Callable[..., None], float | None, dict[str, Any]]] = []


def register_task(
    interval_seconds: float | None = None, **celery_options: Any
) -> Callable[[TaskFunction], TaskFunction]:
    """Register a function as a task. With `interval_seconds`, the scheduler also runs it."""

    def register_function(function: TaskFunction) -> TaskFunction:
        _registrations.append((function, interval_seconds, celery_options))
        return function

    return register_function


def enqueue_after_commit(function: Callable[..., None], *arguments: object) -> None:
    """Run a registered task in the worker once the transaction commits."""
    call = (_get_task(function), arguments)
    call_after_commit(partial(current_app.extensions["dispatch_task"], call))


def enqueue_now(function: Callable[..., None], *arguments: object) -> None:
    """Wait until Redis has accepted the task, or raise kombu's OperationalError."""
    # Retries on a stalled Redis would outlast the app's request timeout.
    _publish_task(_get_task(function), arguments, retry=False)


def publish_tasks(calls: list[tuple[Task, tuple[object, ...]]]) -> None:
    """Publish equal calls once: their writes have all committed, so one execution covers them."""
    for task, arguments in dict.fromkeys(calls):
        _publish_task(task, arguments, retry=True)


def _publish_task(task: Task, arguments: tuple[object, ...], *, retry: bool) -> None:
    # `argsrepr` keeps arguments such as sign-in codes out of the worker's log.
    task.apply_async(arguments, argsrepr="(hidden)", retry=retry)


def _get_task(function: Callable[..., None]) -> Task:
    return current_app.extensions["celery"].tasks[_get_task_name(function)]


def _get_task_name(function: Callable[..., None]) -> str:
    return f"{function.__module__}.{function.__name__}"


def _wrap_in_transaction(app: Flask, function: Callable[..., None]) -> Callable[..., None]:
    def run_task(*arguments: Any) -> None:
        with app.app_context():
            function(*arguments)
            commit_transaction()

    return run_task


def init_celery(app: Flask, settings: Settings) -> None:
    celery = Celery(app.name, broker=settings.redis_url)
    # A worker thread or greenlet looks tasks up in the default app.
    celery.set_default()
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_timeout": 5,
            "socket_connect_timeout": 5,
        },
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    celery.autodiscover_tasks([f"totealong.{name}" for name in TASK_PACKAGES], force=True)
    for function, interval_seconds, celery_options in _registrations:
        name = _get_task_name(function)
        celery.task(_wrap_in_transaction(app, function), name=name, shared=False, **celery_options)
        if interval_seconds:
            celery.conf.beat_schedule = {
                **celery.conf.beat_schedule,
                name: {
                    "task": name,
                    "schedule": interval_seconds,
                    "options": {"expires": interval_seconds},
                },
            }
    app.extensions["celery"] = celery
    dispatcher = BackgroundDispatcher(publish_tasks, min_interval_seconds=PUBLISH_INTERVAL_SECONDS)
    app.extensions["dispatch_task"] = dispatcher.submit_message
