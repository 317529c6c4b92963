import pytest

from dev.fakes import create_fake_gateways
from tests.support.saved_rows import restore_rows, save_rows
from tests.support.scenario import Scenario
from totealong.gateways import get_gateways


class RestorableScenario(Scenario):
    def __init__(self):
        super().__init__()
        self._files = dict(get_gateways().file_storage.files)
        save_rows()

    def restore_state(self):
        get_gateways().file_storage.files = dict(self._files)
        restore_rows()


@pytest.fixture(scope="session")
def saved_scenario(app):
    app.extensions["gateways"] = create_fake_gateways()
    with app.app_context():
        return RestorableScenario()


@pytest.fixture
def scenario(saved_scenario):
    saved_scenario.restore_state()
    return saved_scenario
