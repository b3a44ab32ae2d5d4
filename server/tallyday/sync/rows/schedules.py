from typing import Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from tallyday.field_types import Name, PlainDate, WallTime
from tallyday.sync.rows.base import StoredSchema, SyncedRow


class WorkingInterval(StoredSchema):
    start: WallTime
    end: WallTime

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end <= self.start:
            raise ValueError("end must be after start")
        return self


class WeeklyInterval(WorkingInterval):
    weekday: int = Field(strict=True, ge=0, le=6, description="0 is Sunday")


class WorkScheduleRow(SyncedRow):
    name: Name
    weekly_hours: list[WeeklyInterval] = Field(max_length=168)
    slot_step_min: int = Field(strict=True, ge=5, le=720)
    archived: StrictBool = False


class ScheduleOverrideRow(SyncedRow):
    schedule_id: UUID
    start_date: PlainDate
    end_date: PlainDate
    working_intervals: list[WorkingInterval] = Field(max_length=24)

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("end_date must not be before start_date")
        return self
