"""Reads the European Central Bank's XML, or a JSON list of {date, base, quote, rate}."""

import json
from collections import defaultdict
from datetime import date
from decimal import Context, Decimal
from typing import Any, NamedTuple
from xml.etree import ElementTree

from pydantic import BaseModel, Field, ValidationError

from tallyday.errors import describe_validation_error
from tallyday.field_types import CurrencyCode, PlainDate

ECB_NAMESPACES = {"": "http://www.ecb.int/vocabulary/2002-08-01/eurofxref"}
CROSS_RATE_CONTEXT = Context(prec=16)


class RateSourceError(Exception):
    """The source is unreachable, malformed or empty."""


class UsdRate(NamedTuple):
    currency: str
    date: date
    per_usd: Decimal


class Quotation(BaseModel):
    """One unit of `base` costs `rate` units of `quote`."""

    date: PlainDate
    base: CurrencyCode
    quote: CurrencyCode
    rate: Decimal = Field(ge=Decimal("1e-10"), le=Decimal("1e12"))


def read_records(text: str) -> list[Any]:
    if text.startswith("<"):
        return [
            {
                "date": day.get("time"),
                "base": "EUR",
                "quote": cube.get("currency"),
                "rate": cube.get("rate"),
            }
            for day in ElementTree.fromstring(text).iterfind(".//Cube[@time]", ECB_NAMESPACES)
            for cube in day
        ]
    if text.startswith("["):
        return list(json.loads(text, parse_float=Decimal))
    raise RateSourceError("content is neither ECB XML nor a JSON list")


def parse_quotations(content: bytes) -> list[Quotation]:
    try:
        records = read_records(content.decode("utf-8-sig").strip())
        return [Quotation.model_validate(record) for record in records]
    except ValidationError as error:
        raise RateSourceError(f"invalid record: {describe_validation_error(error)}") from error
    except (ValueError, ElementTree.ParseError) as error:
        raise RateSourceError(f"malformed content: {error}") from error


def convert_to_usd_rates(quotations: list[Quotation]) -> list[UsdRate]:
    """Divide each date's quotes by its USD quote. A date without one yields no rates."""
    quotes_by_date_and_base: dict[tuple[date, str], dict[str, Decimal]] = defaultdict(dict)
    for quotation in quotations:
        quotes = quotes_by_date_and_base[quotation.date, quotation.base]
        quotes.update({quotation.quote: quotation.rate, quotation.base: Decimal(1)})

    rates_by_key = {
        (currency, quote_date): CROSS_RATE_CONTEXT.divide(rate, quotes["USD"])
        for (quote_date, _base), quotes in quotes_by_date_and_base.items()
        for currency, rate in quotes.items()
        if "USD" in quotes and currency != "USD"
    }
    return [UsdRate(*key, per_usd) for key, per_usd in sorted(rates_by_key.items())]


def parse_rates(content: bytes) -> list[UsdRate]:
    """Return at least one rate, or raise RateSourceError."""
    rates = convert_to_usd_rates(parse_quotations(content))
    if not rates:
        raise RateSourceError("content has no rates against USD")
    return rates
