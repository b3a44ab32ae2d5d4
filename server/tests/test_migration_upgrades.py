"""Fills the schema of each revision by reflection, so a new migration needs no stored dump."""

from datetime import UTC, date, datetime
from uuid import UUID

import pytest
import sqlalchemy as sa
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from dev.database import create_temporary_database
from tallyday import MIGRATIONS_DIRECTORY

REVISIONS = list(ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions())[::-1]

# One value per type, so every foreign key matches the row that it references.
SAMPLE_VALUES = {
    sa.ARRAY: [],
    sa.Boolean: True,
    sa.Date: date(2027, 2, 1),
    sa.DateTime: datetime(2027, 2, 1, 10, tzinfo=UTC),
    sa.Integer: 7,
    sa.JSON: [],
    sa.LargeBinary: b"\x00\xff",
    sa.Numeric: 7,
    sa.String: "Zoë",
    sa.Uuid: UUID(int=1),
}


@pytest.fixture
def connection():
    with (
        create_temporary_database() as url,
        sa.create_engine(url, poolclass=sa.NullPool).connect() as connection,
    ):
        yield connection


def apply_revisions(connection, revisions):
    with Operations.context(MigrationContext.configure(connection)):
        for revision in revisions:
            revision.module.upgrade()
    connection.commit()


def get_sample_value(column):
    return next(value for kind, value in SAMPLE_VALUES.items() if isinstance(column.type, kind))


def insert_sample_rows(connection):
    """Insert one row into each table, and return the rows by table."""
    metadata = sa.MetaData()
    metadata.reflect(connection)
    rows = {
        table: {column.name: get_sample_value(column) for column in table.columns}
        for table in metadata.sorted_tables
    }
    for table, row in rows.items():
        connection.execute(table.insert(), row)
    connection.commit()
    return rows


@pytest.mark.parametrize("applied_count", range(1, len(REVISIONS) + 1))
def test_database_at_each_revision_upgrades_with_every_row_intact(connection, applied_count):
    apply_revisions(connection, REVISIONS[:applied_count])
    expected_rows = insert_sample_rows(connection)

    apply_revisions(connection, REVISIONS[applied_count:])

    assert expected_rows
    for table, expected_row in expected_rows.items():
        assert connection.execute(table.select()).mappings().all() == [expected_row]
