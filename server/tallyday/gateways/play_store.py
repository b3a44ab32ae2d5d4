"""Subscriptions in the Google Play Developer API."""

from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Any
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, ValidationError
from pydantic.alias_generators import to_camel

from tallyday.gateways.stores import (
    REQUEST_TIMEOUT_SECONDS,
    PurchaseNotFoundError,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionStatus,
)

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# 400 is a malformed token or another application's; 410 is a purchase that expired long ago.
NOT_FOUND_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

STATUSES_BY_STATE: dict[str, SubscriptionStatus] = {
    "SUBSCRIPTION_STATE_PENDING": "pending",
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    # A cancelled subscription stays paid until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "grace_period",
    "SUBSCRIPTION_STATE_ON_HOLD": "on_hold",
    "SUBSCRIPTION_STATE_PAUSED": "paused",
    "SUBSCRIPTION_STATE_EXPIRED": "expired",
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": "expired",
}


class LineItem(BaseModel, alias_generator=to_camel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    will_renew: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchaseV2(BaseModel, alias_generator=to_camel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    account_token: str | None = Field(
        default=None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


def parse_subscription(purchase_token: str, body: bytes) -> StoreSubscription:
    purchase = SubscriptionPurchaseV2.model_validate_json(body)
    status = STATUSES_BY_STATE[purchase.subscription_state]
    line_item = purchase.line_items[0]
    is_paid = status == "active"
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return StoreSubscription(
        purchase_id=purchase_token,
        product_id=line_item.product_id,
        account_token=purchase.account_token,
        status=status,
        expires_at=line_item.expiry_time,
        will_renew=line_item.will_renew,
        needs_acknowledgement=is_paid and is_unacknowledged,
        replaced_purchase_id=purchase.linked_purchase_token if is_paid else None,
    )


class PlayStoreGateway:
    def __init__(
        self, package_name: str, service_account_file: Path, api_url: str = API_URL
    ) -> None:
        self.purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self.credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[OAUTH_SCOPE]
        )

    def fetch_subscription(self, purchase_id: str) -> StoreSubscription:
        token = quote(purchase_id, safe="")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        if response.status_code in NOT_FOUND_STATUSES:
            raise PurchaseNotFoundError(f"Google Play returned HTTP {response.status_code}")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play returned HTTP {response.status_code}")
        try:
            return parse_subscription(purchase_id, response.content)
        except (ValidationError, KeyError) as error:
            raise StoreUnavailableError("Google Play returned an unexpected body") from error

    def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        token = quote(subscription.purchase_id, safe="")
        path = f"subscriptions/{subscription.product_id}/tokens/{token}:acknowledge"
        response = self._send_request("POST", path, json={})
        if not response.ok:
            raise StoreUnavailableError(f"Google Play returned HTTP {response.status_code}")

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        try:
            if not self.credentials.valid:
                self.credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
            return requests.request(
                method,
                f"{self.purchases_url}/{path}",
                headers={"Authorization": f"Bearer {self.credentials.token}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
                **options,
            )
        except (GoogleAuthError, requests.RequestException) as error:
            # The error's own message quotes the URL, which contains the purchase token.
            raise StoreUnavailableError(f"Google Play request: {type(error).__name__}") from error
