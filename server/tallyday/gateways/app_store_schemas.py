"""The fields that the server reads from App Store Server API responses."""

from datetime import datetime
from typing import Annotated, Any

import jwt
from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field
from pydantic.alias_generators import to_camel


def decode_jws_payload(jws: str) -> dict[str, Any]:
    """Skip the signature: the server fetched `jws` from Apple over TLS, never from the app."""
    return jwt.decode(jws, options={"verify_signature": False})


class ErrorPayload(BaseModel, alias_generator=to_camel):
    error_code: int


class TransactionInfo(BaseModel, alias_generator=to_camel):
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(BaseModel, alias_generator=to_camel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransactionsItem(BaseModel, alias_generator=to_camel):
    status: int
    original_transaction_id: str
    transaction: Annotated[
        TransactionInfo, BeforeValidator(decode_jws_payload), Field(alias="signedTransactionInfo")
    ]
    renewal: Annotated[
        RenewalInfo, BeforeValidator(decode_jws_payload), Field(alias="signedRenewalInfo")
    ]

    @property
    def expires_at(self) -> datetime:
        paid_until = self.transaction.expires_date
        grace_period_end = self.renewal.grace_period_expires_date or paid_until
        return self.transaction.revocation_date or max(paid_until, grace_period_end)


class SubscriptionGroup(BaseModel, alias_generator=to_camel):
    last_transactions: list[LastTransactionsItem]


class StatusResponse(BaseModel):
    data: list[SubscriptionGroup]
