from uuid import UUID

import pytest
from sqlalchemy import select

from tallyday.billing.tasks import check_purchase, enqueue_purchase_checks
from tallyday.extensions import db
from tallyday.models.billing import StorePurchase
from tallyday.models.users import User
from tests.support.billing import submit_apple_purchase, submit_play_purchase
from tests.support.store_servers import get_epoch_ms_in, get_time_in


@pytest.fixture
def run_checks_after(time_machine, monkeypatch):
    monkeypatch.setattr(check_purchase, "delay", check_purchase.run)

    def run_checks(days):
        time_machine.move_to(get_time_in(days))
        enqueue_purchase_checks.run()

    return run_checks


@pytest.fixture
def subscriber(owner, play_store):
    play_store.set_purchase(owner.id, days_left=30)
    submit_play_purchase(owner)
    return owner


def has_paid_plan(owner):
    return db.session.get_one(User, UUID(owner.id), populate_existing=True).has_paid_plan


def test_renewal_extends_the_plan(subscriber, play_store, run_checks_after, time_machine):
    play_store.set_purchase(subscriber.id, days_left=60)

    run_checks_after(days=30)
    time_machine.move_to(get_time_in(days=20))

    assert has_paid_plan(subscriber)


def test_plan_outlasts_the_expiry_until_the_renewal_is_checked(subscriber, time_machine):
    time_machine.move_to(get_time_in(days=31))

    assert has_paid_plan(subscriber)


def test_play_refund_ends_the_plan(subscriber, play_store, run_checks_after):
    play_store.set_purchase(subscriber.id, "EXPIRED", days_left=0)

    run_checks_after(days=1)

    assert not has_paid_plan(subscriber)


def test_apple_refund_ends_the_plan(owner, app_store, run_checks_after):
    app_store.set_subscription(owner.id)
    submit_apple_purchase(owner)
    app_store.set_subscription(owner.id, status=5, revocationDate=get_epoch_ms_in(days=0))

    run_checks_after(days=1)

    assert not has_paid_plan(owner)


def test_outage_past_the_renewal_date_downgrades_nobody(subscriber, play_store, run_checks_after):
    play_store.status_overrides["get_purchase"] = 503

    run_checks_after(days=45)

    assert has_paid_plan(subscriber)


def test_outage_does_not_extend_a_cancelled_plan(owner, play_store, run_checks_after):
    play_store.set_purchase(owner.id, "CANCELED", days_left=10)
    submit_play_purchase(owner)
    play_store.status_overrides["get_purchase"] = 503

    run_checks_after(days=11)

    assert not has_paid_plan(owner)


def test_completed_payment_upgrades_without_the_app(owner, play_store, run_checks_after):
    play_store.set_purchase(owner.id, "PENDING")
    submit_play_purchase(owner)
    play_store.set_purchase(owner.id)

    run_checks_after(days=1)

    assert has_paid_plan(owner)


def test_failed_acknowledgement_is_retried(owner, play_store, run_checks_after):
    play_store.set_purchase(owner.id)
    play_store.status_overrides["acknowledge_purchase"] = 503
    assert submit_play_purchase(owner).status_code == 204
    play_store.status_overrides.clear()

    run_checks_after(days=1)

    assert play_store.is_acknowledged()


def test_missing_purchase_keeps_its_paid_period(subscriber, play_store, run_checks_after):
    play_store.status_overrides["get_purchase"] = 410

    run_checks_after(days=1)

    assert has_paid_plan(subscriber)


def test_missing_purchase_is_not_checked_after_expiry(subscriber, play_store, run_checks_after):
    play_store.status_overrides["get_purchase"] = 410

    run_checks_after(days=40)

    assert db.session.scalars(select(StorePurchase.next_check_at)).all() == [None]
