import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, SyncedModel


class Product(SyncedModel):
    __tablename__ = "products"

    name: Mapped[str]
    unit: Mapped[str]
    icon: Mapped[str]
    sale_price_minor: Mapped[int]
    currency: Mapped[str]
    low_stock_qty: Mapped[str | None]
    archived: Mapped[bool]


class Document(SyncedModel):
    __tablename__ = "documents"

    kind: Mapped[str]
    adjustment_reason: Mapped[str | None]
    client_id: Mapped[UUID | None]
    supplier_name: Mapped[str]
    appointment_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    currency: Mapped[str]
    lines: Mapped[JsonList]


Index(None, Document.user_id, Document.created_at)
Index(None, Document.user_id, Document.client_id)
