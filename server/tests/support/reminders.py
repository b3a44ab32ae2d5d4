"""Fixtures for tests of reminders, the Telegram bot and notifications."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.local_gateways import run_bot_api_server
from dev.telegram_chat import TelegramChat
from tallyday.context import get_gateways
from tallyday.messaging.outcomes import list_users_with_outcomes, record_user_outcomes
from tallyday.messaging.planning import list_users_to_plan, plan_user_reminders
from tallyday.messaging.sending import send_due_deliveries
from tests.support.factories import (
    build_appointment,
    build_client,
    build_upsert,
    format_time_from_now,
)

# A Monday.
START_TIME = datetime(2027, 2, 1, 8, tzinfo=UTC)
CLIENT_CHAT = TelegramChat("501")
OWNER_CHAT = TelegramChat("900")


def plan_reminders():
    for user_id in list_users_to_plan():
        plan_user_reminders(user_id)


def deliver_messages():
    for channel in ("telegram", "sms", "email"):
        send_due_deliveries(channel)
    for user_id in list_users_with_outcomes():
        record_user_outcomes(user_id)


def run_periodic_tasks():
    plan_reminders()
    deliver_messages()


def build_interval(hours_ahead):
    return {
        "start_at": format_time_from_now(hours=hours_ahead),
        "end_at": format_time_from_now(hours=hours_ahead, minutes=30),
    }


class Business:
    """Edits an owner's rows through the API, as the app does."""

    def __init__(self, owner, advance_time):
        self.owner = owner
        self.advance_time = advance_time

    def save_row(self, table, row):
        assert self.owner.push_ops(build_upsert(table, row)) == []
        return row

    def edit_row(self, table, row, **changes):
        self.advance_time(seconds=1)
        self.save_row(table, {"id": row["id"], "updated_at": format_time_from_now(), **changes})

    def edit_settings(self, **changes):
        self.edit_row("reminder_settings", {"id": self.owner.id}, **changes)

    def create_invite_token(self, client=None):
        body = {"client_id": client and client["id"]}
        url = self.owner.http_client.post("/telegram/invites", json=body).json["url"]
        return url.partition("?start=")[2]

    def add_client(self, chat=None, **overrides):
        client = self.save_row("clients", build_client(**overrides))
        if chat:
            chat.send_text(f"/start {self.create_invite_token(client)}")
        return client

    def link_owner_chat(self):
        OWNER_CHAT.send_text(f"/start {self.create_invite_token()}")

    def book_appointment(self, client, hours_ahead=2, **overrides):
        values = {"client_id": client["id"], **build_interval(hours_ahead), **overrides}
        return self.save_row("appointments", build_appointment(**values))

    def list_message_states(self):
        messages = self.owner.pull_rows("messages")
        return [(message["channel"], message["status"], message["error"]) for message in messages]

    def list_notification_kinds(self):
        return [notification["kind"] for notification in self.owner.pull_rows("notifications")]

    def get_value(self, table, row, column):
        return self.owner.pull_row(table, row["id"])[column]


@pytest.fixture
def advance_time(app, monkeypatch):
    """Freeze the clock at START_TIME, and return a function that moves it."""
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(days=60))
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield lambda **duration: traveller.shift(timedelta(**duration))


@pytest.fixture
def replace_gateways(app, monkeypatch):
    return lambda **gateways: monkeypatch.setitem(
        app.extensions, "gateways", replace(get_gateways(), **gateways)
    )


@pytest.fixture
def bot_api(settings, monkeypatch):
    with run_bot_api_server() as server:
        monkeypatch.setattr(settings, "telegram_api_url", server.url)
        yield server


@pytest.fixture
def business(advance_time, bot_api, owner):
    return Business(owner, advance_time)


@pytest.fixture
def linked_client(business, bot_api):
    client = business.add_client(CLIENT_CHAT)
    bot_api.accepted_calls.clear()
    return client
