"""Creation of user accounts."""

import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tallyday.accounts.default_rows import create_default_rows
from tallyday.accounts.schemas import RegionalSettings
from tallyday.extensions import db
from tallyday.models.users import User
from tallyday.sync.writer import open_user_writer


def find_or_create_user(email: str, regional_settings: RegionalSettings) -> User:
    new_user_id = db.session.scalar(
        insert(User)
        .values(email=email, booking_slug=secrets.token_hex(6))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if new_user_id is not None:
        with open_user_writer(new_user_id) as writer:
            create_default_rows(writer, regional_settings)
    return db.session.scalars(select(User).where(User.email == email)).one()
