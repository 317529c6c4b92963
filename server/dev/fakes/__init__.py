"""Gateways that record in memory."""

from pathlib import Path

from dev.fakes.file_storage import DirectoryFileStorage, FakeFileStorage
from dev.fakes.mail import FakeMailGateway
from dev.fakes.push import FakePushGateway
from dev.fakes.sms import FakeSmsGateway
from totealong.gateways import Gateways


def create_fake_gateways(upload_directory: Path | None = None) -> Gateways:
    file_storage = DirectoryFileStorage(upload_directory) if upload_directory else FakeFileStorage()
    return Gateways(
        mail=FakeMailGateway(),
        file_storage=file_storage,
        push=FakePushGateway(),
        sms=FakeSmsGateway(),
    )
