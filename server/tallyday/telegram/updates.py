"""Applies a Telegram update once, then replies after every user lock is released."""

import logging

from sqlalchemy.dialects.postgresql import insert

from tallyday.context import get_gateways
from tallyday.extensions import db
from tallyday.gateways.telegram import TelegramError
from tallyday.models.telegram import HandledTelegramUpdate
from tallyday.sync.writer import open_user_writer
from tallyday.telegram.buttons import handle_button_press
from tallyday.telegram.commands import handle_text
from tallyday.telegram.links import list_chat_user_ids, unlink_chat
from tallyday.telegram.schemas import CallbackQuery, IncomingMessage, Update

logger = logging.getLogger(__name__)


def handle_update(update: Update) -> None:
    if db.session.get(HandledTelegramUpdate, update.update_id):
        return
    try:
        dispatch_update(update)
    except TelegramError as error:
        # The change is committed, so a lost reply must not make Telegram repeat the update.
        logger.warning("Reply to update %s failed: %s", update.update_id, error)
    statement = insert(HandledTelegramUpdate).values(update_id=update.update_id)
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def dispatch_update(update: Update) -> None:
    if update.message and update.message.chat.type == "private":
        answer_message(update.message)
    elif update.callback_query:
        answer_button_press(update.callback_query)
    elif update.my_chat_member and update.my_chat_member.new_chat_member.status == "kicked":
        unlink_blocked_chat(str(update.my_chat_member.chat.id))


def answer_message(message: IncomingMessage) -> None:
    chat_id = str(message.chat.id)
    get_gateways().telegram.send_message(chat_id, handle_text(chat_id, message.text), [])


def answer_button_press(query: CallbackQuery) -> None:
    chat_id = str(query.sender.id)
    answer = handle_button_press(chat_id, query.data)
    telegram = get_gateways().telegram
    if answer.chat_text:
        telegram.send_message(chat_id, answer.chat_text, [])
    telegram.answer_button(query.id, answer.popup_text)


def unlink_blocked_chat(chat_id: str) -> None:
    for user_id in list_chat_user_ids(chat_id):
        with open_user_writer(user_id) as writer:
            unlink_chat(writer, chat_id)
