import pytest

from tests.support.billing import get_account, get_plan, submit_play_purchase
from tests.support.store_servers import PLAY_PURCHASE_TOKEN, PRODUCT_ID


@pytest.mark.parametrize(
    ("state", "days_left", "expected_plan"),
    [
        ("ACTIVE", 30, "paid"),
        ("IN_GRACE_PERIOD", 3, "paid"),
        ("CANCELED", 10, "paid"),
        ("CANCELED", -1, "free"),
        ("PENDING", 0, "free"),
        ("ON_HOLD", -1, "free"),
        ("PAUSED", -1, "free"),
        ("EXPIRED", -1, "free"),
    ],
)
def test_state_and_expiry_decide_the_plan(owner, play_store, state, days_left, expected_plan):
    play_store.set_purchase(owner.id, state, days_left)

    assert submit_play_purchase(owner).status_code == 204
    assert get_plan(owner) == expected_plan


def test_pull_describes_the_subscription(owner, play_store):
    play_store.set_purchase(owner.id)

    submit_play_purchase(owner)

    assert owner.pull_page()["user"]["subscription"] == {
        "store": "play_store",
        "product_id": PRODUCT_ID,
        "status": "active",
        "expires_at": play_store.purchases[PLAY_PURCHASE_TOKEN]["lineItems"][0]["expiryTime"],
        "will_renew": True,
    }


def test_cancelled_plan_ends_exactly_at_its_expiry(owner, play_store):
    play_store.set_purchase(owner.id, "CANCELED")

    submit_play_purchase(owner)

    account = get_account(owner)
    assert account["plan_expires_at"] == account["subscription"]["expires_at"]


@pytest.mark.parametrize(("state", "is_acknowledged"), [("ACTIVE", True), ("PENDING", False)])
def test_only_a_paid_purchase_is_acknowledged(owner, play_store, state, is_acknowledged):
    play_store.set_purchase(owner.id, state)

    submit_play_purchase(owner)

    assert play_store.is_acknowledged() == is_acknowledged


def test_unknown_token_is_refused(owner, play_store):
    assert submit_play_purchase(owner).json["error"] == "purchase_not_found"


def test_other_product_is_refused(owner, play_store):
    play_store.set_purchase(owner.id, product_id="other_product")

    assert submit_play_purchase(owner).json["error"] == "purchase_not_found"
    assert get_plan(owner) == "free"


def test_token_with_url_syntax_is_not_read_as_another_token(owner, play_store):
    play_store.set_purchase(owner.id)

    response = submit_play_purchase(owner, f"{PLAY_PURCHASE_TOKEN}?copy=2")

    assert response.json["error"] == "purchase_not_found"


@pytest.mark.parametrize(
    ("endpoint", "status"),
    [
        ("get_purchase", 200),
        ("get_purchase", 403),
        ("get_purchase", 429),
        ("get_purchase", 503),
        ("create_access_token", 400),
    ],
)
def test_error_body_is_reported_as_an_outage(owner, play_store, endpoint, status):
    play_store.status_overrides[endpoint] = status

    response = submit_play_purchase(owner)

    assert (response.status_code, response.json["error"]) == (503, "store_unavailable")


def test_replacement_ends_the_linked_purchase(owner, other_owner, play_store):
    play_store.set_purchase(owner.id)
    submit_play_purchase(owner)
    play_store.set_purchase(other_owner.id, token="new", linkedPurchaseToken=PLAY_PURCHASE_TOKEN)

    submit_play_purchase(other_owner, "new")

    assert (get_plan(owner), get_plan(other_owner)) == ("free", "paid")
