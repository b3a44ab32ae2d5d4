import pytest

from tests.support.booking import build_instant
from tests.support.factories import build_edit, build_upsert, format_time_from_now
from tests.support.restore import mark_restored


@pytest.fixture
def appointment(app, page, time_machine):
    """An accepted online booking, as the restored backup has it."""
    page.book_slot(email="ana@example.com")
    page.owner.push_ops(build_edit("appointments", page.get_appointment(), status="booked"))
    time_machine.shift(60)
    mark_restored(app)
    return page.get_appointment()


def build_recovered_edit(appointment, **changes):
    updated_at = format_time_from_now(seconds=1)
    return build_upsert("appointments", appointment | changes | {"updated_at": updated_at})


def build_client_change(appointment, **changes):
    previous_starts = [appointment["start_at"]]
    return build_recovered_edit(appointment, previous_starts=previous_starts, **changes)


def build_move(appointment):
    times = {"start_at": build_instant("14:00"), "end_at": build_instant("14:30")}
    return build_client_change(appointment, **times)


def test_lost_cancellation_is_not_announced_to_the_client(page, appointment):
    expected_messages = page.owner.pull_rows("messages")

    page.owner.push_ops(build_client_change(appointment, status="cancelled"))

    assert page.owner.pull_rows("messages") == expected_messages


@pytest.mark.parametrize("order_ops", [list, reversed])
def test_lost_cancellation_survives_a_later_note_of_another_device(
    page, appointment, time_machine, order_ops
):
    cancellation = build_client_change(appointment, status="cancelled")
    time_machine.shift(60)
    note_edit = build_recovered_edit(appointment, note="Offline")

    for op in order_ops([cancellation, note_edit]):
        page.owner.push_ops(op)

    row = page.get_appointment()
    assert (row["status"], row["note"]) == ("cancelled", "Offline")


def test_lost_move_survives_a_later_note_of_another_device(page, appointment, time_machine):
    move = build_move(appointment)
    time_machine.shift(60)
    page.owner.push_ops(build_recovered_edit(appointment, note="Offline"))

    page.owner.push_ops(move)

    assert page.get_appointment()["start_at"] == build_instant("14:00")


def test_lost_move_onto_a_newer_booking_is_reported(page, appointment):
    page.book_slot("14:00")

    page.owner.push_ops(build_move(appointment))

    assert "booking_overlap" in page.list_notification_kinds()
