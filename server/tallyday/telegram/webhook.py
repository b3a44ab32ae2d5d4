"""The route that Telegram calls, and the command that registers it."""

import hmac

import click
from apiflask import APIBlueprint
from flask import request

from tallyday.context import get_gateways, get_settings
from tallyday.errors import ApiError
from tallyday.gateways.telegram import TelegramError
from tallyday.public_url import build_public_url
from tallyday.telegram.schemas import Update
from tallyday.telegram.updates import handle_update

WEBHOOK_PATH = "/telegram/webhook"
SECRET_HEADER = "X-Telegram-Bot-Api-Secret-Token"

blueprint = APIBlueprint("telegram_webhook", __name__, enable_openapi=False, cli_group="telegram")


def get_webhook_secret() -> str | None:
    secret = get_settings().telegram_webhook_secret
    return secret.get_secret_value() if secret else None


@blueprint.before_request
def verify_secret() -> None:
    expected_secret = get_webhook_secret()
    received_secret = request.headers.get(SECRET_HEADER, "").encode()
    if not expected_secret or not hmac.compare_digest(received_secret, expected_secret.encode()):
        raise ApiError(403, "forbidden", f"{SECRET_HEADER} is missing or wrong")


@blueprint.post(WEBHOOK_PATH)
@blueprint.input(Update, arg_name="update")
def receive_update(update: Update) -> tuple[str, int]:
    handle_update(update)
    return "", 204


@blueprint.cli.command("register-webhook")
def register_webhook() -> None:
    """Tell Telegram to send the bot's updates to PUBLIC_BASE_URL."""
    secret = get_webhook_secret()
    if secret is None:
        raise click.ClickException("TELEGRAM_WEBHOOK_SECRET is not set")
    url = build_public_url(WEBHOOK_PATH)
    try:
        get_gateways().telegram.register_webhook(url, secret)
    except TelegramError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Registered {url}")
