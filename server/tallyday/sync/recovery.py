"""Takes from a device the server-written rows that a restored backup lacks.

A push normally ignores server-owned columns, so it could not store these rows. Storing one sends
nothing, and gives the owner no access that they lack.
"""

from collections.abc import Iterator
from uuid import uuid4

from pydantic import ValidationError

from tallyday.booking.recovered_changes import recover_client_changes
from tallyday.messaging.reminder_status import refresh_reminder_statuses
from tallyday.models.appointments import Appointment
from tallyday.models.booking import BookingRequest
from tallyday.models.messaging import Message
from tallyday.models.notifications import Notification
from tallyday.sync.client_merges import redirect_merged_clients
from tallyday.sync.ops import Upsert
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import Model, UserWriter


def recover_server_rows(writer: UserWriter, upserts: list[Upsert]) -> None:
    if writer.user.restored_at is None:
        return
    recover_client_changes(writer, list_recoverable_rows(writer, Appointment, upserts))
    recover_messages(writer, list_recoverable_rows(writer, Message, upserts))
    store_missing_rows(writer, Notification, list_recoverable_rows(writer, Notification, upserts))
    # `request_id` is unique, and the visitor may have sent it again since the restore.
    requests = [
        row | {"request_id": uuid4()}
        for row in list_recoverable_rows(writer, BookingRequest, upserts)
    ]
    store_missing_rows(writer, BookingRequest, requests)


def parse_complete_rows(upserts: list[Upsert]) -> Iterator[Row]:
    for upsert in upserts:
        try:
            yield upsert.table.validate_row({**(upsert.op.payload or {}), "id": upsert.row_id})
        except ValidationError:
            # apply_upserts merges or rejects this op.
            continue


def list_recoverable_rows(writer: UserWriter, model: Model, upserts: list[Upsert]) -> list[Row]:
    rows = parse_complete_rows([upsert for upsert in upserts if upsert.table.model is model])
    rows_by_id = {
        row["id"]: row for row in rows if writer.user.is_restored_after(row["created_at"])
    }
    return list(rows_by_id.values())


def store_missing_rows(writer: UserWriter, model: Model, rows: list[Row]) -> None:
    if not rows:
        return
    row_ids = [row["id"] for row in rows]
    known_ids = writer.load_rows(model, row_ids).keys() | writer.find_deleted_ids(model, row_ids)
    writer.store_rows(model, [row for row in rows if row["id"] not in known_ids])


def recover_messages(writer: UserWriter, rows: list[Row]) -> None:
    """Store each outcome that the backup lacks, so that its message is not sent again."""
    if not rows:
        return
    stored_rows = writer.load_rows(Message, [row["id"] for row in rows])
    finished_rows, unsent_ids = [], []
    for row in rows:
        stored_row = stored_rows.get(row["id"])
        if row["status"] != "queued" and (stored_row is None or stored_row["status"] == "queued"):
            finished_rows.append(row)
        elif stored_row is None:
            # Its delivery is lost. Without the message, the planner queues a new reminder.
            unsent_ids.append(row["id"])
    redirect_merged_clients(writer.user.id, {Message: finished_rows})
    # A device that lacks the outcome may have pushed the message first, which deleted it.
    writer.delete_tombstones(Message, [row["id"] for row in finished_rows])
    writer.store_rows(Message, finished_rows)
    writer.delete_rows(Message, unsent_ids)
    appointment_ids = {row["appointment_id"] for row in finished_rows if row["appointment_id"]}
    refresh_reminder_statuses(writer, appointment_ids)
