from tests.support.store_servers import APPLE_TRANSACTION_ID, PLAY_PURCHASE_TOKEN


def submit_play_purchase(owner, token=PLAY_PURCHASE_TOKEN, **fields):
    body = {"store": "play_store", "purchase_id": token, **fields}
    return owner.http_client.post("/billing/purchases", json=body)


def submit_apple_purchase(owner, transaction_id=APPLE_TRANSACTION_ID):
    body = {"store": "app_store", "purchase_id": transaction_id}
    return owner.http_client.post("/billing/purchases", json=body)


def get_account(owner):
    """Refresh the access token first, since a test may have moved the clock past its expiry."""
    tokens = owner.http_client.post("/auth/refresh", headers=owner.refresh_headers).json
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}
    return owner.http_client.get("/account", headers=headers).json


def get_plan(owner):
    return get_account(owner)["plan"]
