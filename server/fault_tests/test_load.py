import time

import pytest

from fault_tests.simulation import Simulation


@pytest.fixture(scope="module")
def simulation(deployment, pytestconfig):
    """100 owners and 100 visitors, after a run of --load-seconds."""
    duration_seconds = pytestconfig.getoption("--load-seconds")
    simulation = Simulation(deployment, owner_count=100, mean_pause_seconds=20)
    with simulation.run_users(max_seconds=duration_seconds):
        time.sleep(duration_seconds)
    booking_count = len(simulation.list_accepted_values("request_id"))
    print(f"{len(simulation.outcomes)} cycles and {booking_count} bookings in {duration_seconds} s")
    return simulation


def test_no_request_fails(simulation):
    assert set(simulation.outcomes) == {"ok"}


def test_each_acknowledged_write_is_stored_once(simulation):
    simulation.assert_writes_stored_once()


def test_each_booking_is_confirmed_once(simulation):
    simulation.assert_confirmations_sent_once()
