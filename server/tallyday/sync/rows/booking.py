from typing import Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from tallyday.field_types import EmbeddedInstant, Phone, ShortText
from tallyday.sync.rows.base import StoredSchema, SyncedRow

OpenStatus = Literal["booked", "pending_online"]


class BookingSettingsRow(SyncedRow):
    enabled: StrictBool = False
    schedule_id: UUID
    service_ids: list[UUID] | None = Field(
        default=None, max_length=1000, description="null offers every active service"
    )
    auto_accept: StrictBool = False
    notice_period_min: int = Field(default=120, strict=True, ge=0, le=30 * 24 * 60)
    max_advance_days: int = Field(default=60, strict=True, ge=1, le=730)
    slot_padding_min: int = Field(default=0, strict=True, ge=0, le=240)
    block_other_schedules: StrictBool = True
    logo_id: UUID | None = None


class BookingRequestRow(SyncedRow):
    request_id: UUID
    phone: Phone
    email: ShortText | None
    initial_status: OpenStatus
    created_client_id: UUID | None = Field(description="null when an existing client matched")


# Only the server writes a request.
BOOKING_REQUEST_COLUMNS = BookingRequestRow.model_fields.keys() - SyncedRow.model_fields.keys()


class BusyInterval(StoredSchema):
    start_at: EmbeddedInstant
    end_at: EmbeddedInstant

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_at <= self.start_at:
            raise ValueError("end_at must be after start_at")
        return self


class PersonalBusyTimesRow(SyncedRow):
    intervals: list[BusyInterval] = Field(max_length=5000)
