from typing import Literal, get_args

from pydantic import BaseModel, ConfigDict, Field

from tallyday.field_types import Instant
from tallyday.gateways.stores import StoreName, SubscriptionStatus

ProductId = Literal["tallyday_pro_monthly", "tallyday_pro_yearly"]
PRODUCT_IDS = get_args(ProductId)


class PurchaseRequest(BaseModel):
    store: StoreName
    purchase_id: str = Field(
        max_length=2000,
        pattern=r"^[A-Za-z0-9][!-~]*$",
        description="Play's purchase token, or a StoreKit transaction id",
    )


class SubscriptionSummary(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    store: StoreName
    product_id: ProductId
    status: SubscriptionStatus
    expires_at: Instant | None
    will_renew: bool
