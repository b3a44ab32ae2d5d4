from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.gateways.stores import StoreName, SubscriptionStatus
from tallyday.models.base import Base, UserId


class StorePurchase(Base):
    """A subscription as its store last described it. The primary key ties it to one account."""

    __tablename__ = "store_purchases"

    store: Mapped[StoreName] = mapped_column(Text, primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    status: Mapped[SubscriptionStatus] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # When access ends or ended. Null for a purchase that was never paid.
    entitled_until: Mapped[datetime | None]
    # Null once the subscription has ended.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
