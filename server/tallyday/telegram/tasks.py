from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.models.telegram import HandledTelegramUpdate, TelegramInvite

# Telegram keeps an update for 24 hours.
UPDATE_RETENTION = timedelta(days=2)


@shared_task
def prune_telegram_records() -> None:
    now = get_current_time()
    is_old_update = HandledTelegramUpdate.handled_at <= now - UPDATE_RETENTION
    db.session.execute(delete(HandledTelegramUpdate).where(is_old_update))
    db.session.execute(delete(TelegramInvite).where(TelegramInvite.expires_at <= now))
    db.session.commit()
