from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tallyday.clock import get_current_time
from tests.support.owner import sign_in_owner


@pytest.fixture
def sign_in_device(app, owner):
    return lambda: sign_in_owner(app, "owner@example.com")


def request_lease(device, source="phone"):
    return device.http_client.post("/contacts/lease", json={"source": source}).status_code


def test_one_of_two_concurrent_devices_gets_the_lease(owner, sign_in_device):
    with ThreadPoolExecutor() as executor:
        statuses = executor.map(request_lease, [owner, sign_in_device()])

    assert sorted(statuses) == [204, 409]


def test_other_source_of_the_same_device_is_refused(owner):
    request_lease(owner, "phone")

    assert request_lease(owner, "google") == 409


def test_lease_does_not_affect_another_user(owner, other_owner):
    request_lease(owner)

    assert request_lease(other_owner) == 204


def test_expired_lease_passes_to_another_device(owner, sign_in_device, time_machine):
    request_lease(owner)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert request_lease(sign_in_device()) == 204


def test_renewal_extends_the_lease(owner, sign_in_device, time_machine):
    request_lease(owner)
    time_machine.move_to(get_current_time() + timedelta(minutes=10))
    request_lease(owner)
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert request_lease(sign_in_device()) == 409
