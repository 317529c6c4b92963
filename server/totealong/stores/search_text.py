"""Reduces store names to words, so that punctuation and spacing do not affect a comparison."""

import re

from totealong.core.text import normalize_name

WORD_PATTERN = re.compile(r"[^\W_]+")
# "Stop & Shop", "Stop and Shop" and "Stop 'n' Shop" are one name.
CONJUNCTION_PATTERN = re.compile(r"(?<=[ -])(?:and|n)(?=[ -])")


def split_words(name: str) -> list[str]:
    return WORD_PATTERN.findall(CONJUNCTION_PATTERN.sub("", normalize_name(name)))


def build_search_text(*names: str) -> str:
    """Return, for each word of each name, a space and the rest of that name without spaces.

    "Trader Joe's" gives " traderjoes joes", in which "trader j", "traderjoe" and "joes" all
    follow a space once their own spaces are removed.
    """
    word_lists = [split_words(name) for name in names]
    suffixes = ["".join(words[index:]) for words in word_lists for index in range(len(words))]
    return "".join(f" {suffix}" for suffix in dict.fromkeys(suffixes))
