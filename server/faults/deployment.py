"""Two API processes, a worker and a scheduler that reach every service through a proxy."""

import sys
from contextlib import ExitStack

import psycopg
from sqlalchemy import make_url

from dev.databases import create_temporary_settings
from dev.production import processes, services
from dev.production.processes import HOST
from dev.settings import DevelopmentSettings
from faults.proxy import Proxy

LOCAL_HOSTS = (None, "localhost", HOST)
DEFAULT_REDIS_PORT = 6379


def check_services_are_local() -> None:
    settings = DevelopmentSettings()
    for name in ("database_url", "redis_url"):
        host = make_url(getattr(settings, name)).host
        if host not in LOCAL_HOSTS:
            sys.exit(f"{name.upper()} must be on loopback or a Unix socket, got host {host}")


def find_database_address(database_url: str) -> int | str:
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    return f"{host}/.s.PGSQL.{port}" if host.startswith("/") else port


class Deployment:
    """Everything that it starts is stopped when `stack` exits."""

    def __init__(self, stack: ExitStack) -> None:
        check_services_are_local()
        self._stack = stack
        self.settings = settings = stack.enter_context(create_temporary_settings()).model_copy()
        self.direct_database_url = settings.database_url
        self.smtp_server = stack.enter_context(services.run_smtp_server())
        self.relay = stack.enter_context(services.run_push_relay())
        settings.smtp_url = self.smtp_server.url
        settings.push_relay_url = self.relay.url
        settings.s3_endpoint_url = stack.enter_context(services.run_s3_server(settings.s3_bucket))
        self.proxies = self._insert_proxies()

        processes.prepare_database(settings)
        self.scheduler = stack.enter_context(processes.run_scheduler(settings))
        self.worker = stack.enter_context(processes.run_worker(settings))
        self.servers = [stack.enter_context(processes.run_server(settings)) for _ in range(2)]

    def _insert_proxies(self) -> dict[str, Proxy]:
        """Point each service's setting at a new proxy. Return the proxies by setting name."""
        upstreams = {
            "database_url": find_database_address(self.settings.database_url),
            "redis_url": make_url(self.settings.redis_url).port or DEFAULT_REDIS_PORT,
            "smtp_url": make_url(self.settings.smtp_url).port,
            "s3_endpoint_url": make_url(self.settings.s3_endpoint_url).port,
            "push_relay_url": make_url(self.settings.push_relay_url).port,
        }
        proxies = {name: Proxy(upstream) for name, upstream in upstreams.items()}
        for name, proxy in proxies.items():
            url = make_url(getattr(self.settings, name)).set(host=HOST, port=proxy.port)
            setattr(self.settings, name, url.render_as_string(hide_password=False))
        return proxies

    def kill_first_server(self) -> None:
        self.servers[0].kill_tree()

    def restart_first_server(self) -> None:
        self.servers[0] = self._stack.enter_context(processes.run_server(self.settings))

    def kill_worker(self) -> None:
        self.worker.kill_tree()

    def restart_worker(self) -> None:
        self.worker = self._stack.enter_context(processes.run_worker(self.settings))
