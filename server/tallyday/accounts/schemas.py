from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from tallyday.accounts.integrations import Integrations
from tallyday.billing.schemas import SubscriptionSummary
from tallyday.field_types import CurrencyCode, Instant, LocaleTag, RegionCode, ShortText

MINUTES_PER_DAY = 24 * 60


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

    # A device can report a name outside the IANA database, such as GMT+03:00.
    time_zone: ShortText
    utc_offset_min: Annotated[int, Field(gt=-MINUTES_PER_DAY, lt=MINUTES_PER_DAY)] = 0
    region: RegionCode | None = None
    locale: LocaleTag | None = None
    currency: CurrencyCode | None = None
