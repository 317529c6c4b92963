"""Phone number verification by SMS code."""

from sqlalchemy import select

from totealong.auth.code_delivery import enqueue_code_sms
from totealong.auth.codes import consume_code, issue_code
from totealong.auth.service import catalog
from totealong.core.database import db
from totealong.core.errors import ApiError
from totealong.gateways import get_gateways
from totealong.users.models import User
from totealong.users.phone_numbers import (
    hash_phone_number,
    is_us_phone_number,
    normalize_phone_number,
)
from totealong.users.service import update_profile
from totealong.users.signals import phone_verified

STORED_DIGIT_COUNT = 4


def _parse_phone_number(text: str) -> str:
    phone_number = normalize_phone_number(text)
    if phone_number is None:
        raise ApiError(422, "phoneNumberIncomplete", "phoneNumber must be a complete phone number")
    if not is_us_phone_number(phone_number):
        raise ApiError(422, "phoneNumberOutsideUs", "phoneNumber must be a US phone number")
    return phone_number


def send_phone_code(user: User, phone_number_text: str) -> None:
    if get_gateways().sms is None:
        raise ApiError(409, "phoneVerificationUnavailable", "SMS_GATEWAY_URL is not set")
    phone_number = _parse_phone_number(phone_number_text)
    code = issue_code(f"phone:{user.id}:{phone_number}", phone_number)
    body = catalog.translate_text(user.language, "%(code)s is your Totealong code", code=code.value)
    enqueue_code_sms(code, phone_number, body)


def verify_phone_number(user: User, phone_number_text: str, code: str) -> User:
    """Assign the number to `user`. Carriers reassign numbers, so a previous owner loses it."""
    phone_number = _parse_phone_number(phone_number_text)
    consume_code(f"phone:{user.id}:{phone_number}", code)
    phone_hash = hash_phone_number(phone_number)
    previous_owner = db.session.scalar(
        select(User).where(User.phone_hash == phone_hash, User.id != user.id)
    )
    if previous_owner:
        remove_phone_number(previous_owner)
    last_digits = phone_number[-STORED_DIGIT_COUNT:]
    update_profile(user, {"phone_hash": phone_hash, "phone_last_digits": last_digits})
    phone_verified.send(user)
    return user


def remove_phone_number(user: User) -> User:
    return update_profile(user, {"phone_hash": None, "phone_last_digits": None})
