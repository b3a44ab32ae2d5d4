"""Checks of a pushed op that need no stored row."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ValidationError

from tallyday.errors import describe_validation_error
from tallyday.field_types import Instant
from tallyday.sync.registry import TABLES_BY_NAME
from tallyday.sync.schemas import RejectedOp, SyncOp
from tallyday.sync.synced_table import Row, SyncedTable


class OpRejectedError(Exception):
    def __init__(self, code: Literal["invalid", "over_limit"], detail: str) -> None:
        super().__init__(detail)
        self.code = code

    def build_rejection(self, op: SyncOp) -> RejectedOp:
        return RejectedOp(
            op_id=op.id, table=op.table, id=op.row_id, error=self.code, detail=str(self)
        )


class BaseVersion(BaseModel, extra="allow"):
    """The synced version that a device edited, with the columns that its op omits."""

    updated_at: Instant


class PayloadFields(BaseModel):
    updated_at: Instant
    base: BaseVersion | None = None
    merged_into_id: UUID | None = None


class OpFields(BaseModel):
    row_id: UUID
    op: Literal["upsert", "delete"]
    payload: PayloadFields | None


@dataclass(frozen=True)
class Delete:
    table: SyncedTable
    row_id: UUID
    # The client that remains, when a merge deleted this one.
    merged_into_id: UUID | None


@dataclass(frozen=True)
class Upsert:
    op: SyncOp
    table: SyncedTable
    row_id: UUID
    updated_at: datetime
    values: Row
    base_values: Row | None


def parse_op(op: SyncOp, user_id: UUID) -> Upsert | Delete:
    table = TABLES_BY_NAME.get(op.table)
    if table is None:
        raise OpRejectedError("invalid", "table: not a synced table")
    try:
        fields = OpFields.model_validate(vars(op))
    except ValidationError as error:
        raise OpRejectedError("invalid", describe_validation_error(error)) from error

    if fields.op == "delete":
        if table.is_singleton or table.is_archive_only:
            raise OpRejectedError("invalid", f"op: rows of {table.name} cannot be deleted")
        merged_into_id = fields.payload.merged_into_id if fields.payload else None
        return Delete(table, fields.row_id, merged_into_id)

    if op.payload is None or fields.payload is None:
        raise OpRejectedError("invalid", "payload: required for an upsert")
    if table.is_singleton and fields.row_id != user_id:
        raise OpRejectedError("invalid", f"row_id: must be the user's id in {table.name}")
    values = omit_server_owned_columns(table, op.payload)
    base = fields.payload.base
    base_values = omit_server_owned_columns(table, dict(base)) if base else None
    return Upsert(op, table, fields.row_id, fields.payload.updated_at, values, base_values)


def omit_server_owned_columns(table: SyncedTable, values: Row) -> Row:
    return {
        column: value
        for column, value in values.items()
        if column not in table.server_owned_columns
    }
