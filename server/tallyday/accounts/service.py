"""Creation of user accounts."""

import secrets
from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tallyday.accounts.default_rows import build_default_rows
from tallyday.accounts.lost_accounts import LostAccount
from tallyday.accounts.schemas import RegionalSettings
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.users import User
from tallyday.sync.epoch import REVISION_GAP
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import UserWriter, open_user_writer

EARLIEST_INSTANT = datetime.fromtimestamp(0, UTC)


def find_or_create_user(
    email: str, regional_settings: RegionalSettings, lost_account: LostAccount | None = None
) -> User:
    """A new user takes the id of `lost_account`, under which the devices keep its rows."""
    user_id = lost_account.user_id if lost_account else uuid4()
    new_user_id = db.session.scalar(
        insert(User)
        .values(id=user_id, email=email, booking_slug=secrets.token_hex(6))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if new_user_id is not None:
        with open_user_writer(new_user_id) as writer:
            initialize_account(writer, regional_settings, lost_account)
    return db.session.scalars(select(User).where(User.email == email)).one()


def initialize_account(
    writer: UserWriter, regional_settings: RegionalSettings, lost_account: LostAccount | None
) -> None:
    timestamps: Row = {}
    if lost_account:
        writer.user.restored_at = get_current_time()
        # A device that sends no epoch keeps its cursor.
        writer.user.revision = REVISION_GAP
        # The devices' copies of the default rows must win.
        timestamps = {"created_at": lost_account.signed_in_at, "updated_at": EARLIEST_INSTANT}
    for model, rows in build_default_rows(writer.user.id, regional_settings).items():
        writer.insert_rows(model, [row | timestamps for row in rows])
