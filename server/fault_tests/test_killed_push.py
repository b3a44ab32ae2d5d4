from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
import requests

from fault_tests.processes import wait_until
from fault_tests.users import Owner
from tests.support.factories import build_client, build_service, build_upsert

CLIENT_COUNT = 400
SELECT_BLOCKED_PUSH = """
    SELECT FROM pg_locks AS awaited JOIN pg_locks AS held USING (pid)
    WHERE NOT awaited.granted
      AND held.relation = 'clients'::regclass AND held.mode = 'RowExclusiveLock'
"""


def kill_api_during_push(deployment, owner):
    """Kill the API when the push has inserted its clients and waits to insert its service."""
    with ThreadPoolExecutor(1) as executor, psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE services IN SHARE MODE")
        push = executor.submit(owner.send_pending_writes)
        wait_until(lambda: connection.execute(SELECT_BLOCKED_PUSH).rowcount, "the push is blocked")
        deployment.services["api"].stop()
        with pytest.raises(requests.ConnectionError):
            push.result()
    deployment.services["api"].start()
    deployment.wait_until_ready()


def count_stored_clients(owner):
    owner.pull_changes()
    return len(owner.list_rows("clients"))


def test_killed_push_stores_nothing_until_it_is_repeated(deployment):
    owner = Owner(deployment)
    owner.pending_ops = [build_upsert("clients", build_client()) for _ in range(CLIENT_COUNT)]
    owner.pending_ops.append(build_upsert("services", build_service()))

    kill_api_during_push(deployment, owner)
    assert count_stored_clients(owner) == 0

    owner.send_pending_writes()
    assert count_stored_clients(owner) == CLIENT_COUNT
