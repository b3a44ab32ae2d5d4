"""Birthdays as they appear in spreadsheet cells."""

import calendar
import re
from collections.abc import Iterable
from datetime import date, timedelta
from typing import Literal

from tallyday.clock import get_current_time

DateOrder = Literal["day_first", "month_first", "unknown"]

OUTLOOK_EMPTY_DATE = re.compile(r"0{1,2}[./-]0{1,2}[./-]0{2,4}")
TIME_OR_ORDINAL_SUFFIX = re.compile(r"[t ]\d{1,2}:\d{2}.*|(?<=\d)(st|nd|rd|th)")
# A date cell without its format. Four digits could be a year, so they stay unparsed.
SERIAL_DATE = re.compile(r"\d{5}")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
MAX_DATE_LENGTH = 50
MIN_YEAR = 1900
# Stands in for an unknown year, so that February 29 is valid.
LEAP_YEAR = 2000
MONTH_NUMBERS = {name.lower(): number for number, name in enumerate(calendar.month_abbr)}

# These match the result of normalize_date.
NUMERIC_DATE = re.compile(r"(\d\d?) (\d\d?)(?: (\d\d|\d{4}))?")
UNAMBIGUOUS_DATES = [
    re.compile(r"(?P<year>\d{4}) (?P<month>\d\d?) (?P<day>\d\d?)"),
    re.compile(r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)"),
    re.compile(r"(?P<day>\d\d?) (?P<month>[a-z]{3})[a-z]*( (?P<year>\d\d|\d{4}))?"),
    re.compile(r"(?P<month>[a-z]{3})[a-z]* (?P<day>\d\d?)( (?P<year>\d{4}))?"),
]


def normalize_date(cell: str) -> str:
    text = TIME_OR_ORDINAL_SUFFIX.sub("", cell[:MAX_DATE_LENGTH].lower())
    return " ".join(re.findall(r"\w+", text))


def detect_date_order(cells: Iterable[str]) -> DateOrder:
    """A number above 12 in one date of a column shows where the day is in all of them."""
    texts = (normalize_date(cell) for cell in cells if not cell.startswith("--"))
    matches = [match for text in texts if (match := NUMERIC_DATE.fullmatch(text))]
    is_day_first = any(int(match[1]) > 12 for match in matches)
    is_month_first = any(int(match[2]) > 12 for match in matches)
    if is_day_first == is_month_first:
        return "unknown"
    return "day_first" if is_day_first else "month_first"


def parse_birthday(cell: str, order: DateOrder) -> str | None:
    """Return YYYY-MM-DD or --MM-DD, or None when `cell` is invalid or ambiguous."""
    if SERIAL_DATE.fullmatch(cell):
        cell = (SERIAL_DATE_EPOCH + timedelta(days=int(cell))).isoformat()
    text = normalize_date(cell)
    if match := NUMERIC_DATE.fullmatch(text):
        first, second = int(match[1]), int(match[2])
        if order == "month_first" or first == second or cell.startswith("--"):
            return format_birthday(match[3], month=first, day=second)
        return format_birthday(match[3], month=second, day=first) if order == "day_first" else None
    for pattern in UNAMBIGUOUS_DATES:
        if match := pattern.fullmatch(text):
            month = match["month"]
            month_number = int(month) if month.isdecimal() else MONTH_NUMBERS.get(month, 0)
            return format_birthday(match["year"], month_number, int(match["day"]))
    return None


def format_birthday(year_text: str | None, month: int, day: int) -> str | None:
    current_year = get_current_time().year
    year = int(year_text or LEAP_YEAR)
    if year_text and len(year_text) == 2:
        year = current_year - (current_year - year) % 100
    if not MIN_YEAR <= year <= current_year:
        return None
    try:
        birthday = date(year, month, day)
    except ValueError:
        return None
    return birthday.isoformat() if year_text else birthday.strftime("--%m-%d")
