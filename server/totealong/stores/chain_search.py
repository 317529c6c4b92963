"""Finds catalogue chains by name."""

from rapidfuzz.distance import JaroWinkler
from sqlalchemy import (
    ARRAY,
    Text,
    any_,
    bindparam,
    select,
)

from totealong.core.database import db
from totealong.stores.models import Chain
from totealong.stores.search_text import (
    MIN_TYPO_KEY_LENGTH,
    build_name_key,
    build_typo_patterns,
    is_typo_match,
)

MAX_CHAINS = 8

SELECT_CHAINS = select(Chain).where(
    Chain.search_text.like(any_(bindparam("patterns", type_=ARRAY(Text))))
)


def search_chains(text: str) -> list[Chain]:
    """Return the chains with a word or alias that starts with `text`, or else with a typo of it."""
    key = build_name_key(text)
    if not key:
        return []
    chains = db.session.scalars(SELECT_CHAINS, {"patterns": [f"% {key}%"]}).all()
    if not chains and len(key) >= MIN_TYPO_KEY_LENGTH:
        chains = _search_misspelled_chains(key)

    def get_rank(chain: Chain) -> tuple[bool, bool, int, str]:
        keys = chain.search_text.split()
        return key not in keys, not keys[0].startswith(key[:3]), len(chain.name), chain.name

    return sorted(chains, key=get_rank)[:MAX_CHAINS]


def _search_misspelled_chains(key: str) -> list[Chain]:
    """Return only the closest spellings, or a near Jewel-Osco would outrank Costco for "cosco"."""
    candidates = db.session.scalars(SELECT_CHAINS, {"patterns": build_typo_patterns(key)})
    scores = {
        chain: max(
            JaroWinkler.similarity(key, chain_key[: len(key) + 1])
            for chain_key in chain.search_text.split()
        )
        for chain in candidates
        if is_typo_match(key, chain.search_text)
    }
    return [chain for chain, score in scores.items() if score == max(scores.values())]
