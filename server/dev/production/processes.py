"""The commands of docs/deployment.md, as child processes."""

import os
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil  # type: ignore[import-untyped]

from totealong.core.settings import Settings

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
CELERY_ARGUMENTS = ["celery", "--quiet", "--app=totealong.wsgi:celery"]


@dataclass(frozen=True)
class Installation:
    """`python` imports the server from `directory`, or else from its own environment."""

    python: str = sys.executable
    directory: Path = Path(__file__).parents[2]


CHECKOUT = Installation()


@dataclass(frozen=True)
class Process:
    handle: psutil.Popen
    log_path: Path

    def kill_tree(self) -> None:
        with suppress(psutil.NoSuchProcess):
            for process in [self.handle, *self.handle.children()]:
                process.kill()


@dataclass(frozen=True)
class Server(Process):
    url: str

    def get_memory_megabytes(self) -> float:
        return float(sum(worker.memory_info().rss for worker in self.handle.children()) / 1e6)


def build_environment(settings: Settings) -> dict[str, str]:
    values = settings.model_dump(include=set(Settings.model_fields))
    # An empty variable counts as unset, and hides any value in the parent's environment.
    variables = {
        name.upper(): "" if value is None else str(value) for name, value in values.items()
    }
    return {**os.environ, **variables, "AWS_EC2_METADATA_DISABLED": "true"}


def prepare_database(settings: Settings, installation: Installation = CHECKOUT) -> None:
    for arguments in (["db", "upgrade"], ["stores", "seed"]):
        subprocess.run(
            [installation.python, "-m", "flask", "--app=totealong.wsgi", *arguments],
            cwd=installation.directory,
            env=build_environment(settings),
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def run_module(
    settings: Settings,
    installation: Installation,
    arguments: Sequence[str],
    pass_fds: Sequence[int] = (),
) -> Iterator[Process]:
    with (
        tempfile.NamedTemporaryFile() as log_file,
        psutil.Popen(
            [installation.python, "-m", *arguments],
            cwd=installation.directory,
            env=build_environment(settings),
            pass_fds=pass_fds,
            stdout=log_file,
            stderr=log_file,
        ) as handle,
    ):
        process = Process(handle, Path(log_file.name))
        try:
            yield process
        finally:
            process.kill_tree()


@contextmanager
def run_server(
    settings: Settings,
    process_count: int = 1,
    wsgi_module: str = "totealong.wsgi",
    installation: Installation = CHECKOUT,
) -> Iterator[Server]:
    """Run gunicorn alone. Without `run_worker`, its tasks stay queued in Redis."""
    listener = socket.create_server((HOST, 0))
    url = f"http://{HOST}:{listener.getsockname()[1]}"
    arguments = [
        "gunicorn",
        "--config=python:totealong.gunicorn_config",
        f"--bind=fd://{listener.fileno()}",
        f"--workers={process_count}",
        f"{wsgi_module}:app",
    ]
    with run_module(settings, installation, arguments, [listener.fileno()]) as process:
        listener.close()
        # The request waits in the listen backlog until a worker is ready.
        httpx.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False)
        yield Server(process.handle, process.log_path, url)


def run_worker(
    settings: Settings, installation: Installation = CHECKOUT
) -> AbstractContextManager[Process]:
    arguments = [*CELERY_ARGUMENTS, "worker", "--pool=gevent", "--concurrency=100"]
    return run_module(settings, installation, arguments)


@contextmanager
def run_scheduler(settings: Settings) -> Iterator[Process]:
    with tempfile.TemporaryDirectory() as directory:
        arguments = [*CELERY_ARGUMENTS, "beat", f"--schedule={directory}/schedule"]
        with run_module(settings, CHECKOUT, arguments) as process:
            yield process
