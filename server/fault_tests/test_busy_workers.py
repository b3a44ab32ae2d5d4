import time

import psycopg

from fault_tests.processes import wait_until
from fault_tests.simulation import assert_new_booking_is_confirmed

WORKER_NAMES = ["worker-1", "worker-2"]
# Beat queues three tasks every two seconds.
PREFETCH_SECONDS = 5


def restart_redis_while_workers_are_busy(deployment):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE deliveries")
        wait_until(
            lambda: connection.execute("SELECT FROM pg_locks WHERE NOT granted").rowcount >= 2,
            "both workers are blocked",
        )
        time.sleep(PREFETCH_SECONDS)
        deployment.services["redis"].stop()
        deployment.services["redis"].start()
        deployment.wait_until_ready()


def test_workers_with_prefetched_tasks_survive_a_redis_restart(deployment):
    restart_redis_while_workers_are_busy(deployment)

    assert_new_booking_is_confirmed(deployment)
    assert [deployment.services[name].process.poll() for name in WORKER_NAMES] == [None, None]
