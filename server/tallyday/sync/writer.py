"""The one path by which a user's synced rows change."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.base import SyncedModel
from tallyday.models.sync import Tombstone
from tallyday.models.users import User
from tallyday.sync.key_lookup import build_key_lookup
from tallyday.sync.registry import TABLES_BY_MODEL
from tallyday.sync.synced_table import Row

Model = type[SyncedModel]


def match_any_id(row_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Bind `row_ids` as one array, so the statement's text is the same for any count."""
    return any_(literal(list(row_ids), ARRAY(Uuid)))


@cache
def build_upsert_statement(model: Model) -> Executable:
    table = TABLES_BY_MODEL[model].sql_table
    recordset = (
        func.jsonb_to_recordset(bindparam("records", type_=JSONB))
        .table_valued(*table.columns)
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(recordset))
    new_values = {
        column.name: statement.excluded[column.name]
        for column in table.columns
        if not column.primary_key
    }
    return statement.on_conflict_do_update(table.primary_key, set_=new_values)


class UserWriter:
    """Writes rows of a locked `user`, giving each changed row the next revision."""

    def __init__(self, user: User) -> None:
        self.user = user

    def insert_row(self, model: Model, values: Row) -> Row:
        return self.insert_rows(model, [values])[0]

    def insert_rows(self, model: Model, values_list: Collection[Row]) -> list[Row]:
        """Create rows on the server. `id`, the timestamps and schema defaults are filled in."""
        now = get_current_time()
        table = TABLES_BY_MODEL[model]
        rows = [
            table.validate_row({"id": uuid4(), "created_at": now, "updated_at": now, **values})
            for values in values_list
        ]
        self.store_rows(model, rows)
        return rows

    def update_row(self, model: Model, row_id: UUID, changes: Row) -> Row:
        """Edit an existing row on the server. Raises KeyError when `row_id` is not stored."""
        table = TABLES_BY_MODEL[model]
        values = self.load_rows(model, [row_id])[row_id] | changes
        if not changes.keys() <= table.server_owned_columns:
            next_instant = values["updated_at"] + timedelta(milliseconds=1)
            values["updated_at"] = max(get_current_time(), next_instant)
        row = table.validate_row(values)
        self.store_rows(model, [row])
        return row

    def delete_rows(self, model: Model, row_ids: Collection[UUID]) -> None:
        new_ids = set(row_ids) - self.find_deleted_ids(model, row_ids)
        if not new_ids:
            return
        db.session.execute(
            delete(model).where(model.user_id == self.user.id, model.id == match_any_id(new_ids))
        )
        owner = {"user_id": self.user.id, "table_name": model.__tablename__}
        tombstones = [
            {**owner, "row_id": row_id, "revision": self._allocate_revision()} for row_id in new_ids
        ]
        db.session.execute(insert(Tombstone), tombstones)

    def delete_tombstones(self, model: Model, row_ids: Collection[UUID]) -> None:
        db.session.execute(
            delete(Tombstone)
            .filter_by(user_id=self.user.id, table_name=model.__tablename__)
            .where(Tombstone.row_id == match_any_id(row_ids))
        )

    def find_row(self, model: Model, row_id: UUID) -> Row | None:
        return self.load_rows(model, [row_id]).get(row_id)

    def load_rows(self, model: Model, row_ids: Collection[UUID]) -> dict[UUID, Row]:
        statement = build_key_lookup(model.__table__, "id")
        result = db.session.execute(statement, {"user_id": self.user.id, "keys": list(row_ids)})
        return {row.id: row._asdict() for row in result}

    def find_deleted_ids(self, model: Model, row_ids: Collection[UUID]) -> set[UUID]:
        statement = build_key_lookup(Tombstone.__table__, "row_id", table_name=model.__tablename__)
        result = db.session.execute(statement, {"user_id": self.user.id, "keys": list(row_ids)})
        return {tombstone.row_id for tombstone in result}

    def store_rows(self, model: Model, rows: Collection[Row]) -> None:
        """Upsert complete, validated `rows` with distinct ids, in one statement."""
        if not rows:
            return
        records = [
            {**row, "user_id": self.user.id, "revision": self._allocate_revision()} for row in rows
        ]
        db.session.execute(build_upsert_statement(model), {"records": records})

    def _allocate_revision(self) -> int:
        self.user.revision += 1
        return self.user.revision


@contextmanager
def open_user_writer(user_id: UUID) -> Iterator[UserWriter]:
    """Lock the user's row, then commit on success or roll back on an exception.

    The lock makes revisions commit in order, and serializes the overlap and limit checks.
    """
    try:
        user = db.session.get_one(User, user_id, with_for_update=True, populate_existing=True)
        yield UserWriter(user)
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
