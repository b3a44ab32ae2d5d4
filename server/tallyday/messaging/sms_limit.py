"""The cap on automatic SMS per user and UTC day, since the operator pays for them."""

from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from tallyday.clock import get_current_time
from tallyday.context import get_settings
from tallyday.extensions import db
from tallyday.models.messaging import SmsUsage


def reserve_sms(user_id: UUID) -> bool:
    """Count one SMS, and return whether it is within SMS_DAILY_LIMIT."""
    today = get_current_time().date()
    next_count = case((SmsUsage.usage_date == today, SmsUsage.message_count + 1), else_=1)
    statement = (
        insert(SmsUsage)
        .values(user_id=user_id, usage_date=today, message_count=1)
        .on_conflict_do_update(
            index_elements=[SmsUsage.user_id],
            set_={"usage_date": today, "message_count": next_count},
        )
        .returning(SmsUsage.message_count)
    )
    return db.session.scalars(statement).one() <= get_settings().sms_daily_limit
