from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from tallyday.field_types import AmountMinor, CurrencyCode, Name, PlainDate, Quantity, ShortText
from tallyday.sync.rows.base import StoredSchema, SyncedRow


class ProductRow(SyncedRow):
    name: Name
    unit: ShortText
    sale_price_minor: AmountMinor
    currency: CurrencyCode
    low_stock_qty: Quantity | None = None
    archived: StrictBool = False


class DocumentLine(StoredSchema):
    product_id: UUID
    qty: Quantity
    price_minor: AmountMinor
    total_minor: AmountMinor
    value_minor: AmountMinor | None = None


class DocumentRow(SyncedRow):
    kind: Literal["sale", "purchase", "adjustment"]
    client_id: UUID | None = None
    supplier_name: ShortText = ""
    appointment_id: UUID | None = None
    date: PlainDate
    currency: CurrencyCode
    lines: list[DocumentLine] = Field(min_length=1, max_length=500)
