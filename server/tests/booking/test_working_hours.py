from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from tallyday.booking.availability import format_slot
from tallyday.booking.working_hours import list_working_intervals
from tallyday.models.schedules import ScheduleOverride
from tests.support.booking import load_cases


def build_override(values):
    return ScheduleOverride(
        id=uuid4(),
        start_date=date.fromisoformat(values["start_date"]),
        end_date=date.fromisoformat(values["end_date"]),
        created_at=datetime.fromisoformat(values["created_at"]),
        working_intervals=values["working_intervals"],
    )


@pytest.mark.parametrize("case", load_cases("working-hours.json"), ids=lambda case: case["name"])
def test_working_intervals_match_shared_case(case):
    intervals = list_working_intervals(
        date.fromisoformat(case["date"]),
        ZoneInfo(case["time_zone"]),
        case["weekly_hours"],
        [build_override(values) for values in case["overrides"]],
    )

    assert [[format_slot(start), format_slot(end)] for start, end in intervals] == case["expected"]
