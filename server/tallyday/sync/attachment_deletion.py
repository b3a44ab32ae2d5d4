"""Deletion of attachments with their owner.

The server decides, because it may archive a client that a device deleted, and because the
deleting device may not have pulled every attachment.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, exists, or_, select

from tallyday.extensions import db
from tallyday.models.attachments import Attachment
from tallyday.models.sync import Tombstone
from tallyday.sync.writer import UserWriter, match_any_id

TABLE_NAMES_BY_OWNER_TYPE = {
    "appointment": "appointments",
    "client": "clients",
    "product": "products",
    "transaction": "transactions",
}


def delete_orphaned_attachments(
    writer: UserWriter, deleted_row_ids: Collection[UUID], pushed_attachment_ids: Collection[UUID]
) -> None:
    if not deleted_row_ids and not pushed_attachment_ids:
        return
    is_owner_deleted = exists().where(
        Tombstone.user_id == Attachment.user_id,
        Tombstone.table_name == case(TABLE_NAMES_BY_OWNER_TYPE, value=Attachment.owner_type),
        Tombstone.row_id == Attachment.owner_id,
    )
    is_affected = or_(
        Attachment.owner_id == match_any_id(deleted_row_ids),
        Attachment.id == match_any_id(pushed_attachment_ids),
    )
    statement = select(Attachment.id).where(
        Attachment.user_id == writer.user.id, is_affected, is_owner_deleted
    )
    if orphaned_ids := db.session.scalars(statement).all():
        writer.delete_rows(Attachment, orphaned_ids)
