import pytest

from totealong.stores.catalogue import read_catalogue, read_package_data
from totealong.stores.importing.chain_matcher import ChainMatcher
from totealong.stores.importing.formatting import format_address, format_store_name
from totealong.stores.importing.records import BranchRecord
from totealong.stores.search_text import build_name_key

MATCHER = ChainMatcher()


def find_chain_name(name, category="grocery"):
    record = BranchRecord("usda:1", name, "", category, category == "grocery", (39.8, -89.6))
    chain = MATCHER.find_chain(record)
    return chain and chain.name


@pytest.mark.parametrize(
    ("name", "category", "expected"),
    [
        ("Walmart SUPERCENTER 1249", "grocery", "Walmart"),
        ("SUPER TARGET STORE T-2067", "grocery", "Target"),
        ("Trader Joes 628", "grocery", "Trader Joe's"),
        ("WALGREEN'S #3929 03929", "general", "Walgreens"),
        ("HEB Food Store #781 781", "grocery", "H-E-B"),
        ("DOLLARTREE 8044", "general", "Dollar Tree"),
        ("7 ELEVEN STORE 12345A", "convenience", "7-Eleven"),
        ("Elm Street Texaco", "convenience", "Texaco"),
        ("Shoprite Of Elmville 12", "grocery", "ShopRite"),
        ("LOWES 12", "grocery", "Lowe's Market"),
        ("Lowe's", "hardware", "Lowe's"),
        ("Lowe's", "other", "Lowe's"),
    ],
)
def test_source_spelling_matches_its_chain(name, category, expected):
    assert find_chain_name(name, category) == expected


@pytest.mark.parametrize("category", ["grocery", "convenience", "other"])
@pytest.mark.parametrize(
    "name", ["Aldine Food Store", "Walimart Halal Market", "Ralphs Drive-In Liquor", "Lucky Deli 2"]
)
def test_independent_with_a_similar_name_matches_no_chain(name, category):
    assert find_chain_name(name, category) is None


def test_grocery_store_does_not_match_a_restaurant_chain_of_the_same_name():
    assert find_chain_name("Wendy's Market 12") is None


def test_matching_rules_name_only_known_chains():
    rules = read_package_data("matching_rules.json")
    known_keys = {
        build_name_key(name)
        for chain in read_catalogue()
        for name in [chain.name, *chain.aliases, *rules["sourceAliasesByName"].get(chain.name, [])]
    }
    rule_names = rules["distinctiveNames"] + rules["distinctiveSupermarketNames"]

    assert [name for name in rule_names if build_name_key(name) not in known_keys] == []


@pytest.mark.parametrize(
    ("raw_name", "expected"),
    [
        ("ELM STREET MART 1", "Elm Street Mart"),
        ("Oak Meat Mkt #2 2", "Oak Meat Mkt"),
        ("ROSA'S HOUSE OF BBQ, INC.", "Rosa's House of BBQ"),
        ("Novak Holdings Llc dba Birch Deli", "Birch Deli"),
        ("PANADERÍA O'NEIL", "Panadería O'Neil"),
        ("McCoy & Jj Grocery", "McCoy & JJ Grocery"),
        ("Market On Route 66", "Market On Route 66"),
        ("#1 DELI", "#1 Deli"),
        ("1733", "1733"),
    ],
)
def test_independent_gets_a_display_name(raw_name, expected):
    assert format_store_name(raw_name) == expected


def test_address_keeps_directions_and_ordinals_in_their_usual_case():
    assert format_address("12B NW 3RD ST, SPRINGFIELD") == "12B NW 3rd St, Springfield"
