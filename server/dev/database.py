"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import psycopg
from flask import Flask
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url
from sqlalchemy.schema import CreateSchema

from dev.inbox import dev_metadata
from dev.settings import DEV_SCHEMA, DevSettings
from tallyday.extensions import db


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, or exit with a one-line explanation."""
    try:
        return psycopg.connect(
            database_url.replace("+psycopg", "", 1),
            dbname="postgres",
            autocommit=True,
            connect_timeout=5,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at {make_url(database_url)}. "
            f"Start it or set DATABASE_URL ({cause})."
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def migrate_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        with db.engine.begin() as connection:
            connection.execute(CreateSchema(DEV_SCHEMA, if_not_exists=True))
            dev_metadata.create_all(connection)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new empty database, and drop that database afterwards."""
    name = f"tallyday_test_{uuid4().hex[:12]}"
    url = DevSettings().sqlalchemy_url.set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
