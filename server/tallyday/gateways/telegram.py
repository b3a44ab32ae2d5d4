"""The Telegram Bot API. Its URLs contain the bot token, so no URL is logged or raised."""

import logging
import re
from dataclasses import asdict, dataclass
from typing import Any, Protocol

import requests

from tallyday.settings import Settings

# 400: the chat does not exist. 403: the person blocked the bot or deleted their account.
PERMANENT_STATUS_CODES = {400, 403}
WEBHOOK_UPDATE_TYPES = ["message", "callback_query", "my_chat_member"]
URL_LOGGER_NAMES = ["urllib3.connection", "urllib3.connectionpool"]


class TelegramError(Exception):
    def __init__(
        self, detail: str, status_code: int | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.retry_after_seconds = retry_after_seconds
        self.is_permanent = status_code in PERMANENT_STATUS_CODES


@dataclass(frozen=True)
class Button:
    text: str
    callback_data: str


class TelegramGateway(Protocol):
    """Each method raises TelegramError on failure."""

    def send_message(self, chat_id: str, text: str, buttons: list[Button]) -> None: ...

    def answer_button(self, callback_query_id: str, text: str) -> None: ...

    def register_webhook(self, url: str, secret: str) -> None: ...


def redact_bot_token(record: logging.LogRecord) -> bool:
    record.msg = re.sub(r"/bot\d+(:|%3A)[\w-]+", "/bot<token>", record.getMessage())
    record.args = ()
    return True


class BotApiGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.session = requests.Session()
        # Proxy and CA variables are read once: reading them per request doubles its CPU time.
        self.environment_options = self.session.merge_environment_settings(
            str(settings.telegram_api_url), proxies={}, stream=None, verify=None, cert=None
        )
        self.session.trust_env = False
        for logger_name in URL_LOGGER_NAMES:
            logging.getLogger(logger_name).addFilter(redact_bot_token)

    def send_message(self, chat_id: str, text: str, buttons: list[Button]) -> None:
        # Without parse_mode, Telegram shows `text` as plain text.
        parameters: dict[str, Any] = {
            "chat_id": chat_id,
            "text": text,
            "link_preview_options": {"is_disabled": True},
        }
        if buttons:
            keyboard = [[asdict(button)] for button in buttons]
            parameters["reply_markup"] = {"inline_keyboard": keyboard}
        self._call_method("sendMessage", parameters)

    def answer_button(self, callback_query_id: str, text: str) -> None:
        parameters = {"callback_query_id": callback_query_id, "text": text, "show_alert": True}
        self._call_method("answerCallbackQuery", parameters)

    def register_webhook(self, url: str, secret: str) -> None:
        parameters = {"url": url, "secret_token": secret, "allowed_updates": WEBHOOK_UPDATE_TYPES}
        self._call_method("setWebhook", parameters)

    def _call_method(self, method: str, parameters: dict[str, Any]) -> None:
        settings = self.settings
        if settings.telegram_bot_token is None:
            raise TelegramError("TELEGRAM_BOT_TOKEN is not set")
        base_url = str(settings.telegram_api_url).rstrip("/")
        url = f"{base_url}/bot{settings.telegram_bot_token.get_secret_value()}/{method}"
        try:
            response = self.session.post(
                url,
                json=parameters,
                timeout=settings.telegram_timeout_seconds,
                **self.environment_options,
            )
            body = response.json()
        except requests.RequestException as error:
            raise TelegramError(f"{method} failed with {type(error).__name__}") from None
        if not response.ok:
            raise TelegramError(
                f"{method} returned {response.status_code}: {body.get('description')}",
                response.status_code,
                body.get("parameters", {}).get("retry_after"),
            )
