"""Dates and times in a business's time zone and locale."""

from datetime import datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import Locale, UnknownLocaleError, dates

from tallyday.models.users import Profile


@lru_cache(maxsize=256)
def resolve_locale(tag: str) -> Locale:
    """Return the closest locale that Babel has: `en-UA` gives `en`."""
    try:
        return Locale.parse(tag, sep="-")
    except (UnknownLocaleError, ValueError):
        parent_tag, _, _ = tag.rpartition("-")
        return resolve_locale(parent_tag or "en")


def format_date(instant: datetime, profile: Profile) -> str:
    local_time = instant.astimezone(ZoneInfo(profile.time_zone))
    return dates.format_skeleton("MMMEd", local_time, locale=resolve_locale(profile.locale))


def format_time(instant: datetime, profile: Profile) -> str:
    local_time = instant.astimezone(ZoneInfo(profile.time_zone))
    text = dates.format_time(local_time, "short", locale=resolve_locale(profile.locale))
    # U+202F is outside GSM-7, so it would cut an SMS segment from 160 characters to 70.
    return text.replace("\N{NARROW NO-BREAK SPACE}", " ")


def format_date_time(instant: datetime, profile: Profile) -> str:
    return f"{format_date(instant, profile)} at {format_time(instant, profile)}"
