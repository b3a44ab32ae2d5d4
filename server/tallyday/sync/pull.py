"""Reads a page of changes. PostgreSQL encodes the rows, so Python never parses them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    Column,
    ColumnElement,
    CompoundSelect,
    DateTime,
    Row,
    Text,
    bindparam,
    cast,
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.sql.selectable import GenerativeSelect

from tallyday.accounts.schemas import UserResponse
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.base import SyncedModel
from tallyday.models.sync import Tombstone
from tallyday.models.users import User
from tallyday.sync.registry import SYNCED_TABLES
from tallyday.sync.schemas import PullMetadata
from tallyday.sync.synced_table import SyncedTable

# A device commits once per page, and each commit rewrites most pages of its indexes.
PAGE_SIZE = 5000
# The connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column, INSTANT_FORMAT).label(column.name)
    return column


def select_changes(model: type[SyncedModel | Tombstone], **fields: Any) -> GenerativeSelect:
    """Select a page of `model` as (revision, the JSON text of `fields`)."""
    change = func.json_build_object(*(part for field in fields.items() for part in field))
    return (
        select(model.revision, cast(change, Text).label("change"))
        .where(model.user_id == bindparam("user_id"), model.revision > bindparam("since"))
        .order_by(model.revision)
        .limit(PAGE_SIZE)
    )


def select_upserts(table: SyncedTable) -> GenerativeSelect:
    columns = [format_column(table.sql_table.c[name]) for name in table.schema.model_fields]
    row = select(*columns).correlate(table.sql_table).subquery()
    payload = select(func.row_to_json(row.table_valued())).scalar_subquery()
    return select_changes(
        table.model, table=table.name, row_id=table.model.id, op="upsert", payload=payload
    )


def select_deletes() -> GenerativeSelect:
    return select_changes(
        Tombstone, table=Tombstone.table_name, row_id=Tombstone.row_id, op="delete", payload=null()
    )


# One statement reads one snapshot, so a page never skips a revision.
PAGE_STATEMENT: CompoundSelect[*tuple[Any, ...]] = (
    union_all(select_deletes(), *map(select_upserts, SYNCED_TABLES))
    .order_by("revision")
    .limit(PAGE_SIZE)
)

# When statistics underestimate a user's rows, the planner encodes and sorts all of them for each
# page. These transaction-local settings make it read the revision indexes in order instead.
PLANNER_SETTINGS = select(
    func.set_config("enable_sort", "off", True), func.set_config("jit", "off", True)
)


def read_page_rows(user: User, since: int) -> Sequence[Row[*tuple[Any, ...]]]:
    if since >= user.revision:
        return []
    db.session.execute(PLANNER_SETTINGS)
    rows = db.session.execute(PAGE_STATEMENT, {"user_id": user.id, "since": since}).all()
    # Unlike the rollback that ends a request, a commit keeps psycopg's prepared statements.
    db.session.commit()
    return rows


def render_pull_page(user: User, since: int) -> str:
    """Return the JSON text of the PullResponse that follows revision `since`."""
    rows = read_page_rows(user, since)
    cursor = rows[-1].revision if rows else since
    metadata = PullMetadata(
        cursor=cursor,
        has_more=len(rows) == PAGE_SIZE and cursor < user.revision,
        user=UserResponse.model_validate(user),
        server_time=get_current_time(),
    )
    changes = ",".join(row.change for row in rows)
    return f'{{"changes":[{changes}],{metadata.model_dump_json().removeprefix("{")}'
