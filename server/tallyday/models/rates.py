import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from tallyday.models.base import Base


class ExchangeRate(Base):
    """Units of `currency` per USD. The table is shared by all users, and has no USD rows."""

    __tablename__ = "exchange_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    per_usd: Mapped[Decimal]
