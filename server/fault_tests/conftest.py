from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.local_gateways import run_smtp_server
from fault_tests.deployment import Deployment

pytest.register_assert_rewrite("fault_tests.simulation", "fault_tests.users")


def pytest_addoption(parser):
    parser.addoption("--load-seconds", type=int, default=300, help="duration of the load test")


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with ExitStack() as stack:
        # PostgreSQL may run as another user, who cannot enter pytest's own directory.
        data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="tallyday-faults-")))
        smtp_server = stack.enter_context(run_smtp_server())
        deployment = Deployment(data_directory, tmp_path_factory.mktemp("logs"), smtp_server)
        stack.callback(deployment.stop_services)
        deployment.start_services()
        yield deployment
