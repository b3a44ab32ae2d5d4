"""Text that visitors read, in the business's time zone and locale."""

import re
from datetime import datetime, timedelta, timezone
from decimal import Decimal
from uuid import UUID

from babel import dates, numbers
from babel.core import get_global
from sqlalchemy import select

from tallyday.extensions import db
from tallyday.messaging import formatting
from tallyday.messaging.formatting import resolve_locale
from tallyday.models.services import Service
from tallyday.models.users import Profile
from tallyday.sync.synced_table import Row

# The ISO 4217 exceptions to 2 digits. Babel follows CLDR, which differs for IQD, RSD and others.
CURRENCIES_BY_DIGIT_COUNT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}
DIGIT_COUNTS_BY_CURRENCY = {
    currency: digit_count
    for digit_count, currencies in CURRENCIES_BY_DIGIT_COUNT.items()
    for currency in currencies.split()
}


def get_minor_unit_digits(currency: str) -> int:
    return DIGIT_COUNTS_BY_CURRENCY.get(currency, 2)


def format_price(price_minor: int, currency: str, profile: Profile) -> str:
    amount = Decimal(price_minor).scaleb(-get_minor_unit_digits(currency))
    locale = resolve_locale(profile.locale)
    text = numbers.format_currency(amount, currency, locale=locale, decimal_quantization=False)
    # Babel omits the space that browsers put between a currency code and its amount.
    return re.sub(r"(?<=[A-Z])(?=\d)", "\N{NO-BREAK SPACE}", text)


def format_time(instant: datetime, profile: Profile) -> str:
    """Return a time whose AM or PM cannot wrap to a line of its own."""
    return formatting.format_time(instant, profile).replace(" ", "\N{NO-BREAK SPACE}")


def format_date_time(instant: datetime, profile: Profile) -> str:
    return f"{formatting.format_date(instant, profile)} at {format_time(instant, profile)}"


def format_duration(duration_min: int) -> str:
    hours, minutes = divmod(duration_min, 60)
    if hours < 2:
        return f"{duration_min} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def describe_time_zone(name: str) -> str:
    """Return text such as "Eastern Time (New York)", or "UTC+03:00" for a fixed offset."""
    time_zone = dates.get_timezone(name)
    if get_global("zone_aliases").get(name, name).startswith("Etc/"):
        return timezone(time_zone.utcoffset(None) or timedelta()).tzname(None)
    zone_name = dates.get_timezone_name(time_zone, locale="en")
    if "/" not in name:
        return zone_name
    return f"{zone_name} ({dates.get_timezone_location(time_zone, 'en', return_city=True)})"


def get_browser_locale(profile: Profile) -> str:
    """Return a tag that `Intl` accepts, for the locale that the server formats with."""
    locale = resolve_locale(profile.locale)
    return "-".join(filter(None, [locale.language, locale.script, locale.territory]))


def get_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper()


def format_service_names(user_id: UUID, appointment: Row) -> str:
    """Return text such as "Haircut + Blow-dry", or "Appointment" without any stored service."""
    service_ids = [UUID(service_id) for service_id in appointment["service_ids"]]
    statement = select(Service).where(Service.user_id == user_id, Service.id.in_(service_ids))
    services = sorted(db.session.scalars(statement), key=lambda row: service_ids.index(row.id))
    return " + ".join(service.name for service in services) or "Appointment"
