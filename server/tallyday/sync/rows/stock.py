from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from tallyday.field_types import AmountMinor, CurrencyCode, Name, PlainDate, Quantity, ShortText
from tallyday.sync.rows.base import StoredSchema, SyncedRow

ProductIcon = Literal["box", "bottle", "drop", "spray", "leaf", "flower", "palette", "book"]


class Material(StoredSchema):
    product_id: UUID
    qty: Quantity


class UsedMaterial(Material):
    service_id: UUID | None = Field(default=None, description="None when added at checkout")


class ProductRow(SyncedRow):
    name: Name
    unit: ShortText
    icon: ProductIcon = "box"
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
    adjustment_reason: Literal["opening", "write_off", "count"] | None = Field(
        default=None, description="For a count, each line's qty is the counted quantity"
    )
    client_id: UUID | None = None
    supplier_name: ShortText = ""
    appointment_id: UUID | None = None
    date: PlainDate
    currency: CurrencyCode
    lines: list[DocumentLine] = Field(min_length=1, max_length=500)
