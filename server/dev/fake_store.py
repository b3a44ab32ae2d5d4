"""The server side of the app's FakeBilling. Its subscriptions renew forever."""

from datetime import timedelta

from tallyday.clock import get_current_time
from tallyday.gateways.stores import PurchaseNotFoundError, StoreSubscription

PERIODS_BY_PRODUCT_ID = {
    "tallyday_pro_monthly": timedelta(days=30),
    "tallyday_pro_yearly": timedelta(days=365),
}


class FakeStoreGateway:
    def fetch_subscription(self, purchase_id: str) -> StoreSubscription:
        """Read `purchase_id` as `<product id>.<account token>`."""
        product_id, _, account_token = purchase_id.partition(".")
        if product_id not in PERIODS_BY_PRODUCT_ID:
            raise PurchaseNotFoundError("purchase_id does not start with a product id")
        return StoreSubscription(
            purchase_id=purchase_id,
            product_id=product_id,
            account_token=account_token,
            status="active",
            expires_at=get_current_time() + PERIODS_BY_PRODUCT_ID[product_id],
            will_renew=True,
        )

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Do nothing: no fake subscription needs an acknowledgement."""
