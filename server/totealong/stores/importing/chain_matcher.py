"""Decides which catalogue chain, if any, a source's store name belongs to."""

import re
from collections import defaultdict
from collections.abc import Iterator

from totealong.stores.catalogue import CatalogueEntry, read_catalogue, read_package_data
from totealong.stores.importing.records import BranchRecord
from totealong.stores.search_text import build_name_key, split_words

TOKEN_PATTERN = re.compile(r"\d+|[^\d ]+")
# Matches from the store number onwards, with a prefix such as the "t" of "T-2067".
STORE_NUMBER_PATTERN = re.compile(r"\b(?:[a-z]{1,3} )?\d.*")
# An independent's second store is "#2", whereas a chain's numbers run higher.
CHAIN_NUMBER_PATTERN = re.compile(r"\d\d")
MAX_NAME_TOKEN_COUNT = 8
# Shorter grocery names, such as "Lucky" and "Giant", also begin the names of independents.
MIN_UNIQUE_NAME_LENGTH = 7
FUEL_WORDS = {"express", "fuel", "gas"}
RESTAURANT_CATEGORIES = {"coffee", "fastFood", "treats"}


def _build_singular_key(name: str) -> str:
    return build_name_key(name).removesuffix("s")


class ChainMatcher:
    """Matches whole words only, ignoring punctuation, spacing and a final "s"."""

    def __init__(self) -> None:
        rules = read_package_data("matching_rules.json")
        self._descriptors = set(rules["descriptors"].split())
        self._distinctive_keys = set(map(_build_singular_key, rules["distinctiveNames"]))
        self._supermarket_keys = set(map(_build_singular_key, rules["distinctiveSupermarketNames"]))
        ambiguous_keys = set(map(_build_singular_key, rules["ambiguousAliases"]))
        self._chains_by_key: dict[str, list[CatalogueEntry]] = defaultdict(list)
        for chain in read_catalogue():
            aliases = chain.aliases + rules["sourceAliasesByName"].get(chain.name, [])
            alias_keys = set(map(_build_singular_key, aliases)) - ambiguous_keys
            for key in alias_keys | {_build_singular_key(chain.name)}:
                self._chains_by_key[key].append(chain)

    def find_chain(self, record: BranchRecord) -> CatalogueEntry | None:
        tokens = TOKEN_PATTERN.findall(" ".join(split_words(record.name)))
        for start_index in range(len(tokens)):
            for key, chain, remainder in self._list_leading_chains(tokens[start_index:]):
                if self._is_distinctive(record, chain, key):
                    return chain
                if start_index == 0 and self._is_branch(record, chain, remainder):
                    return chain
        return None

    def _list_leading_chains(
        self, tokens: list[str]
    ) -> Iterator[tuple[str, CatalogueEntry, list[str]]]:
        """Yield (key, chain, remaining tokens) per key that starts `tokens`, longest first."""
        for token_count in range(min(len(tokens), MAX_NAME_TOKEN_COUNT), 0, -1):
            key = "".join(tokens[:token_count]).removesuffix("s")
            for chain in self._chains_by_key.get(key, ()):
                yield key, chain, tokens[token_count:]

    def _is_distinctive(self, record: BranchRecord, chain: CatalogueEntry, key: str) -> bool:
        """Return whether `key` identifies `chain` anywhere in a name: "Main Street Texaco"."""
        if chain.category == "convenience" and record.category == "grocery":
            return False
        return key in self._distinctive_keys or (
            record.is_supermarket and key in self._supermarket_keys
        )

    def _is_branch(self, record: BranchRecord, chain: CatalogueEntry, remainder: list[str]) -> bool:
        """Return False for an independent with the chain's prefix: "Ralphs Drive-In Liquor"."""
        if not _has_plausible_category(record, chain, remainder):
            return False
        is_grocery_chain = record.is_supermarket and chain.category == "grocery"
        if not remainder or (is_grocery_chain and len(chain.name) >= MIN_UNIQUE_NAME_LENGTH):
            return True
        remaining_text = " ".join(remainder)
        leading_words = STORE_NUMBER_PATTERN.sub("", remaining_text).split()
        return self._descriptors.issuperset(leading_words) and (
            (record.is_supermarket and chain.category != "convenience")
            or CHAIN_NUMBER_PATTERN.search(remaining_text) is not None
        )


def _has_plausible_category(
    record: BranchRecord, chain: CatalogueEntry, remainder: list[str]
) -> bool:
    if record.category in (chain.category, "other"):
        return True
    if chain.category in RESTAURANT_CATEGORIES:
        return record.category in RESTAURANT_CATEGORIES
    if chain.category == "grocery" and record.category == "convenience":
        return not FUEL_WORDS.isdisjoint(remainder)
    return chain.category not in ("hardware", "pet")
