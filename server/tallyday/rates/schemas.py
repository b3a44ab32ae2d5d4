from typing import Self

from pydantic import BaseModel, Field, model_validator

from tallyday.field_types import CurrencyCode, PlainDate, Rate


class RatesQuery(BaseModel):
    date: PlainDate = Field(description="Selects the rate on this date, or the latest earlier one")
    end_date: PlainDate | None = Field(
        default=None, description="Adds every later rate up to this date. Requires currency"
    )
    currency: CurrencyCode | None = Field(default=None, description="By default, all currencies")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.end_date and self.end_date < self.date:
            raise ValueError("end_date must not be before date")
        if self.end_date and not self.currency:
            raise ValueError("end_date requires currency")
        return self


class RateEntry(BaseModel):
    currency: CurrencyCode
    date: PlainDate
    per_usd: Rate


class RatesResponse(BaseModel):
    rates: list[RateEntry] = Field(description="Ordered by currency and date")
