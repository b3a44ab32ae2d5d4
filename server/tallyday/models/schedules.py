from datetime import date
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, SyncedModel


class WorkSchedule(SyncedModel):
    __tablename__ = "work_schedules"

    name: Mapped[str]
    weekly_hours: Mapped[JsonList]
    slot_step_min: Mapped[int]
    archived: Mapped[bool]


class ScheduleOverride(SyncedModel):
    __tablename__ = "schedule_overrides"

    schedule_id: Mapped[UUID]
    start_date: Mapped[date]
    end_date: Mapped[date]
    working_intervals: Mapped[JsonList]


Index(None, ScheduleOverride.user_id, ScheduleOverride.end_date)
