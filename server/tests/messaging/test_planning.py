import pytest

from tallyday.messaging.planning import list_users_to_plan
from tests.support.factories import build_delete
from tests.support.reminders import (
    CLIENT_CHAT,
    build_interval,
    deliver_messages,
    plan_reminders,
    run_periodic_tasks,
)

SENT = ("telegram", "sent", None)


def test_reminder_waits_for_the_lead_time(business, linked_client):
    business.book_appointment(linked_client, hours_ahead=25)

    run_periodic_tasks()

    assert business.list_message_states() == []


def test_reminder_is_sent_at_the_lead_time(business, linked_client, bot_api, advance_time):
    business.book_appointment(linked_client, hours_ahead=25)
    run_periodic_tasks()

    advance_time(hours=1)
    run_periodic_tasks()

    [call] = bot_api.list_calls()
    assert call["chat_id"] == CLIENT_CHAT.id
    assert call["text"] == "Hi Ana, a reminder of your appointment on Tue, Feb 2 at 9:00 AM."


def test_sent_reminder_is_logged(business, linked_client):
    business.book_appointment(linked_client)

    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_sent_reminder_sets_the_reminder_status(business, linked_client):
    appointment = business.book_appointment(linked_client)

    run_periodic_tasks()

    assert business.get_value("appointments", appointment, "reminder_status") == "sent"


def test_unrelated_edit_sends_no_second_reminder(business, linked_client):
    appointment = business.book_appointment(linked_client)
    run_periodic_tasks()

    business.edit_row("appointments", appointment, note="Bring photos")
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_user_with_nothing_due_is_not_planned_again(business, linked_client):
    business.book_appointment(linked_client, hours_ahead=48)

    plan_reminders()

    assert list_users_to_plan() == []


@pytest.mark.parametrize(("minutes_ahead", "expected"), [(16, [SENT]), (15, []), (-60, [])])
def test_booking_inside_the_lead_time(business, linked_client, minutes_ahead, expected):
    business.book_appointment(linked_client, hours_ahead=minutes_ahead / 60)

    run_periodic_tasks()

    assert business.list_message_states() == expected


@pytest.mark.parametrize("status", ["pending_online", "cancelled", "completed", "no_show"])
def test_only_a_booked_appointment_is_reminded(business, linked_client, status):
    business.book_appointment(linked_client, status=status)

    run_periodic_tasks()

    assert business.list_message_states() == []


def test_opted_out_client_is_not_reminded(business, linked_client):
    business.edit_row("clients", linked_client, reminders_enabled=False)
    business.book_appointment(linked_client)

    run_periodic_tasks()

    assert business.list_message_states() == []


def test_client_linked_after_the_lead_time_is_reminded(business):
    client = business.add_client()
    business.book_appointment(client)
    run_periodic_tasks()

    CLIENT_CHAT.send_text(f"/start {business.create_invite_token(client)}")
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_appointment_moved_after_its_reminder_gets_a_new_one(business, linked_client, bot_api):
    appointment = business.book_appointment(linked_client, hours_ahead=2)
    run_periodic_tasks()

    business.edit_row("appointments", appointment, **build_interval(3))
    run_periodic_tasks()

    assert [call["text"][-9:] for call in bot_api.list_calls()] == ["10:00 AM.", "11:00 AM."]


def test_appointment_moved_while_queued_is_reminded_of_the_new_time_only(
    business, linked_client, bot_api
):
    appointment = business.book_appointment(linked_client, hours_ahead=2)
    plan_reminders()

    business.edit_row("appointments", appointment, **build_interval(3))
    deliver_messages()
    run_periodic_tasks()

    assert [call["text"][-9:] for call in bot_api.list_calls()] == ["11:00 AM."]


def test_move_beyond_the_lead_time_resets_reminder_status(business, linked_client):
    appointment = business.book_appointment(linked_client)
    run_periodic_tasks()

    business.edit_row("appointments", appointment, **build_interval(72))
    run_periodic_tasks()

    assert business.get_value("appointments", appointment, "reminder_status") == "none"


def test_appointment_cancelled_while_queued_is_not_reminded(business, linked_client, bot_api):
    appointment = business.book_appointment(linked_client)
    plan_reminders()

    business.edit_row("appointments", appointment, status="cancelled")
    deliver_messages()

    assert (bot_api.list_calls(), business.list_message_states()) == ([], [])
    assert business.get_value("appointments", appointment, "reminder_status") == "none"


def test_appointment_deleted_while_queued_is_not_reminded(business, linked_client, bot_api):
    appointment = business.book_appointment(linked_client)
    plan_reminders()

    business.owner.push_ops(build_delete("appointments", appointment))
    deliver_messages()

    assert (bot_api.list_calls(), business.list_message_states()) == ([], [])


def test_channel_turned_off_while_queued_sends_nothing(business, linked_client, bot_api):
    business.book_appointment(linked_client)
    plan_reminders()

    business.edit_settings(telegram_enabled=False)
    deliver_messages()

    assert bot_api.list_calls() == []


def test_new_client_of_a_reminded_appointment_is_reminded(business, linked_client):
    business.edit_settings(sms_enabled=True)
    appointment = business.book_appointment(linked_client)
    run_periodic_tasks()

    business.edit_row("appointments", appointment, client_id=business.add_client()["id"])
    run_periodic_tasks()

    assert business.list_message_states() == [SENT, ("sms", "sent", None)]


def test_longer_lead_time_applies_to_existing_appointments(business, linked_client):
    business.book_appointment(linked_client, hours_ahead=30)
    run_periodic_tasks()

    business.edit_settings(lead_times_min=[2880])
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_shorter_lead_time_postpones_the_reminder(business, linked_client, advance_time):
    business.book_appointment(linked_client, hours_ahead=25)
    run_periodic_tasks()

    business.edit_settings(lead_times_min=[60])
    advance_time(hours=2)
    run_periodic_tasks()

    assert business.list_message_states() == []


def test_lead_time_that_has_already_passed_repeats_no_reminder(business, linked_client):
    business.book_appointment(linked_client)
    run_periodic_tasks()

    business.edit_settings(lead_times_min=[2880])
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_second_lead_time_sends_a_second_reminder(business, linked_client, advance_time):
    business.edit_settings(lead_times_min=[1440, 120])
    business.book_appointment(linked_client, hours_ahead=24)
    run_periodic_tasks()
    plan_reminders()

    advance_time(hours=22)
    run_periodic_tasks()

    assert business.list_message_states() == [SENT, SENT]


def test_two_passed_lead_times_send_one_reminder(business, linked_client):
    business.edit_settings(lead_times_min=[1440, 120])
    business.book_appointment(linked_client, hours_ahead=1)

    run_periodic_tasks()
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]
