from pydantic import Field, StrictBool

from tallyday.field_types import AmountMinor, Color, CurrencyCode, Name
from tallyday.sync.rows.base import SyncedRow
from tallyday.sync.rows.stock import Material


class ServiceRow(SyncedRow):
    name: Name
    price_minor: AmountMinor
    currency: CurrencyCode
    duration_min: int = Field(strict=True, ge=5, le=720)
    color: Color
    materials: list[Material] = Field(default=[], max_length=500)
    archived: StrictBool = False
