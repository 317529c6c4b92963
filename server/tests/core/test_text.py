import pytest

from totealong.core.text import normalize_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("CORNER Market", "corner market"),
        ("Panadería Peña", "panaderia pena"),
        ("Trader Joe's", "trader joes"),
        ("Trader Joe\u2019s", "trader joes"),
        ("  Oak \u00a0 Pharmacy\n", "oak pharmacy"),
    ],
)
def test_normalize_name_ignores_case_accents_apostrophes_and_extra_spaces(name, expected):
    assert normalize_name(name) == expected
