import pytest

from fault_tests.simulation import Simulation, assert_new_booking_is_confirmed

CYCLES_PER_PHASE = 40
EXPECTED_FAILURES = {"api": "no_response", "postgresql": 503, "redis": 503}


@pytest.fixture(scope="module", params=EXPECTED_FAILURES)
def service_name(request):
    return request.param


@pytest.fixture(scope="module")
def simulation(deployment, service_name):
    """Twenty users, after a run during which `service_name` crashed and started again."""
    simulation = Simulation(deployment, owner_count=10, mean_pause_seconds=0.5)
    service = deployment.services[service_name]
    with simulation.run_users(max_seconds=180):
        simulation.wait_for_cycles(CYCLES_PER_PHASE)
        service.stop()
        simulation.wait_for_cycles(CYCLES_PER_PHASE)
        service.start()
        deployment.wait_until_ready()
        simulation.wait_for_cycles(CYCLES_PER_PHASE)
    return simulation


def test_restart_loses_and_doubles_no_acknowledged_write(simulation):
    simulation.assert_writes_stored_once()


def test_outage_causes_only_retryable_failures(simulation, service_name):
    assert set(simulation.outcomes) == {"ok", EXPECTED_FAILURES[service_name]}


@pytest.mark.usefixtures("simulation")
def test_workers_send_messages_after_a_restart(deployment):
    assert_new_booking_is_confirmed(deployment)
