"""Takes from a device the cancellations and moves by clients that a restored backup lacks."""

from tallyday.booking.busy_times import OPEN_STATUSES
from tallyday.booking.pushed_appointments import report_new_collisions
from tallyday.clock import format_instant
from tallyday.models.appointments import Appointment
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter


def recover_client_changes(writer: UserWriter, pushed_rows: list[Row]) -> None:
    """Keeps `updated_at` and sends no message, because the owner did not make these changes."""
    rows_by_id = {row["id"]: row for row in pushed_rows if row["previous_starts"]}
    if not rows_by_id:
        return
    stored_rows = writer.load_rows(Appointment, rows_by_id)
    rows = [
        stored | changes
        for row_id, stored in stored_rows.items()
        if (changes := get_lost_changes(stored, rows_by_id[row_id]))
    ]
    writer.store_rows(Appointment, rows)
    report_new_collisions(writer, stored_rows, rows)


def get_lost_changes(stored: Row, pushed: Row) -> Row:
    """Each change by the client added the start before it to `previous_starts`."""
    lost_starts = pushed["previous_starts"][len(stored["previous_starts"]) :]
    if not lost_starts:
        return {}
    columns = ["previous_starts", "source"]
    if format_instant(stored["start_at"]) in lost_starts:
        columns += ["start_at", "end_at"]
    if stored["status"] in OPEN_STATUSES and is_status_set_by_client(pushed):
        columns.append("status")
    return {column: pushed[column] for column in columns}


def is_status_set_by_client(row: Row) -> bool:
    # A cancellation is the only change by the client that keeps the start.
    is_start_unchanged = format_instant(row["start_at"]) == row["previous_starts"][-1]
    return bool(row["status"] == ("cancelled" if is_start_unchanged else "pending_online"))
