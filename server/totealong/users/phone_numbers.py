"""Phone numbers are compared by keyed hash, and never stored."""

import hashlib
import hmac

import phonenumbers

from totealong.core.settings import get_settings

DEFAULT_REGION = "US"
US_CALLING_CODE = "+1"
# The states and the territories. Canada and much of the Caribbean share their calling code.
US_REGIONS = {"US", "AS", "GU", "MP", "PR", "VI"}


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


def is_us_phone_number(e164_number: str) -> bool:
    # An area code that is newer than the library's metadata has no region.
    region = phonenumbers.region_code_for_number(phonenumbers.parse(e164_number)) or DEFAULT_REGION
    return e164_number.startswith(US_CALLING_CODE) and region in US_REGIONS


def hash_phone_number(e164_number: str) -> str:
    """Return an HMAC: an unkeyed hash of ten digits can be reversed by enumeration."""
    key = get_settings().phone_hash_key.encode()
    return hmac.new(key, e164_number.encode(), hashlib.sha256).hexdigest()
