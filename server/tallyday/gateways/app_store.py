"""Subscription statuses in the App Store Server API."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote

import jwt
import requests

from tallyday.clock import get_current_time
from tallyday.gateways.app_store_schemas import ErrorPayload, StatusResponse
from tallyday.gateways.stores import (
    REQUEST_TIMEOUT_SECONDS,
    PurchaseNotFoundError,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
TOKEN_LIFETIME = timedelta(minutes=5)
# InvalidTransactionId, AccountNotFound, OriginalTransactionIdNotFound and TransactionIdNotFound.
NOT_FOUND_ERROR_CODES = (4000006, 4040001, 4040005, 4040010)

STATUSES_BY_CODE: dict[int, SubscriptionStatus] = {
    1: "active",
    2: "expired",
    3: "on_hold",
    4: "grace_period",
    # Revoked, as after a refund.
    5: "expired",
}


def parse_subscription(response: requests.Response, bundle_id: str) -> StoreSubscription:
    if not response.ok:
        error_code = ErrorPayload.model_validate_json(response.content).error_code
        if error_code in NOT_FOUND_ERROR_CODES:
            raise PurchaseNotFoundError(f"App Store returned errorCode {error_code}")
        raise StoreUnavailableError(f"App Store returned errorCode {error_code}")

    items = [
        item
        for group in StatusResponse.model_validate_json(response.content).data
        for item in group.last_transactions
        if item.transaction.bundle_id == bundle_id
    ]
    if not items:
        raise PurchaseNotFoundError(f"App Store returned no subscription for {bundle_id}")
    # The response lists each of the customer's subscriptions, including refunded ones.
    item = max(items, key=lambda item: item.expires_at)
    return StoreSubscription(
        purchase_id=item.original_transaction_id,
        product_id=item.transaction.product_id,
        account_token=item.transaction.app_account_token,
        status=STATUSES_BY_CODE[item.status],
        expires_at=item.expires_at,
        will_renew=item.renewal.auto_renew_status,
    )


@dataclass(frozen=True)
class AppStoreGateway:
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: str = field(repr=False)
    # The environments to ask, in order. The app cannot choose one.
    api_urls: Sequence[str]

    def fetch_subscription(self, purchase_id: str) -> StoreSubscription:
        for api_url in self.api_urls:
            response = self._request_statuses(api_url, purchase_id)
            # Production returns 401 until the application's first release.
            if response.status_code not in (HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED):
                break
        try:
            return parse_subscription(response, self.bundle_id)
        except (ValueError, KeyError, jwt.InvalidTokenError) as error:
            detail = f"App Store returned HTTP {response.status_code} with an unexpected body"
            raise StoreUnavailableError(detail) from error

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Do nothing: the app finishes the transaction through StoreKit."""

    def _request_statuses(self, api_url: str, transaction_id: str) -> requests.Response:
        try:
            return requests.get(
                f"{api_url}/inApps/v1/subscriptions/{quote(transaction_id, safe='')}",
                headers={"Authorization": f"Bearer {self._create_token()}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise StoreUnavailableError(f"App Store request: {type(error).__name__}") from error

    def _create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.issuer_id,
            "bid": self.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})
