"""The wheel, installed outside the checkout and run with real SMTP and S3 servers.

The installation borrows this environment's dependencies. To test a complete one instead, set
INSTALLED_PYTHON to its interpreter.
"""

import os
import subprocess
from zipfile import ZipFile

import pytest

from dev.databases import create_temporary_settings
from dev.production import processes, services
from dev.production.processes import CHECKOUT, Installation


@pytest.fixture(scope="module")
def wheel(tmp_path_factory):
    directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={directory}"]
    subprocess.run(command, cwd=CHECKOUT.directory, check=True)
    with ZipFile(next(directory.glob("*.whl"))) as wheel:
        yield wheel


@pytest.fixture(scope="module")
def installation(wheel, tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    if python := os.environ.get("INSTALLED_PYTHON"):
        return Installation(python, directory)
    wheel.extractall(directory)
    return Installation(directory=directory)


@pytest.fixture(scope="module")
def smtp_server():
    with services.run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def relay():
    with services.run_push_relay() as relay:
        yield relay


@pytest.fixture(scope="module")
def settings(installation, smtp_server, relay):
    with (
        create_temporary_settings() as settings,
        services.run_s3_server(settings.s3_bucket) as s3_url,
    ):
        settings.s3_endpoint_url = s3_url
        settings.smtp_url = smtp_server.url
        settings.push_relay_url = relay.url
        processes.prepare_database(settings, installation)
        yield settings


@pytest.fixture(scope="module")
def worker(settings, installation):
    with processes.run_worker(settings, installation) as worker:
        yield worker


@pytest.fixture(scope="module")
def servers(settings, installation, worker):
    with (
        processes.run_server(settings, installation=installation) as first,
        processes.run_server(settings, installation=installation) as second,
    ):
        yield first, second
