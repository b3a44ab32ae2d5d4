from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import update

from tallyday.extensions import db
from tallyday.models.schedules import WorkSchedule
from tallyday.models.services import Service
from tallyday.models.users import Profile, User
from tallyday.sync.document_limit import FREE_DOCUMENT_LIMIT
from tests.support.booking import DATE, build_instant, load_cases
from tests.support.factories import build_document, build_row, build_service, build_upsert


def set_daily_hours(page, intervals, slot_step_min):
    hours = [
        {"weekday": day, "start": start, "end": end} for day in range(7) for start, end in intervals
    ]
    page.update_row(WorkSchedule, page.schedule_id, weekly_hours=hours, slot_step_min=slot_step_min)


@pytest.mark.parametrize("case", load_cases("slots.json"), ids=lambda case: case["name"])
def test_slots_match_shared_case(page, case):
    def convert_time(time):
        wall_time = datetime.fromisoformat(f"{case['date']}T{time}")
        return wall_time.replace(tzinfo=ZoneInfo(case["time_zone"])).isoformat()

    page.update_row(Profile, page.owner.id, time_zone=case["time_zone"])
    page.update_row(Service, page.service["id"], duration_min=case["duration_min"])
    page.update_settings(slot_padding_min=case["slot_padding_min"], max_advance_days=365)
    set_daily_hours(page, case["working_intervals"], case["slot_step_min"])
    for start, end in case["appointments"]:
        page.add_appointment(start_at=convert_time(start), end_at=convert_time(end))

    response = page.request_slots(case["date"])

    assert response.json == {"time_zone": case["time_zone"], "slots": case["expected"]}


@pytest.mark.parametrize("case", load_cases("overlap.json"), ids=lambda case: case["name"])
def test_overlap_matches_shared_case(page, case):
    start_at, end_at = map(datetime.fromisoformat, case["new"])
    page.update_row(Service, page.service["id"], duration_min=(end_at - start_at).seconds // 60)
    set_daily_hours(page, [("00:00", "24:00")], slot_step_min=15)
    page.add_appointment(
        start_at=case["existing"][0],
        end_at=case["existing"][1],
        status=case["status"],
        schedule_id=page.schedule_id if case["is_same_schedule"] else str(uuid4()),
    )

    response = page.submit_request(start_at=case["new"][0])

    assert response.status_code == (201 if case["expected"] == "free" else 409)


def test_other_schedule_frees_its_time_when_blocking_is_off(page):
    page.update_settings(block_other_schedules=False)
    page.add_appointment(schedule_id=str(uuid4()))

    assert build_instant("10:00") in page.list_slots()


def test_personal_event_blocks_slots_without_padding(page):
    page.update_settings(slot_padding_min=30)
    interval = {"start_at": build_instant("00:00", "2027-01-25"), "end_at": build_instant("12:00")}
    page.add_row("personal_busy_times", build_row(intervals=[interval]))

    assert page.list_slots()[0] == build_instant("12:00")


def test_time_off_has_no_slots(page):
    values = {"schedule_id": page.schedule_id, "start_date": DATE, "end_date": DATE}
    page.add_row("schedule_overrides", build_row(**values, working_intervals=[]))

    assert page.list_slots() == []


def test_repeated_service_id_parameter_adds_durations(page):
    color = page.add_row("services", build_service(duration_min=90))

    slots = page.list_slots(service_id=[page.service["id"], color["id"]])

    assert slots[-1] == build_instant("16:00")


def test_slots_start_after_notice_period(page):
    page.update_settings(notice_period_min=24 * 60 + 5)

    assert page.list_slots()[0] == build_instant("12:15")


def test_slots_end_at_max_advance_days(page):
    page.update_settings(max_advance_days=2)

    assert page.list_slots(end_date="2027-02-28")[-1] == build_instant("17:30", "2027-02-02")


def test_archived_schedule_has_no_slots(page):
    page.update_row(WorkSchedule, page.schedule_id, archived=True)

    assert page.list_slots() == []


def test_document_limit_closes_page(page):
    page.owner.push_ops(*(build_upsert("documents", build_document()) for _ in range(20)))

    assert page.list_slots() == []
    assert page.submit_request().status_code == 409
    assert "No slots available" in page.visitor.get(page.path).text


@pytest.mark.parametrize(
    ("query", "expected_status"),
    [
        ({"end_date": "2027-04-03"}, 200),
        ({"end_date": "2027-04-04"}, 422),
        ({"end_date": "2027-01-31"}, 422),
        ({"start_date": "9999-12-31", "end_date": "9999-12-31"}, 200),
        ({"start_date": "tomorrow"}, 422),
        ({"service_id": []}, 422),
        ({"service_id": "haircut"}, 422),
    ],
)
def test_query_is_validated(page, query, expected_status):
    assert page.request_slots(**query).status_code == expected_status


def test_paid_plan_offers_slots_above_the_free_limit(page):
    db.session.execute(update(User).values(plan="paid"))
    db.session.commit()
    for _ in range(FREE_DOCUMENT_LIMIT):
        page.add_appointment()

    assert build_instant("11:00") in page.list_slots()
