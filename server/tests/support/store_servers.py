"""Local HTTP servers that answer as the stores' API references describe."""

import json
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from threading import Thread

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, request
from werkzeug.serving import make_server

from tallyday.clock import format_instant, get_current_time

APPLICATION_ID = "app.tallyday"
PRODUCT_ID = "tallyday_pro_monthly"
PLAY_PURCHASE_TOKEN = "hgkdplmn.AO-J1Oy_4xQ"
APPLE_TRANSACTION_ID = "2000000123456789"


@contextmanager
def serve_app(app):
    """Yield the base URL of `app`, served on a free loopback port."""
    server = make_server("127.0.0.1", 0, app)
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
        thread.join()


def format_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@cache
def get_service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_time_in(days):
    return get_current_time() + timedelta(days=days)


def get_epoch_ms_in(days):
    return int(get_time_in(days).timestamp() * 1000)


class PlayStoreServer:
    ACCESS_TOKEN = "ya29.test-access-token"

    def __init__(self):
        self.purchases = {}
        self.status_overrides = {}
        self.app = Flask(__name__)
        prefix = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        acknowledge_rule = f"{prefix}/subscriptions/{PRODUCT_ID}/tokens/<token>:acknowledge"
        self.app.before_request(self.check_request)
        self.app.post("/token")(self.create_access_token)
        self.app.get(f"{prefix}/subscriptionsv2/tokens/<token>")(self.get_purchase)
        self.app.post(acknowledge_rule)(self.acknowledge_purchase)

    def write_service_account(self, path, base_url):
        service_account = {
            "client_email": "billing@tallyday.example",
            "private_key": format_private_key(get_service_account_key()),
            "token_uri": f"{base_url}/token",
        }
        path.write_text(json.dumps(service_account))

    def set_purchase(
        self,
        account_token,
        state="ACTIVE",
        days_left=30,
        product_id=PRODUCT_ID,
        token=PLAY_PURCHASE_TOKEN,
        **fields,
    ):
        # Google omits a false boolean.
        plan = {} if state in ("CANCELED", "EXPIRED") else {"autoRenewEnabled": True}
        line_item = {"productId": product_id, "autoRenewingPlan": plan}
        if state != "PENDING":
            line_item["expiryTime"] = format_instant(get_time_in(days_left))
        if account_token is not None:
            fields["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": account_token}
        self.purchases[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [line_item],
            **fields,
        }

    def is_acknowledged(self):
        state = self.purchases[PLAY_PURCHASE_TOKEN]["acknowledgementState"]
        return state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def check_request(self):
        status = self.status_overrides.get(request.endpoint)
        is_authorized = request.headers.get("Authorization") == f"Bearer {self.ACCESS_TOKEN}"
        if request.path != "/token" and not is_authorized:
            status = 401
        return None if status is None else ({"error": {"code": status}}, status)

    def create_access_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            get_service_account_key().public_key(),
            ["RS256"],
            audience="https://oauth2.googleapis.com/token",
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return {"error": "invalid_scope"}, 400
        return {"access_token": self.ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def get_purchase(self, token):
        error = {"error": {"code": 400, "message": "Invalid Value"}}
        return self.purchases.get(token, (error, 400))

    def acknowledge_purchase(self, token):
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204


class AppStoreServer:
    ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"
    KEY_ID = "2X9R4HXF34"

    def __init__(self):
        self.developer_key = ec.generate_private_key(ec.SECP256R1())
        self.apple_key = ec.generate_private_key(ec.SECP256R1())
        self.items_by_environment = {}
        self.response_override = None
        self.app = Flask(__name__)
        self.app.get("/<environment>/inApps/v1/subscriptions/<int:_id>")(self.get_statuses)

    def set_subscription(
        self, account_token, status=1, days_left=30, environment="Production", renewal=(), **fields
    ):
        transaction = {
            "originalTransactionId": APPLE_TRANSACTION_ID,
            "bundleId": APPLICATION_ID,
            "productId": PRODUCT_ID,
            "type": "Auto-Renewable Subscription",
            "appAccountToken": account_token,
            "expiresDate": get_epoch_ms_in(days_left),
            **fields,
        }
        renewal_info = {"autoRenewStatus": 1, **dict(renewal)}
        self.items_by_environment[environment] = {
            "status": status,
            "originalTransactionId": APPLE_TRANSACTION_ID,
            "signedTransactionInfo": jwt.encode(transaction, self.apple_key, "ES256"),
            "signedRenewalInfo": jwt.encode(renewal_info, self.apple_key, "ES256"),
        }

    def is_authorized(self):
        token = request.authorization.token
        claims = jwt.decode(
            token,
            self.developer_key.public_key(),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer=self.ISSUER_ID,
            options={"require": ["iat", "exp"]},
        )
        key_id = jwt.get_unverified_header(token)["kid"]
        return (claims["bid"], key_id) == (APPLICATION_ID, self.KEY_ID)

    def get_statuses(self, environment, _id):
        """Answer for the one customer, to whom every transaction id belongs."""
        if not self.is_authorized():
            return "Unauthenticated", 401
        if self.response_override is not None:
            return self.response_override
        item = self.items_by_environment.get(environment)
        if item is None:
            return {"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404
        return {
            "environment": environment,
            "bundleId": APPLICATION_ID,
            "data": [{"subscriptionGroupIdentifier": "21000001", "lastTransactions": [item]}],
        }
