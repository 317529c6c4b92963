"""Text comparison that gives the same result as the app's `normalizeForMatching`."""

import re
import unicodedata

ACCENTS_AND_APOSTROPHES = re.compile(r"[\u0300-\u036f'\u2018\u2019\u02bc`\u00b4]")
# JavaScript's `\s` also matches U+FEFF.
WHITESPACE = re.compile(r"[\s\ufeff]+")


def normalize_name(name: str) -> str:
    """Return a comparison key that ignores case, accents, apostrophes and extra whitespace."""
    unaccented_name = ACCENTS_AND_APOSTROPHES.sub("", unicodedata.normalize("NFD", name))
    return WHITESPACE.sub(" ", unaccented_name.lower()).strip()
