"""Keeps one payment and one tip per charge when two offline devices both recorded them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from tallyday.extensions import db
from tallyday.models.finance import Transaction
from tallyday.sync.key_lookup import build_key_lookup
from tallyday.sync.ops import Upsert
from tallyday.sync.writer import UserWriter, match_any_id


def delete_duplicate_payments(writer: UserWriter, upserts: Collection[Upsert]) -> None:
    """Of a charge's transactions of one type, keep the one with the latest `updated_at`."""
    row_ids = {upsert.row_id for upsert in upserts if upsert.table.model is Transaction}
    if not row_ids:
        return
    # `upsert.values` is unvalidated, and can name a client that has been merged.
    client_ids, charge_ids = load_client_and_charge_ids(writer.user.id, row_ids)
    if client_ids and charge_ids:
        duplicate_ids = list_duplicate_ids(writer.user.id, client_ids, charge_ids)
        if duplicate_ids:
            writer.delete_rows(Transaction, duplicate_ids)


def load_client_and_charge_ids(user_id: UUID, row_ids: set[UUID]) -> tuple[set[UUID], set[UUID]]:
    columns = build_key_lookup(Transaction.__table__, "id").subquery().c
    charge_id = func.coalesce(columns.document_id, columns.appointment_id).label("charge_id")
    statement = select(columns.client_id, charge_id).where(
        columns.client_id.is_not(None), charge_id.is_not(None)
    )
    rows = db.session.execute(statement, {"user_id": user_id, "keys": list(row_ids)}).all()
    return {row.client_id for row in rows}, {row.charge_id for row in rows}


def list_duplicate_ids(user_id: UUID, client_ids: set[UUID], charge_ids: set[UUID]) -> list[UUID]:
    columns = build_key_lookup(Transaction.__table__, "client_id").subquery().c
    charge_id = func.coalesce(columns.document_id, columns.appointment_id)
    position = func.row_number().over(
        partition_by=(charge_id, columns.type), order_by=(columns.updated_at.desc(), columns.id)
    )
    payments = (
        select(columns.id, position.label("position"))
        .where(charge_id == match_any_id(charge_ids))
        .subquery()
    )
    statement = select(payments.c.id).where(payments.c.position > 1)
    return list(db.session.scalars(statement, {"user_id": user_id, "keys": list(client_ids)}))
