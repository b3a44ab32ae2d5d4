"""The server's part of a client merge.

The merging device moves the rows that it has. The server moves the links that only it may set,
and the rows that other devices write before they learn of the merge.
"""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select, update

from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.attachments import Attachment
from tallyday.models.booking import SelfServiceLink
from tallyday.models.clients import Client, ClientMerge
from tallyday.models.telegram import TelegramInvite
from tallyday.sync.registry import SYNCED_TABLES, TABLES_BY_MODEL
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import Model, UserWriter

CLIENT_COLUMNS_BY_MODEL: dict[Model, str] = {
    **{table.model: "client_id" for table in SYNCED_TABLES if "client_id" in table.sql_table.c},
    Attachment: "owner_id",
}


def merge_client(writer: UserWriter, source_id: UUID, target_id: UUID) -> None:
    user_id = writer.user.id
    target_ids = load_merge_targets(user_id, [source_id, target_id])
    if source_id in target_ids:
        return
    target_id = target_ids.get(target_id, target_id)
    if target_id == source_id:
        # Another device made the opposite merge. A new revision returns the row to this one.
        rewrite_rows(writer, Client, [source_id], {})
        return
    if writer.find_deleted_ids(Client, [target_id]):
        # Another device deleted the target, so the source remains and keeps the history.
        source_id, target_id = target_id, source_id

    earlier_merges = update(ClientMerge).filter_by(user_id=user_id, target_id=source_id)
    db.session.execute(earlier_merges.values(target_id=target_id))
    db.session.add(ClientMerge(user_id=user_id, source_id=source_id, target_id=target_id))
    move_synced_rows(writer, source_id, target_id)
    move_confirmations(writer, source_id, target_id)
    move_shared_links(user_id, source_id, target_id)
    move_reminder_state(writer, source_id, target_id)
    writer.delete_rows(Client, [source_id])


def redirect_merged_clients(user_id: UUID, rows_by_model: Mapping[Model, Collection[Row]]) -> None:
    """Edit each row that refers to a merged client, so that it refers to the remaining one."""
    references = [
        (row, column)
        for model, column in CLIENT_COLUMNS_BY_MODEL.items()
        for row in rows_by_model.get(model, [])
        if row[column] is not None
    ]
    if not references:
        return
    target_ids = load_merge_targets(user_id, {row[column] for row, column in references})
    for row, column in references:
        row[column] = target_ids.get(row[column], row[column])


def load_merge_targets(user_id: UUID, source_ids: Collection[UUID]) -> dict[UUID, UUID]:
    statement = select(ClientMerge.source_id, ClientMerge.target_id).where(
        ClientMerge.user_id == user_id, ClientMerge.source_id.in_(source_ids)
    )
    return {merge.source_id: merge.target_id for merge in db.session.execute(statement)}


def rewrite_rows(writer: UserWriter, model: Model, row_ids: Collection[UUID], changes: Row) -> None:
    """Apply `changes` without advancing `updated_at`, so a device's pending edit still wins."""
    table = TABLES_BY_MODEL[model]
    rows = writer.load_rows(model, row_ids).values()
    writer.store_rows(model, [table.validate_row(row | changes) for row in rows])


def move_synced_rows(writer: UserWriter, source_id: UUID, target_id: UUID) -> None:
    for model, column in CLIENT_COLUMNS_BY_MODEL.items():
        statement = select(model.id).filter_by(user_id=writer.user.id, **{column: source_id})
        rewrite_rows(writer, model, db.session.scalars(statement).all(), {column: target_id})


def move_confirmations(writer: UserWriter, source_id: UUID, target_id: UUID) -> None:
    """Run after the appointments have moved. A confirmation holds only for its own client_id."""
    statement = select(Appointment.id, Appointment.confirmation).where(
        Appointment.user_id == writer.user.id,
        Appointment.client_id == target_id,
        Appointment.confirmation["client_id"].as_string() == str(source_id),
    )
    for row in db.session.execute(statement).all():
        confirmation = row.confirmation | {"client_id": target_id}
        rewrite_rows(writer, Appointment, [row.id], {"confirmation": confirmation})


def move_shared_links(user_id: UUID, source_id: UUID, target_id: UUID) -> None:
    """Keep valid the Telegram invites and self-service links that the client already received."""
    invites = update(TelegramInvite).filter_by(user_id=user_id, client_id=source_id)
    db.session.execute(invites.values(client_id=target_id))

    linked_appointment_ids = select(SelfServiceLink.appointment_id).filter_by(
        user_id=user_id, client_id=target_id
    )
    db.session.execute(
        update(SelfServiceLink)
        .filter_by(user_id=user_id, client_id=source_id)
        .where(SelfServiceLink.appointment_id.not_in(linked_appointment_ids))
        .values(client_id=target_id)
    )


def move_reminder_state(writer: UserWriter, source_id: UUID, target_id: UUID) -> None:
    """Give the target the source's opt-out, and its Telegram chat unless the target has one."""
    clients = writer.load_rows(Client, [source_id, target_id])
    source, target = clients.get(source_id), clients.get(target_id)
    changes: Row = {}
    if source and target:
        changes["telegram_chat_id"] = target["telegram_chat_id"] or source["telegram_chat_id"]
        changes["reminders_enabled"] = target["reminders_enabled"] and source["reminders_enabled"]
    # Without changes, the new revision still returns the target to a device that removed it.
    rewrite_rows(writer, Client, [target_id], changes)
