"""Stores outgoing messages in PostgreSQL, where the API and the worker both reach them."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import JSON, Column, DateTime, Integer, MetaData, Table, Text, func, insert, select

from dev.settings import DEV_SCHEMA, SMS_ADDRESS_SUFFIX
from tallyday.extensions import db

dev_metadata = MetaData(schema=DEV_SCHEMA)

inbox_messages = Table(
    "inbox_messages",
    dev_metadata,
    Column("id", Integer, primary_key=True),
    Column("channel", Text, nullable=False),
    Column("recipient", Text, nullable=False),
    Column("subject", Text, nullable=False),
    Column("body", Text, nullable=False),
    Column("buttons", JSON, nullable=False),
    Column("sent_at", DateTime(timezone=True), server_default=func.now()),
)


def record_message(
    channel: str, recipient: str, subject: str, body: str, buttons: Sequence[Any] = ()
) -> None:
    values = {"channel": channel, "recipient": recipient, "subject": subject, "body": body}
    with db.engine.begin() as connection:
        connection.execute(insert(inbox_messages), {**values, "buttons": buttons})


def list_messages(recipient: str | None = None) -> list[dict[str, Any]]:
    """Return the latest 100 messages, newest first."""
    statement = select(inbox_messages).order_by(inbox_messages.c.id.desc()).limit(100)
    if recipient is not None:
        statement = statement.filter_by(recipient=recipient)
    return [dict(row) for row in db.session.execute(statement).mappings()]


class InboxMailGateway:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        channel = "sms" if recipient.endswith(SMS_ADDRESS_SUFFIX) else "email"
        record_message(channel, recipient.removesuffix(SMS_ADDRESS_SUFFIX), subject, body)
