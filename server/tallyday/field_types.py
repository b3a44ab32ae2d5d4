"""Validated field types shared by request, response and row schemas."""

from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer

from tallyday.clock import format_instant, normalize_instant

MAX_AMOUNT_MINOR = 10**14 - 1
TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}
# PostgreSQL cannot store U+0000 in text or JSONB.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return name


def validate_instant(instant: datetime) -> datetime:
    if not datetime(1900, 1, 1, tzinfo=UTC) <= instant < datetime(3000, 1, 1, tzinfo=UTC):
        raise ValueError("year must be from 1900 to 2999")
    return normalize_instant(instant)


def validate_date(value: date) -> date:
    if not 1900 <= value.year < 3000:
        raise ValueError("year must be from 1900 to 2999")
    return value


Instant = Annotated[
    AwareDatetime,
    AfterValidator(validate_instant),
    PlainSerializer(format_instant, when_used="json"),
]
# An instant inside a JSON column, where it is stored in the API's text format.
EmbeddedInstant = Annotated[Instant, PlainSerializer(format_instant)]
PlainDate = Annotated[date, AfterValidator(validate_date)]
WallTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]

Name = Annotated[str, Field(min_length=1, max_length=200, pattern=WITHOUT_NUL_PATTERN)]
ShortText = Annotated[str, Field(max_length=500, pattern=WITHOUT_NUL_PATTERN)]
LongText = Annotated[str, Field(max_length=10_000, pattern=WITHOUT_NUL_PATTERN)]
Phone = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{3,18}$")]
Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
RegionCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
LocaleTag = Annotated[str, Field(max_length=100, pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$")]

CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
SignedAmountMinor = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR)]
Quantity = Annotated[str, Field(pattern=r"^[0-9]{1,9}(\.[0-9]{1,3})?$")]
Rate = Annotated[str, Field(max_length=40, pattern=r"^([1-9][0-9]*(\.[0-9]+)?|0\.0*[1-9][0-9]*)$")]
