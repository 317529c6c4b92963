"""Formats a source's store names and addresses for display."""

import re

from totealong.core.schemas import MAX_STORE_NAME_LENGTH

LEGAL_NAME_PATTERN = re.compile(
    r"^.*\b(?:d/?b/?a\b|(?:corp|inc|llc)\.? ?/)[ .:/]*(?=\w)", re.IGNORECASE
)
LEGAL_SUFFIX_PATTERN = re.compile(
    r"[ ,]+(?:inc|incorporated|l\.?l\.?c|corp|corporation|ltd)\b\.?", re.IGNORECASE
)
MARKED_NUMBER_PATTERN = re.compile(
    r"(?<=.)(?:#|\bno\b\.?) ?[a-z]?\d[\w-]*|\(\d+ ?\)", re.IGNORECASE
)
TRAILING_NUMBER_PATTERN = re.compile(r"(?:[a-z]-?(?=\d{3}))?\d[\d-]*[a-z]?", re.IGNORECASE)
# A number after one of these words is part of the name: "Route 66".
NUMBERED_WORDS = {"exit", "highway", "hwy", "lucky", "phillips", "pier", "route", "rt", "super"}
WORD_PATTERN = re.compile(r"(\w+)(['\u2019]\w\b)?")
MINOR_WORDS = {"and", "de", "del", "of", "the"}
INITIALS_PATTERN = re.compile(r"[B-DF-HJ-NP-TV-XZ]{2,3}|\d+[A-Z]|ABC|EZ|IGA|II+|NE|NYC?|SE|USA?")
ABBREVIATIONS = {
    "CT",
    "CTR",
    "DR",
    "FT",
    "JR",
    "LN",
    "MKT",
    "MR",
    "MRS",
    "MTN",
    "MT",
    "PL",
    "RD",
    "RT",
    "SQ",
    "ST",
    "TRL",
}


def format_store_name(raw_name: str) -> str:
    """Remove store numbers and legal names: "GLATT MART INC #1" gives "Glatt Mart"."""
    name = raw_name
    for pattern in (LEGAL_NAME_PATTERN, MARKED_NUMBER_PATTERN, LEGAL_SUFFIX_PATTERN):
        name = pattern.sub(" ", name)
    words = name.split()
    while len(words) > 1 and _is_store_number(words[-1], previous_word=words[-2]):
        words.pop()
    name = " ".join(words).rstrip(" ,-#/") or raw_name
    return format_letter_case(name)[:MAX_STORE_NAME_LENGTH].rstrip()


def format_address(address: str) -> str:
    """Format the street and the city, and keep a state code after them as it is."""
    parts = address.split(", ")
    return ", ".join([*map(format_letter_case, parts[:2]), *parts[2:]])


def format_letter_case(text: str) -> str:
    """Capitalize each word and upper-case initials. In mixed-case text, "McCoy" stays as it is."""
    source_text = text.lower() if text.isupper() else text
    return WORD_PATTERN.sub(_format_word, source_text)


def _is_store_number(word: str, previous_word: str) -> bool:
    is_number = TRAILING_NUMBER_PATTERN.fullmatch(word) is not None
    return is_number and previous_word.lower() not in NUMBERED_WORDS


def _format_word(match: re.Match[str]) -> str:
    word, contraction = match[1], (match[2] or "").lower()
    if match.start() > 0 and word.lower() in MINOR_WORDS:
        return word.lower() + contraction
    if INITIALS_PATTERN.fullmatch(word.upper()) and word.upper() not in ABBREVIATIONS:
        return word.upper() + contraction
    return word[0].upper() + word[1:] + contraction
