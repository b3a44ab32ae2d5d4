from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.models.base import Base, JsonList, SyncedModel, UserId


class BookingSettings(SyncedModel):
    __tablename__ = "booking_settings"

    enabled: Mapped[bool]
    schedule_id: Mapped[UUID]
    service_ids: Mapped[JsonList | None]
    auto_accept: Mapped[bool]
    notice_period_min: Mapped[int]
    max_advance_days: Mapped[int]
    slot_padding_min: Mapped[int]
    block_other_schedules: Mapped[bool]
    logo_id: Mapped[UUID | None]


class BookingRequest(SyncedModel):
    """What a visitor sent from the page. Its id is the id of the appointment that it created."""

    __tablename__ = "booking_requests"

    request_id: Mapped[UUID]
    phone: Mapped[str]
    email: Mapped[str | None]
    initial_status: Mapped[str]
    created_client_id: Mapped[UUID | None]


Index(None, BookingRequest.user_id, BookingRequest.request_id, unique=True)
Index(None, BookingRequest.user_id, BookingRequest.phone)


class PersonalBusyTimes(SyncedModel):
    """The times of one device's personal events."""

    __tablename__ = "personal_busy_times"

    intervals: Mapped[JsonList]


class BusinessLogo(Base):
    __tablename__ = "business_logos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(unique=True)
    content: Mapped[bytes]


class SelfServiceLink(Base):
    """The secret by which one client manages one appointment."""

    __tablename__ = "self_service_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
