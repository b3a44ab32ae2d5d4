from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.clock import get_current_time
from tallyday.models.base import Base, JsonList, SyncedModel, UserId


class Message(SyncedModel):
    __tablename__ = "messages"

    client_id: Mapped[UUID]
    appointment_id: Mapped[UUID | None]
    channel: Mapped[str]
    body: Mapped[str]
    auto: Mapped[bool]
    status: Mapped[str]
    error: Mapped[str | None]
    kind: Mapped[str | None]
    appointment_start_at: Mapped[datetime | None]


Index(None, Message.user_id, Message.appointment_id)
Index(None, Message.user_id, Message.client_id)


class ReminderSettings(SyncedModel):
    __tablename__ = "reminder_settings"

    lead_times_min: Mapped[JsonList]
    reminder_template: Mapped[str]
    sms_enabled: Mapped[bool]
    telegram_enabled: Mapped[bool]
    sent_alerts_enabled: Mapped[bool]
    message_templates: Mapped[JsonList]


class Delivery(Base):
    """An outbox entry: one provider call to make, for a logged message or an owner's alert."""

    __tablename__ = "deliveries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # None for an alert to the owner.
    message_id: Mapped[UUID | None]
    channel: Mapped[str]
    recipient: Mapped[str]
    subject: Mapped[str] = mapped_column(default="")
    body: Mapped[str]
    # A claim moves this to the end of its lease, and a transient failure to the retry time.
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    # "sent", "failed" or "dropped". None while the delivery is pending.
    outcome: Mapped[str | None]
    error: Mapped[str | None]


Index(None, Delivery.channel, Delivery.next_attempt_at, postgresql_where=Delivery.outcome.is_(None))
Index("ix_deliveries_finished", Delivery.user_id, postgresql_where=Delivery.outcome.is_not(None))


class SmsUsage(Base):
    """Counted apart from `messages`, whose rows a device can delete."""

    __tablename__ = "sms_usage"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    usage_date: Mapped[date]
    message_count: Mapped[int]
