"""Matches a visitor to a client."""

import unicodedata
from uuid import UUID

from sqlalchemy import select

from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.clients import Client
from tallyday.phones import format_e164, parse_possible_number


def parse_phone(text: str, region: str) -> str:
    number = parse_possible_number(text, region)
    if number is None:
        raise ApiError(422, "invalid_phone", f"phone: not a complete number for region {region}")
    return format_e164(number)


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
