import pytest

from dev.telegram_chat import TelegramChat
from tallyday.telegram import replies
from tests.support.factories import build_delete
from tests.support.reminders import CLIENT_CHAT, build_interval, run_periodic_tasks

LABELS = ["Confirm", "Cancel or reschedule"]


@pytest.fixture
def appointment(business, linked_client):
    booked_appointment = business.book_appointment(linked_client, hours_ahead=2)
    run_periodic_tasks()
    return booked_appointment


@pytest.fixture
def callback_data(appointment, bot_api):
    keyboard = bot_api.list_calls()[0]["reply_markup"]["inline_keyboard"]
    return {button["text"]: button["callback_data"] for [button] in keyboard}


@pytest.fixture
def press_button(callback_data, bot_api):
    """Return a function that presses a button of the reminder and returns the popup's text."""

    def press_label(label, chat=CLIENT_CHAT):
        chat.press_button(callback_data[label])
        return bot_api.list_calls("answerCallbackQuery")[-1]["text"]

    return press_label


def test_callback_data_fits_in_64_bytes(callback_data):
    assert max(len(data.encode()) for data in callback_data.values()) <= 64


def test_confirm_marks_the_appointment(business, appointment, press_button):
    assert press_button("Confirm") == "Thank you, you’re confirmed for Mon, Feb 1 at 10:00 AM."
    assert business.get_value("appointments", appointment, "confirmation") == {
        "client_id": appointment["client_id"],
        "start_at": appointment["start_at"],
    }


def test_confirming_twice_notifies_the_owner_once(business, press_button):
    press_button("Confirm")
    press_button("Confirm")

    assert business.list_notification_kinds() == ["message_sent", "client_confirmed"]


def test_cancel_or_reschedule_sends_the_self_service_link(press_button, bot_api, http_client):
    press_button("Cancel or reschedule")

    url = bot_api.list_calls()[-1]["text"].splitlines()[-1]
    assert http_client.get(url).status_code == 200


@pytest.mark.parametrize("label", LABELS)
def test_press_marks_the_reminder_as_delivered(business, press_button, label):
    press_button(label)

    assert business.list_message_states() == [("telegram", "delivered", None)]


@pytest.mark.parametrize("label", LABELS)
def test_press_after_a_move_changes_nothing(business, appointment, press_button, label):
    business.edit_row("appointments", appointment, **build_interval(3))
    cursor = business.owner.pull_page()["cursor"]

    assert press_button(label).endswith("has moved to Mon, Feb 1 at 11:00 AM.")
    assert business.owner.pull_page(cursor)["changes"] == []


def test_press_after_a_cancellation_says_so(business, appointment, press_button):
    business.edit_row("appointments", appointment, status="cancelled")

    assert press_button("Confirm") == replies.CANCELLED


def test_press_after_a_deletion_says_so(business, appointment, press_button):
    business.owner.push_ops(build_delete("appointments", appointment))

    assert press_button("Confirm") == replies.NO_LONGER_BOOKED


def test_press_by_the_previous_client_is_refused(business, appointment, press_button):
    business.edit_row("appointments", appointment, client_id=business.add_client()["id"])

    assert press_button("Cancel or reschedule") == replies.NO_LONGER_BOOKED


def test_press_after_the_start_says_so(press_button, advance_time):
    advance_time(hours=2)

    assert press_button("Confirm") == replies.ALREADY_STARTED


def test_press_from_another_chat_is_refused(press_button):
    assert press_button("Confirm", TelegramChat("777")) == replies.CHAT_NOT_LINKED


@pytest.mark.parametrize("data", ["", "confirm:", "confirm:é"])
def test_malformed_callback_data_is_answered(bot_api, data):
    CLIENT_CHAT.press_button(data)

    assert bot_api.list_calls("answerCallbackQuery")[0]["text"] == replies.NO_LONGER_BOOKED
