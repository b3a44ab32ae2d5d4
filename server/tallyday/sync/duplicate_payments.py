"""Keeps one payment and one tip per charge when two offline devices both recorded them."""

from collections.abc import Collection

from sqlalchemy import func, select

from tallyday.extensions import db
from tallyday.models.finance import Transaction
from tallyday.sync.ops import Upsert
from tallyday.sync.writer import UserWriter, match_any_id


def delete_duplicate_payments(writer: UserWriter, upserts: Collection[Upsert]) -> None:
    """Of a charge's transactions of one type, keep the one with the latest `updated_at`."""
    row_ids = {upsert.row_id for upsert in upserts if upsert.table.model is Transaction}
    if not row_ids:
        return
    # `upsert.values` is unvalidated, and can name a client that has been merged.
    rows = writer.load_rows(Transaction, row_ids).values()
    client_ids = {row["client_id"] for row in rows if row["client_id"]}
    charge_ids = {
        row[column] for row in rows for column in ("appointment_id", "document_id") if row[column]
    }
    if not client_ids or not charge_ids:
        return
    charge_id = func.coalesce(Transaction.document_id, Transaction.appointment_id)
    position = func.row_number().over(
        partition_by=(charge_id, Transaction.type),
        order_by=(Transaction.updated_at.desc(), Transaction.id),
    )
    payments = (
        select(Transaction.id, position.label("position"))
        .where(
            Transaction.user_id == writer.user.id,
            Transaction.client_id == match_any_id(client_ids),
            charge_id == match_any_id(charge_ids),
        )
        .subquery()
    )
    duplicate_ids = db.session.scalars(select(payments.c.id).where(payments.c.position > 1)).all()
    if duplicate_ids:
        writer.delete_rows(Transaction, duplicate_ids)
