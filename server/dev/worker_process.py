"""Runs a Celery worker as a child process."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from celery import Celery
from flask import Flask


def declare_queues(app: Flask) -> None:
    """Create the PostgreSQL broker's tables and queues, which workers would race to create."""
    celery: Celery = app.extensions["celery"]
    with celery.connection_for_write() as connection:
        for queue in celery.conf.task_queues:
            queue.bind(connection).declare()


@contextmanager
def run_worker(celery_path: str, options: list[str], environment: dict[str, str]) -> Iterator[None]:
    with TemporaryDirectory() as state_directory:
        command = [sys.executable, "-m", "celery", "--quiet", "--app", celery_path, "worker"]
        command += ["--schedule", f"{state_directory}/beat-schedule", *options]
        with subprocess.Popen(command, env=os.environ | environment, stdout=sys.stderr) as worker:
            try:
                yield
            finally:
                worker.terminate()
