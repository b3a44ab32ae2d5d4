import socket

import pytest

from dev.local_gateways import HOST, run_smtp_server
from tallyday.gateways.mail import SmtpMailGateway
from tests.support.reminders import Business, deliver_messages, run_periodic_tasks

SENT = ("sms", "sent", None)
OVER_LIMIT = ("sms", "failed", "sms_limit_reached")


@pytest.fixture
def sms_client(business):
    business.edit_settings(sms_enabled=True)
    return business.add_client(phones=["+12025550101", "+12025550102"])


@pytest.fixture
def set_smtp_port(business, settings, replace_gateways):
    """Depends on `business`, whose owner must first get a sign-in code through the dev inbox."""

    def set_port(port):
        changes = {"mail_server": HOST, "mail_port": port, "mail_use_tls": False}
        replace_gateways(mail=SmtpMailGateway(settings.model_copy(update=changes)))

    return set_port


@pytest.fixture
def smtp_server(set_smtp_port):
    with run_smtp_server() as server:
        set_smtp_port(server.port)
        yield server


@pytest.fixture
def smtp_outage(set_smtp_port):
    """A port that is bound but not listening refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((HOST, 0))
        set_smtp_port(bound_socket.getsockname()[1])
        yield


def test_sms_is_off_by_default(business):
    business.book_appointment(business.add_client())

    run_periodic_tasks()

    assert business.list_message_states() == []


def test_sms_follows_the_gateway_templates(
    business, sms_client, smtp_server, settings, monkeypatch
):
    monkeypatch.setattr(settings, "sms_gateway_address", "{digits}@sms.example.com")
    monkeypatch.setattr(settings, "sms_gateway_subject", "{text}")
    monkeypatch.setattr(settings, "sms_gateway_body", "to:{phone}")
    business.edit_settings(reminder_template="Hi {client}\nBcc: ben@example.com")
    business.book_appointment(sms_client)

    run_periodic_tasks()

    [mail] = smtp_server.handler.messages
    assert mail["X-RcptTo"] == "12025550101@sms.example.com"
    assert mail["Subject"] == "Hi Ana Bcc: ben@example.com"
    assert mail.get_payload().strip() == "to:+12025550101"


def test_telegram_goes_before_sms(business, linked_client):
    business.edit_settings(sms_enabled=True)
    business.book_appointment(linked_client)

    run_periodic_tasks()

    assert business.list_message_states() == [("telegram", "sent", None)]


def test_sms_follows_a_permanent_telegram_failure(business, linked_client, bot_api):
    business.edit_settings(sms_enabled=True)
    appointment = business.book_appointment(linked_client)
    bot_api.fail_next_call(403)

    run_periodic_tasks()
    run_periodic_tasks()

    assert business.list_message_states() == [("telegram", "failed", "telegram_blocked"), SENT]
    assert business.get_value("appointments", appointment, "reminder_status") == "sent"
    assert business.list_notification_kinds() == ["message_sent"]


@pytest.mark.usefixtures("smtp_outage")
def test_sms_is_sent_after_an_smtp_outage(business, sms_client, set_smtp_port, advance_time):
    business.book_appointment(sms_client)
    run_periodic_tasks()

    with run_smtp_server() as server:
        set_smtp_port(server.port)
        advance_time(seconds=15)
        deliver_messages()

    assert len(server.handler.messages) == 1
    assert business.list_message_states() == [SENT]


@pytest.mark.usefixtures("smtp_outage")
def test_smtp_outage_until_the_start_fails_the_sms(business, sms_client, advance_time):
    business.book_appointment(sms_client, hours_ahead=1)

    for _ in range(7):
        run_periodic_tasks()
        advance_time(minutes=10)

    assert business.list_message_states() == [("sms", "failed", "sms_unavailable")]


def test_sms_that_the_gateway_refuses_fails_at_once(business, sms_client, smtp_server):
    async def refuse_recipient(server, session, envelope, address, options):
        return "550 Unknown number"

    smtp_server.handler.handle_RCPT = refuse_recipient
    business.book_appointment(sms_client)

    run_periodic_tasks()

    assert business.list_message_states() == [("sms", "failed", "sms_rejected")]


class TestDailyLimit:
    @pytest.fixture(autouse=True)
    def exhaust_limit(self, business, sms_client, settings, monkeypatch):
        monkeypatch.setattr(settings, "sms_daily_limit", 1)
        business.book_appointment(sms_client)
        run_periodic_tasks()

    def test_next_sms_fails_with_the_limit_as_its_reason(self, business, sms_client):
        business.book_appointment(sms_client)

        run_periodic_tasks()

        assert business.list_message_states() == [SENT, OVER_LIMIT]

    def test_limit_resets_on_the_next_day(self, business, sms_client, advance_time):
        advance_time(days=1)
        business.book_appointment(sms_client)

        run_periodic_tasks()

        assert business.list_message_states() == [SENT, SENT]

    def test_limit_is_per_user(self, other_owner, advance_time):
        other_business = Business(other_owner, advance_time)
        other_business.edit_settings(sms_enabled=True)
        other_business.book_appointment(other_business.add_client())

        run_periodic_tasks()

        assert other_business.list_message_states() == [SENT]
