"""A stand-in for the Bot API that writes to the inbox, and the inbox page's Telegram actions."""

import secrets
from typing import Any

from apiflask import APIBlueprint
from flask import redirect, request, url_for
from werkzeug import Response

from dev.inbox import record_message
from dev.settings import TELEGRAM_API_PATH
from dev.telegram_chat import TelegramChat

blueprint = APIBlueprint(
    "dev_telegram", __name__, url_prefix=TELEGRAM_API_PATH, enable_openapi=False
)


@blueprint.post("/bot<token>/<any(sendMessage, answerCallbackQuery, setWebhook):method>")
def call_bot_method(token: str, method: str) -> dict[str, Any]:
    parameters = request.get_json()
    if method == "sendMessage":
        keyboard = parameters.get("reply_markup", {}).get("inline_keyboard", [])
        buttons = [button for row in keyboard for button in row]
        record_message("telegram", parameters["chat_id"], "", parameters["text"], buttons)
    elif method == "answerCallbackQuery":
        record_message("telegram", parameters["callback_query_id"], "Popup", parameters["text"])
    return {"ok": True, "result": True}


@blueprint.post("/actions")
def simulate_action() -> Response:
    """Act as the chat `chat_id`, or as a new chat when the form has none."""
    form = request.form
    chat = TelegramChat(form.get("chat_id") or str(secrets.randbits(30)))
    if "text" in form:
        chat.send_text(form["text"])
    elif "callback_data" in form:
        chat.press_button(form["callback_data"])
    else:
        chat.block_bot()
    return redirect(url_for("dev_inbox.show_inbox"), 303)
