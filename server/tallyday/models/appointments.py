from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, JsonObject, SyncedModel


class Appointment(SyncedModel):
    __tablename__ = "appointments"

    client_id: Mapped[UUID]
    schedule_id: Mapped[UUID]
    series_id: Mapped[UUID | None]
    series_frequency: Mapped[str | None]
    series_date: Mapped[date | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    service_ids: Mapped[JsonList]
    service_prices_minor: Mapped[JsonObject]
    price_minor: Mapped[int]
    currency: Mapped[str]
    status: Mapped[str]
    source: Mapped[str]
    reminder_status: Mapped[str]
    telegram_chat_id: Mapped[str | None]
    confirmation: Mapped[JsonObject | None]
    previous_starts: Mapped[JsonList]
    known_overlap_ids: Mapped[JsonList]
    note: Mapped[str]
    materials: Mapped[JsonList]
    fee_minor: Mapped[int]


Index(None, Appointment.user_id, Appointment.start_at)
Index(None, Appointment.user_id, Appointment.created_at)
Index(None, Appointment.user_id, Appointment.client_id)
Index(
    None, Appointment.telegram_chat_id, postgresql_where=Appointment.telegram_chat_id.is_not(None)
)
