from uuid import UUID

import pytest

from dev.telegram_chat import TelegramChat, post_update
from tallyday.sync.writer import open_user_writer
from tallyday.telegram import replies
from tallyday.telegram.invites import create_invite_url
from tallyday.telegram.webhook import SECRET_HEADER
from tests.support.reminders import CLIENT_CHAT, Business, run_periodic_tasks


def get_chat_id(business, client):
    return business.get_value("clients", client, "telegram_chat_id")


def create_booking_token(business, appointment):
    with open_user_writer(UUID(business.owner.id)) as writer:
        url = create_invite_url(writer, appointment_id=UUID(appointment["id"]))
    return url.partition("?start=")[2]


@pytest.mark.parametrize("headers", [{}, {SECRET_HEADER: "wrong"}])
def test_update_without_the_secret_is_refused(http_client, headers):
    response = http_client.post("/telegram/webhook", json={"update_id": 1}, headers=headers)

    assert response.status_code == 403


def test_cli_registers_the_webhook_with_its_secret(app, bot_api, settings):
    result = app.test_cli_runner().invoke(args=["telegram", "register-webhook"])

    [call] = bot_api.list_calls("setWebhook")
    assert result.exit_code == 0
    assert call["url"] == f"{settings.public_base_url}telegram/webhook"
    assert call["secret_token"] == settings.telegram_webhook_secret.get_secret_value()


def test_start_links_the_client(business):
    assert get_chat_id(business, business.add_client(CLIENT_CHAT)) == CLIENT_CHAT.id


def test_start_links_the_owner(business):
    business.link_owner_chat()

    assert business.owner.pull_page()["user"]["telegram_bot_linked"]


def test_invite_works_once(business, bot_api):
    client = business.add_client()
    token = business.create_invite_token(client)

    CLIENT_CHAT.send_text(f"/start {token}")
    TelegramChat("777").send_text(f"/start {token}")

    assert get_chat_id(business, client) == CLIENT_CHAT.id
    assert bot_api.list_calls()[-1]["text"] == replies.INVITE_INVALID


def test_invite_expires_after_30_days(business, advance_time):
    client = business.add_client()
    token = business.create_invite_token(client)

    advance_time(days=30)
    CLIENT_CHAT.send_text(f"/start {token}")

    assert get_chat_id(business, client) is None


def test_unused_invite_is_reused(business):
    client = business.add_client()

    assert business.create_invite_token(client) == business.create_invite_token(client)


def test_client_of_another_owner_cannot_be_invited(business, other_owner):
    body = {"client_id": business.add_client()["id"]}

    assert other_owner.http_client.post("/telegram/invites", json=body).status_code == 404


def test_group_chat_is_not_linked(business):
    client = business.add_client()
    text = f"/start {business.create_invite_token(client)}"

    post_update({"message": {"chat": {"id": -5, "type": "group"}, "text": text}})

    assert get_chat_id(business, client) is None


def test_repeated_update_is_handled_once(bot_api):
    CLIENT_CHAT.send_text("Hello", update_id=7)
    CLIENT_CHAT.send_text("Hello", update_id=7)

    assert [call["text"] for call in bot_api.list_calls()] == [replies.HELP]


def test_failed_reply_still_acknowledges_the_update(bot_api):
    bot_api.fail_next_call(500)

    assert CLIENT_CHAT.send_text("Hello").status_code == 204


def test_stop_unlinks_and_opts_out_in_every_business(business, other_owner, advance_time):
    businesses = [business, Business(other_owner, advance_time)]
    for each_business in businesses:
        each_business.add_client(CLIENT_CHAT)

    CLIENT_CHAT.send_text("/stop")

    for each_business in businesses:
        [client] = each_business.owner.pull_rows("clients")
        assert (client["telegram_chat_id"], client["reminders_enabled"]) == (None, False)


def test_new_invite_after_stop_turns_reminders_on(business, linked_client):
    CLIENT_CHAT.send_text("/stop")

    CLIENT_CHAT.send_text(f"/start {business.create_invite_token(linked_client)}")

    assert business.get_value("clients", linked_client, "reminders_enabled")


def test_blocking_unlinks_without_opting_out(business, linked_client):
    CLIENT_CHAT.block_bot()

    [client] = business.owner.pull_rows("clients")
    assert (client["telegram_chat_id"], client["reminders_enabled"]) == (None, True)


def test_owner_unlinks_a_client(business, linked_client):
    business.owner.http_client.delete(f"/telegram/client-links/{linked_client['id']}")

    assert get_chat_id(business, linked_client) is None


def test_owner_unlinks_their_own_chat(business):
    business.link_owner_chat()

    business.owner.http_client.delete("/telegram/owner-link")

    assert not business.owner.pull_page()["user"]["telegram_bot_linked"]


def test_booking_invite_ends_when_the_appointment_gets_another_client(business):
    appointment = business.book_appointment(business.add_client())
    token = create_booking_token(business, appointment)
    business.edit_row("appointments", appointment, client_id=business.add_client()["id"])

    CLIENT_CHAT.send_text(f"/start {token}")

    assert business.get_value("appointments", appointment, "telegram_chat_id") is None


class TestBookingLink:
    @pytest.fixture
    def client(self, business):
        return business.add_client()

    @pytest.fixture(autouse=True)
    def booking(self, business, client):
        appointment = business.book_appointment(client)
        CLIENT_CHAT.send_text(f"/start {create_booking_token(business, appointment)}")
        return appointment

    def test_link_covers_that_booking_only(self, business, client, booking):
        business.book_appointment(client, hours_ahead=3)

        run_periodic_tasks()

        [message] = business.owner.pull_rows("messages")
        assert (message["appointment_id"], message["status"]) == (booking["id"], "sent")

    def test_owner_keeps_the_link_for_the_client(self, business, client, booking):
        business.owner.http_client.post(f"/telegram/booking-links/{booking['id']}/keep")

        assert get_chat_id(business, client) == CLIENT_CHAT.id

    def test_link_ends_when_the_appointment_gets_another_client(self, business, booking):
        business.edit_row("appointments", booking, client_id=business.add_client()["id"])

        run_periodic_tasks()

        assert business.list_message_states() == []
