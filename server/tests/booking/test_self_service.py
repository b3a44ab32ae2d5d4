import pytest
from icalendar import Calendar

from tallyday.models.messaging import ReminderSettings
from tallyday.models.users import Profile
from tests.support.booking import build_instant
from tests.support.factories import build_client, build_delete, build_edit


@pytest.mark.parametrize("suffix", ["", "/cancel", "/reschedule", "/appointment.ics"])
def test_opening_link_changes_nothing(page, suffix):
    path = page.book_slot()
    cursor = page.owner.pull_page()["cursor"]

    assert page.visitor.get(path + suffix).status_code == 200
    assert page.owner.pull_page(cursor)["changes"] == []


def test_page_omits_client_name_and_note(page):
    path = page.book_slot(name="Zelda", note="Sensitive scalp")

    html = page.visitor.get(path).text

    assert "Zelda" not in html
    assert "Sensitive scalp" not in html


def test_repeated_cancellation_notifies_owner_once(page):
    path = page.book_slot()

    page.visitor.post(f"{path}/cancel")
    page.visitor.post(f"{path}/cancel")

    assert page.list_notification_kinds() == ["booking_requested", "client_cancelled"]


def test_owner_booked_appointment_is_cancellable_while_booking_is_off(page):
    page.update_settings(enabled=False)
    path = page.get_link_path(page.add_appointment())

    response = page.visitor.post(f"{path}/cancel")

    assert response.status_code == 303
    assert page.get_appointment()["status"] == "cancelled"


def test_changes_are_refused_inside_notice_period(page):
    path = page.book_slot()
    page.update_settings(notice_period_min=24 * 60)

    assert page.visitor.post(f"{path}/cancel").status_code == 409
    assert page.reschedule_booking(path, "16:00").status_code == 409


def test_reschedule_may_overlap_own_time(page):
    page.reschedule_booking(page.get_link_path(page.add_appointment()), "10:15")

    assert page.get_appointment()["end_at"] == build_instant("10:45")


def test_reschedule_needs_approval(page):
    path = page.get_link_path(page.add_appointment())

    assert page.reschedule_booking(path, "10:15").json["status"] == "pending_online"


def test_reschedule_notifies_owner(page):
    page.reschedule_booking(page.get_link_path(page.add_appointment()), "10:15")

    assert page.list_notification_kinds() == ["client_rescheduled"]


def test_reschedule_to_taken_slot_is_refused(page):
    page.add_appointment()
    path = page.book_slot("12:00")

    assert page.reschedule_booking(path, "10:15").json["error"] == "slot_unavailable"


def test_reschedule_is_refused_while_booking_is_off(page):
    path = page.book_slot()
    page.update_settings(enabled=False)

    assert page.reschedule_booking(path, "12:00").json["error"] == "change_not_allowed"


@pytest.mark.parametrize("is_first_client_deleted", [False, True])
def test_client_change_revokes_link(page, is_first_client_deleted):
    path = page.book_slot()
    [first_client] = page.owner.pull_rows("clients")
    second_client = page.add_row("clients", build_client(name="Ana Torres"))

    page.owner.push_ops(
        build_edit("appointments", page.get_appointment(), client_id=second_client["id"])
    )
    if is_first_client_deleted:
        page.owner.push_ops(build_delete("clients", first_client))

    assert page.visitor.get(path).status_code == 404


def test_calendar_file_keeps_text_as_text(page):
    address = "1 Main St; Unit 2,\nEND:VEVENT\nBEGIN:VEVENT"
    page.update_row(Profile, page.owner.id, business_address=address)

    response = page.visitor.get(f"{page.book_slot()}/appointment.ics")

    [event] = Calendar.from_ical(response.data).walk("VEVENT")
    assert event["location"] == address
    assert event["dtstart"].to_ical() == b"20270201T100000Z"


def test_telegram_button_redirects_to_invite(page):
    response = page.visitor.post(f"{page.book_slot()}/telegram")

    assert response.location.startswith("https://t.me/tallyday_dev_bot?start=")


def test_telegram_button_is_hidden_while_channel_is_off(page):
    page.update_row(ReminderSettings, page.owner.id, telegram_enabled=False)

    assert "Telegram" not in page.visitor.get(page.book_slot()).text


def test_repeated_reschedule_of_cancelled_booking_is_refused(page):
    path = page.book_slot()
    page.reschedule_booking(path, "12:00")
    page.visitor.post(f"{path}/cancel")

    assert page.reschedule_booking(path, "12:00").json["error"] == "change_not_allowed"


def test_page_says_how_to_reschedule_while_booking_is_off(page):
    path = page.book_slot()
    page.update_settings(enabled=False)

    assert "To choose another time, please get in touch" in page.visitor.get(path).text
