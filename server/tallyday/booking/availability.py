"""The slots that a business offers."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from tallyday.booking.business import Business, check_booking_enabled, load_business_by_slug
from tallyday.booking.busy_times import list_busy_intervals
from tallyday.booking.offered_services import select_services
from tallyday.booking.schemas import DateRange, SlotsQuery, SlotsResponse
from tallyday.booking.slots import Interval, calculate_slots
from tallyday.booking.working_hours import list_working_intervals
from tallyday.clock import format_instant, get_current_time
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.services import Service
from tallyday.sync.document_limit import DocumentQuota
from tallyday.sync.rows.appointments import MAX_APPOINTMENT_DURATION


class SlotUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "slot_unavailable", "start_at is not an offered slot")


# Businesses share most slot starts, and formatting one costs more than calculating it.
@lru_cache(maxsize=50_000)
def format_slot(posix_seconds: int) -> str:
    return format_instant(datetime.fromtimestamp(posix_seconds, UTC))


def sum_durations(services: Sequence[Service]) -> timedelta:
    return timedelta(minutes=sum(service.duration_min for service in services))


def is_under_document_limit(business: Business) -> bool:
    return DocumentQuota(business.user).reserve_document(get_current_time())


def list_bookable_intervals(business: Business, dates: DateRange) -> list[Interval]:
    schedule, time_zone = business.schedule, business.time_zone
    if schedule is None:
        return []
    start_date = max(dates.start_date, business.today)
    end_date = min(dates.end_date, business.last_bookable_date)
    intervals = []
    for offset in range((end_date - start_date).days + 1):
        day = start_date + timedelta(days=offset)
        intervals += list_working_intervals(
            day, time_zone, schedule.weekly_hours, business.overrides
        )
    return intervals


def list_free_slots(
    business: Business, duration: timedelta, dates: DateRange, excluded_id: UUID | None = None
) -> list[str]:
    """Return start instants in order. The appointment `excluded_id` occupies no time."""
    working_intervals = list_bookable_intervals(business, dates)
    if business.schedule is None or not working_intervals or duration > MAX_APPOINTMENT_DURATION:
        return []
    start_at = datetime.fromtimestamp(working_intervals[0][0], UTC)
    end_at = datetime.fromtimestamp(working_intervals[-1][1], UTC)
    slots = calculate_slots(
        working_intervals,
        list_busy_intervals(business, start_at, end_at, excluded_id),
        duration_seconds=int(duration.total_seconds()),
        step_seconds=business.schedule.slot_step_min * 60,
    )
    earliest_start = (get_current_time() + business.notice_period).timestamp()
    return [format_slot(start) for start in slots if start >= earliest_start]


def check_slot(
    business: Business, start_at: datetime, duration: timedelta, excluded_id: UUID | None = None
) -> None:
    day = start_at.astimezone(business.time_zone).date()
    dates = DateRange(start_date=day, end_date=day)
    if format_instant(start_at) not in list_free_slots(business, duration, dates, excluded_id):
        raise SlotUnavailableError


def list_page_slots(slug: str, query: SlotsQuery) -> SlotsResponse:
    # These reads need no transaction, whose rollback would discard psycopg's prepared statements.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    business = load_business_by_slug(slug)
    check_booking_enabled(business)
    duration = sum_durations(select_services(business, query.service_id))
    slots = list_free_slots(business, duration, query) if is_under_document_limit(business) else []
    return SlotsResponse(time_zone=business.profile.time_zone, slots=slots)
