"""The rows that describe one business to its visitors."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, and_, bindparam, select

from tallyday.booking.schemas import SLUG_PATTERN
from tallyday.clock import get_current_time
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.booking import BookingSettings
from tallyday.models.schedules import ScheduleOverride, WorkSchedule
from tallyday.models.users import Profile, User
from tallyday.sync.rows.booking import OpenStatus


class UnknownBusinessError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "slug matches no booking page")


@dataclass(frozen=True)
class Business:
    user: User
    profile: Profile
    settings: BookingSettings
    # None when the offered schedule is archived or deleted.
    schedule: WorkSchedule | None
    # The schedule's overrides that have not ended.
    overrides: list[ScheduleOverride]

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.profile.time_zone)

    @property
    def today(self) -> date:
        return get_current_time().astimezone(self.time_zone).date()

    @property
    def last_bookable_date(self) -> date:
        return self.today + timedelta(days=self.settings.max_advance_days)

    @property
    def notice_period(self) -> timedelta:
        return timedelta(minutes=self.settings.notice_period_min)

    @property
    def initial_status(self) -> OpenStatus:
        return "booked" if self.settings.auto_accept else "pending_online"


BUSINESS_STATEMENT = (
    select(User, Profile, BookingSettings, WorkSchedule, ScheduleOverride)
    .join_from(User, Profile)
    .join_from(User, BookingSettings)
    .outerjoin(
        WorkSchedule,
        and_(
            WorkSchedule.user_id == User.id,
            WorkSchedule.id == BookingSettings.schedule_id,
            ~WorkSchedule.archived,
        ),
    )
    .outerjoin(
        ScheduleOverride,
        and_(
            ScheduleOverride.user_id == User.id,
            ScheduleOverride.schedule_id == WorkSchedule.id,
            ScheduleOverride.end_date >= bindparam("earliest_date"),
        ),
    )
    # A load under the user's lock must replace what the session read before it.
    .execution_options(populate_existing=True)
)
BUSINESS_BY_SLUG_STATEMENT = BUSINESS_STATEMENT.where(User.booking_slug == bindparam("slug"))


def query_business(statement: Executable, **parameters: str) -> Business:
    # No time zone is more than one date behind UTC.
    earliest_date = get_current_time().date() - timedelta(days=1)
    rows = db.session.execute(statement, {**parameters, "earliest_date": earliest_date}).all()
    if not rows:
        raise UnknownBusinessError
    overrides = [row.ScheduleOverride for row in rows if row.ScheduleOverride is not None]
    row = rows[0]
    return Business(row.User, row.Profile, row.BookingSettings, row.WorkSchedule, overrides)


def load_business(user_id: UUID) -> Business:
    return query_business(BUSINESS_STATEMENT.where(User.id == user_id))


def load_business_by_slug(slug: str) -> Business:
    if not re.fullmatch(SLUG_PATTERN, slug.lower()):
        raise UnknownBusinessError
    return query_business(BUSINESS_BY_SLUG_STATEMENT, slug=slug.lower())


def check_booking_enabled(business: Business) -> None:
    if not business.settings.enabled:
        raise ApiError(404, "booking_disabled", "booking_settings.enabled is false")
