"""Matches a visitor to a client."""

import unicodedata
from uuid import UUID

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, ValidationResult
from sqlalchemy import select

from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.clients import Client


def parse_phone(text: str, region: str) -> str:
    """Return `text` in E.164, reading a national number as one of `region`."""
    error = ApiError(422, "invalid_phone", f"phone: not a complete number for region {region}")
    try:
        number = phonenumbers.parse(text, region)
    except NumberParseException:
        raise error from None
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_name(name: str) -> str:
    """Remove case, accents and repeated whitespace."""
    characters = unicodedata.normalize("NFKD", " ".join(name.casefold().split()))
    return "".join(character for character in characters if not unicodedata.combining(character))


def find_client_id(user_id: UUID, name: str, phone: str) -> UUID | None:
    """Match on both `name` and `phone`, since two people may share a phone."""
    candidates = db.session.execute(
        select(Client.id, Client.name)
        .where(Client.user_id == user_id, Client.phones.contains([phone]))
        .order_by(Client.archived, Client.created_at)
    )
    normalized_name = normalize_name(name)
    return next((row.id for row in candidates if normalize_name(row.name) == normalized_name), None)
