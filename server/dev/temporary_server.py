"""Serves the development application on a temporary database, for Jest and Playwright."""

import logging
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path

import click
from flask import Flask, send_from_directory
from pydantic import HttpUrl
from werkzeug.middleware.shared_data import SharedDataMiddleware
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_temporary_database, migrate_database
from dev.settings import DevSettings
from dev.worker_process import declare_queues, run_worker

HOST = "127.0.0.1"
WORKER_OPTIONS = ["--beat", "--pool", "threads"]


def mount_preview(app: Flask, directory: Path) -> None:
    app.add_url_rule("/", "preview", lambda: send_from_directory(directory, "index.html"))
    app.wsgi_app = SharedDataMiddleware(app.wsgi_app, {"/": str(directory)})  # type: ignore[method-assign]


@click.command()
@click.option("--preview-directory", type=click.Path(path_type=Path, resolve_path=True))
@click.option("--with-worker", is_flag=True, help="Also run a Celery worker and beat.")
def run_server(preview_directory: Path | None, with_worker: bool) -> None:
    """Listen on a free port and print the URL. SIGTERM drops the database."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        listener = stack.enter_context(socket.create_server((HOST, 0)))
        base_url = f"http://{HOST}:{listener.getsockname()[1]}"
        settings = DevSettings(database_url=database_url, public_base_url=HttpUrl(base_url))
        app = create_dev_app(settings)
        migrate_database(app)
        if preview_directory is not None:
            mount_preview(app, preview_directory)
        if with_worker:
            declare_queues(app)
            environment = {"DATABASE_URL": database_url, "PUBLIC_BASE_URL": base_url}
            stack.enter_context(run_worker("dev.wsgi:celery", WORKER_OPTIONS, environment))
        click.echo(f"Listening on {base_url} with {database_url.replace('+psycopg', '', 1)}")
        make_server(HOST, 0, app, threaded=True, fd=listener.fileno()).serve_forever()


if __name__ == "__main__":
    run_server()
