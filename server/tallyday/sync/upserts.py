"""Last-writer-wins merging of pushed rows."""

from collections import defaultdict
from uuid import UUID

from pydantic import ValidationError

from tallyday.booking.appointment_merge import get_preserved_values
from tallyday.booking.pushed_appointments import handle_pushed_appointments
from tallyday.clock import get_current_time
from tallyday.errors import describe_validation_error
from tallyday.models.appointments import Appointment
from tallyday.sync.client_merges import redirect_merged_clients
from tallyday.sync.document_limit import FREE_DOCUMENT_LIMIT, DocumentQuota, is_limited_document
from tallyday.sync.ops import OpRejectedError, Upsert
from tallyday.sync.registry import TABLES_BY_MODEL
from tallyday.sync.schemas import RejectedOp
from tallyday.sync.synced_table import Row, SyncedTable
from tallyday.sync.writer import UserWriter
from tallyday.telegram.links import clear_reassigned_booking_links


class TableBatch:
    """Merges one table's upserts in memory, between one bulk read and one bulk write."""

    def __init__(self, writer: UserWriter, table: SyncedTable, row_ids: set[UUID]) -> None:
        self.stored_rows = writer.load_rows(table.model, row_ids)
        self.current_rows = dict(self.stored_rows)
        self.deleted_ids = writer.find_deleted_ids(table.model, row_ids)
        self.changed_rows: dict[UUID, Row] = {}

    def apply_upsert(self, upsert: Upsert, quota: DocumentQuota) -> None:
        current_row = self.current_rows.get(upsert.row_id)
        is_stale = current_row is not None and upsert.updated_at <= current_row["updated_at"]
        if is_stale or upsert.row_id in self.deleted_ids:
            return
        row = merge_row(current_row, upsert)
        is_new_document = current_row is None and is_limited_document(upsert.table.model, row)
        if is_new_document and not quota.is_exempt(row["created_at"]):
            # A clock that is set ahead must not use the quota of a later month.
            row["created_at"] = min(row["created_at"], get_current_time())
            if not quota.reserve_document(row["created_at"]):
                detail = f"the month of created_at already has {FREE_DOCUMENT_LIMIT} documents"
                raise OpRejectedError("over_limit", detail)
        self.current_rows[upsert.row_id] = self.changed_rows[upsert.row_id] = row


def get_lost_values(current_row: Row | None, base_values: Row | None) -> Row:
    """Return `base_values` when a restore has lost the version that the device edited."""
    if base_values is None:
        return {}
    is_lost = current_row is None or current_row["updated_at"] < base_values["updated_at"]
    return base_values if is_lost else {}


def merge_row(current_row: Row | None, upsert: Upsert) -> Row:
    """Overlay the pushed values on `current_row`, so omitted columns keep their stored values."""
    lost_values = get_lost_values(current_row, upsert.base_values)
    values = {**(current_row or {}), **lost_values, **upsert.values, "id": upsert.row_id}
    if current_row is not None:
        values["created_at"] = current_row["created_at"]
    try:
        if current_row is not None and upsert.table.model is Appointment:
            values |= get_preserved_values(current_row, upsert.values)
        return upsert.table.validate_row(values)
    except ValidationError as error:
        raise OpRejectedError("invalid", describe_validation_error(error)) from error


def apply_upserts(writer: UserWriter, upserts: list[Upsert]) -> list[RejectedOp]:
    ids_by_table: dict[SyncedTable, set[UUID]] = defaultdict(set)
    for upsert in upserts:
        ids_by_table[upsert.table].add(upsert.row_id)
    batches = {table: TableBatch(writer, table, ids) for table, ids in ids_by_table.items()}

    quota = DocumentQuota(writer.user)
    rejections = []
    for upsert in upserts:
        try:
            batches[upsert.table].apply_upsert(upsert, quota)
        except OpRejectedError as error:
            rejections.append(error.build_rejection(upsert.op))

    rows_by_model = {table.model: batch.changed_rows.values() for table, batch in batches.items()}
    redirect_merged_clients(writer.user.id, rows_by_model)
    appointments = batches.get(TABLES_BY_MODEL[Appointment])
    if appointments:
        clear_reassigned_booking_links(appointments.stored_rows, appointments.changed_rows)
    for model, rows in rows_by_model.items():
        writer.store_rows(model, rows)
    if appointments:
        handle_pushed_appointments(
            writer, appointments.stored_rows, appointments.changed_rows.values()
        )
    return rejections
