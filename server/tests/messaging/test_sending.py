import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier
from unittest.mock import patch

import pytest
from sqlalchemy import select

from tallyday.context import get_gateways
from tallyday.extensions import db
from tallyday.models.users import User
from tests.support.reminders import deliver_messages, plan_reminders, run_periodic_tasks

SENT = ("telegram", "sent", None)
QUEUED = ("telegram", "queued", None)


def test_two_workers_send_each_reminder_once(app, business, linked_client, bot_api):
    for hours_ahead in range(1, 16):
        business.book_appointment(linked_client, hours_ahead)
    barrier = Barrier(2)

    def run_worker():
        with app.app_context():
            barrier.wait()
            run_periodic_tasks()

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(run_worker), executor.submit(run_worker)]:
            future.result()

    assert len(bot_api.list_calls()) == 15
    assert business.list_message_states() == [SENT] * 15


class TestWorkerKilledAfterItsClaim:
    @pytest.fixture(autouse=True)
    def kill_worker(self, business, linked_client):
        business.book_appointment(linked_client)
        gateway = get_gateways().telegram
        with patch.object(gateway, "send_message", side_effect=SystemExit), suppress(SystemExit):
            run_periodic_tasks()

    def test_delivery_waits_for_the_lease(self, business, advance_time):
        advance_time(minutes=2)
        run_periodic_tasks()

        assert business.list_message_states() == [QUEUED]

    def test_delivery_is_sent_once_after_the_lease(self, business, bot_api, advance_time):
        advance_time(minutes=3)
        run_periodic_tasks()

        assert len(bot_api.list_calls()) == 1
        assert business.list_message_states() == [SENT]


def test_provider_is_called_without_the_user_lock(business, linked_client, replace_gateways):
    class LockingGateway:
        def send_message(self, chat_id, text, buttons):
            with db.engine.begin() as connection:
                connection.execute(select(User.id).with_for_update(nowait=True))

    replace_gateways(telegram=LockingGateway())
    business.book_appointment(linked_client)

    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_429_pauses_telegram_for_retry_after(business, linked_client, bot_api, advance_time):
    business.book_appointment(linked_client, hours_ahead=2)
    business.book_appointment(linked_client, hours_ahead=3)
    bot_api.fail_next_call(429, retry_after=100)
    run_periodic_tasks()

    advance_time(seconds=99)
    deliver_messages()
    assert business.list_message_states() == [QUEUED, QUEUED]

    advance_time(seconds=1)
    deliver_messages()
    assert business.list_message_states() == [SENT, SENT]


def test_403_fails_the_reminder(business, linked_client, bot_api):
    appointment = business.book_appointment(linked_client)
    bot_api.fail_next_call(403)

    run_periodic_tasks()

    assert business.list_message_states() == [("telegram", "failed", "telegram_blocked")]
    assert business.get_value("appointments", appointment, "reminder_status") == "failed"


def test_403_unlinks_the_chat(business, linked_client, bot_api):
    business.book_appointment(linked_client)
    bot_api.fail_next_call(403)

    run_periodic_tasks()

    assert business.get_value("clients", linked_client, "telegram_chat_id") is None


def test_400_is_not_retried(business, linked_client, bot_api, advance_time):
    business.book_appointment(linked_client)
    bot_api.fail_next_call(400)
    run_periodic_tasks()

    advance_time(minutes=30)
    run_periodic_tasks()

    assert business.list_message_states() == [("telegram", "failed", "telegram_rejected")]


def test_timeout_is_retried(business, linked_client, bot_api, settings, monkeypatch, advance_time):
    business.book_appointment(linked_client)
    bot_api.responding.clear()
    with monkeypatch.context() as scoped_patch:
        scoped_patch.setattr(settings, "telegram_timeout_seconds", 0.05)
        run_periodic_tasks()
    assert business.list_message_states() == [QUEUED]

    bot_api.responding.set()
    advance_time(seconds=15)
    deliver_messages()
    assert business.list_message_states() == [SENT]


def test_reminder_is_never_sent_after_the_start(business, linked_client, advance_time):
    business.book_appointment(linked_client, hours_ahead=2)
    plan_reminders()

    advance_time(hours=2)
    deliver_messages()

    assert business.list_message_states() == [("telegram", "failed", "expired")]


def test_second_reminder_replaces_an_unsent_first_one(business, linked_client, advance_time):
    business.edit_settings(lead_times_min=[1440, 120])
    business.book_appointment(linked_client, hours_ahead=3)
    plan_reminders()

    advance_time(hours=1)
    run_periodic_tasks()

    assert business.list_message_states() == [SENT]


def test_bot_token_stays_out_of_logs(
    business, linked_client, bot_api, settings, monkeypatch, caplog
):
    caplog.set_level(logging.DEBUG)
    business.book_appointment(linked_client, hours_ahead=2)
    bot_api.fail_next_call(502)
    run_periodic_tasks()
    business.book_appointment(linked_client, hours_ahead=3)
    bot_api.responding.clear()
    monkeypatch.setattr(settings, "telegram_timeout_seconds", 0.05)
    run_periodic_tasks()

    assert "/bot<token>/sendMessage" in caplog.text
    assert "ReadTimeout" in caplog.text
    assert settings.telegram_bot_token.get_secret_value() not in caplog.text
