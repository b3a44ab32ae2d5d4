"""What the holder of a self-service link sees and does."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast

from sqlalchemy import select

from tallyday.accounts.queries import load_reminder_settings
from tallyday.booking.availability import check_slot, list_free_slots
from tallyday.booking.business import Business, load_business
from tallyday.booking.busy_times import OPEN_STATUSES
from tallyday.booking.cancellation import (
    ChangeNotAllowedError,
    cancel_as_client,
    is_changeable,
    store_client_change,
)
from tallyday.booking.links import build_self_service_url
from tallyday.booking.schemas import BookingResponse, DateRange, SlotsResponse
from tallyday.clock import get_current_time
from tallyday.context import get_settings
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.booking import SelfServiceLink
from tallyday.notifications.service import notify_owner
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer
from tallyday.telegram.invites import create_invite_url

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


class UnknownLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "token matches no appointment")


@dataclass(frozen=True)
class Booking:
    token: str
    business: Business
    appointment: Row

    @property
    def url(self) -> str:
        return build_self_service_url(self.token)

    @property
    def duration(self) -> timedelta:
        return cast(timedelta, self.appointment["end_at"] - self.appointment["start_at"])

    @property
    def is_upcoming(self) -> bool:
        is_open = self.appointment["status"] in OPEN_STATUSES
        return is_open and self.appointment["end_at"] > get_current_time()

    @property
    def can_cancel(self) -> bool:
        return is_changeable(self.business, self.appointment)

    @property
    def can_reschedule(self) -> bool:
        settings = self.business.settings
        is_offered_schedule: bool = self.appointment["schedule_id"] == settings.schedule_id
        return self.can_cancel and settings.enabled and is_offered_schedule

    @property
    def offers_telegram_reminders(self) -> bool:
        reminder_settings = load_reminder_settings(self.business.user.id)
        return get_settings().has_telegram and reminder_settings.telegram_enabled


def load_link(token: str) -> SelfServiceLink:
    statement = select(SelfServiceLink).filter_by(token=token)
    link = db.session.scalar(statement) if TOKEN_PATTERN.fullmatch(token) else None
    if link is None:
        raise UnknownLinkError
    return link


def load_booking(token: str) -> Booking:
    link = load_link(token)
    # Matching client_id revokes the link when the appointment gets another client.
    statement = select(Appointment.__table__).filter_by(
        user_id=link.user_id, id=link.appointment_id, client_id=link.client_id
    )
    appointment = db.session.execute(statement).mappings().one_or_none()
    if appointment is None:
        raise UnknownLinkError
    return Booking(token, load_business(link.user_id), dict(appointment))


@contextmanager
def lock_booking(token: str) -> Iterator[tuple[UserWriter, Booking]]:
    with open_user_writer(load_link(token).user_id) as writer:
        yield writer, load_booking(token)


def check_reschedulable(booking: Booking) -> None:
    if not booking.can_reschedule:
        raise ChangeNotAllowedError(
            "the appointment is not changeable, or its schedule is not offered"
        )


def list_reschedule_slots(token: str, dates: DateRange) -> SlotsResponse:
    booking = load_booking(token)
    check_reschedulable(booking)
    slots = list_free_slots(booking.business, booking.duration, dates, booking.appointment["id"])
    return SlotsResponse(time_zone=booking.business.profile.time_zone, slots=slots)


def reschedule_booking(token: str, start_at: datetime) -> BookingResponse:
    """Move the appointment, keeping its duration and price. A repeated call changes nothing."""
    with lock_booking(token) as (writer, booking):
        appointment = booking.appointment
        is_repeated_call = booking.is_upcoming and start_at == appointment["start_at"]
        if not is_repeated_call:
            check_reschedulable(booking)
            check_slot(booking.business, start_at, booking.duration, appointment["id"])
            changes = {
                "start_at": start_at,
                "end_at": start_at + booking.duration,
                "status": booking.business.initial_status,
                "source": "online",
            }
            appointment = store_client_change(writer, appointment, changes)
            notify_owner(writer, "client_rescheduled", appointment, booking.appointment["start_at"])
        return BookingResponse(status=appointment["status"], self_service_url=booking.url)


def cancel_booking(token: str) -> None:
    with lock_booking(token) as (writer, booking):
        cancel_as_client(writer, booking.appointment["id"])


def create_telegram_url(token: str) -> str:
    with lock_booking(token) as (writer, booking):
        return create_invite_url(writer, appointment_id=booking.appointment["id"])
