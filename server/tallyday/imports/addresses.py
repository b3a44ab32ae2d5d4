"""Phones, emails and Telegram usernames as they appear in spreadsheet cells."""

import re

import phonenumbers
from phonenumbers import PhoneNumber

from tallyday.phones import format_e164, parse_possible_number

MAX_CELL_LENGTH = 500
PHONE_SEPARATOR = re.compile(r":::|[,;|\n]|\s(?:/|&|or|and)\s")
# Excludes letters, and so a number that a spreadsheet has rounded to 1.20256E+10.
PHONE_TEXT = re.compile(r"\(?\+?[\d\s()./\u2010-\u2015\u2212-]+")
EMAIL_SEPARATOR = re.compile(r"[\s,;:|<>()\"]+")
EMAIL_TEXT = re.compile(r"[^@]{1,64}@[\w-]+(\.[\w-]+)+")
TELEGRAM_USERNAME = re.compile(r"(?:'?@|(?:https?://)?t\.me/)?([A-Za-z][A-Za-z0-9_]{3,31})")


def parse_number(text: str, region: str) -> PhoneNumber | None:
    # Spreadsheets keep a number as text with ="..." or a leading apostrophe.
    text = " ".join(text.split()).strip("='\"").removesuffix(".0")
    if not PHONE_TEXT.fullmatch(text):
        return None
    number = parse_possible_number(text, region)
    if text.isdigit() and not (number and phonenumbers.is_valid_number(number)):
        # A numeric cell has lost the plus of an international number.
        international_number = parse_possible_number(f"+{text}", region)
        if international_number and phonenumbers.is_valid_number(international_number):
            return international_number
    return number


def is_valid_phone(text: str, region: str) -> bool:
    number = parse_number(text, region)
    return number is not None and phonenumbers.is_valid_number(number)


def parse_phones(cell: str, region: str) -> tuple[list[str], list[str]]:
    """Return the E.164 numbers in `cell`, and the parts that are not just one number."""
    if len(cell) > MAX_CELL_LENGTH:
        return [], [cell]
    numbers, unparsed_parts = [], []
    for part in filter(None, map(str.strip, PHONE_SEPARATOR.split(cell))):
        if number := parse_number(part, region):
            numbers.append(number)
        else:
            numbers += [match.number for match in phonenumbers.PhoneNumberMatcher(part, region)]
            unparsed_parts.append(part)
    phones = [format_e164(number) for number in numbers]
    return phones, unparsed_parts if phones else [cell]


def parse_emails(cell: str) -> list[str]:
    if len(cell) > MAX_CELL_LENGTH:
        return []
    return [part for part in EMAIL_SEPARATOR.split(cell.lower()) if EMAIL_TEXT.fullmatch(part)]


def parse_telegram_username(cell: str) -> str | None:
    match = TELEGRAM_USERNAME.fullmatch(cell)
    return match[1] if match else None
