import gzip

import pytest

from tests.support.branch_files import COSTCO_CSV, COSTCO_ROW, build_usda_csv, list_stored_values
from totealong.stores.models import Store

EXPECTED_COSTCO = ("usda:1", "Costco", "12 Elm St, Springfield", 39.79, -89.64)
HISTORICAL_HEADER = (
    "Record ID,Store Name,Street Number,Street Name,City,Latitude,Longitude,End Date"
)


def build_historical_csv(*end_dates):
    rows = [f"1,Costco 410,12,Elm St,Springfield,39.79,-89.64,{date}" for date in end_dates]
    return "\n".join([HISTORICAL_HEADER, *rows])


def list_stores():
    return list_stored_values(
        Store.source_id, Store.chain_name, Store.branch_name, Store.lat, Store.lon
    )


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(COSTCO_CSV, id="current layout"),
        pytest.param(build_historical_csv(""), id="historical layout"),
        pytest.param(f"\ufeff{COSTCO_CSV}", id="byte-order mark"),
        pytest.param(COSTCO_CSV.replace("\n", "\r\n\r\n,,,\r\n"), id="blank rows"),
        pytest.param(f"SNAP retailers\n\n{COSTCO_CSV}", id="title row"),
        pytest.param(COSTCO_CSV.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(
            "\n".join(",".join(line.split(",")[::-1]) for line in COSTCO_CSV.splitlines()),
            id="reversed columns",
        ),
    ],
)
def test_import_reads_a_usda_row(import_files, content):
    import_files({"usda.csv": content})

    assert list_stores() == [EXPECTED_COSTCO]


def test_import_reads_a_gzipped_file(import_files):
    import_files({"usda.csv.gz": gzip.compress(COSTCO_CSV.encode())})

    assert list_stores() == [EXPECTED_COSTCO]


def test_import_composes_decomposed_accents(import_files):
    import_files({"usda.csv": COSTCO_CSV.replace("COSTCO WHOLESALE", "PEN\u0303A DELI")})

    assert list_stored_values(Store.chain_name) == [("Peña Deli",)]


def test_import_omits_a_store_with_an_end_date(import_files):
    import_files({"historical.csv": build_historical_csv("2020-01-31")})

    assert list_stores() == []


def test_end_date_closes_a_previously_imported_store(import_files):
    import_files({"usda.csv": COSTCO_CSV})

    import_files({"historical.csv": build_historical_csv("1/31/2026")})

    assert list_stored_values(Store.closed) == [(True,)]


def test_reauthorized_store_stays_open(import_files):
    import_files({"historical.csv": build_historical_csv("", "2020-01-31")})

    assert list_stored_values(Store.closed) == [(False,)]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("2,Oak Deli,5 Oak St,Springfield,Other,0.0,0.0", "missing or invalid coordinates"),
        ("2,Oak Deli,5 Oak St,Springfield,Other,-118.2,34.1", "missing or invalid coordinates"),
        ("2,Oak Deli,5 Oak St,Springfield,Other,nan,", "missing or invalid coordinates"),
        ("2,,5 Oak St,Springfield,Other,39.7,-89.6", "no name"),
        (",Oak Deli,5 Oak St,Springfield,Other,39.7,-89.6", "missing or invalid record id"),
        ("2,Oak Deli, Inc,5 Oak St,Springfield,Other,39.7,-89.6", "more columns than the header"),
        ("2,Oak Meats,5 Oak St,Springfield,Delivery Route,39.7,-89.6", "delivery route"),
        (COSTCO_ROW, "repeated id"),
    ],
)
def test_import_reports_why_it_skipped_a_row(import_files, row, expected_reason):
    result = import_files({"usda.csv": build_usda_csv(COSTCO_ROW, row)})

    assert f"usda.csv: 1 read\n  1 skipped: {expected_reason}" in result.stdout
