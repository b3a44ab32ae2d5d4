"""Holds messages after a restore, while devices report which of them were already sent."""

from datetime import datetime, timedelta

from sqlalchemy import update

from tallyday.extensions import db
from tallyday.models.messaging import Delivery
from tallyday.models.users import User

# Several runs of a phone's background sync.
HOLD_DURATION = timedelta(hours=1)


def find_hold_end(user: User, now: datetime) -> datetime | None:
    """Return None unless a hold is in effect at `now`."""
    hold_end = user.restored_at + HOLD_DURATION if user.restored_at else None
    return hold_end if hold_end and now < hold_end else None


def is_reminder_held(user: User, due_at: datetime, now: datetime) -> bool:
    return user.is_restored_after(due_at) and find_hold_end(user, now) is not None


def hold_pending_deliveries(restored_at: datetime) -> None:
    db.session.execute(
        update(Delivery)
        .where(Delivery.outcome.is_(None), Delivery.message_id.is_not(None))
        .values(next_attempt_at=restored_at + HOLD_DURATION)
    )
