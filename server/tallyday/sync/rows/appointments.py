from datetime import timedelta
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tallyday.field_types import (
    AmountMinor,
    CurrencyCode,
    EmbeddedInstant,
    Instant,
    LongText,
    PlainDate,
)
from tallyday.sync.rows.base import StoredSchema, SyncedRow
from tallyday.sync.rows.stock import UsedMaterial

# The bound lets a range query use the index on start_at alone.
MAX_APPOINTMENT_DURATION = timedelta(hours=24)


class Confirmation(StoredSchema):
    """What the client confirmed. It holds only while both fields match the appointment."""

    client_id: UUID
    start_at: EmbeddedInstant


class AppointmentRow(SyncedRow):
    client_id: UUID
    schedule_id: UUID
    series_id: UUID | None = Field(
        default=None, description="Shared by the appointments of one recurring series"
    )
    series_frequency: Literal["weekly", "monthly"] | None = None
    series_date: PlainDate | None = Field(
        default=None, description="The date that the series' rule generated. A move keeps it"
    )
    start_at: Instant
    end_at: Instant
    service_ids: list[UUID] = Field(max_length=50)
    service_prices_minor: dict[UUID, AmountMinor] = Field(default={}, max_length=50)
    price_minor: AmountMinor
    currency: CurrencyCode
    status: Literal["booked", "pending_online", "completed", "no_show", "cancelled"] = "booked"
    source: Literal["app", "online"] = "app"
    reminder_status: Literal["none", "queued", "sent", "failed"] = "none"
    telegram_chat_id: str | None = Field(
        default=None, description="A chat linked to this booking only"
    )
    confirmation: Confirmation | None = None
    previous_starts: list[EmbeddedInstant] = Field(
        default=[],
        description="start_at before each cancellation or move by the client. "
        "A device pushes it unchanged, to show which of them it has pulled",
    )
    known_overlap_ids: list[UUID] = Field(
        default=[], max_length=500, description="Online bookings that the owner chose to overlap"
    )
    note: LongText = ""
    materials: list[UsedMaterial] = Field(
        default=[], max_length=500, description="Taken from stock while completed"
    )
    fee_minor: AmountMinor = Field(default=0, description="Charged while no_show or cancelled")

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not timedelta(0) < self.end_at - self.start_at <= MAX_APPOINTMENT_DURATION:
            raise ValueError("end_at must be after start_at, by at most 24 hours")
        return self
