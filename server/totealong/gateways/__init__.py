"""External services. Each has a Protocol and a production adapter."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from totealong.gateways.file_storage import FileStorage
from totealong.gateways.mail import MailGateway
from totealong.gateways.push import PushGateway
from totealong.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    file_storage: FileStorage
    push: PushGateway | None
    sms: SmsGateway | None


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
