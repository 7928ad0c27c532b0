import pytest

from tests.support.scenario import Scenario


@pytest.fixture
def scenario(warehouse, recorder, phone, video_bytes):
    return Scenario(warehouse, recorder, phone, video_bytes)


@pytest.fixture
def callers(scenario, visitor, other_warehouse):
    """The columns of the access tables. Those who are refused come first, and change nothing."""
    return {
        "anonymous": visitor,
        "supervisor with a temporary password": scenario.sign_in_with_temporary_password(),
        "other account's workstation": other_warehouse.add_workstation("Dock"),
        "other account's supervisor": other_warehouse.supervisor,
        "workstation": scenario.recorder,
        "packer": scenario.phone,
        "supervisor": scenario.supervisor,
    }
