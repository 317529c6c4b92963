"""Runs the API, the Celery worker and the scheduler in one process, so they share the fakes."""

import signal
import socket
import tempfile
from contextlib import nullcontext
from pathlib import Path

import click
import flask_migrate
import gevent
from celery import Celery, beat
from gevent.pywsgi import WSGIServer

from dev.app import create_app
from dev.databases import create_temporary_settings, prepare_services
from dev.demo_data import seed_demo_data
from dev.settings import DevelopmentSettings
from totealong.core.transactions import commit_transaction
from totealong.stores.catalogue import seed_chains


def run_worker(celery: Celery) -> None:
    celery.WorkController(
        pool_cls="gevent", concurrency=4, without_heartbeat=True, without_mingle=True
    ).start()


def run_scheduler(celery: Celery) -> None:
    with tempfile.TemporaryDirectory() as directory:
        beat.Service(celery, schedule_filename=f"{directory}/schedule").start()


def run_server(settings: DevelopmentSettings) -> None:
    prepare_services(settings)
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
        seed_chains()
        commit_transaction()
        seed_demo_data()

    gevent.spawn(run_worker, app.extensions["celery"])
    gevent.spawn(run_scheduler, app.extensions["celery"])
    server = WSGIServer((settings.host, settings.port), app, log=None)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.stop)
    server.start()
    # Accepted sockets inherit this; without it each keep-alive response waits 40 ms for an ACK.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"API listening on http://{settings.host}:{settings.port}", flush=True)
    server.serve_forever()


def load_persistent_settings() -> DevelopmentSettings:
    settings = DevelopmentSettings(upload_directory=Path(__file__).parent / ".uploads")
    # Development servers that share one Redis must not consume each other's tasks.
    settings.redis_key_prefix += f":development:{settings.port}"
    return settings


@click.command()
@click.option("--temporary", is_flag=True, help="Use a new database that is dropped on exit.")
def main(temporary: bool) -> None:
    context = create_temporary_settings() if temporary else nullcontext(load_persistent_settings())
    with context as settings:
        run_server(settings)
