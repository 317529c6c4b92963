"""Gateways that record in memory."""

from dev.fakes.file_storage import FakeFileStorage
from dev.fakes.mail import FakeMailGateway
from dev.fakes.push import FakePushGateway
from dev.fakes.sms import FakeSmsGateway
from totealong.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways(
        mail=FakeMailGateway(),
        file_storage=FakeFileStorage(),
        push=FakePushGateway(),
        sms=FakeSmsGateway(),
    )
