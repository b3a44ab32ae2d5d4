"""Deletion of clients, which must not orphan history that the deleting device has not pulled."""

from uuid import UUID

from sqlalchemy import select, union

from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.clients import Client
from tallyday.models.finance import Transaction
from tallyday.models.stock import Document
from tallyday.sync.writer import UserWriter


def delete_or_archive_clients(writer: UserWriter, client_ids: set[UUID]) -> None:
    stored_ids = set(writer.load_rows(Client, client_ids))
    archived_ids = find_clients_with_history(writer.user.id, stored_ids)
    for client_id in archived_ids:
        # The new revision returns the row to the device that removed it.
        writer.update_row(Client, client_id, {"archived": True})
    writer.delete_rows(Client, client_ids - archived_ids)


def find_clients_with_history(user_id: UUID, client_ids: set[UUID]) -> set[UUID]:
    statements = [
        select(model.client_id).where(model.user_id == user_id, model.client_id.in_(client_ids))
        for model in (Appointment, Document, Transaction)
    ]
    return client_ids.intersection(db.session.scalars(union(*statements)))
