"""Runs owners and visitors concurrently, and checks what the server stored for them."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import pairwise
from random import Random
from threading import Event

import requests

from fault_tests.processes import wait_until
from fault_tests.users import Owner, Visitor

MAX_CYCLES_PER_USER = 400


class Simulation:
    def __init__(self, deployment, owner_count, mean_pause_seconds):
        self.deployment = deployment
        self.mean_pause_seconds = mean_pause_seconds
        with ThreadPoolExecutor(4) as executor:
            self.owners = list(executor.map(Owner, [deployment] * owner_count))
        # Visitors share a page in pairs, so they compete for its slots.
        self.visitors = [Visitor(self.owners[index // 2]) for index in range(owner_count)]
        self.users = [*self.visitors, *self.owners]
        # One per cycle: "ok", "no_response" or an HTTP error status.
        self.outcomes = []
        self.stop_event = Event()

    def run_user(self, user, random, deadline):
        for _ in range(MAX_CYCLES_PER_USER):
            pause_seconds = random.uniform(0, 2 * self.mean_pause_seconds)
            if self.stop_event.wait(pause_seconds) or time.monotonic() > deadline:
                return
            try:
                user.run_cycle(random)
            except requests.HTTPError as error:
                self.outcomes.append(error.response.status_code)
            except requests.RequestException:
                self.outcomes.append("no_response")
            else:
                self.outcomes.append("ok")

    @contextmanager
    def run_users(self, max_seconds):
        """Run the users during the block, then let each send what is still unacknowledged."""
        deadline = time.monotonic() + max_seconds
        with ThreadPoolExecutor(len(self.users)) as executor:
            futures = [
                executor.submit(self.run_user, user, Random(seed), deadline)
                for seed, user in enumerate(self.users)
            ]
            try:
                yield
            finally:
                self.stop_event.set()
        for future in futures:
            future.result()
        for user in self.users:
            user.send_pending_writes()

    def wait_for_cycles(self, cycle_count):
        expected_count = len(self.outcomes) + cycle_count
        wait_until(lambda: len(self.outcomes) >= expected_count, f"{cycle_count} more cycles ran")

    def list_accepted_values(self, field):
        return [item[field] for visitor in self.visitors for item in visitor.accepted_submissions]

    def assert_writes_stored_once(self):
        request_ids = []
        for owner in self.owners:
            owner.pull_changes()
            assert {(op["table"], op["row_id"]) for op in owner.acknowledged_ops} <= set(owner.rows)
            booking_requests = owner.list_rows("booking_requests")
            appointments = sorted(owner.list_rows("appointments"), key=lambda row: row["start_at"])
            assert len(appointments) == len(booking_requests)
            for earlier, later in pairwise(appointments):
                assert earlier["end_at"] <= later["start_at"]
            request_ids += [row["request_id"] for row in booking_requests]
        assert request_ids
        assert sorted(request_ids) == sorted(self.list_accepted_values("request_id"))

    def count_emails(self):
        return Counter(message["To"].strip() for message in self.deployment.emails)

    def assert_confirmations_sent_once(self):
        addresses = set(self.list_accepted_values("email"))
        wait_until(lambda: addresses <= set(self.count_emails()), "each visitor has a confirmation")
        email_counts = self.count_emails()
        assert {email_counts[address] for address in addresses} == {1}


def assert_new_booking_is_confirmed(deployment):
    simulation = Simulation(deployment, owner_count=1, mean_pause_seconds=0)
    simulation.visitors[0].run_cycle(Random(0))
    simulation.assert_confirmations_sent_once()
