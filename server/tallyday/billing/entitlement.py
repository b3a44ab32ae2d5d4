"""How long a store's subscription gives access, and when to ask the store again."""

from datetime import datetime, timedelta

from tallyday.gateways.stores import StoreSubscription

ENTITLED_STATUSES = ("active", "grace_period")
# Covers the time between a renewal and its arrival on a phone that may be offline.
RENEWAL_MARGIN = timedelta(days=3)
CHECK_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=15)


def calculate_entitled_until(subscription: StoreSubscription, now: datetime) -> datetime | None:
    if subscription.expires_at is None or subscription.status == "pending":
        return None
    if subscription.status not in ENTITLED_STATUSES:
        return min(subscription.expires_at, now)
    return subscription.expires_at + (RENEWAL_MARGIN if subscription.will_renew else timedelta())


def calculate_next_check_at(subscription: StoreSubscription, now: datetime) -> datetime | None:
    if subscription.status == "expired":
        return None
    if subscription.status == "pending" or subscription.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if subscription.status in ENTITLED_STATUSES and subscription.expires_at is not None:
        return min(max(subscription.expires_at, now + RETRY_INTERVAL), now + CHECK_INTERVAL)
    return now + CHECK_INTERVAL
