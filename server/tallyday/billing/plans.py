"""The only code that sets a user's plan."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from tallyday.accounts.queries import load_profile
from tallyday.billing.schemas import SubscriptionSummary
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.field_types import validate_instant
from tallyday.models.billing import StorePurchase
from tallyday.models.users import User
from tallyday.sync.writer import open_user_writer


def recalculate_plan(user_id: UUID) -> None:
    """Set the plan from whichever lasts longest: a store purchase or a grant."""
    with open_user_writer(user_id) as writer:
        user = writer.user
        purchase = db.session.scalar(
            select(StorePurchase)
            .where(StorePurchase.user_id == user_id, StorePurchase.entitled_until.is_not(None))
            .order_by(StorePurchase.entitled_until.desc())
            .limit(1)
        )
        end_times = [user.plan_granted_until, purchase.entitled_until if purchase else None]
        expires_at = max(filter(None, end_times), default=None)
        user.plan = "paid" if expires_at and expires_at > get_current_time() else "free"
        user.plan_expires_at = expires_at
        user.subscription = (
            SubscriptionSummary.model_validate(purchase).model_dump(mode="json")
            if purchase
            else None
        )


def grant_plan(user: User, last_date: date) -> None:
    """Replace the user's grant with one that ends with `last_date` in the user's time zone.

    Raises ValueError when that instant is outside the API's range.
    """
    time_zone = ZoneInfo(load_profile(user.id).time_zone)
    user.plan_granted_until = validate_instant(datetime.combine(last_date, time.max, time_zone))
    db.session.flush()
    recalculate_plan(user.id)
