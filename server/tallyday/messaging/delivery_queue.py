"""Claims and reschedules the outbox's pending deliveries. None of this takes a user's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.messaging import Delivery

# Longer than any provider call, so a live worker's delivery is never claimed twice.
LEASE_DURATION = timedelta(minutes=3)

SELECT_PENDING_IDS: Select[UUID] = (
    select(Delivery.id)
    .where(
        Delivery.outcome.is_(None),
        Delivery.channel == bindparam("pending_channel"),
        Delivery.next_attempt_at <= bindparam("due_by"),
    )
    .order_by(Delivery.next_attempt_at)
    .with_for_update(skip_locked=True)
)

CLAIM_DELIVERY = (
    update(Delivery)
    .where(Delivery.id == SELECT_PENDING_IDS.limit(1).scalar_subquery())
    .values(next_attempt_at=bindparam("lease_end"), attempt_count=Delivery.attempt_count + 1)
    .returning(Delivery)
    .execution_options(populate_existing=True, synchronize_session=False)
)


def count_due_deliveries(channel: str) -> int:
    statement = select(func.count()).where(
        Delivery.outcome.is_(None),
        Delivery.channel == channel,
        Delivery.next_attempt_at <= get_current_time(),
    )
    return db.session.scalars(statement).one()


def claim_delivery(channel: str) -> Delivery | None:
    """Lease the oldest due delivery. If its worker dies, it is due again when the lease ends."""
    now = get_current_time()
    parameters = {"pending_channel": channel, "due_by": now, "lease_end": now + LEASE_DURATION}
    return db.session.scalar(CLAIM_DELIVERY, parameters)


def pause_channel(channel: str, resume_at: datetime) -> None:
    """Postpone each pending delivery of `channel` that is due before `resume_at`."""
    statement = (
        update(Delivery)
        .where(Delivery.id.in_(SELECT_PENDING_IDS))
        .values(next_attempt_at=resume_at)
        .execution_options(synchronize_session=False)
    )
    db.session.execute(statement, {"pending_channel": channel, "due_by": resume_at})
