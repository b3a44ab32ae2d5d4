"""The time that open appointments and personal events occupy."""

from datetime import datetime, timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Boolean,
    DateTime,
    bindparam,
    cast,
    column,
    func,
    or_,
    select,
    true,
    union_all,
)

from tallyday.booking.business import Business
from tallyday.booking.slots import Interval
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.booking import PersonalBusyTimes
from tallyday.sync.rows.appointments import MAX_APPOINTMENT_DURATION
from tallyday.sync.rows.booking import OpenStatus

OPEN_STATUSES = get_args(OpenStatus)

PADDED_APPOINTMENTS = select(
    (Appointment.start_at - bindparam("padding", timedelta(0))).label("start_at"),
    (Appointment.end_at + bindparam("padding", timedelta(0))).label("end_at"),
).where(
    Appointment.user_id == bindparam("user_id"),
    Appointment.start_at.between(bindparam("earliest_start_at"), bindparam("latest_start_at")),
    # `in_` would render the statement again on every execution.
    or_(*(Appointment.status == status for status in OPEN_STATUSES)),
    Appointment.id.is_distinct_from(bindparam("excluded_id")),
    or_(
        bindparam("block_other_schedules", type_=Boolean),
        Appointment.schedule_id == bindparam("schedule_id"),
    ),
)

EVENT_RECORDS = (
    func.jsonb_to_recordset(PersonalBusyTimes.intervals)
    .table_valued(*(column(name, DateTime(timezone=True)) for name in ("start_at", "end_at")))
    .render_derived(with_types=True)
)
PERSONAL_EVENTS = (
    select(EVENT_RECORDS)
    .join_from(PersonalBusyTimes, EVENT_RECORDS, true())
    .where(
        PersonalBusyTimes.user_id == bindparam("user_id"),
        EVENT_RECORDS.c.start_at < bindparam("end_at"),
        EVENT_RECORDS.c.end_at > bindparam("start_at"),
    )
)

# Two integer arrays decode much faster than a row of timestamps per interval.
BUSY_STATEMENT = select(
    *(
        func.array_agg(cast(func.date_part("epoch", instant), BigInteger)).label(instant.name)
        for instant in union_all(PADDED_APPOINTMENTS, PERSONAL_EVENTS).subquery().columns
    )
)


def list_busy_intervals(
    business: Business, start_at: datetime, end_at: datetime, excluded_id: UUID | None
) -> list[Interval]:
    """Return at least the busy intervals that intersect [start_at, end_at)."""
    padding = timedelta(minutes=business.settings.slot_padding_min)
    parameters = {
        "user_id": business.user.id,
        "schedule_id": business.settings.schedule_id,
        "block_other_schedules": business.settings.block_other_schedules,
        "excluded_id": excluded_id,
        "padding": padding,
        "start_at": start_at,
        "end_at": end_at,
        "earliest_start_at": start_at - padding - MAX_APPOINTMENT_DURATION,
        "latest_start_at": end_at + padding,
    }
    arrays = db.session.connection().execute(BUSY_STATEMENT, parameters).one()
    return list(zip(arrays.start_at or [], arrays.end_at or [], strict=True))
