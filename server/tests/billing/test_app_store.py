import pytest

from tests.support.billing import get_account, get_plan, submit_apple_purchase
from tests.support.store_servers import get_epoch_ms_in


@pytest.mark.parametrize(
    ("status", "days_left", "expected_plan"),
    [(1, 30, "paid"), (2, -1, "free"), (3, -1, "free"), (5, 20, "free")],
    ids=["active", "expired", "billing retry", "revoked"],
)
def test_status_decides_the_plan(owner, app_store, status, days_left, expected_plan):
    app_store.set_subscription(owner.id, status, days_left)

    assert submit_apple_purchase(owner).status_code == 204
    assert get_plan(owner) == expected_plan


def test_grace_period_keeps_the_plan_after_the_expiry(owner, app_store):
    renewal = {"gracePeriodExpiresDate": get_epoch_ms_in(days=6)}
    app_store.set_subscription(owner.id, status=4, days_left=-10, renewal=renewal)

    submit_apple_purchase(owner)

    assert get_plan(owner) == "paid"


def test_account_shows_that_renewal_is_off(owner, app_store):
    app_store.set_subscription(owner.id, renewal={"autoRenewStatus": 0})

    submit_apple_purchase(owner)

    assert get_account(owner)["subscription"]["will_renew"] is False


@pytest.mark.parametrize("fields", [{"bundleId": "com.other"}, {"productId": "other_product"}])
def test_other_application_or_product_is_refused(owner, app_store, fields):
    app_store.set_subscription(owner.id, **fields)

    assert submit_apple_purchase(owner).json["error"] == "purchase_not_found"
    assert get_plan(owner) == "free"


@pytest.mark.parametrize(
    ("apple_environments", "expected_plan"),
    [(["Production"], "free"), (["Production", "Sandbox"], "paid")],
)
def test_sandbox_purchase_counts_only_where_enabled(owner, app_store, expected_plan):
    app_store.set_subscription(owner.id, environment="Sandbox")

    submit_apple_purchase(owner)

    assert get_plan(owner) == expected_plan


@pytest.mark.parametrize(
    "response",
    [
        ({"errorCode": 5000001, "errorMessage": "An unknown error occurred."}, 500),
        ({"errorCode": 4290000, "errorMessage": "Rate limit exceeded."}, 429),
        ({"errorCode": 4040006, "errorMessage": "Please try again."}, 404),
        ("Unauthenticated", 401),
        ("<html>Maintenance</html>", 200),
    ],
)
def test_retryable_response_is_reported_as_an_outage(owner, app_store, response):
    app_store.response_override = response

    assert submit_apple_purchase(owner).json["error"] == "store_unavailable"


def test_renewal_transaction_does_not_upgrade_a_second_account(owner, other_owner, app_store):
    app_store.set_subscription(account_token=None)
    submit_apple_purchase(owner)

    response = submit_apple_purchase(other_owner, "2000000999999999")

    assert response.json["error"] == "purchase_of_other_account"


def test_subscription_moves_to_the_account_that_bought_it_again(owner, other_owner, app_store):
    app_store.set_subscription(owner.id)
    submit_apple_purchase(owner)
    app_store.set_subscription(other_owner.id)

    submit_apple_purchase(other_owner)

    assert (get_plan(owner), get_plan(other_owner)) == ("free", "paid")
