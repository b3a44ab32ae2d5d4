"""The choice of a new profile's time zone."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from babel.core import get_global

from tallyday.accounts.schemas import RegionalSettings
from tallyday.clock import get_current_time
from tallyday.field_types import TIME_ZONE_NAMES

FIXED_OFFSET_NAMES = ["UTC", *(f"Etc/GMT{hours:+}" for hours in range(-14, 13))]


def resolve_time_zone(settings: RegionalSettings) -> str:
    """Return `time_zone` if it is an IANA name, or else a zone that has `utc_offset_min` now.

    A zone of the device's region is preferred, then one with a fixed offset.
    """
    if settings.time_zone in TIME_ZONE_NAMES:
        return settings.time_zone
    now = get_current_time()
    region_names = TIME_ZONE_NAMES.intersection(
        get_global("territory_zones").get(settings.region or "", [])
    )
    for name in [*sorted(region_names), *FIXED_OFFSET_NAMES, *sorted(TIME_ZONE_NAMES)]:
        if now.astimezone(ZoneInfo(name)).utcoffset() == timedelta(minutes=settings.utc_offset_min):
            return name
    return "UTC"
