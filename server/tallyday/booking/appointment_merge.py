"""The exceptions to last-writer-wins when a device edits a stored appointment."""

from typing import Self

from pydantic import BaseModel, model_validator

from tallyday.clock import format_instant
from tallyday.field_types import Instant
from tallyday.sync.synced_table import Row

# These record what happened at the visit, so they apply whatever the client changed.
ATTENDANCE_STATUSES = ("completed", "no_show")


class PushedTimes(BaseModel):
    start_at: Instant | None = None
    end_at: Instant | None = None
    previous_starts: list[Instant] | None = None

    @model_validator(mode="after")
    def validate_pair(self) -> Self:
        if (self.start_at is None) != (self.end_at is None):
            raise ValueError("start_at and end_at must be pushed together")
        return self


def list_unpulled_starts(stored: Row, pushed: PushedTimes) -> list[str]:
    """Return the `previous_starts` entries of the client's changes that the device lacks."""
    if pushed.previous_starts is None:
        return []
    return list(stored["previous_starts"][len(pushed.previous_starts) :])


def get_preserved_values(stored: Row, pushed_values: Row) -> Row:
    """Return the values that override `pushed_values`, to keep a client's unpulled changes.

    Raises pydantic's ValidationError.
    """
    pushed = PushedTimes.model_validate(pushed_values)
    values: Row = {"previous_starts": stored["previous_starts"]}
    unpulled_starts = list_unpulled_starts(stored, pushed)
    if not unpulled_starts:
        return values
    if pushed_values.get("status") not in ATTENDANCE_STATUSES:
        values["status"] = stored["status"]
    if pushed.start_at and pushed.end_at and format_instant(pushed.start_at) in unpulled_starts:
        # The owner changed only the duration.
        values["start_at"] = stored["start_at"]
        values["end_at"] = stored["start_at"] + (pushed.end_at - pushed.start_at)
    return values
