"""Periodic checks for renewals, refunds and completed payments."""

from celery import shared_task
from flask import current_app
from sqlalchemy import update

from tallyday.billing.entitlement import ENTITLED_STATUSES, RENEWAL_MARGIN, RETRY_INTERVAL
from tallyday.billing.plans import recalculate_plan
from tallyday.billing.purchases import refresh_purchase
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.gateways.stores import PurchaseNotFoundError, StoreName, StoreUnavailableError
from tallyday.models.billing import StorePurchase


@shared_task
def enqueue_purchase_checks() -> None:
    now = get_current_time()
    # A check that fails or is lost leaves this next_check_at, so it runs again.
    due_keys = db.session.execute(
        update(StorePurchase)
        .where(StorePurchase.next_check_at <= now)
        .values(next_check_at=now + RETRY_INTERVAL)
        .returning(StorePurchase.store, StorePurchase.purchase_id)
    ).all()
    db.session.commit()
    for store, purchase_id in due_keys:
        check_purchase.delay(store, purchase_id)


@shared_task
def check_purchase(store: StoreName, purchase_id: str) -> None:
    purchase = db.session.get(StorePurchase, (store, purchase_id))
    if purchase is None:
        return
    try:
        refresh_purchase(store, purchase_id, purchase.user_id)
    except StoreUnavailableError as error:
        current_app.logger.warning("Purchase check of user %s failed: %s", purchase.user_id, error)
        extend_renewing_purchase(purchase)
    except PurchaseNotFoundError as error:
        current_app.logger.warning("Purchase of user %s is missing: %s", purchase.user_id, error)
        stop_checks_after_expiry(purchase)


def extend_renewing_purchase(purchase: StorePurchase) -> None:
    """Assume that `purchase` has renewed for as long as its store is unavailable."""
    is_renewing = purchase.will_renew and purchase.status in ENTITLED_STATUSES
    if not is_renewing or purchase.entitled_until is None:
        return
    purchase.entitled_until = max(purchase.entitled_until, get_current_time() + RENEWAL_MARGIN)
    db.session.commit()
    recalculate_plan(purchase.user_id)


def stop_checks_after_expiry(purchase: StorePurchase) -> None:
    if purchase.entitled_until is None or purchase.entitled_until <= get_current_time():
        purchase.status = "expired"
        purchase.next_check_at = None
        db.session.commit()
        recalculate_plan(purchase.user_id)
