"""The description of one synced table."""

from collections.abc import Set
from dataclasses import dataclass
from typing import Any, cast

from sqlalchemy import Table

from tallyday.models.base import SyncedModel
from tallyday.sync.rows.base import SyncedRow

Row = dict[str, Any]


@dataclass(frozen=True, eq=False)
class SyncedTable:
    model: type[SyncedModel]
    schema: type[SyncedRow]
    # Ignored in a push. Changing one advances `revision` but not `updated_at`.
    server_owned_columns: Set[str] = frozenset()
    # A singleton table has one permanent row per user, whose id is the user's id.
    is_singleton: bool = False
    is_archive_only: bool = False

    @property
    def sql_table(self) -> Table:
        return cast(Table, self.model.__table__)

    @property
    def name(self) -> str:
        return cast(str, self.model.__tablename__)

    def validate_row(self, values: Row) -> Row:
        """Return `values` as a complete row, or raise pydantic's ValidationError."""
        return self.schema.model_validate(values).model_dump()
