"""What the server needs from an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

REQUEST_TIMEOUT_SECONDS = 10

StoreName = Literal["app_store", "play_store"]
# In grace_period and on_hold the store is retrying a failed payment; only the first gives access.
SubscriptionStatus = Literal["pending", "active", "grace_period", "on_hold", "paused", "expired"]


class StoreUnavailableError(Exception):
    """The store gave no usable response, so nothing is known about the purchase."""


class PurchaseNotFoundError(Exception):
    """The store has no such purchase for this application."""


@dataclass(frozen=True)
class StoreSubscription:
    # Stable across renewals: Play's purchase token, or Apple's original transaction id.
    purchase_id: str
    product_id: str
    account_token: str | None
    status: SubscriptionStatus
    expires_at: datetime | None
    will_renew: bool
    needs_acknowledgement: bool = False
    replaced_purchase_id: str | None = None


class StoreGateway(Protocol):
    def fetch_subscription(self, purchase_id: str) -> StoreSubscription: ...

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None: ...
