"""Reacts to the appointments of a push. Nothing here refuses the owner's change."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select

from tallyday.booking.business import load_business
from tallyday.booking.busy_times import OPEN_STATUSES
from tallyday.booking.outcomes import announce_outcome
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.booking import BookingRequest
from tallyday.notifications.service import notify_owner
from tallyday.sync.rows.appointments import MAX_APPOINTMENT_DURATION
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter
from tallyday.telegram.invites import revoke_booking_invites

SLOT_COLUMNS = ("start_at", "end_at", "schedule_id")


def handle_pushed_appointments(
    writer: UserWriter, previous_rows: Mapping[UUID, Row], rows: Collection[Row]
) -> None:
    """Run after `rows` are stored. `previous_rows` lacks the appointments that are new."""
    for row in rows:
        if previous := previous_rows.get(row["id"]):
            if previous["client_id"] != row["client_id"]:
                # The previous client must receive no message or link meant for the new one.
                delete_booking_requests(writer, [row["id"]])
                revoke_booking_invites(writer.user.id, row["id"])
            announce_outcome(writer, previous, row)
    report_new_collisions(writer, previous_rows, rows)


def report_new_collisions(
    writer: UserWriter, previous_rows: Mapping[UUID, Row], rows: Collection[Row]
) -> None:
    now = get_current_time()
    placed_rows = [
        row
        for row in rows
        if row["end_at"] > now and takes_new_slot(previous_rows.get(row["id"]), row)
    ]
    if placed_rows:
        report_collisions(writer, placed_rows)


def delete_booking_requests(writer: UserWriter, appointment_ids: Collection[UUID]) -> None:
    """Delete the phone and email that the visitors typed."""
    writer.delete_rows(BookingRequest, writer.load_rows(BookingRequest, appointment_ids).keys())


def takes_new_slot(previous: Row | None, row: Row) -> bool:
    if row["status"] not in OPEN_STATUSES:
        return False
    if previous is None or previous["status"] not in OPEN_STATUSES:
        return True
    return any(previous[column] != row[column] for column in SLOT_COLUMNS)


def has_collision(online_row: Row, placed_row: Row, block_other_schedules: bool) -> bool:
    return bool(
        online_row["start_at"] < placed_row["end_at"]
        and placed_row["start_at"] < online_row["end_at"]
        and online_row["id"] not in (placed_row["id"], *placed_row["known_overlap_ids"])
        and (block_other_schedules or online_row["schedule_id"] == placed_row["schedule_id"])
    )


def report_collisions(writer: UserWriter, placed_rows: list[Row]) -> None:
    """Notify the owner once for each online booking that `placed_rows` overlap unintentionally."""
    statement = select(Appointment.__table__).where(
        Appointment.user_id == writer.user.id,
        Appointment.start_at
        > min(row["start_at"] for row in placed_rows) - MAX_APPOINTMENT_DURATION,
        Appointment.start_at < max(row["end_at"] for row in placed_rows),
        Appointment.source == "online",
        Appointment.status.in_(OPEN_STATUSES),
    )
    online_rows = [dict(row) for row in db.session.execute(statement).mappings()]
    if not online_rows:
        return
    block_other_schedules = load_business(writer.user.id).settings.block_other_schedules
    for online_row in online_rows:
        if any(has_collision(online_row, row, block_other_schedules) for row in placed_rows):
            notify_owner(writer, "booking_overlap", online_row)
