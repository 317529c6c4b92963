"""Phone numbers are compared by keyed hash, and never stored."""

import hashlib
import hmac

import phonenumbers

from totealong.core.settings import get_settings

DEFAULT_REGION = "US"


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, or None if it is not a complete phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def hash_phone_number(e164_number: str) -> str:
    """Return an HMAC: an unkeyed hash of ten digits can be reversed by enumeration."""
    key = get_settings().phone_hash_key.encode()
    return hmac.new(key, e164_number.encode(), hashlib.sha256).hexdigest()
