"""The development inbox, as a page and as JSON for tests."""

from typing import Any

from apiflask import APIBlueprint
from flask import render_template, request
from sqlalchemy import select

from dev.inbox import list_messages
from tallyday.extensions import db
from tallyday.models.clients import Client
from tallyday.models.telegram import TelegramInvite
from tallyday.models.users import User

blueprint = APIBlueprint("dev_inbox", __name__, template_folder="templates", enable_openapi=False)


def list_invites() -> list[Any]:
    """Return the latest unused Telegram invites."""
    statement = (
        select(TelegramInvite.token, TelegramInvite.appointment_id, User.email, Client.name)
        .join_from(TelegramInvite, User)
        .outerjoin(Client, (Client.user_id == User.id) & (Client.id == TelegramInvite.client_id))
        .order_by(TelegramInvite.expires_at.desc())
        .limit(5)
    )
    return list(db.session.execute(statement))


@blueprint.get("/dev/inbox")
def show_inbox() -> str:
    return render_template("inbox.html", invites=list_invites(), messages=list_messages())


@blueprint.get("/dev/inbox/messages")
def get_messages() -> list[dict[str, Any]]:
    return list_messages(request.args.get("recipient"))
