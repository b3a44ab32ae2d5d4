import pytest

from tallyday.models.appointments import Appointment
from tests.support.booking import build_instant
from tests.support.factories import build_client, build_delete, build_edit
from tests.support.reminders import deliver_messages
from tests.support.restore import mark_restored


def set_status(page, status):
    page.owner.push_ops(build_edit("appointments", page.get_appointment(), status=status))


@pytest.mark.parametrize(
    ("status", "expected_text"), [("booked", "is confirmed"), ("cancelled", "not be confirmed")]
)
def test_answer_is_sent_to_typed_email(page, status, expected_text):
    page.add_row("clients", build_client(email=None))
    page.book_slot(email="ana@example.com")

    set_status(page, status)

    [message] = page.owner.pull_rows("messages")
    assert message["channel"] == "email"
    assert expected_text in message["body"]


def test_answer_recovered_after_a_restore_is_not_sent_again(app, page, time_machine):
    page.book_slot(email="ana@example.com")
    set_status(page, "booked")
    page.update_row(Appointment, page.get_appointment()["id"], status="pending_online")
    time_machine.shift(60)
    recovered_op = build_edit("appointments", page.get_appointment(), status="booked")
    time_machine.shift(60)
    mark_restored(app)

    page.owner.push_ops(recovered_op)

    assert page.get_appointment()["status"] == "booked"
    assert len(page.owner.pull_rows("messages")) == 1


def test_answer_prefers_telegram(page):
    page.book_slot(email="ana@example.com")
    page.update_row(Appointment, page.get_appointment()["id"], telegram_chat_id="42")

    set_status(page, "booked")

    assert [row["channel"] for row in page.owner.pull_rows("messages")] == ["telegram"]


def test_deleted_request_sends_no_message(page):
    page.book_slot(email="ana@example.com")

    page.owner.push_ops(build_delete("appointments", page.get_appointment()))

    assert page.owner.pull_rows("messages") == []


def test_contact_details_are_deleted_with_appointment(page):
    page.book_slot(email="ana@example.com")

    page.owner.push_ops(build_delete("appointments", page.get_appointment()))

    assert page.owner.pull_rows("booking_requests") == []


def test_offline_booking_over_online_one_notifies_owner_once(page):
    page.book_slot("10:15")

    appointment = page.add_appointment()
    page.owner.push_ops(build_edit("appointments", appointment, note="Call first"))

    assert page.list_notification_kinds() == ["booking_requested", "booking_overlap"]


def test_adjacent_booking_is_no_collision(page):
    page.book_slot("10:30")

    page.add_appointment()

    assert page.list_notification_kinds() == ["booking_requested"]


def test_known_overlap_is_no_collision(page):
    page.book_slot("10:15")

    page.add_appointment(known_overlap_ids=[page.get_appointment()["id"]])

    assert page.list_notification_kinds() == ["booking_requested"]


def test_known_overlap_does_not_hide_another_collision(page):
    page.book_slot("10:15")
    known_id = page.get_appointment()["id"]
    page.book_slot("09:45")

    page.add_appointment(known_overlap_ids=[known_id])

    assert page.list_notification_kinds().count("booking_overlap") == 1


def test_typed_email_gets_no_answer_meant_for_another_client(page):
    page.book_slot(email="ana@example.com")
    other_client = page.add_row("clients", build_client(name="Ben"))
    changes = {"client_id": other_client["id"], "status": "booked"}

    page.owner.push_ops(build_edit("appointments", page.get_appointment(), **changes))

    assert page.owner.pull_rows("messages") == []


def test_queued_answer_is_dropped_after_move(page):
    page.book_slot(email="ana@example.com")
    set_status(page, "booked")
    interval = {"start_at": build_instant("12:00"), "end_at": build_instant("12:30")}
    page.update_row(Appointment, page.get_appointment()["id"], **interval)

    deliver_messages()

    assert page.owner.pull_rows("messages") == []
