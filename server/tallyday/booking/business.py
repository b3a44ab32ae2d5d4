"""The rows that describe one business to its visitors."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, bindparam, select

from tallyday.booking.schemas import SLUG_PATTERN
from tallyday.clock import get_current_time
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.booking import BookingSettings
from tallyday.models.schedules import WorkSchedule
from tallyday.models.users import Profile, User
from tallyday.sync.rows.booking import OpenStatus


@dataclass(frozen=True)
class Business:
    user: User
    profile: Profile
    settings: BookingSettings
    # None when the offered schedule is archived or deleted.
    schedule: WorkSchedule | None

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
    select(User, Profile, BookingSettings, WorkSchedule)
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
    # A load under the user's lock must replace what the session read before it.
    .execution_options(populate_existing=True)
)
BUSINESS_BY_SLUG_STATEMENT = BUSINESS_STATEMENT.where(User.booking_slug == bindparam("slug"))


def load_business(user_id: UUID) -> Business:
    return Business(*db.session.execute(BUSINESS_STATEMENT.where(User.id == user_id)).one())


def load_business_by_slug(slug: str) -> Business:
    slug = slug.lower()
    if re.fullmatch(SLUG_PATTERN, slug):
        row = db.session.execute(BUSINESS_BY_SLUG_STATEMENT, {"slug": slug}).one_or_none()
        if row is not None:
            return Business(*row)
    raise ApiError(404, "not_found", "slug matches no booking page")


def check_booking_enabled(business: Business) -> None:
    if not business.settings.enabled:
        raise ApiError(404, "booking_disabled", "booking_settings.enabled is false")
