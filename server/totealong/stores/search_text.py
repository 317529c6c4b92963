"""Reduces store names to words, so that punctuation and spacing do not affect a comparison."""

import re
from collections.abc import Iterable

from totealong.core.text import normalize_name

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


def build_typo_pattern(key: str) -> str:
    """Return a regular expression for a space, then `key` with at most one typing error."""
    alternatives = []
    for index, character in enumerate(key):
        before, after = key[:index], key[index + 1 :]
        alternatives += [
            rf"{before}\w?{after}",  # `character` is wrong or extra.
            rf"{before}\w{character}{after}",  # A character is missing before it.
            f"{before}{after[:1]}{character}{after[1:]}",  # It is swapped with the next one.
        ]
    return f" (?:{'|'.join(alternatives)})"
