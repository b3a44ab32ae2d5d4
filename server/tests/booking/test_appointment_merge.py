import pytest

from tests.support.booking import build_instant
from tests.support.factories import build_edit


@pytest.fixture
def path(page):
    return page.book_slot(email="ana@example.com")


@pytest.fixture
def pulled_appointment(page, path):
    """The request for 10:00, as a device pulled it before going offline."""
    return page.get_appointment()


def push_edit(page, appointment, **changes):
    values = {"previous_starts": appointment["previous_starts"], **changes}
    return page.owner.push_ops(build_edit("appointments", appointment, **values))


def build_interval(start_time, end_time):
    return {"start_at": build_instant(start_time), "end_at": build_instant(end_time)}


def get_interval(page):
    appointment = page.get_appointment()
    return {"start_at": appointment["start_at"], "end_at": appointment["end_at"]}


def test_offline_approval_keeps_cancellation(page, path, pulled_appointment):
    page.visitor.post(f"{path}/cancel")

    push_edit(page, pulled_appointment, status="booked")

    assert page.get_appointment()["status"] == "cancelled"
    assert page.owner.pull_rows("messages") == []


def test_other_columns_of_offline_approval_are_stored(page, path, pulled_appointment):
    page.visitor.post(f"{path}/cancel")

    push_edit(page, pulled_appointment, status="booked", note="Call first")

    assert page.get_appointment()["note"] == "Call first"


def test_owner_restores_pulled_cancellation(page, path):
    page.visitor.post(f"{path}/cancel")

    push_edit(page, page.get_appointment(), status="booked")

    assert page.get_appointment()["status"] == "booked"


@pytest.mark.parametrize("status", ["booked", "cancelled"])
def test_offline_answer_leaves_moved_request_pending(page, path, pulled_appointment, status):
    page.reschedule_booking(path, "14:00")

    push_edit(page, pulled_appointment, status=status)

    assert page.get_appointment()["status"] == "pending_online"


def test_offline_completion_replaces_cancellation(page, path, pulled_appointment):
    page.visitor.post(f"{path}/cancel")

    push_edit(page, pulled_appointment, status="completed")

    assert page.get_appointment()["status"] == "completed"


def test_offline_duration_change_applies_to_new_start(page, path, pulled_appointment):
    page.reschedule_booking(path, "12:00")
    page.reschedule_booking(path, "14:00")

    push_edit(page, pulled_appointment, **build_interval("10:00", "11:00"))

    assert get_interval(page) == build_interval("14:00", "15:00")


def test_later_offline_move_replaces_reschedule(page, path, pulled_appointment):
    page.reschedule_booking(path, "14:00")

    push_edit(page, pulled_appointment, **build_interval("16:00", "16:30"))

    assert get_interval(page) == build_interval("16:00", "16:30")


@pytest.mark.parametrize("column", ["start_at", "end_at"])
def test_one_end_of_interval_is_rejected(page, pulled_appointment, column):
    [rejection] = push_edit(page, pulled_appointment, **{column: build_instant("10:15")})

    assert "must be pushed together" in rejection["detail"]
