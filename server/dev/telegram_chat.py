"""Simulates a person in Telegram, by posting the updates that Telegram would to the webhook."""

import secrets
from typing import Any

from flask import current_app
from werkzeug.test import TestResponse

from tallyday.telegram.webhook import SECRET_HEADER, WEBHOOK_PATH, get_webhook_secret


def post_update(update: dict[str, Any]) -> TestResponse:
    return current_app.test_client().post(
        WEBHOOK_PATH,
        json={"update_id": secrets.randbits(31), **update},
        headers={SECRET_HEADER: get_webhook_secret()},
    )


class TelegramChat:
    def __init__(self, chat_id: str) -> None:
        self.id = chat_id
        self.chat = {"id": int(chat_id), "type": "private"}

    def send_text(self, text: str, **update_fields: int) -> TestResponse:
        return post_update({"message": {"chat": self.chat, "text": text}, **update_fields})

    def press_button(self, callback_data: str) -> TestResponse:
        # The query's id repeats the chat's, so the answer can be shown in that chat.
        query = {"id": self.id, "from": {"id": int(self.id)}, "data": callback_data}
        return post_update({"callback_query": query})

    def block_bot(self) -> TestResponse:
        change = {"chat": self.chat, "new_chat_member": {"status": "kicked"}}
        return post_update({"my_chat_member": change})
