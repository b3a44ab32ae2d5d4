"""The buttons of a Telegram reminder. Their callback data is limited to 64 bytes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from uuid import UUID

from tallyday.gateways.telegram import Button
from tallyday.models.messaging import Message

BUTTON_LABELS = {"confirm": "Confirm", "change": "Cancel or reschedule"}


@dataclass(frozen=True)
class ButtonData:
    action: str
    user_id: UUID
    message_id: UUID


def build_reminder_buttons(reminder: Message) -> list[Button]:
    key = urlsafe_b64encode(reminder.user_id.bytes + reminder.id.bytes).decode()
    return [Button(label, f"{action}:{key}") for action, label in BUTTON_LABELS.items()]


def parse_button_data(callback_data: str) -> ButtonData | None:
    action, _, key = callback_data.partition(":")
    try:
        key_bytes = urlsafe_b64decode(key)
        data = ButtonData(action, UUID(bytes=key_bytes[:16]), UUID(bytes=key_bytes[16:]))
    except ValueError:
        return None
    return data if action in BUTTON_LABELS else None
