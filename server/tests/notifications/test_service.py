from dev.inbox import list_messages
from tests.support.factories import build_row, build_upsert
from tests.support.reminders import OWNER_CHAT, deliver_messages, run_periodic_tasks


def send_reminders_and_alerts():
    run_periodic_tasks()
    deliver_messages()


def list_owner_alerts(bot_api):
    """Return the texts that the owner's chat got after the reply to /start."""
    return [call["text"] for call in bot_api.list_calls() if call["chat_id"] == OWNER_CHAT.id][1:]


def test_sent_reminder_creates_a_notification(business, linked_client):
    appointment = business.book_appointment(linked_client)

    run_periodic_tasks()

    [notification] = business.owner.pull_rows("notifications")
    assert (notification["kind"], notification["client_name"]) == ("message_sent", "Ana")
    assert notification["appointment_id"] == appointment["id"]


def test_failure_is_emailed_to_the_owner(business, linked_client, bot_api):
    business.book_appointment(linked_client)
    bot_api.fail_next_call(403)

    send_reminders_and_alerts()

    mail = list_messages("owner@example.com")[0]
    assert mail["body"].startswith("Message not sent: Ana, Mon, Feb 1 at 10:00 AM")


def test_sent_reminder_is_not_emailed(business, linked_client):
    earlier_mail = list_messages("owner@example.com")
    business.book_appointment(linked_client)

    send_reminders_and_alerts()

    assert list_messages("owner@example.com") == earlier_mail


def test_many_reminders_raise_one_telegram_alert(business, linked_client, bot_api):
    business.link_owner_chat()
    for hours_ahead in range(1, 13):
        business.book_appointment(linked_client, hours_ahead)

    send_reminders_and_alerts()

    [alert] = list_owner_alerts(bot_api)
    assert alert.count("Reminder sent: Ana") == 10
    assert alert.endswith("And 2 more.")


def test_alerts_for_sent_reminders_can_be_turned_off(business, linked_client, bot_api):
    business.link_owner_chat()
    business.edit_settings(sent_alerts_enabled=False)
    business.book_appointment(linked_client)

    send_reminders_and_alerts()

    assert list_owner_alerts(bot_api) == []
    assert business.list_notification_kinds() == ["message_sent"]


def test_device_cannot_create_a_notification(owner):
    [rejection] = owner.push_ops(build_upsert("notifications", build_row(kind="message_sent")))

    assert rejection["error"] == "invalid"


def test_repeated_registration_keeps_its_first_time(advance_time, owner):
    owner.http_client.post("/push/register", json={"token": "installation"})

    advance_time(minutes=5)
    response = owner.http_client.post("/push/register", json={"token": "installation"})

    assert response.json == {"registered_at": "2027-02-01T08:00:00.000Z"}
