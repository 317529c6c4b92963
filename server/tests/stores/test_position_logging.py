import logging

import pytest


@pytest.mark.parametrize("path", ["/stores?q=corner", "/stores/branches?chainName=Corner+Market"])
def test_position_appears_in_no_log_record(owner_client, caplog, path):
    caplog.set_level(logging.DEBUG)

    response = owner_client.get(f"{path}&lat=39.78317&lon=-89.65429")

    logged_text = str([vars(record) for record in caplog.records])
    assert (response.status_code, "totealong.requests" in logged_text) == (200, True)
    assert "-89.6" not in logged_text
    assert "39.78317" not in logged_text
