from typing import TYPE_CHECKING, Annotated, Any, Literal, Union
from uuid import UUID

from pydantic import BaseModel, Field, SkipValidation

from tallyday.accounts.schemas import UserResponse
from tallyday.field_types import Instant, ShortText
from tallyday.sync.registry import SYNCED_TABLES
from tallyday.sync.rows.base import SyncedRow

MAX_OPS_PER_PUSH = 500

Epoch = Annotated[
    int | None,
    Field(description="0, or that of the last 409 server_restored. Unchecked when omitted"),
]

if TYPE_CHECKING:
    AnyRow = SyncedRow
else:
    # The union publishes every row schema in the OpenAPI file.
    AnyRow = Union[tuple(table.schema for table in SYNCED_TABLES)]  # noqa: UP007


class SyncOp(BaseModel):
    """Only the fields that a rejection repeats are validated with the request."""

    id: int = Field(strict=True, ge=0, lt=2**53)
    table: ShortText
    row_id: ShortText
    op: SkipValidation[Literal["upsert", "delete"]]
    payload: SkipValidation[dict[str, Any] | None] = None
    created_at: SkipValidation[str]


class PushRequest(BaseModel):
    ops: list[SyncOp] = Field(max_length=MAX_OPS_PER_PUSH)
    epoch: Epoch = None


class RejectedOp(BaseModel):
    op_id: int
    table: str
    id: str = Field(description="The row's id")
    error: Literal["invalid", "over_limit"]
    detail: str


class PushResponse(BaseModel):
    rejected_ops: list[RejectedOp]
    server_time: Instant


class PullQuery(BaseModel):
    since: int = Field(ge=0, lt=2**53, description="A revision; 0 fetches everything")
    epoch: Epoch = None


class Change(BaseModel):
    table: str
    row_id: UUID
    op: Literal["upsert", "delete"]
    payload: AnyRow | None


class PullMetadata(BaseModel):
    cursor: int
    has_more: bool
    user: UserResponse
    server_time: Instant


class PullResponse(PullMetadata):
    changes: list[Change]
