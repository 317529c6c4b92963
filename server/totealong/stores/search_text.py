"""Reduces store names to words, so that punctuation and spacing do not affect a comparison."""

import re
from collections.abc import Iterable

from rapidfuzz.distance import OSA

from totealong.core.text import normalize_name

MIN_TYPO_KEY_LENGTH = 4
WORD_PATTERN = re.compile(r"[^\W_]+")
# "Stop & Shop", "Stop and Shop" and "Stop 'n' Shop" are one name.
CONJUNCTION_PATTERN = re.compile(r"(?<=[ -])(?:and|n)(?=[ -])")


def split_words(name: str) -> list[str]:
    return WORD_PATTERN.findall(CONJUNCTION_PATTERN.sub("", normalize_name(name)))


def build_name_key(name: str) -> str:
    """Return the words of `name` without separators: "H-E-B" gives "heb"."""
    return "".join(split_words(name))


def build_search_text(name: str, aliases: Iterable[str] = ()) -> str:
    """Return the keys of `name` from each word onwards and of each alias, each after a space.

    "Trader Joe's" gives " traderjoes joes", in which the keys of "trader j", "traderjoe" and
    "joes" all follow a space.
    """
    words = split_words(name)
    suffixes = ["".join(words[index:]) for index in range(len(words))]
    return "".join(f" {key}" for key in dict.fromkeys([*suffixes, *map(build_name_key, aliases)]))


def build_typo_patterns(key: str) -> list[str]:
    """Return LIKE patterns of which one still matches if `key` has a typo: one half is intact."""
    middle_index = len(key) // 2
    return [f"% {key[:middle_index]}%", f"%{key[middle_index + 1 :]}%"]


def is_typo_match(key: str, search_text: str) -> bool:
    """Return whether a key in `search_text` starts with `key`, allowing one edit or swap."""
    return any(
        OSA.distance(key, stored_key[:length]) <= 1
        for stored_key in search_text.split()
        for length in (len(key), len(key) + 1, len(key) - 1)
    )
