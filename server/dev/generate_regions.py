"""Prints lib/profile/regions.json from the CLDR and tz databases.

The app needs the file because Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf.
"""

import json
from collections import defaultdict
from importlib.resources import files

from babel import Locale
from phonenumbers import SUPPORTED_REGIONS


def load_time_zones_by_region() -> dict[str, list[str]]:
    time_zones_by_region = defaultdict(list)
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if not line.startswith("#"):
            region, _coordinates, time_zone = line.split("\t")[:3]
            time_zones_by_region[region].append(time_zone)
    return time_zones_by_region


def print_regions() -> None:
    names = Locale("en").territories
    time_zones_by_region = load_time_zones_by_region()
    regions = [
        {"code": code, "name": names[code], "timeZones": time_zones_by_region[code]}
        for code in sorted(SUPPORTED_REGIONS)
    ]
    print(json.dumps(regions))


if __name__ == "__main__":
    print_regions()
