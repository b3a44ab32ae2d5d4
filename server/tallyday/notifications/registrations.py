from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tallyday.extensions import db
from tallyday.models.notifications import PushRegistration


def register_device(session_id: UUID, token: str) -> datetime:
    """Store the session's `token`, and return the time of its first registration."""
    statement = (
        insert(PushRegistration)
        .values(session_id=session_id, token=token)
        .on_conflict_do_update(index_elements=[PushRegistration.session_id], set_={"token": token})
        .returning(PushRegistration.registered_at)
    )
    registered_at = db.session.scalars(statement).one()
    db.session.commit()
    return registered_at
