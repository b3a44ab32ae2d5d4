"""A schedule's hours on a date. cases/working-hours.json holds the cases shared with the app."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tallyday.booking.slots import Interval, merge_intervals
from tallyday.models.base import JsonList
from tallyday.models.schedules import ScheduleOverride


def convert_wall_time(day: date, wall_time: str, time_zone: ZoneInfo) -> int:
    """Return POSIX seconds. A time in a DST gap moves forward; a repeated one is the first."""
    if wall_time == "24:00":
        return convert_wall_time(day + timedelta(days=1), "00:00", time_zone)
    return int(datetime.combine(day, time.fromisoformat(wall_time), time_zone).timestamp())


def select_hours(
    day: date, weekly_hours: JsonList, overrides: Sequence[ScheduleOverride]
) -> JsonList:
    covering = [row for row in overrides if row.start_date <= day <= row.end_date]
    if covering:
        return max(covering, key=lambda row: (row.created_at, row.id)).working_intervals
    weekday = day.isoweekday() % 7
    return [hours for hours in weekly_hours if hours["weekday"] == weekday]


def list_working_intervals(
    day: date, time_zone: ZoneInfo, weekly_hours: JsonList, overrides: Sequence[ScheduleOverride]
) -> list[Interval]:
    intervals = []
    for hours in select_hours(day, weekly_hours, overrides):
        start = convert_wall_time(day, hours["start"], time_zone)
        end = convert_wall_time(day, hours["end"], time_zone)
        if start < end:
            intervals.append((start, end))
    return merge_intervals(intervals)
