"""Verifies a purchase with its store, and records it for one account."""

from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tallyday.billing.entitlement import calculate_entitled_until, calculate_next_check_at
from tallyday.billing.plans import recalculate_plan
from tallyday.billing.schemas import PRODUCT_IDS
from tallyday.clock import get_current_time
from tallyday.context import get_gateways
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.gateways.stores import (
    PurchaseNotFoundError,
    StoreName,
    StoreSubscription,
    StoreUnavailableError,
)
from tallyday.models.billing import StorePurchase
from tallyday.models.users import User


def verify_purchase(user_id: UUID, store: StoreName, purchase_id: str) -> None:
    try:
        owner_id = refresh_purchase(store, purchase_id, user_id)
    except StoreUnavailableError as error:
        current_app.logger.warning("Purchase verification failed: %s", error)
        raise ApiError(503, "store_unavailable", str(error)) from error
    except PurchaseNotFoundError as error:
        raise ApiError(404, "purchase_not_found", str(error)) from error
    if owner_id != user_id:
        raise ApiError(409, "purchase_of_other_account", "purchase_id belongs to another account")


def refresh_purchase(store: StoreName, purchase_id: str, default_owner_id: UUID) -> UUID:
    """Apply the store's current state of a purchase, and return the id of its owner."""
    gateway = get_gateways().stores.get(store)
    if gateway is None:
        raise StoreUnavailableError(f"{store} has no settings on this server")
    subscription = gateway.fetch_subscription(purchase_id)
    if subscription.product_id not in PRODUCT_IDS:
        raise PurchaseNotFoundError(f"product {subscription.product_id} is not a plan")

    owner_id = record_subscription(store, subscription, default_owner_id)
    if subscription.needs_acknowledgement:
        try:
            gateway.acknowledge_subscription(subscription)
        except StoreUnavailableError as error:
            current_app.logger.warning("Acknowledgement deferred to the next check: %s", error)
    return owner_id


def record_subscription(
    store: StoreName, subscription: StoreSubscription, default_owner_id: UUID
) -> UUID:
    """Store `subscription`, update the plans that it affects, and return the id of its owner.

    The account token names the owner. A purchase made outside the app has no token, and a deleted
    account's token names nobody; either stays with the first account that submits it.
    """
    key = {"store": store, "purchase_id": subscription.purchase_id}
    values = build_purchase_values(subscription)
    statement = (
        insert(StorePurchase)
        .values(**key, **values, user_id=default_owner_id)
        .on_conflict_do_update(index_elements=list(key), set_=values)
        .returning(StorePurchase)
        .execution_options(populate_existing=True)
    )
    purchase = db.session.scalars(statement).one()
    previous_owner_id = purchase.user_id
    purchase.user_id = find_token_user_id(subscription.account_token) or previous_owner_id
    replaced_owner_ids = delete_replaced_purchase(store, subscription)
    db.session.commit()

    for user_id in {purchase.user_id, previous_owner_id, *replaced_owner_ids}:
        recalculate_plan(user_id)
    return purchase.user_id


def build_purchase_values(subscription: StoreSubscription) -> dict[str, Any]:
    now = get_current_time()
    return {
        "product_id": subscription.product_id,
        "status": subscription.status,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "entitled_until": calculate_entitled_until(subscription, now),
        "next_check_at": calculate_next_check_at(subscription, now),
    }


def find_token_user_id(account_token: str | None) -> UUID | None:
    try:
        user_id = UUID(account_token or "")
    except ValueError:
        return None
    return db.session.scalar(select(User.id).filter_by(id=user_id))


def delete_replaced_purchase(store: StoreName, subscription: StoreSubscription) -> set[UUID]:
    """Delete the purchase that `subscription` supersedes, and return the ids of affected users."""
    if subscription.replaced_purchase_id is None:
        return set()
    statement = (
        delete(StorePurchase)
        .filter_by(store=store, purchase_id=subscription.replaced_purchase_id)
        .returning(StorePurchase.user_id)
    )
    return set(db.session.scalars(statement))
