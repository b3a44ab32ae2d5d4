"""Child processes that a test stops and starts."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

from dev.local_gateways import HOST

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server((HOST, 0)) as probe:
        return probe.getsockname()[1]


def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"not true after {TIMEOUT_SECONDS} s: {description}")
        time.sleep(0.2)


class Service:
    """Runs `command` in a process group of its own, so that `stop_signal` reaches its children."""

    def __init__(self, command, log_path, stop_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.log_path = log_path
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.popen_options
            )

    def stop(self):
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SECONDS)
        self.process = None
