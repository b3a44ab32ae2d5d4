from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from tallyday.accounts.integrations import Integrations
from tallyday.billing.schemas import SubscriptionSummary
from tallyday.field_types import CurrencyCode, Instant, LocaleTag, RegionCode, TimeZoneName


class UserResponse(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    plan: Literal["free", "paid"]
    plan_expires_at: Instant | None
    subscription: SubscriptionSummary | None = None
    telegram_bot_linked: bool
    booking_slug: str


class AccountResponse(UserResponse):
    integrations: Integrations


class RegionalSettings(BaseModel):
    """The device's settings, which initialize a new user's profile."""

    time_zone: TimeZoneName
    region: RegionCode | None = None
    locale: LocaleTag | None = None
    currency: CurrencyCode | None = None
