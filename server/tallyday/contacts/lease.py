"""The right to create contacts, which one of a user's address book writers holds at a time.

Several devices, or one device's two sources, can write to the same address book. Each searches it
before creating a contact, so it must wait until the previous writer's contacts have replicated.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, update

from tallyday.clock import get_current_time
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.users import User

LEASE_DURATION = timedelta(minutes=15)


def acquire_contact_lease(user_id: UUID, holder: str) -> None:
    """Give the lease to `holder` or renew it, unless another holder's lease is unexpired."""
    now = get_current_time()
    is_available = or_(
        User.contact_lease_holder.is_(None),
        User.contact_lease_holder == holder,
        User.contact_lease_expires_at <= now,
    )
    updated_user_id = db.session.scalar(
        update(User)
        .where(User.id == user_id, is_available)
        .values(contact_lease_holder=holder, contact_lease_expires_at=now + LEASE_DURATION)
        .returning(User.id)
    )
    db.session.commit()
    if updated_user_id is None:
        raise ApiError(409, "contact_lease_held", "Another device or source holds the lease")
