"""A bot cannot start a chat, so a person opens a link that carries a single-use token."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from tallyday.clock import get_current_time
from tallyday.context import get_settings
from tallyday.errors import ApiError
from tallyday.extensions import db
from tallyday.models.telegram import TelegramInvite
from tallyday.sync.writer import UserWriter
from tallyday.telegram.links import get_stored_client

INVITE_LIFETIME = timedelta(days=30)


def create_invite_url(
    writer: UserWriter, *, client_id: UUID | None = None, appointment_id: UUID | None = None
) -> str:
    """Return the URL that links a chat to a client, one appointment or, by default, the owner.

    An unused invite is renewed, so a link that was already shared keeps working.
    """
    settings = get_settings()
    if not settings.has_telegram:
        raise ApiError(503, "telegram_unavailable", "TELEGRAM_BOT_TOKEN is not set")
    if client_id is not None:
        get_stored_client(writer, client_id)
    now = get_current_time()
    target = {"user_id": writer.user.id, "client_id": client_id, "appointment_id": appointment_id}
    invite = db.session.scalar(
        select(TelegramInvite).filter_by(**target).where(TelegramInvite.expires_at > now)
    ) or TelegramInvite(token=secrets.token_urlsafe(16), **target)
    invite.expires_at = now + INVITE_LIFETIME
    db.session.add(invite)
    return f"https://t.me/{settings.telegram_bot_username}?start={invite.token}"


def revoke_booking_invites(user_id: UUID, appointment_id: UUID) -> None:
    statement = delete(TelegramInvite).filter_by(user_id=user_id, appointment_id=appointment_id)
    db.session.execute(statement)
