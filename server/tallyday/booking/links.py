"""Self-service links, which exist for any appointment, booked online or not."""

import secrets
from uuid import UUID

from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.booking import SelfServiceLink
from tallyday.public_url import build_public_url
from tallyday.sync.writer import UserWriter

TOKEN_BYTE_COUNT = 16


def build_self_service_url(token: str) -> str:
    return build_public_url(f"/manage/{token}")


def ensure_self_service_url(writer: UserWriter, appointment_id: UUID) -> str:
    """Return the link of the appointment's current client, creating it on first use."""
    appointment = writer.find_row(Appointment, appointment_id)
    if appointment is None:
        raise ApiError(404, "not_found", "appointment_id matches no stored appointment")
    key = {
        "user_id": writer.user.id,
        "appointment_id": appointment_id,
        "client_id": appointment["client_id"],
    }
    link = db.session.get(SelfServiceLink, key)
    if link is None:
        link = SelfServiceLink(**key, token=secrets.token_urlsafe(TOKEN_BYTE_COUNT))
        db.session.add(link)
    return build_self_service_url(link.token)
