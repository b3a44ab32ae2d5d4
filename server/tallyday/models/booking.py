from uuid import UUID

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


class PersonalBusyTimes(SyncedModel):
    """The times of one device's personal events."""

    __tablename__ = "personal_busy_times"

    intervals: Mapped[JsonList]


class SelfServiceLink(Base):
    """The secret by which one client manages one appointment."""

    __tablename__ = "self_service_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
